import { useCallback, useMemo, type ReactElement } from 'react';

import { DocumentList } from '@/components/documents/DocumentList';
import { FigureCard } from '@/components/summary/FigureCard';
import { FigureGrid } from '@/components/summary/FigureGrid';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Footer } from '@/components/ui/screens/Footer';
import { MissingRecordScreen } from '@/components/ui/screens/MissingRecordScreen';
import { Screen } from '@/components/ui/screens/Screen';
import { StackHeader } from '@/components/ui/screens/StackHeader';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/context/locale';
import { useQuery } from '@/hooks/queries/useQuery';
import { useClientRemoval } from '@/hooks/useClientRemoval';
import { useNewDocumentMenu } from '@/hooks/useNewDocumentMenu';
import { useRecordUntilClosed } from '@/hooks/useRecordUntilClosed';
import { clientMessages } from '@/i18n/messages/clients';
import { commonMessages } from '@/i18n/messages/common';
import { documentListMessages } from '@/i18n/messages/documents';
import { termMessages } from '@/i18n/messages/terms';
import { findClientDetail, type ClientDetail } from '@/operations/clients';
import type { Services } from '@/operations/services';
import { showMenu } from '@/store/dialogStore';

import { ClientContactHeader } from './ClientContactHeader';

export function ClientDetailScreen({ clientId }: { clientId: string }): ReactElement {
  const detail = useRecordUntilClosed(
    useQuery(useCallback((services: Services) => findClientDetail(services, clientId), [clientId])),
  );
  return detail ? <ClientDetailView detail={detail} /> : <MissingRecordScreen />;
}

function ClientDetailView({ detail }: { detail: ClientDetail }): ReactElement {
  const { client, openSums, receivedSums } = detail;
  const common = useMessages(commonMessages);
  const terms = useMessages(termMessages);
  const messages = useMessages(clientMessages);
  const { newDocument, emptyTitle } = useMessages(documentListMessages);
  const { toggleArchived, requestDeletion } = useClientRemoval(detail);
  const { openMenu } = useNewDocumentMenu(client.id);
  const filter = useMemo(() => ({ clientId: client.id }), [client.id]);

  function showMoreActions(): void {
    showMenu(client.name, [
      {
        label: client.archived ? messages.restore : messages.archive,
        icon: 'archive-outline',
        onPress: toggleArchived.run,
      },
      { label: common.delete, icon: 'trash-outline', tone: 'danger', onPress: requestDeletion.run },
    ]);
  }

  const header = (
    <>
      <ClientContactHeader client={client} />
      {client.archived && <Notice tone="warning" icon="archive-outline" text={messages.archivedNotice} />}
      <FigureGrid>
        <FigureCard filter={{ ...filter, figure: 'open' }} sums={openSums} />
        <FigureCard filter={{ ...filter, figure: 'received' }} sums={receivedSums} />
      </FigureGrid>
      {client.notes !== '' && (
        <Card>
          <ListRow title={terms.notes} subtitle={client.notes} leading={<Icon name="chatbox-outline" />} />
        </Card>
      )}
    </>
  );

  return (
    <Screen>
      <StackHeader
        title={terms.client}
        action={
          <IconButton label={common.moreActions} icon="ellipsis-horizontal" onPress={showMoreActions} />
        }
      />
      <DocumentList
        filter={filter}
        header={header}
        showsDescription
        emptyState={
          <Text color="textMuted" className="pt-6 text-center">
            {emptyTitle}
          </Text>
        }
      />
      <Footer>
        {client.archived ? (
          <Button label={messages.restore} onPress={toggleArchived.run} />
        ) : (
          <Button icon="add" label={newDocument} onPress={openMenu} />
        )}
      </Footer>
    </Screen>
  );
}
