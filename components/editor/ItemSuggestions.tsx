import { useCallback, type ReactElement } from 'react';

import { PriceListRow } from '@/components/items/PriceListRow';
import { Card } from '@/components/ui/Card';
import type { PriceListEntry } from '@/domain/priceList';
import { useQuery } from '@/hooks/useQuery';
import { listItemSuggestions } from '@/operations/priceList';
import type { Services } from '@/operations/services';

interface ItemSuggestionsProps {
  currency: string;
  searchText: string;
  onSelect: (entry: PriceListEntry) => void;
}

export function ItemSuggestions({
  currency,
  searchText,
  onSelect,
}: ItemSuggestionsProps): ReactElement | null {
  const entries = useQuery(
    useCallback(
      (services: Services) => listItemSuggestions(services, currency, searchText),
      [currency, searchText],
    ),
  );
  if (entries.length === 0) return null;
  return (
    <Card>
      {entries.map((entry) => (
        <PriceListRow key={entry.id} entry={entry} icon="time-outline" onPress={() => onSelect(entry)} />
      ))}
    </Card>
  );
}
