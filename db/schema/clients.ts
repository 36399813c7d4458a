import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Address } from '@/domain/parties/party';

export const clients = sqliteTable(
  'Client',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    taxId: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    address: text({ mode: 'json' }).$type<Address>().notNull(),
    notes: text().notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    /** The normalized name. */
    sortName: text().notNull(),
    /** The normalized name, phone, email and tax ID. */
    searchText: text().notNull(),
  },
  (table) => [
    index('Client_by_name').on(table.archived, table.sortName, table.id, table.searchText),
    check('Client_name', sql`name <> ''`),
  ],
);
