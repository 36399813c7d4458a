import { getTimestamp } from '../clock';
import type { Services } from '../services';

/** The share sheet does not report a cancel, so the user confirms that the file was kept. */
export function confirmBackupSaved(services: Services): void {
  const { repository } = services;
  repository.runTransaction(() =>
    repository.updateBackupStatus({
      lastBackupAt: getTimestamp(services),
      firstChangeSinceBackupAt: null,
      reminderDismissedAt: null,
    }),
  );
}

export function dismissBackupReminder(services: Services): void {
  const { repository } = services;
  repository.runTransaction(() =>
    repository.updateBackupStatus({ reminderDismissedAt: getTimestamp(services) }),
  );
}
