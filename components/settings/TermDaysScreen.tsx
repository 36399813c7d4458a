import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { FormField } from '@/components/ui/fields/FormField';
import { Hint } from '@/components/ui/Hint';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useLocale, useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { createNumberInputSchema, getNumberRule } from '@/domain/forms/numberInput';
import { useSettings } from '@/hooks/queries/useStoredData';
import { settingsMessages } from '@/i18n/messages/settings';
import { updateSettings } from '@/operations/settings';

export function TermDaysScreen(): ReactElement {
  const services = useServices();
  const messages = useMessages(settingsMessages);
  const { quoteValidityDays, invoiceDueDays } = useSettings();
  const rule = getNumberRule('termDays', useLocale().decimalSeparator);
  const daysSchema = createNumberInputSchema(rule);
  const form = useForm({
    resolver: zodResolver(z.object({ quoteValidityDays: daysSchema, invoiceDueDays: daysSchema })),
    defaultValues: { quoteValidityDays: String(quoteValidityDays), invoiceDueDays: String(invoiceDueDays) },
  });
  return (
    <FormScreen title={messages.termDays} form={form} onSave={(values) => updateSettings(services, values)}>
      <Hint text={messages.termDaysHint} />
      <FormField name="quoteValidityDays" label={messages.quoteValidityDays} rule={rule} />
      <FormField name="invoiceDueDays" label={messages.invoiceDueDays} rule={rule} returnKeyType="done" />
    </FormScreen>
  );
}
