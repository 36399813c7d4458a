import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqliteConnection } from './connection';

/**
 * Returns a function that inserts any number of rows with one statement and one JSON parameter.
 * Drizzle's multi-row insert builds an object per value, which would take most of the time of a save.
 */
export function prepareBulkInsert<Table extends SQLiteTable>(
  connection: SqliteConnection,
  table: Table,
  conflictClause = '',
): (rows: Table['$inferInsert'][]) => void {
  const columnNames = Object.values(getTableColumns(table))
    .filter((column) => !column.generated)
    .map((column) => column.name);

  // `->>` yields 0 or 1 for a boolean and JSON text for an object, as drizzle's column modes store them.
  // `materialized` parses each row once. Without `where`, the `on` of a conflict clause would start a join.
  const source = `insert into ${getTableName(table)} (${columnNames.join(', ')})
    with parsed as materialized (select jsonb(value) as fields from json_each(?))
    select ${columnNames.map((name) => `fields ->> '${name}'`).join(', ')} from parsed where true ${conflictClause}`;

  return (rows) => {
    if (rows.length > 0) connection.executeSql(source, [JSON.stringify(rows)]);
  };
}
