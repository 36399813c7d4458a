import { useState, type ReactElement } from 'react';

import { PriceListRow } from '@/components/items/PriceListRow';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/cards/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/fields/SearchField';
import { Hint } from '@/components/ui/Hint';
import { NoResults } from '@/components/ui/NoResults';
import { Footer } from '@/components/ui/screens/Footer';
import { Screen } from '@/components/ui/screens/Screen';
import { StackHeader } from '@/components/ui/screens/StackHeader';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useMessages } from '@/context/locale';
import type { PriceListEntry } from '@/domain/priceList';
import { usePriceListPages } from '@/hooks/queries/usePagedLists';
import { useSheet } from '@/hooks/useSheet';
import { commonMessages } from '@/i18n/messages/common';
import { editorMessages } from '@/i18n/messages/editor';
import { pricingMessages } from '@/i18n/messages/pricing';

import { PriceListEntryForm } from './PriceListEntryForm';

export function PriceListScreen(): ReactElement {
  const common = useMessages(commonMessages);
  const messages = useMessages(pricingMessages);
  const { addItem, editItem } = useMessages(editorMessages);
  const [searchText, setSearchText] = useState('');
  const pages = usePriceListPages(searchText);
  const isEmpty = searchText === '' && pages.rows.length === 0;
  const sheet = useSheet();
  const [editedEntry, setEditedEntry] = useState<PriceListEntry>();

  function openEntry(entry?: PriceListEntry): void {
    setEditedEntry(entry);
    sheet.open();
  }

  return (
    <Screen>
      <StackHeader title={messages.priceList} />
      {!isEmpty && <SearchField label={common.search} value={searchText} onChangeText={setSearchText} />}
      <CardList
        {...pages}
        queryKey={searchText}
        header={!isEmpty && searchText === '' && <Hint text={messages.priceListHint} />}
        renderRow={(entry) => <PriceListRow entry={entry} onPress={() => openEntry(entry)} />}
        emptyState={
          isEmpty ? (
            <EmptyState
              icon="pricetags-outline"
              tone="warning"
              title={messages.priceListEmptyTitle}
              hint={messages.priceListHint}
            />
          ) : (
            <NoResults />
          )
        }
      />
      <Footer>
        <Button icon="add" label={addItem} onPress={openEntry} />
      </Footer>
      <Sheet sheet={sheet} kind="form" title={editedEntry ? editItem : addItem}>
        <PriceListEntryForm entry={editedEntry} onDone={sheet.close} />
      </Sheet>
    </Screen>
  );
}
