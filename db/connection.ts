import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';

export type SqlValue = string | number | Uint8Array | null;

/** The injected SQLite engine. */
export interface SqliteConnection {
  /** Prepares one statement, reads all its rows as arrays, and finalizes it. */
  executeSql(source: string, parameters?: SqlValue[]): SqlValue[][];
}

export type DrizzleDatabase = ExpoSQLiteDatabase;

/**
 * Drizzle's Expo driver never finalizes a statement, so it gets a client that defers to executeSql.
 * That client reports no change counts, and returns no rows for raw `db.all` and `db.get`.
 */
export function createDrizzleDatabase(connection: SqliteConnection): DrizzleDatabase {
  const client = {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SqlValue[]) => {
        connection.executeSql(source, parameters);
        return {};
      },
      executeForRawResultSync: (parameters: SqlValue[]) => ({
        getAllSync: () => connection.executeSql(source, parameters),
      }),
    }),
  };
  // The driver's type asks for a whole SQLiteDatabase, but query builders call only the members above.
  return drizzle(client as unknown as SQLiteDatabase);
}
