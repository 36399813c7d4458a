import { AppError } from '@/domain/errors';

import { createTimeSlicer } from '../timeSlicer';

export interface ProgressOptions {
  /** Receives a whole percentage each time it changes. */
  onProgress?: (percent: number) => void;
  signal?: AbortSignal;
}

/** Returns a function to await after each step: it reports progress, lets the UI run, and honors `signal`. */
export function createProgressReporter(
  { onProgress, signal }: ProgressOptions,
  totalCount: number,
): (completedCount: number) => Promise<void> {
  const yieldIfDue = createTimeSlicer();
  let lastPercent = 0;
  return async (completedCount) => {
    const percent = Math.min(100, Math.floor((completedCount / totalCount) * 100));
    if (percent !== lastPercent) onProgress?.(percent);
    lastPercent = percent;
    await yieldIfDue();
    if (signal?.aborted) {
      throw new AppError('cancelled', `cancelled at step ${completedCount} of ${totalCount}`);
    }
  };
}
