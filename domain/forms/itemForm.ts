import { itemContentSchema, type ItemContent } from '../documents/document';
import { isErrorCode, type ErrorCode } from '../errors';
import { MAX_AMOUNT_CENTS } from '../limits';
import { calculateLineTotal } from '../money/money';
import type { TaxRate } from '../settings';

import {
  formatNumberInput,
  getMoneyRule,
  getNumberRule,
  parseNumberInput,
  type MoneyFormat,
} from './numberInput';

/** A line item with its numbers as the user typed them. */
export interface ItemForm extends Omit<ItemContent, 'quantityThousandths' | 'unitPriceCents'> {
  /** The key of the editor row that the form replaces or adds. */
  key: string;
  isNew: boolean;
  quantityText: string;
  unitPriceText: string;
}

export type ItemFormErrors = Partial<Record<'description' | 'quantity' | 'unit' | 'unitPrice', ErrorCode>>;

export function createBlankItemForm(key: string, taxRate: TaxRate | null): ItemForm {
  return {
    key,
    isNew: true,
    description: '',
    quantityText: '1',
    unit: '',
    unitPriceText: '',
    taxRate,
    category: null,
  };
}

/** The form's value while the item sheet is closed. */
export const CLOSED_ITEM_FORM = createBlankItemForm('closed', null);

export function createItemForm(
  item: ItemContent & { key: string },
  { currency, decimalSeparator }: MoneyFormat,
): ItemForm {
  const { quantityThousandths, unitPriceCents, ...fields } = item;
  return {
    ...fields,
    isNew: false,
    quantityText: formatNumberInput(quantityThousandths, getNumberRule('quantity', decimalSeparator)),
    unitPriceText: formatNumberInput(unitPriceCents, getMoneyRule(currency, decimalSeparator)),
  };
}

export function isItemFormBlank({ description, unitPriceText }: ItemForm): boolean {
  return description.trim() === '' && unitPriceText.trim() === '';
}

/** `item` is set when the form has no errors. */
export function parseItemForm(
  form: ItemForm,
  { currency, decimalSeparator }: MoneyFormat,
): { item?: ItemContent; errors: ItemFormErrors } {
  const quantity = parseNumberInput(form.quantityText, getNumberRule('quantity', decimalSeparator));
  const unitPrice = parseNumberInput(form.unitPriceText, getMoneyRule(currency, decimalSeparator));
  const result = itemContentSchema.safeParse({
    ...form,
    quantityThousandths: quantity.value,
    unitPriceCents: unitPrice.value,
  });

  if (result.success) {
    const isTooLarge = calculateLineTotal(result.data) > MAX_AMOUNT_CENTS;
    return isTooLarge ? { errors: { unitPrice: 'amountTooLarge' } } : { item: result.data, errors: {} };
  }
  const { description, unit } = result.error.flatten().fieldErrors;
  return {
    errors: {
      description: description?.find(isErrorCode),
      quantity: quantity.errorCode,
      unit: unit?.find(isErrorCode),
      unitPrice: unitPrice.errorCode,
    },
  };
}
