/** 100% in thousandths of a percent. */
export const WHOLE_PERCENT_THOUSANDTHS = 100_000;
export const THOUSANDTHS_DIGITS = 3;

/** The only rounding in the app: `amount` × `numerator` ÷ `denominator`, half up, for non-negative integers. */
export function scaleHalfUp(amount: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(amount) * BigInt(numerator) + divisor) / (2n * divisor));
}

export function calculateLineTotal(item: { quantityThousandths: number; unitPriceCents: number }): number {
  return scaleHalfUp(item.unitPriceCents, item.quantityThousandths, 1000);
}

export function calculatePercentage(baseCents: number, percentThousandths: number): number {
  return scaleHalfUp(baseCents, percentThousandths, WHOLE_PERCENT_THOUSANDTHS);
}

export function sumCents(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** Splits `amountCents` in proportion to `weights` by the largest remainder method, so no cent is lost. */
export function allocateCents(amountCents: number, weights: number[]): number[] {
  const totalWeight = BigInt(sumCents(weights));
  if (totalWeight === 0n) return weights.map(() => 0);

  const shares = weights.map((weight) => {
    const product = BigInt(amountCents) * BigInt(weight);
    return { cents: Number(product / totalWeight), remainder: product % totalWeight };
  });
  const unallocatedCents = amountCents - sumCents(shares.map((share) => share.cents));
  const sharesByRemainder = [...shares].sort((first, second) => Number(second.remainder - first.remainder));
  for (const share of sharesByRemainder.slice(0, unallocatedCents)) share.cents += 1;
  return shares.map((share) => share.cents);
}
