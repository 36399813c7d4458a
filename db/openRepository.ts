import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import migrations from '@/drizzle/migrations';
import type { Repository } from '@/operations/repository';

import { createDrizzleDatabase, type SqliteConnection } from './connection';
import { createRepository } from './repository';

export async function openRepository(connection: SqliteConnection): Promise<Repository> {
  const db = createDrizzleDatabase(connection);
  connection.executeSql('pragma journal_mode = wal');

  // With foreign keys on, a migration that rebuilds a table would cascade-delete its child rows.
  connection.executeSql('pragma foreign_keys = off');
  const readSchemaVersion = (): unknown => connection.executeSql('pragma schema_version')[0]?.[0];
  const previousSchemaVersion = readSchemaVersion();
  await migrate(db, migrations);
  // The check reads every row, so it runs only after a migration.
  if (readSchemaVersion() !== previousSchemaVersion) assertForeignKeys(connection);
  connection.executeSql('pragma foreign_keys = on');

  return createRepository(connection, db);
}

function assertForeignKeys(connection: SqliteConnection): void {
  const [violation] = connection.executeSql('pragma foreign_key_check');
  if (violation) throw new Error(`foreign_key_check failed after migration: ${JSON.stringify(violation)}`);
}
