import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export const BACKUP_REMINDER_DAYS = 30;

/** Timestamps that belong to this installation and are not part of a backup. */
export interface BackupStatus {
  lastBackupAt: string | null;
  firstChangeSinceBackupAt: string | null;
  reminderDismissedAt: string | null;
}

/** A dismissed reminder returns after another BACKUP_REMINDER_DAYS. */
export function isBackupReminderDue(
  { firstChangeSinceBackupAt, reminderDismissedAt }: BackupStatus,
  currentTime: Date,
): boolean {
  if (firstChangeSinceBackupAt === null) return false;
  return (
    differenceInCalendarDays(currentTime, reminderDismissedAt ?? firstChangeSinceBackupAt) >=
    BACKUP_REMINDER_DAYS
  );
}
