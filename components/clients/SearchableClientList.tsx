import { useState, type ReactElement, type ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { CardList } from '@/components/ui/cards/CardList';
import { ListRow } from '@/components/ui/cards/ListRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/fields/SearchField';
import { NoResults } from '@/components/ui/NoResults';
import { useMessages } from '@/context/locale';
import type { Client } from '@/domain/parties/party';
import { useClientPages } from '@/hooks/queries/usePagedLists';
import { clientMessages } from '@/i18n/messages/clients';

interface SearchableClientListProps {
  archived: boolean;
  header?: ReactNode;
  bottomClearance?: number;
  onSelect: (client: Client) => void;
}

export function SearchableClientList({
  archived,
  onSelect,
  ...listProps
}: SearchableClientListProps): ReactElement {
  const messages = useMessages(clientMessages);
  const [searchText, setSearchText] = useState('');
  const pages = useClientPages({ archived, searchText });
  const hasNoClients = searchText === '' && pages.rows.length === 0;

  return (
    <>
      {!hasNoClients && (
        <SearchField label={messages.searchLabel} value={searchText} onChangeText={setSearchText} />
      )}
      <CardList
        {...pages}
        {...listProps}
        queryKey={searchText}
        renderRow={(client) => (
          <ListRow
            title={client.name}
            subtitle={client.phone || client.email || client.address.city}
            isTitleBold
            maxLineCount={1}
            leading={<Avatar name={client.name} />}
            onPress={() => onSelect(client)}
          />
        )}
        emptyState={
          hasNoClients ? (
            <EmptyState
              icon="people-outline"
              tone="warning"
              title={messages.emptyTitle}
              hint={messages.emptyHint}
            />
          ) : (
            <NoResults />
          )
        }
      />
    </>
  );
}
