import { useCallback, useEffect, useRef, useState } from 'react';

import type { ProgressOptions } from '@/operations/backup/progress';

export interface Progress {
  /** Null while no task runs. */
  percent: number | null;
  trackTask: <Result>(task: (options: ProgressOptions) => Promise<Result>) => Promise<Result>;
  cancelTask: () => void;
}

/** Tracks one long task at a time. Leaving the screen cancels it. */
export function useProgress(): Progress {
  const [percent, setPercent] = useState<number | null>(null);
  const abortController = useRef<AbortController>(null);
  const cancelTask = useCallback(() => abortController.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  return {
    percent,
    cancelTask,
    trackTask(task) {
      abortController.current = new AbortController();
      setPercent(0);
      return task({ onProgress: setPercent, signal: abortController.current.signal }).finally(() =>
        setPercent(null),
      );
    },
  };
}
