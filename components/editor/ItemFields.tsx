import { useState, type ReactElement } from 'react';

import { CategoryChips } from '@/components/items/CategoryChips';
import { TaxRateField } from '@/components/items/TaxRateField';
import { UnitField } from '@/components/items/UnitField';
import { FieldRow } from '@/components/ui/FieldRow';
import { NumberField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import { useFormatter, useMessages } from '@/context/locale';
import type { ItemForm, ItemFormErrors } from '@/domain/itemForm';
import { formatNumberInput, getMoneyRule, getNumberRule } from '@/domain/numberInput';
import type { PriceListEntry } from '@/domain/priceList';
import { useDraftMoneyFormat } from '@/hooks/editor/useItemForm';
import { editorMessages } from '@/i18n/messages/editor';
import { termMessages } from '@/i18n/messages/terms';

import { ItemSuggestions } from './ItemSuggestions';

interface ItemFieldsProps {
  form: ItemForm;
  errors: ItemFormErrors;
  onChange: (change: Partial<ItemForm>) => void;
  onSubmit: () => void;
}

export function ItemFields({ form, errors, onChange, onSubmit }: ItemFieldsProps): ReactElement {
  const terms = useMessages(termMessages);
  const messages = useMessages(editorMessages);
  const { formatMoney } = useFormatter();
  const { currency, decimalSeparator } = useDraftMoneyFormat();
  const moneyRule = getMoneyRule(currency, decimalSeparator);
  const [suggestedDescription, setSuggestedDescription] = useState<string>();

  function applySuggestion({ description, unit, unitPriceCents, taxRate, category }: PriceListEntry): void {
    setSuggestedDescription(description);
    onChange({
      description,
      unit,
      taxRate,
      category,
      unitPriceText: formatNumberInput(unitPriceCents, moneyRule),
    });
  }

  return (
    <>
      <TextField
        multiline
        autoFocus={form.isNew}
        limit="description"
        label={terms.description}
        value={form.description}
        errorCode={errors.description}
        onChangeText={(description) => onChange({ description })}
      />
      {form.isNew && form.description !== suggestedDescription && (
        <ItemSuggestions currency={currency} searchText={form.description} onSelect={applySuggestion} />
      )}
      <FieldRow weights={[7, 8, 10]}>
        <NumberField
          label={messages.quantity}
          rule={getNumberRule('quantity', decimalSeparator)}
          value={form.quantityText}
          errorCode={errors.quantity}
          onChangeText={(quantityText) => onChange({ quantityText })}
        />
        <UnitField value={form.unit} onChange={(unit) => onChange({ unit })} />
        <NumberField
          label={terms.unitPrice}
          placeholder={formatMoney(0, currency)}
          rule={moneyRule}
          value={form.unitPriceText}
          errorCode={errors.unitPrice}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
          onChangeText={(unitPriceText) => onChange({ unitPriceText })}
        />
      </FieldRow>
      <TaxRateField value={form.taxRate} onChange={(taxRate) => onChange({ taxRate })} />
      <CategoryChips value={form.category} onChange={(category) => onChange({ category })} />
    </>
  );
}
