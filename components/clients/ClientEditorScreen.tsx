import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { PartyFields } from '@/components/party/PartyFields';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/fields/FormField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { MissingRecordScreen } from '@/components/ui/screens/MissingRecordScreen';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { clientFormSchema, type ClientFormValues } from '@/domain/forms/partyForm';
import { createEmptyParty, extractParty } from '@/domain/parties/party';
import { useProfile } from '@/hooks/queries/useStoredData';
import { useContactPicker } from '@/hooks/usePickers';
import { clientMessages } from '@/i18n/messages/clients';
import { editorMessages } from '@/i18n/messages/editor';
import { partyMessages } from '@/i18n/messages/party';
import { termMessages } from '@/i18n/messages/terms';
import { saveClient } from '@/operations/clients';

export function ClientEditorScreen({ clientId }: { clientId: string | undefined }): ReactElement {
  const services = useServices();
  const terms = useMessages(termMessages);
  const messages = useMessages(clientMessages);
  const nameLabel = useMessages(partyMessages).name;
  const { fromContacts } = useMessages(editorMessages);
  const { country } = useProfile().address;
  const [id] = useState(() => clientId ?? services.createId());
  const [storedClient] = useState(() => services.repository.findClient(id));

  const form = useForm<ClientFormValues>({
    resolver: zodResolver(clientFormSchema),
    defaultValues: storedClient
      ? { ...extractParty(storedClient), notes: storedClient.notes }
      : { ...createEmptyParty(country), notes: '' },
  });
  const pickContact = useContactPicker(({ taxId, ...contact }) =>
    form.reset({ ...form.getValues(), ...contact }, { keepDefaultValues: true }),
  );

  if (clientId !== undefined && !storedClient) return <MissingRecordScreen />;
  return (
    <FormScreen
      title={storedClient ? messages.editClient : messages.newClient}
      form={form}
      onSave={(values) => saveClient(services, id, values)}
      navigateAfterSave={storedClient ? undefined : () => router.replace(`/client/${id}`)}
    >
      {!storedClient && (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={fromContacts}
          onPress={pickContact.run}
        />
      )}
      <PartyFields nameLabel={nameLabel} />
      <FormField multiline name="notes" limit="notes" label={terms.notes} hint={messages.notesHint} />
    </FormScreen>
  );
}
