import { and, count, desc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import { normalizeSearchText } from '@/domain/searchText';
import type { PriceListRepository } from '@/operations/repository';

import type { DrizzleDatabase } from './connection';
import { priceListEntries } from './schema/priceList';
import { buildSearchCondition, splitIntoBatches } from './sqlHelpers';

const { searchText: searchColumn, ...entryColumns } = getTableColumns(priceListEntries);

export function createPriceListRepository(db: DrizzleDatabase): PriceListRepository {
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
      for (const batch of splitIntoBatches(entries)) {
        db.insert(priceListEntries)
          .values(batch.map((entry) => ({ ...entry, searchText: normalizeSearchText(entry.description) })))
          .onConflictDoUpdate({
            target: [searchColumn, priceListEntries.currency],
            set: {
              description: sql`excluded.description`,
              unit: sql`excluded.unit`,
              unitPriceCents: sql`excluded.unitPriceCents`,
              taxRate: sql`excluded.taxRate`,
              category: sql`excluded.category`,
              useCount: sql`${priceListEntries.useCount} + excluded.useCount`,
            },
          })
          .run();
      }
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
