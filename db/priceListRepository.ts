import { and, count, desc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import { normalizeSearchText } from '@/domain/searchText';
import type { PriceListRepository } from '@/operations/repository';

import { prepareBulkInsert } from './bulkInsert';
import type { DrizzleDatabase, SqliteConnection } from './connection';
import { priceListEntries } from './schema/priceList';
import { buildSearchCondition } from './sqlHelpers';

const { searchText: searchColumn, ...entryColumns } = getTableColumns(priceListEntries);

export function createPriceListRepository(
  db: DrizzleDatabase,
  connection: SqliteConnection,
): PriceListRepository {
  const upsertRows = prepareBulkInsert(
    connection,
    priceListEntries,
    `on conflict (searchText, currency) do update set
      description = excluded.description, unit = excluded.unit, unitPriceCents = excluded.unitPriceCents,
      taxRate = excluded.taxRate, category = excluded.category, useCount = useCount + excluded.useCount`,
  );

  return {
    findPriceListEntry(currency, description) {
      return db
        .select(entryColumns)
        .from(priceListEntries)
        .where(
          and(eq(searchColumn, normalizeSearchText(description)), eq(priceListEntries.currency, currency)),
        )
        .get();
    },

    listPriceListEntries(searchText, { limit, after }) {
      const keysetCondition =
        after &&
        sql`(${searchColumn}, ${priceListEntries.currency}) > (${normalizeSearchText(after.description)}, ${after.currency})`;
      return db
        .select(entryColumns)
        .from(priceListEntries)
        .where(and(buildSearchCondition(searchColumn, searchText), keysetCondition))
        .orderBy(searchColumn, priceListEntries.currency)
        .limit(limit)
        .all();
    },

    listMostUsedEntries(currency, searchText, limit) {
      return db
        .select(entryColumns)
        .from(priceListEntries)
        .where(and(eq(priceListEntries.currency, currency), buildSearchCondition(searchColumn, searchText)))
        .orderBy(desc(priceListEntries.useCount), searchColumn)
        .limit(limit)
        .all();
    },

    upsertPriceListEntries(entries) {
      upsertRows(entries.map((entry) => ({ ...entry, searchText: normalizeSearchText(entry.description) })));
    },

    countPriceListEntries() {
      return db.select({ rowCount: count() }).from(priceListEntries).get()?.rowCount ?? 0;
    },

    replacePriceListTaxRate(previousRate, rate) {
      const { taxRate } = priceListEntries;
      const hasPreviousRate = previousRate
        ? sql`${taxRate} ->> 'name' = ${previousRate.name} and ${taxRate} ->> 'percentThousandths' = ${previousRate.percentThousandths}`
        : isNull(taxRate);
      db.update(priceListEntries).set({ taxRate: rate }).where(hasPreviousRate).run();
    },

    deletePriceListEntry(entryId) {
      db.delete(priceListEntries).where(eq(priceListEntries.id, entryId)).run();
    },
  };
}
