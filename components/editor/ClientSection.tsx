import { memo, useCallback, useState, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FieldError } from '@/components/ui/fields/FieldError';
import { TextField } from '@/components/ui/fields/TextField';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import {
  createEmptyParty,
  extractParty,
  isAddressEmpty,
  type Client,
  type Party,
} from '@/domain/parties/party';
import { useDraftField, useEditorState } from '@/hooks/editor/useEditorState';
import { useQuery } from '@/hooks/queries/useQuery';
import { useProfile } from '@/hooks/queries/useStoredData';
import { useContactPicker } from '@/hooks/usePickers';
import { useSheet } from '@/hooks/useSheet';
import { commonMessages } from '@/i18n/messages/common';
import { editorMessages } from '@/i18n/messages/editor';
import { termMessages } from '@/i18n/messages/terms';
import { findMatchingClient, listClientSuggestions } from '@/operations/clients';
import type { Services } from '@/operations/services';
import { hasDraftStatus } from '@/store/editorStore';
import { showError } from '@/store/toastStore';

import { ClientDetailsSheet } from './ClientDetailsSheet';
import { ClientPickerSheet } from './ClientPickerSheet';

export const ClientSection = memo(function ClientSection(): ReactElement {
  const services = useServices();
  const common = useMessages(commonMessages);
  const terms = useMessages(termMessages);
  const messages = useMessages(editorMessages);
  const [client, setClient] = useDraftField('client');
  const errorCode = useEditorState((state) => state.errors.client);
  const isLocked = useEditorState((state) => state.group.length > 1);
  const country = useProfile().address.country;
  const clientSheet = useSheet();
  const [isTyping, setIsTyping] = useState(!client?.name);
  const name = client?.name ?? '';
  const detailsSheet = useSheet();
  const matchingClient = useQuery(
    useCallback((current: Services) => client && findMatchingClient(current, client), [client]),
  );
  const printedClient = matchingClient ?? client;
  // A sent document prints its snapshot, which new details would not reach.
  const isDraft = useEditorState(hasDraftStatus);
  const canAddDetails =
    isDraft && name !== '' && printedClient?.taxId === '' && isAddressEmpty(printedClient.address);

  function chooseClient(chosenClient: Party & { id: string }): void {
    setClient({ ...extractParty(chosenClient), id: chosenClient.id });
    setIsTyping(false);
  }

  function clearClient(): void {
    setClient(null);
    setIsTyping(true);
  }

  const pickContact = useContactPicker((contact) => chooseClient({ ...contact, id: services.createId() }));

  const pickerButtons = (
    <>
      <IconButton
        label={messages.fromContacts}
        icon="person-add-outline"
        color="link"
        onPress={pickContact.run}
      />
      <IconButton label={messages.chooseClient} icon="list-outline" color="link" onPress={clientSheet.open} />
    </>
  );

  return (
    <>
      {client && !isTyping ? (
        <>
          <Card>
            <ListRow
              title={name}
              subtitle={client.phone || client.email}
              isTitleBold
              leading={<Avatar name={name} />}
              actionLabel={isLocked ? undefined : common.change}
              trailing={isLocked ? <Icon name="link-outline" color="textMuted" /> : undefined}
              onPress={isLocked ? () => showError('clientSharedByGroup') : clearClient}
            />
          </Card>
          <FieldError errorCode={errorCode} />
        </>
      ) : (
        <>
          <TextField
            label={terms.client}
            placeholder={messages.clientPlaceholder}
            value={name}
            errorCode={errorCode}
            hint={matchingClient ? messages.savedClientHint : undefined}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            trailing={pickerButtons}
            onChangeText={(text) =>
              setClient({ ...createEmptyParty(country), id: client?.id ?? services.createId(), name: text })
            }
            onSubmitEditing={() => matchingClient && chooseClient(matchingClient)}
          />
          <ClientSuggestions searchText={name} onSelect={chooseClient} />
        </>
      )}
      {canAddDetails && (
        <ChipRow>
          <Chip icon="add" label={messages.addClientDetails} onPress={detailsSheet.open} />
        </ChipRow>
      )}
      {client && <ClientDetailsSheet sheet={detailsSheet} client={client} onChange={chooseClient} />}
      <ClientPickerSheet sheet={clientSheet} onSelect={chooseClient} />
    </>
  );
});

function ClientSuggestions({
  searchText,
  onSelect,
}: {
  searchText: string;
  onSelect: (client: Client) => void;
}): ReactElement | null {
  const clients = useQuery(
    useCallback((services: Services) => listClientSuggestions(services, searchText), [searchText]),
  );
  if (clients.length === 0) return null;
  return (
    <ChipRow>
      {clients.map((client) => (
        <Chip key={client.id} icon="person-outline" label={client.name} onPress={() => onSelect(client)} />
      ))}
    </ChipRow>
  );
}
