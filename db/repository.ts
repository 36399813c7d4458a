import type { Repository } from '@/operations/repository';

import { createClientRepository } from './clientRepository';
import type { DrizzleDatabase, SqliteConnection } from './connection';
import { createDeviceStateRepository } from './deviceStateRepository';
import { createDocumentQueryRepository } from './documentQueryRepository';
import { createDocumentRepository } from './documentRepository';
import { createImageReferenceRepository } from './imageReferenceRepository';
import { createPriceListRepository } from './priceListRepository';
import { clients } from './schema/clients';
import { backupStatuses, editorDrafts } from './schema/deviceState';
import { documents, lineItems, photos } from './schema/documents';
import { priceListEntries } from './schema/priceList';
import { businessProfiles, numberingSettings, settings, usedSeries } from './schema/settings';
import { createSettingsRepository } from './settingsRepository';

const ALL_TABLES = [
  lineItems,
  photos,
  documents,
  clients,
  priceListEntries,
  businessProfiles,
  settings,
  numberingSettings,
  usedSeries,
  backupStatuses,
  editorDrafts,
];

export function createRepository(connection: SqliteConnection, db: DrizzleDatabase): Repository {
  const commitListeners = new Set<() => void>();
  let revision = 0;

  return {
    ...createDocumentRepository(db, connection),
    ...createDocumentQueryRepository(db),
    ...createClientRepository(db, connection),
    ...createPriceListRepository(db, connection),
    ...createSettingsRepository(db),
    ...createDeviceStateRepository(db),
    ...createImageReferenceRepository(db),

    runTransaction(task) {
      const result = runSqlTransaction(connection, task);
      revision += 1;
      for (const listener of commitListeners) listener();
      return result;
    },

    deleteAllRows() {
      for (const table of ALL_TABLES) db.delete(table).run();
    },

    compactDatabase() {
      connection.executeSql('vacuum');
      connection.executeSql('pragma wal_checkpoint(truncate)');
    },

    getRevision: () => revision,

    addCommitListener(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}

/** Replaces drizzle's transaction, whose failed rollback hides the original error, such as a full disk. */
function runSqlTransaction<Result>(connection: SqliteConnection, task: () => Result): Result {
  connection.executeSql('begin immediate');
  try {
    connection.executeSql('pragma defer_foreign_keys = on');
    const result = task();
    connection.executeSql('commit');
    return result;
  } catch (error) {
    try {
      connection.executeSql('rollback');
    } catch (rollbackError) {
      // SQLite rolls back by itself after some errors, and then rejects this statement.
      throw new Error(`${String(error)}; rollback reported: ${String(rollbackError)}`, { cause: error });
    }
    throw error;
  }
}
