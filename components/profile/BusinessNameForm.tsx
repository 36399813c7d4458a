import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/fields/FormField';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { businessNameSchema } from '@/domain/forms/partyForm';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { commonMessages } from '@/i18n/messages/common';
import { partyMessages } from '@/i18n/messages/party';
import { updateProfile } from '@/operations/profile';

const formSchema = z.object({ name: businessNameSchema });

/** Asks for the name when a document needs it and onboarding was skipped. */
export function BusinessNameForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const services = useServices();
  const messages = useMessages(partyMessages);
  const common = useMessages(commonMessages);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: '' } });
  const submitForm = useFormSubmit(form, (values) => {
    updateProfile(services, values);
    onSaved();
  });
  return (
    <FormProvider {...form}>
      <Text color="textMuted">{messages.businessNameHint}</Text>
      <FormField
        name="name"
        label={messages.businessName}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={common.continue} onPress={submitForm} />
    </FormProvider>
  );
}
