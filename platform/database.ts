import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '@/db/connection';
import { openRepository } from '@/db/openRepository';
import type { Database } from '@/operations/services';

import { phoneFiles } from './files';
import { phoneShareSheet } from './shareSheet';

const DATABASE_NAME = 'inkslip.db';
// expo-sqlite's default directory on both platforms, relative to the document directory.
const DATABASE_PATH = `SQLite/${DATABASE_NAME}`;

let openDatabase: SQLiteDatabase | undefined;

function createConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    executeSql(source, parameters = []) {
      const statement = database.prepareSync(source);
      try {
        return statement.executeForRawResultSync<Record<string, SqlValue>>(parameters).getAllSync();
      } finally {
        statement.finalizeSync();
      }
    },
  };
}

function closeDatabase(): void {
  const database = openDatabase;
  openDatabase = undefined;
  database?.closeSync();
}

export const phoneDatabase: Database = {
  async openRepository() {
    closeDatabase();
    openDatabase = openDatabaseSync(DATABASE_NAME, { useNewConnection: true });
    return openRepository(createConnection(openDatabase));
  },

  async shareDatabaseFile() {
    // Closing moves the write-ahead log into the file. If SQLite could not, the log is shared after it.
    closeDatabase();
    const logPath = `${DATABASE_PATH}-wal`;
    const paths = phoneFiles.getFileInfo(logPath)?.sizeBytes ? [DATABASE_PATH, logPath] : [DATABASE_PATH];
    for (const path of paths) await phoneShareSheet.shareFile(path, 'application/octet-stream');
  },
};
