import type { SqliteConnection, SqlValue } from '@/db/connection';
import type { Database as SqlJsDatabase } from 'sql.js';

export function createSqlJsConnection(database: SqlJsDatabase): SqliteConnection {
  return {
    executeSql(source, parameters = []) {
      const statement = database.prepare(source, parameters);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
