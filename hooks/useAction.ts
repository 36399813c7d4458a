import { useRef, useState } from 'react';

import { DOUBLE_TAP_WINDOW_MS } from '@/store/doubleTapStore';

import { useErrorReporter } from './useErrorReporter';

export interface Action<Arguments extends unknown[] = []> {
  run: (...taskArguments: Arguments) => void;
  isRunning: boolean;
}

/** Wraps what a button does: a double tap runs `task` once, and a failure is shown and can be retried. */
export function useAction<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => void | Promise<void>,
): Action<Arguments> {
  const reportError = useErrorReporter();
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(taskArguments: Arguments): Promise<void> {
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task(...taskArguments);
      setTimeout(() => (isLocked.current = false), DOUBLE_TAP_WINDOW_MS);
    } catch (error) {
      isLocked.current = false;
      reportError(error);
    } finally {
      setIsRunning(false);
    }
  }

  return {
    isRunning,
    run(...taskArguments) {
      if (!isLocked.current) void runTask(taskArguments);
    },
  };
}
