import { z } from 'zod/v3';

import type { DocumentListEntry } from '../documents/documentFilter';
import { findPaymentError } from '../documents/documentGroup';
import { amountCentsSchema, calendarDateSchema } from '../fieldSchemas';
import type { Locale } from '../locale';
import type { DecimalResult } from '../money/decimal';
import { calculatePercentage } from '../money/money';
import { PAYMENT_METHODS } from '../settings';

import { getMoneyRule, getNumberRule, parseNumberInput } from './numberInput';

export const paymentInputSchema = z.object({
  amountCents: amountCentsSchema,
  paidDate: calendarDateSchema,
  paymentMethod: z.enum(PAYMENT_METHODS),
});
export type PaymentInput = z.infer<typeof paymentInputSchema>;

export const PAYMENT_UNITS = ['amount', 'percent'] as const;

const paymentFormFields = paymentInputSchema
  .omit({ amountCents: true })
  .extend({ unit: z.enum(PAYMENT_UNITS), amountText: z.string(), percentText: z.string() });
/** `unit` selects which of `amountText` and `percentText` counts. */
export type PaymentFormValues = z.infer<typeof paymentFormFields>;

export type PayableDocument = Pick<DocumentListEntry, 'id' | 'currency' | 'totalCents' | 'balanceCents'>;

/** A percentage is of the total, not of the balance. */
export function parsePaymentAmount(
  { unit, amountText, percentText }: Pick<PaymentFormValues, 'unit' | 'amountText' | 'percentText'>,
  { currency, totalCents, balanceCents }: PayableDocument,
  decimalSeparator: Locale['decimalSeparator'],
): DecimalResult {
  const result =
    unit === 'amount'
      ? parseNumberInput(amountText, getMoneyRule(currency, decimalSeparator))
      : parseNumberInput(percentText, getNumberRule('percent', decimalSeparator));
  if (result.value === undefined) return result;

  const value = unit === 'amount' ? result.value : calculatePercentage(totalCents, result.value);
  const errorCode = findPaymentError(value, balanceCents);
  return errorCode ? { errorCode } : { value };
}

export function createPaymentFormSchema(
  document: PayableDocument,
  decimalSeparator: Locale['decimalSeparator'],
  today: string,
): z.ZodEffects<typeof paymentFormFields, PaymentInput> {
  return paymentFormFields.transform((values, context) => {
    if (values.paidDate > today) {
      context.addIssue({ code: 'custom', path: ['paidDate'], message: 'paidDateTooLate' });
    }
    const { value: amountCents, errorCode } = parsePaymentAmount(values, document, decimalSeparator);
    if (amountCents !== undefined) {
      return { amountCents, paidDate: values.paidDate, paymentMethod: values.paymentMethod };
    }
    context.addIssue({ code: 'custom', path: [`${values.unit}Text`], message: errorCode });
    return z.NEVER;
  });
}
