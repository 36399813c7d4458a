import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { CategoryChips } from '@/components/items/CategoryChips';
import { TaxRateField } from '@/components/items/TaxRateField';
import { UnitField } from '@/components/items/UnitField';
import { FieldRow } from '@/components/ui/fields/FieldRow';
import { FormField } from '@/components/ui/fields/FormField';
import { SheetForm } from '@/components/ui/sheets/SheetForm';
import { useLocale, useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { createNumberInputSchema, formatNumberInput, getMoneyRule } from '@/domain/forms/numberInput';
import { priceListEntrySchema, type PriceListEntry } from '@/domain/priceList';
import { termMessages } from '@/i18n/messages/terms';
import { createBlankPriceListEntry, deletePriceListEntry, savePriceListEntry } from '@/operations/priceList';

export function PriceListEntryForm({
  entry,
  onDone,
}: {
  entry: PriceListEntry | undefined;
  onDone: () => void;
}): ReactElement {
  const services = useServices();
  const terms = useMessages(termMessages);
  const [initialEntry] = useState(() => entry ?? createBlankPriceListEntry(services));
  const moneyRule = getMoneyRule(initialEntry.currency, useLocale().decimalSeparator);
  const form = useForm({
    resolver: zodResolver(
      priceListEntrySchema
        .omit({ unitPriceCents: true })
        .extend({ unitPrice: createNumberInputSchema(moneyRule) }),
    ),
    defaultValues: {
      ...initialEntry,
      unitPrice: entry ? formatNumberInput(entry.unitPriceCents, moneyRule) : '',
    },
  });
  const [unit, taxRate, category] = useWatch({
    control: form.control,
    name: ['unit', 'taxRate', 'category'],
  });

  return (
    <SheetForm
      form={form}
      onSave={({ unitPrice, ...values }) =>
        savePriceListEntry(services, { ...values, unitPriceCents: unitPrice })
      }
      onRemove={entry && (() => deletePriceListEntry(services, entry.id))}
      onDone={onDone}
    >
      <FormField
        multiline
        name="description"
        limit="description"
        label={terms.description}
        autoFocus={!entry}
      />
      <FieldRow>
        <UnitField value={unit} onChange={(value) => form.setValue('unit', value)} />
        <FormField name="unitPrice" label={terms.unitPrice} rule={moneyRule} returnKeyType="done" />
      </FieldRow>
      <TaxRateField value={taxRate} onChange={(value) => form.setValue('taxRate', value)} />
      <CategoryChips value={category} onChange={(value) => form.setValue('category', value)} />
    </SheetForm>
  );
}
