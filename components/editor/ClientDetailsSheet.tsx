import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { PartyFields } from '@/components/party/PartyFields';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { SheetForm } from '@/components/ui/sheets/SheetForm';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { clientFormSchema, type ClientFormValues } from '@/domain/forms/partyForm';
import { fillEmptyDetails, type Party } from '@/domain/parties/party';
import type { SheetController } from '@/hooks/useSheet';
import { partyMessages } from '@/i18n/messages/party';
import { termMessages } from '@/i18n/messages/terms';
import { findEditorClient, saveClient } from '@/operations/clients';

interface ClientDetailsProps {
  sheet: SheetController;
  client: Party & { id: string };
  onChange: (client: Party & { id: string }) => void;
}

/** Completes the editor's client without leaving the document. */
export function ClientDetailsSheet(props: ClientDetailsProps): ReactElement {
  const terms = useMessages(termMessages);
  return (
    <Sheet sheet={props.sheet} kind="form" title={terms.client}>
      <ClientDetailsForm {...props} />
    </Sheet>
  );
}

function ClientDetailsForm({ sheet, client, onChange }: ClientDetailsProps): ReactElement {
  const services = useServices();
  const nameLabel = useMessages(partyMessages).name;
  const [storedClient] = useState(() => findEditorClient(services, client));
  const form = useForm<ClientFormValues>({
    resolver: zodResolver(clientFormSchema),
    defaultValues: { ...fillEmptyDetails(storedClient ?? client, client), notes: storedClient?.notes ?? '' },
  });

  function saveDetails(values: ClientFormValues): void {
    // A new client is stored later, together with the document.
    if (storedClient) saveClient(services, storedClient.id, values);
    onChange({ ...values, id: (storedClient ?? client).id });
  }

  return (
    <SheetForm form={form} onSave={saveDetails} onRemove={undefined} onDone={sheet.close}>
      <PartyFields nameLabel={nameLabel} />
    </SheetForm>
  );
}
