import type { PlatformServices } from './services';

/** For work whose failure must not fail its caller, such as deleting a file after a commit. */
export function runAndLogError({ logError }: PlatformServices, task: () => void): void {
  try {
    task();
  } catch (error) {
    logError(error);
  }
}
