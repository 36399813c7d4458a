import { eq, getTableColumns } from 'drizzle-orm';

import type { BackupStatus } from '@/domain/backup/backupStatus';
import type { DeviceStateRepository } from '@/operations/repository';

import type { DrizzleDatabase } from './connection';
import { backupStatuses, editorDrafts } from './schema/deviceState';

const INITIAL_BACKUP_STATUS: BackupStatus = {
  lastBackupAt: null,
  firstChangeSinceBackupAt: null,
  reminderDismissedAt: null,
};

const { id, ...backupStatusColumns } = getTableColumns(backupStatuses);

export function createDeviceStateRepository(db: DrizzleDatabase): DeviceStateRepository {
  return {
    listEditorDrafts() {
      return db
        .select()
        .from(editorDrafts)
        .all()
        .map((row) => row.value);
    },

    saveEditorDraft(value) {
      db.insert(editorDrafts)
        .values({ documentId: value.id, value })
        .onConflictDoUpdate({ target: editorDrafts.documentId, set: { value } })
        .run();
    },

    deleteEditorDraft(documentId) {
      db.delete(editorDrafts).where(eq(editorDrafts.documentId, documentId)).run();
    },

    getBackupStatus() {
      return db.select(backupStatusColumns).from(backupStatuses).get() ?? INITIAL_BACKUP_STATUS;
    },

    updateBackupStatus(change) {
      db.insert(backupStatuses)
        .values({ id: 1, ...change })
        .onConflictDoUpdate({ target: id, set: change })
        .run();
    },
  };
}
