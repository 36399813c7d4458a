import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '@/components/ui/cards/Card';
import { OptionRow } from '@/components/ui/cards/OptionRow';
import { FieldRow } from '@/components/ui/fields/FieldRow';
import { FormField } from '@/components/ui/fields/FormField';
import { SheetForm } from '@/components/ui/sheets/SheetForm';
import { useLocale, useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { createNumberInputSchema, formatNumberInput, getNumberRule } from '@/domain/forms/numberInput';
import { taxRateSchema, type TaxRateSetting } from '@/domain/settings';
import { useSettings } from '@/hooks/queries/useStoredData';
import { pricingMessages } from '@/i18n/messages/pricing';
import { deleteTaxRate, saveTaxRate } from '@/operations/taxRates';

export function TaxRateForm({
  rate,
  onDone,
}: {
  rate: TaxRateSetting | undefined;
  onDone: () => void;
}): ReactElement {
  const services = useServices();
  const messages = useMessages(pricingMessages);
  const { taxRates, defaultTaxRateId } = useSettings();
  const percentRule = getNumberRule('percent', useLocale().decimalSeparator);
  const [id] = useState(() => rate?.id ?? services.createId());
  const [isDefault, setIsDefault] = useState(taxRates.length === 0 || id === defaultTaxRateId);
  const form = useForm({
    resolver: zodResolver(
      taxRateSchema.pick({ name: true }).extend({ percent: createNumberInputSchema(percentRule) }),
    ),
    defaultValues: {
      name: rate?.name ?? '',
      percent: rate ? formatNumberInput(rate.percentThousandths, percentRule) : '',
    },
  });

  return (
    <SheetForm
      form={form}
      onSave={({ name, percent }) =>
        saveTaxRate(services, { id, name, percentThousandths: percent }, isDefault)
      }
      onRemove={rate && (() => deleteTaxRate(services, rate))}
      onDone={onDone}
    >
      <FieldRow weights={[3, 2]}>
        <FormField
          name="name"
          label={messages.rateName}
          placeholder={messages.rateNamePlaceholder}
          autoFocus={!rate}
          autoCorrect={false}
        />
        <FormField name="percent" label={messages.ratePercent} rule={percentRule} returnKeyType="done" />
      </FieldRow>
      <Card>
        <OptionRow
          role="checkbox"
          title={messages.useAsDefault}
          isChecked={isDefault}
          onPress={() => setIsDefault(!isDefault)}
        />
      </Card>
    </SheetForm>
  );
}
