import { dequal } from 'dequal/lite';

import type { ItemContent } from '@/domain/documents/document';
import { AppError } from '@/domain/errors';
import { parseInput } from '@/domain/fieldSchemas';
import { priceListEntrySchema, type PriceListEntry } from '@/domain/priceList';
import { getDefaultTaxRate } from '@/domain/settings';

import { commitChange } from './commitChange';
import type { Services } from './services';

const SUGGESTION_COUNT = 3;

export function listItemSuggestions(
  { repository }: Services,
  currency: string,
  searchText: string,
): PriceListEntry[] {
  return repository.listMostUsedEntries(currency, searchText, SUGGESTION_COUNT);
}

function extractPriceFields({
  description,
  unit,
  unitPriceCents,
  taxRate,
  category,
}: ItemContent): Omit<ItemContent, 'quantityThousandths'> {
  return { description, unit, unitPriceCents, taxRate, category };
}

/**
 * Call it inside the save's transaction. Items that `previousItems` already held are skipped,
 * so editing an old document does not bring back its old prices.
 */
export function addItemsToPriceList(
  { repository, createId }: Services,
  currency: string,
  items: ItemContent[],
  previousItems: ItemContent[],
): void {
  const previousFields = previousItems.map(extractPriceFields);
  const changedFields = items
    .map(extractPriceFields)
    .filter((fields) => !previousFields.some((previous) => dequal(previous, fields)));
  repository.upsertPriceListEntries(
    changedFields.map((fields) => ({ ...fields, id: createId(), currency, useCount: 1 })),
  );
}

export function createBlankPriceListEntry({ repository, createId }: Services): PriceListEntry {
  const { currency } = repository.getProfile();
  const taxRate = getDefaultTaxRate(repository.getSettings());
  return {
    id: createId(),
    currency,
    description: '',
    unit: '',
    unitPriceCents: 0,
    taxRate,
    category: null,
    useCount: 0,
  };
}

export function savePriceListEntry(services: Services, input: PriceListEntry): void {
  const { repository } = services;
  const entry = parseInput(priceListEntrySchema, input);
  commitChange(services, () => {
    repository.deletePriceListEntry(entry.id);
    if (repository.findPriceListEntry(entry.currency, entry.description)) {
      throw new AppError(
        'priceListEntryExists',
        `another ${entry.currency} entry has the description of entry ${entry.id}`,
      );
    }
    repository.upsertPriceListEntries([entry]);
  });
}

export function deletePriceListEntry(services: Services, entryId: string): void {
  commitChange(services, () => services.repository.deletePriceListEntry(entryId));
}
