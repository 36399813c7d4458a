import fc from 'fast-check';

import type { DocumentContent, ItemContent } from '@/domain/documents/document';
import { calculateDocumentTotals } from '@/domain/documents/totals';
import { allocateCents, sumCents } from '@/domain/money/money';
import { buildItem, VAT } from '@/test/support/documentBuilders';

function calculateTotalsForItems(items: ItemContent[], overrides: Partial<DocumentContent> = {}) {
  return calculateDocumentTotals({
    items,
    simpleReceipt: null,
    discountType: 'none',
    discountValue: 0,
    pricesIncludeTax: false,
    ...overrides,
  });
}

const REDUCED_VAT = { name: 'Reduced VAT', percentThousandths: 5_500 };

describe('calculateDocumentTotals', () => {
  it('rounds each line before it adds them', () => {
    expect(
      calculateTotalsForItems(Array(3).fill(buildItem({ quantityThousandths: 333, unitPriceCents: 2_500 })))
        .subtotalCents,
    ).toBe(2_499);
  });

  it('rounds a half cent up', () => {
    expect(
      calculateTotalsForItems([buildItem({ quantityThousandths: 1_150, unitPriceCents: 1_650 })]).totalCents,
    ).toBe(1_898);
  });

  it('is exact where the product exceeds 2^53', () => {
    expect(
      calculateTotalsForItems([buildItem({ quantityThousandths: 999, unitPriceCents: 999_999_999_500 })], {
        discountType: 'percent',
        discountValue: 99_999,
      }).totalCents,
    ).toBe(9_990_000);
  });

  it('gives a total of 0 when the discount exceeds the subtotal', () => {
    expect(
      calculateTotalsForItems([buildItem({ taxRate: VAT })], {
        discountType: 'amount',
        discountValue: 60_000,
      }).totalCents,
    ).toBe(0);
  });

  it('rounds tax once per rate', () => {
    expect(
      calculateTotalsForItems(Array(3).fill(buildItem({ unitPriceCents: 1_003, taxRate: VAT }))),
    ).toMatchObject({
      taxCents: 602,
      totalCents: 3_611,
    });
  });

  it('takes included tax out of the price', () => {
    expect(
      calculateTotalsForItems([buildItem({ unitPriceCents: 12_000, taxRate: VAT })], {
        pricesIncludeTax: true,
      }),
    ).toMatchObject({ taxCents: 2_000, totalCents: 12_000 });
  });

  it('spreads the discount over rates and untaxed items in proportion', () => {
    const items = [VAT, REDUCED_VAT, null].map((taxRate) => buildItem({ unitPriceCents: 10_000, taxRate }));
    const { taxLines } = calculateTotalsForItems(items, { discountType: 'amount', discountValue: 100 });
    expect(taxLines.map((line) => line.baseCents)).toEqual([9_966, 9_967]);
  });
});

describe('allocateCents', () => {
  it('loses no cent', () => {
    const property = fc.property(
      fc.nat(),
      fc.array(fc.integer({ min: 1 }), { minLength: 1 }),
      (amountCents, weights) => {
        expect(sumCents(allocateCents(amountCents, weights))).toBe(amountCents);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
