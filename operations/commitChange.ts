import { getTimestamp } from './clock';
import type { Services } from './services';

/** Runs `task` as one transaction, and notes that the last backup lacks its change. */
export function commitChange<Result>(services: Services, task: () => Result): Result {
  const { repository } = services;
  return repository.runTransaction(() => {
    const result = task();
    if (repository.getBackupStatus().firstChangeSinceBackupAt === null) {
      repository.updateBackupStatus({ firstChangeSinceBackupAt: getTimestamp(services) });
    }
    return result;
  });
}
