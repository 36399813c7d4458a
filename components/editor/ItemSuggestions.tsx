import { memo, useCallback, useState, type ReactElement } from 'react';

import { PriceListRow } from '@/components/items/PriceListRow';
import { Card } from '@/components/ui/cards/Card';
import { formatNumberInput, getMoneyRule } from '@/domain/forms/numberInput';
import type { PriceListEntry } from '@/domain/priceList';
import { useDraftMoneyFormat } from '@/hooks/editor/useEditorState';
import { useItemFormField, useItemFormUpdater } from '@/hooks/editor/useItemForm';
import { useQuery } from '@/hooks/queries/useQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { listItemSuggestions } from '@/operations/priceList';
import type { Services } from '@/operations/services';

// Lets the typed character paint before the query runs.
const SEARCH_DELAY_MS = 60;

/** Offers price list entries for a new item, until one is chosen. */
export function ItemSuggestions(): ReactElement | null {
  const [isNew] = useItemFormField('isNew');
  const [description] = useItemFormField('description');
  const searchText = useDebouncedValue(description, SEARCH_DELAY_MS);
  return isNew ? <SuggestionCard searchText={searchText} /> : null;
}

const SuggestionCard = memo(function SuggestionCard({
  searchText,
}: {
  searchText: string;
}): ReactElement | null {
  const { currency, decimalSeparator } = useDraftMoneyFormat();
  const updateForm = useItemFormUpdater();
  const [chosenDescription, setChosenDescription] = useState<string>();
  const entries = useQuery(
    useCallback(
      (services: Services) => listItemSuggestions(services, currency, searchText),
      [currency, searchText],
    ),
  );
  if (entries.length === 0 || searchText === chosenDescription) return null;

  function chooseEntry({ description, unit, unitPriceCents, taxRate, category }: PriceListEntry): void {
    const unitPriceText = formatNumberInput(unitPriceCents, getMoneyRule(currency, decimalSeparator));
    setChosenDescription(description);
    updateForm({ description, unit, unitPriceText, taxRate, category });
  }

  return (
    <Card>
      {entries.map((entry) => (
        <PriceListRow key={entry.id} entry={entry} icon="time-outline" onPress={() => chooseEntry(entry)} />
      ))}
    </Card>
  );
});
