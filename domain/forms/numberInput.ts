import { z } from 'zod/v3';

import type { ErrorCode } from '../errors';
import {
  MAX_AMOUNT_CENTS,
  MAX_PERCENT_THOUSANDTHS,
  MAX_QUANTITY_THOUSANDTHS,
  MAX_SEQ,
  MAX_TERM_DAYS,
} from '../limits';
import type { Locale } from '../locale';
import { getMinorUnitDigits } from '../money/currency';
import { formatDecimal, parseDecimal, type DecimalFormat, type DecimalResult } from '../money/decimal';
import { THOUSANDTHS_DIGITS } from '../money/money';

type DecimalSeparator = DecimalFormat['decimalSeparator'];

/** How one kind of number field is parsed, limited and shown. */
export interface NumberRule extends DecimalFormat {
  minFractionDigits: number;
  maxValue: number;
  maxErrorCode: ErrorCode;
  /** Set when 0 is not allowed. */
  zeroErrorCode?: ErrorCode;
}

export function getMoneyRule(currency: string, decimalSeparator: DecimalSeparator): NumberRule {
  const fractionDigits = getMinorUnitDigits(currency);
  return {
    decimalSeparator,
    fractionDigits,
    minFractionDigits: fractionDigits,
    maxValue: MAX_AMOUNT_CENTS,
    maxErrorCode: 'amountTooLarge',
  };
}

const RULES = {
  quantity: {
    fractionDigits: THOUSANDTHS_DIGITS,
    maxValue: MAX_QUANTITY_THOUSANDTHS,
    maxErrorCode: 'quantityTooLarge',
    zeroErrorCode: 'quantityNotPositive',
  },
  percent: {
    fractionDigits: THOUSANDTHS_DIGITS,
    maxValue: MAX_PERCENT_THOUSANDTHS,
    maxErrorCode: 'percentTooLarge',
  },
  seq: {
    fractionDigits: 0,
    maxValue: MAX_SEQ,
    maxErrorCode: 'seqOutOfRange',
    zeroErrorCode: 'seqOutOfRange',
  },
  termDays: { fractionDigits: 0, maxValue: MAX_TERM_DAYS, maxErrorCode: 'termDaysOutOfRange' },
} as const;

export function getNumberRule(kind: keyof typeof RULES, decimalSeparator: DecimalSeparator): NumberRule {
  return { ...RULES[kind], decimalSeparator, minFractionDigits: 0 };
}

export function parseNumberInput(text: string, rule: NumberRule): DecimalResult {
  const result = parseDecimal(text, rule);
  if (result.value === undefined) return result;
  if (result.value > rule.maxValue) return { errorCode: rule.maxErrorCode };
  if (result.value === 0 && rule.zeroErrorCode) return { errorCode: rule.zeroErrorCode };
  return result;
}

/** For fields where blank means 0, such as a price or a discount. */
export function parseOptionalNumberInput(text: string, rule: NumberRule): DecimalResult {
  return text.trim() === '' ? { value: 0 } : parseNumberInput(text, rule);
}

export function formatNumberInput(value: number, rule: NumberRule): string {
  return formatDecimal(value, rule, rule.minFractionDigits);
}

/** A form schema that turns typed text into its scaled integer. */
export function createNumberInputSchema(rule: NumberRule): z.ZodType<number, z.ZodTypeDef, string> {
  return z.string().transform((text, context) => {
    const { value, errorCode } = parseNumberInput(text, rule);
    if (errorCode) context.addIssue({ code: 'custom', message: errorCode });
    return value ?? z.NEVER;
  });
}

export interface MoneyFormat {
  currency: string;
  decimalSeparator: Locale['decimalSeparator'];
}
