import type { ReactElement } from 'react';

import { CategoryChips } from '@/components/items/CategoryChips';
import { TaxRateField } from '@/components/items/TaxRateField';
import { UnitField } from '@/components/items/UnitField';
import { FieldRow } from '@/components/ui/fields/FieldRow';
import { NumberField } from '@/components/ui/fields/NumberField';
import { TextField } from '@/components/ui/fields/TextField';
import { useFormatter, useMessages } from '@/context/locale';
import type { ErrorCode } from '@/domain/errors';
import { getMoneyRule, getNumberRule } from '@/domain/forms/numberInput';
import { useDraftMoneyFormat } from '@/hooks/editor/useEditorState';
import { useItemFormErrors, useItemFormField } from '@/hooks/editor/useItemForm';
import { editorMessages } from '@/i18n/messages/editor';
import { termMessages } from '@/i18n/messages/terms';

import { ItemSuggestions } from './ItemSuggestions';

interface ItemFieldsProps {
  showsErrors: boolean;
  onSubmit: () => void;
}

/** Each text field is its own component, so a keystroke re-renders only that field. */
export function ItemFields({ showsErrors, onSubmit }: ItemFieldsProps): ReactElement {
  const errors = useItemFormErrors(showsErrors);
  const [unit, setUnit] = useItemFormField('unit');
  const [taxRate, setTaxRate] = useItemFormField('taxRate');
  const [category, setCategory] = useItemFormField('category');
  return (
    <>
      <DescriptionField errorCode={errors.description} />
      <ItemSuggestions />
      <FieldRow weights={[8, 7, 10]}>
        <QuantityField errorCode={errors.quantity} />
        <UnitField value={unit} onChange={setUnit} />
        <UnitPriceField errorCode={errors.unitPrice} onSubmit={onSubmit} />
      </FieldRow>
      <TaxRateField value={taxRate} onChange={setTaxRate} />
      <CategoryChips value={category} onChange={setCategory} />
    </>
  );
}

function DescriptionField({ errorCode }: { errorCode?: ErrorCode }): ReactElement {
  const terms = useMessages(termMessages);
  const [isNew] = useItemFormField('isNew');
  const [text, setText] = useItemFormField('description');
  return (
    <TextField
      multiline
      autoFocus={isNew}
      limit="description"
      label={terms.description}
      value={text}
      errorCode={errorCode}
      onChangeText={setText}
    />
  );
}

function QuantityField({ errorCode }: { errorCode?: ErrorCode }): ReactElement {
  const messages = useMessages(editorMessages);
  const rule = getNumberRule('quantity', useDraftMoneyFormat().decimalSeparator);
  const [text, setText] = useItemFormField('quantityText');
  return (
    <NumberField
      label={messages.quantity}
      rule={rule}
      value={text}
      errorCode={errorCode}
      onChangeText={setText}
    />
  );
}

function UnitPriceField({
  errorCode,
  onSubmit,
}: {
  errorCode?: ErrorCode;
  onSubmit: () => void;
}): ReactElement {
  const terms = useMessages(termMessages);
  const { formatMoney } = useFormatter();
  const { currency, decimalSeparator } = useDraftMoneyFormat();
  const [text, setText] = useItemFormField('unitPriceText');
  return (
    <NumberField
      label={terms.unitPrice}
      placeholder={formatMoney(0, currency)}
      rule={getMoneyRule(currency, decimalSeparator)}
      value={text}
      errorCode={errorCode}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
      onChangeText={setText}
    />
  );
}
