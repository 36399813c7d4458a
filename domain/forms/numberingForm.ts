import { z } from 'zod/v3';

import { DOCUMENT_TYPES, type DocumentType } from '../documents/document';
import { findUnusedSeq, type NumberingSetting, type UsedSeries } from '../documents/numbering';
import { prefixSchema } from '../fieldSchemas';

import { createNumberInputSchema, type NumberRule } from './numberInput';

export type NumberingFormValues = Record<DocumentType, { prefix: string; nextSeq: string }>;

/** Parses the typed numbering of all three types, and rejects a number that `usedSeries` has reached. */
export function createNumberingFormSchema(
  usedSeries: UsedSeries[],
  seqRule: NumberRule,
): z.ZodEffects<z.ZodTypeAny, NumberingSetting[], NumberingFormValues> {
  const typeSchema = z.object({ prefix: prefixSchema, nextSeq: createNumberInputSchema(seqRule) });
  return z
    .object({ quote: typeSchema, invoice: typeSchema, receipt: typeSchema })
    .transform((values, context) =>
      DOCUMENT_TYPES.map((type) => {
        const setting = { type, ...values[type] };
        if (findUnusedSeq(setting, usedSeries) !== setting.nextSeq) {
          context.addIssue({ code: 'custom', path: [type, 'nextSeq'], message: 'numberAlreadyUsed' });
        }
        return setting;
      }),
    );
}
