import { z } from 'zod/v3';

import { AppError, isErrorCode, type ErrorCode } from './errors';
import {
  MAX_AMOUNT_CENTS,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PERCENT_THOUSANDTHS,
  MAX_PREFIX_LENGTH,
} from './limits';

// Optional text is the empty string. Only absent ids, dates, paths and objects are null.
export const nameSchema = z.string().trim().max(MAX_NAME_LENGTH, 'nameTooLong');
export const descriptionSchema = z.string().trim().max(MAX_DESCRIPTION_LENGTH, 'descriptionTooLong');
export const notesSchema = z.string().trim().max(MAX_NOTES_LENGTH, 'notesTooLong');
// A trailing space is kept, as in "No. ".
export const prefixSchema = z
  .string()
  .max(MAX_PREFIX_LENGTH, 'prefixTooLong')
  .transform((prefix) => prefix.trimStart());

const TEXT_SCHEMAS = {
  name: nameSchema,
  description: descriptionSchema,
  notes: notesSchema,
  prefix: prefixSchema,
};
export type TextLimit = keyof typeof TEXT_SCHEMAS;

export function findLengthError(text: string, limit: TextLimit): ErrorCode | undefined {
  return TEXT_SCHEMAS[limit].safeParse(text).error?.flatten().formErrors.find(isErrorCode);
}

export const amountCentsSchema = z
  .number()
  .int()
  .min(0, 'numberInvalid')
  .max(MAX_AMOUNT_CENTS, 'amountTooLarge');
export const percentThousandthsSchema = z
  .number()
  .int()
  .min(0, 'numberInvalid')
  .max(MAX_PERCENT_THOUSANDTHS, 'percentTooLarge');

export const idSchema = z.string().uuid();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const regionSchema = z.string().regex(/^[A-Z]{2}$/);
export const calendarDateSchema = z.string().date('dateInvalid');
export const timestampSchema = z.string().datetime();

/** Relative to the document directory. The pattern keeps a restored path inside `images/`. */
export const imagePathSchema = z.string().regex(/^images\/[A-Za-z0-9_-]{1,100}\.(png|jpg)$/);

/** Parses `input`, and throws the first broken rule as an AppError. */
export function parseInput<Output>(schema: z.ZodType<Output, z.ZodTypeDef, unknown>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  for (const { message, path } of result.error.issues) {
    if (isErrorCode(message)) {
      throw new AppError(message, `field "${path.join('.')}" violates rule ${message}`);
    }
  }
  throw result.error;
}
