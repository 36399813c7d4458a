import { type z } from 'zod/v3';

import { currencySchema, nameSchema, notesSchema } from '../fieldSchemas';
import { partySchema, type Party } from '../parties/party';
import { hasPossibleTaxIdFormat } from '../parties/taxId';

const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@.,;]+(\.[^\s@.,;]+)+$/;

function checkFormats({ email, taxId, address }: Party, context: z.RefinementCtx): void {
  if (email !== '' && !EMAIL_PATTERN.test(email)) {
    context.addIssue({ code: 'custom', path: ['email'], message: 'emailInvalid' });
  }
  if (taxId !== '' && !hasPossibleTaxIdFormat(taxId, address.country)) {
    context.addIssue({ code: 'custom', path: ['taxId'], message: 'taxIdInvalid' });
  }
}

export const businessNameSchema = nameSchema.min(1, 'businessNameRequired');

export const profileFormSchema = partySchema
  .extend({ name: businessNameSchema, currency: currencySchema })
  .superRefine(checkFormats);
export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export const clientFormSchema = partySchema
  .extend({ name: nameSchema.min(1, 'nameRequired'), notes: notesSchema })
  .superRefine(checkFormats);
export type ClientFormValues = z.infer<typeof clientFormSchema>;
