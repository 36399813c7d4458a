import { and, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { normalizeSearchText } from '@/domain/searchText';

// Bounds the SQL expression when the query is a long item description.
const MAX_SEARCH_WORD_COUNT = 20;

/**
 * Matches rows whose normalized `column` holds every word of `searchText`; undefined for a blank query.
 * `instr` has no wildcards, so `%` and `_` are text.
 */
export function buildSearchCondition(column: SQLiteColumn, searchText: string): SQL | undefined {
  const words = normalizeSearchText(searchText)
    .split(' ', MAX_SEARCH_WORD_COUNT)
    .filter((word) => word !== '');
  return and(...words.map((word) => sql`instr(${column}, ${word}) > 0`));
}

export function requireRow<Row>(row: Row | undefined, tableName: string): Row {
  if (row === undefined) throw new Error(`table ${tableName} lacks a required row`);
  return row;
}
