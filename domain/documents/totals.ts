import { dequal } from 'dequal/lite';

import {
  allocateCents,
  calculateLineTotal,
  calculatePercentage,
  scaleHalfUp,
  sumCents,
  WHOLE_PERCENT_THOUSANDTHS,
} from '../money/money';
import type { TaxRate } from '../settings';

import { ITEM_CATEGORIES, type DocumentContent, type ItemCategory, type ItemContent } from './document';

type PricedContent = Pick<
  DocumentContent,
  'items' | 'simpleReceipt' | 'discountType' | 'discountValue' | 'pricesIncludeTax'
>;

interface TaxLine {
  taxRate: TaxRate;
  /** After the discount and without the tax. */
  baseCents: number;
  taxCents: number;
}

export interface Totals {
  subtotalCents: number;
  discountCents: number;
  taxLines: TaxLine[];
  taxCents: number;
  totalCents: number;
}

/** The one calculation behind the editor, the stored totals and the PDF. */
export function calculateDocumentTotals(content: PricedContent): Totals {
  const subtotalCents = content.simpleReceipt?.amountCents ?? sumLineTotals(content.items);
  const discountCents = calculateDiscount(content, subtotalCents);
  const appliedDiscountCents = Math.min(discountCents, subtotalCents);
  const taxLines = calculateTaxLines(content, appliedDiscountCents);
  const taxCents = sumCents(taxLines.map((line) => line.taxCents));
  const totalCents = subtotalCents - appliedDiscountCents + (content.pricesIncludeTax ? 0 : taxCents);
  return { subtotalCents, discountCents, taxLines, taxCents, totalCents };
}

/** Empty when no item has a category. Otherwise the items without one come last, so the parts add up. */
export function calculateCategorySubtotals(
  items: ItemContent[],
): { category: ItemCategory | null; subtotalCents: number }[] {
  if (items.every((item) => item.category === null)) return [];
  return [...ITEM_CATEGORIES, null].flatMap((category) => {
    const categoryItems = items.filter((item) => item.category === category);
    return categoryItems.length > 0 ? [{ category, subtotalCents: sumLineTotals(categoryItems) }] : [];
  });
}

function sumLineTotals(items: ItemContent[]): number {
  return sumCents(items.map(calculateLineTotal));
}

function calculateDiscount({ discountType, discountValue }: PricedContent, subtotalCents: number): number {
  if (discountType === 'none') return 0;
  return discountType === 'amount' ? discountValue : calculatePercentage(subtotalCents, discountValue);
}

function calculateTaxLines({ items, pricesIncludeTax }: PricedContent, discountCents: number): TaxLine[] {
  if (items.every((item) => item.taxRate === null)) return [];

  // Untaxed items form a group too, because they take their share of the discount.
  const groups: { taxRate: TaxRate | null; subtotalCents: number }[] = [];
  for (const item of items) {
    const group = groups.find(({ taxRate }) => dequal(taxRate, item.taxRate));
    if (group) group.subtotalCents += calculateLineTotal(item);
    else groups.push({ taxRate: item.taxRate, subtotalCents: calculateLineTotal(item) });
  }

  const discountShares = allocateCents(
    discountCents,
    groups.map((group) => group.subtotalCents),
  );
  return groups.flatMap(({ taxRate, subtotalCents }, index) =>
    taxRate
      ? [calculateTaxLine(taxRate, subtotalCents - (discountShares[index] ?? 0), pricesIncludeTax)]
      : [],
  );
}

function calculateTaxLine(taxRate: TaxRate, amountCents: number, amountIncludesTax: boolean): TaxLine {
  const { percentThousandths } = taxRate;
  if (!amountIncludesTax) {
    return {
      taxRate,
      baseCents: amountCents,
      taxCents: calculatePercentage(amountCents, percentThousandths),
    };
  }
  const taxCents = scaleHalfUp(
    amountCents,
    percentThousandths,
    WHOLE_PERCENT_THOUSANDTHS + percentThousandths,
  );
  return { taxRate, baseCents: amountCents - taxCents, taxCents };
}
