import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/screens/Screen';
import { TabHeader } from '@/components/ui/screens/TabHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMessages } from '@/context/locale';
import { useQuery } from '@/hooks/queries/useQuery';
import { clientMessages } from '@/i18n/messages/clients';
import { commonMessages } from '@/i18n/messages/common';
import type { Services } from '@/operations/services';
import { FLOATING_BUTTON_CLEARANCE, TAB_BAR_CLEARANCE } from '@/theme/layout';

import { SearchableClientList } from './SearchableClientList';

function hasArchivedClient({ repository }: Services): boolean {
  return repository.listClients({ archived: true, searchText: '' }, { limit: 1 }).length > 0;
}

export function ClientsScreen(): ReactElement {
  const common = useMessages(commonMessages);
  const messages = useMessages(clientMessages);
  const hasArchive = useQuery(hasArchivedClient);
  const [showsArchive, setShowsArchive] = useState(false);
  if (showsArchive && !hasArchive) setShowsArchive(false);
  const options = [
    { value: false, label: messages.active },
    { value: true, label: messages.archived },
  ];

  return (
    <Screen>
      <TabHeader title={common.tabs.clients} />
      <SearchableClientList
        archived={showsArchive}
        header={
          hasArchive && <SegmentedControl options={options} value={showsArchive} onChange={setShowsArchive} />
        }
        bottomClearance={TAB_BAR_CLEARANCE + FLOATING_BUTTON_CLEARANCE}
        onSelect={(client) => router.navigate(`/client/${client.id}`)}
      />
      <FloatingButton label={messages.newClient} onPress={() => router.navigate('/client-editor')} />
    </Screen>
  );
}
