import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EditorDraft } from '@/domain/forms/editorDraft';

export const backupStatuses = sqliteTable(
  'BackupStatus',
  {
    id: integer().primaryKey(),
    lastBackupAt: text(),
    firstChangeSinceBackupAt: text(),
    reminderDismissedAt: text(),
  },
  () => [check('BackupStatus_single_row', sql`id = 1`)],
);

/** Unsaved editor work. `documentId` has no foreign key, because the document may not be saved yet. */
export const editorDrafts = sqliteTable('EditorDraft', {
  documentId: text().primaryKey(),
  value: text({ mode: 'json' }).$type<EditorDraft>().notNull(),
});
