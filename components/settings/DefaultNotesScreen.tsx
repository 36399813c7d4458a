import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@/components/ui/fields/FormField';
import { Hint } from '@/components/ui/Hint';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { DOCUMENT_TYPES } from '@/domain/documents/document';
import { settingsSchema } from '@/domain/settings';
import { useSettings } from '@/hooks/queries/useStoredData';
import { settingsMessages } from '@/i18n/messages/settings';
import { termMessages } from '@/i18n/messages/terms';
import { updateSettings } from '@/operations/settings';

export function DefaultNotesScreen(): ReactElement {
  const services = useServices();
  const terms = useMessages(termMessages);
  const messages = useMessages(settingsMessages);
  const form = useForm({
    resolver: zodResolver(settingsSchema.shape.defaultNotes),
    defaultValues: useSettings().defaultNotes,
  });
  return (
    <FormScreen
      title={messages.defaultNotes}
      form={form}
      onSave={(defaultNotes) => updateSettings(services, { defaultNotes })}
    >
      <Hint text={messages.defaultNotesHint} />
      {DOCUMENT_TYPES.map((type) => (
        <FormField key={type} multiline name={type} limit="notes" label={terms.pluralTypes[type]} />
      ))}
    </FormScreen>
  );
}
