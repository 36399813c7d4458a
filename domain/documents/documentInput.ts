import { z } from 'zod/v3';

import { isErrorCode, type ErrorCode } from '../errors';
import { currencySchema, idSchema, imagePathSchema } from '../fieldSchemas';
import { MAX_AMOUNT_CENTS, MAX_PERCENT_THOUSANDTHS } from '../limits';
import { partySchema } from '../parties/party';

import { documentContentSchema, DOCUMENT_TYPES, type DocumentContent } from './document';
import { calculateDocumentTotals } from './totals';

/** What the editor saves. It chooses the ids, so a repeated save creates nothing twice. */
export const documentInputSchema = documentContentSchema.extend({
  id: idSchema,
  type: z.enum(DOCUMENT_TYPES),
  currency: currencySchema,
  /** A stored client, or one that the save creates. */
  client: partySchema.extend({ id: idSchema }).nullable(),
  /** A signature drawn for exactly this content. */
  newSignaturePath: imagePathSchema.nullable(),
});
export type DocumentInput = z.infer<typeof documentInputSchema>;

/** In the order of the editor's sections. */
const DOCUMENT_FIELDS = [
  'client',
  'issueDate',
  'validUntil',
  'dueDate',
  'paidDate',
  'simpleReceipt',
  'items',
  'discountValue',
  'total',
  'notes',
  'jobDetails',
  'photos',
] as const;
export type DocumentField = (typeof DOCUMENT_FIELDS)[number];
export type DocumentErrors = Partial<Record<DocumentField, ErrorCode>>;

/** The checks of every save. */
export function findInputErrors(input: DocumentInput): DocumentErrors {
  const errors: DocumentErrors = {};
  for (const { path, message } of documentInputSchema.safeParse(input).error?.issues ?? []) {
    const field = DOCUMENT_FIELDS.find((name) => name === path[0]);
    if (field && isErrorCode(message)) errors[field] ??= message;
  }
  return { ...findCrossFieldErrors(input), ...errors };
}

/** findContentErrors, plus a rule for input only: a reissue keeps `paidDate` and may precede it. */
export function findCrossFieldErrors(content: DocumentContent): DocumentErrors {
  const errors = findContentErrors(content);
  if (content.paidDate !== null && content.paidDate > content.issueDate) errors.paidDate = 'paidDateTooLate';
  return errors;
}

/** The rules that span several fields and hold for every stored document. */
export function findContentErrors(content: DocumentContent): DocumentErrors {
  const { issueDate, validUntil, dueDate, jobDetails } = content;
  const { subtotalCents, discountCents, totalCents } = calculateDocumentTotals(content);
  const errors: DocumentErrors = {};

  if (validUntil !== null && validUntil < issueDate) errors.validUntil = 'dateBeforeIssueDate';
  if (dueDate !== null && dueDate < issueDate) errors.dueDate = 'dateBeforeIssueDate';
  if (content.simpleReceipt === null && content.items.length === 0) errors.items = 'itemRequired';
  if (content.discountType === 'percent' && content.discountValue > MAX_PERCENT_THOUSANDTHS) {
    errors.discountValue = 'percentTooLarge';
  } else if (discountCents > subtotalCents) {
    errors.discountValue = 'discountAboveSubtotal';
  }
  if (Math.max(subtotalCents, totalCents) > MAX_AMOUNT_CENTS) errors.total = 'amountTooLarge';
  if (jobDetails?.startDate && jobDetails.endDate && jobDetails.endDate < jobDetails.startDate) {
    errors.jobDetails = 'endDateBeforeStartDate';
  }
  return errors;
}

/** The further checks of a document that leaves draft or has left it. */
export function findCompletenessErrors(hasClient: boolean, totalCents: number): DocumentErrors {
  const errors: DocumentErrors = {};
  if (!hasClient) errors.client = 'clientRequired';
  if (totalCents === 0) errors.total = 'totalNotPositive';
  return errors;
}

export function findFirstError(
  errors: DocumentErrors,
): { field: DocumentField; code: ErrorCode } | undefined {
  for (const field of DOCUMENT_FIELDS) {
    const code = errors[field];
    if (code) return { field, code };
  }
  return undefined;
}
