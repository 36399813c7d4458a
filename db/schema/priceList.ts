import { desc, sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { ItemCategory } from '@/domain/documents/document';
import type { TaxRate } from '@/domain/settings';

export const priceListEntries = sqliteTable(
  'PriceListEntry',
  {
    id: text().primaryKey(),
    currency: text().notNull(),
    description: text().notNull(),
    unit: text().notNull(),
    unitPriceCents: integer().notNull(),
    taxRate: text({ mode: 'json' }).$type<TaxRate>(),
    category: text().$type<ItemCategory>(),
    useCount: integer().notNull(),
    /** The normalized description. */
    searchText: text().notNull(),
  },
  (table) => [
    uniqueIndex('PriceListEntry_description').on(table.searchText, table.currency),
    index('PriceListEntry_by_use').on(table.currency, desc(table.useCount), table.searchText),
    check('PriceListEntry_values', sql`description <> '' and unitPriceCents >= 0`),
  ],
);
