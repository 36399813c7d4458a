import { createBlankItemForm, parseItemForm, type ItemForm } from '@/domain/forms/itemForm';
import { calculateLineTotal } from '@/domain/money/money';

const parseForm = (change: Partial<ItemForm>, currency = 'USD') =>
  parseItemForm(
    { ...createBlankItemForm('key', null), description: 'Cable', unitPriceText: '1', ...change },
    { currency, decimalSeparator: '.' },
  );

describe('parseItemForm', () => {
  it.each(['2,5', '2.5'])('prices the quantity %s at 40.00 as 100.00', (quantityText) => {
    expect(calculateLineTotal(parseForm({ quantityText, unitPriceText: '40.00' }).item!)).toBe(10_000);
  });

  it('keeps the three decimals of KWD', () => {
    expect(calculateLineTotal(parseForm({ quantityText: '3', unitPriceText: '4.115' }, 'KWD').item!)).toBe(
      12_345,
    );
  });

  it.each([
    [{ description: ' ' }, { description: 'descriptionRequired' }],
    [{ unitPriceText: '' }, { unitPrice: 'numberRequired' }],
    [{ quantityText: '0' }, { quantity: 'quantityNotPositive' }],
    [{ quantityText: '1000000' }, { quantity: 'quantityTooLarge' }],
    [{ unitPriceText: '10000000000' }, { unitPrice: 'amountTooLarge' }],
    [{ quantityText: '2', unitPriceText: '9999999999' }, { unitPrice: 'amountTooLarge' }],
  ])('rejects %j with %j', (change, expectedErrors) => {
    expect(parseForm(change)).toEqual({ errors: expectedErrors });
  });
});
