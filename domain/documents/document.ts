import { z } from 'zod/v3';

import {
  amountCentsSchema,
  calendarDateSchema,
  currencySchema,
  descriptionSchema,
  idSchema,
  imagePathSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
} from '../fieldSchemas';
import { MAX_ITEM_COUNT, MAX_PHOTO_COUNT, MAX_QUANTITY_THOUSANDTHS } from '../limits';
import { localeSchema } from '../locale';
import { addressSchema, issuerSchema, partySchema, type Issuer, type Party } from '../parties/party';
import { documentStyleSchema, PAYMENT_METHODS, paymentInstructionsSchema, taxRateSchema } from '../settings';

export const DOCUMENT_TYPES = ['quote', 'invoice', 'receipt'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

const DOCUMENT_STATUSES = [
  'draft',
  'sent',
  'accepted',
  'rejected',
  'expired',
  'paid',
  'cancelled',
  'issued',
] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const DISCOUNT_TYPES = ['none', 'amount', 'percent'] as const;
export type DiscountType = (typeof DISCOUNT_TYPES)[number];

export const ITEM_CATEGORIES = ['labor', 'material', 'equipment'] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export const itemContentSchema = z.object({
  description: descriptionSchema.min(1, 'descriptionRequired'),
  quantityThousandths: z
    .number()
    .int()
    .positive('quantityNotPositive')
    .max(MAX_QUANTITY_THOUSANDTHS, 'quantityTooLarge'),
  /** Printed as it is, such as `un`, `h` or `m²`. */
  unit: nameSchema,
  unitPriceCents: amountCentsSchema,
  taxRate: taxRateSchema.nullable(),
  category: z.enum(ITEM_CATEGORIES).nullable(),
});
export type ItemContent = z.infer<typeof itemContentSchema>;

const lineItemSchema = itemContentSchema.extend({ id: idSchema, lineTotalCents: amountCentsSchema });
export type LineItem = z.infer<typeof lineItemSchema>;

const photoSchema = z.object({ path: imagePathSchema, caption: nameSchema });
export type Photo = z.infer<typeof photoSchema>;

const simpleReceiptSchema = z.object({ description: descriptionSchema, amountCents: amountCentsSchema });
export type SimpleReceipt = z.infer<typeof simpleReceiptSchema>;

const jobDetailsSchema = z.object({
  address: addressSchema,
  startDate: calendarDateSchema.nullable(),
  endDate: calendarDateSchema.nullable(),
  paymentTerms: descriptionSchema,
  warranty: descriptionSchema,
});
export type JobDetails = z.infer<typeof jobDetailsSchema>;

/** A document's own printed fields: a change to any of them clears its signatures. */
export const documentContentSchema = z.object({
  issueDate: calendarDateSchema,
  /** Set on quotes only. */
  validUntil: calendarDateSchema.nullable(),
  /** Set on invoices only. */
  dueDate: calendarDateSchema.nullable(),
  /** Set on receipts only, as is `paymentMethod`. */
  paidDate: calendarDateSchema.nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  items: z.array(itemContentSchema).max(MAX_ITEM_COUNT, 'tooManyItems'),
  /** When set, the receipt has no items, discount or tax. */
  simpleReceipt: simpleReceiptSchema.nullable(),
  discountType: z.enum(DISCOUNT_TYPES),
  /** Cents for `amount`, thousandths of a percent for `percent`. */
  discountValue: amountCentsSchema,
  pricesIncludeTax: z.boolean(),
  notes: notesSchema,
  jobDetails: jobDetailsSchema.nullable(),
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT, 'tooManyPhotos'),
});
export type DocumentContent = z.infer<typeof documentContentSchema>;

export const clientApprovalSchema = z.object({
  signaturePath: imagePathSchema,
  name: nameSchema.min(1, 'nameRequired'),
  date: calendarDateSchema,
});
export type ClientApproval = z.infer<typeof clientApprovalSchema>;

/** What a PDF takes from Settings and from the phone. */
const presentationSchema = z.object({
  locale: localeSchema,
  style: documentStyleSchema,
  paymentInstructions: paymentInstructionsSchema,
});
export type Presentation = z.infer<typeof presentationSchema>;

export const storedDocumentSchema = documentContentSchema.extend({
  id: idSchema,
  type: z.enum(DOCUMENT_TYPES),
  number: nameSchema.min(1),
  seq: z.number().int().positive(),
  status: z.enum(DOCUMENT_STATUSES),
  currency: currencySchema,
  clientId: idSchema.nullable(),
  items: z.array(lineItemSchema).max(MAX_ITEM_COUNT),
  subtotalCents: amountCentsSchema,
  taxCents: amountCentsSchema,
  totalCents: amountCentsSchema,

  // The three snapshots are null exactly while the document is a draft.
  clientSnapshot: partySchema.nullable(),
  issuerSnapshot: issuerSchema.nullable(),
  presentationSnapshot: presentationSchema.nullable(),

  signaturePath: imagePathSchema.nullable(),
  clientApproval: clientApprovalSchema.nullable(),

  documentGroupId: idSchema,
  sourceDocumentId: idSchema.nullable(),
  /** On a receipt: the number of the quote or invoice that it pays. It stays when that document is deleted. */
  sourceDocumentNumber: nameSchema.nullable(),
  /** On a receipt for part of a total: the balance that this payment left. */
  balanceAfterCents: amountCentsSchema.nullable(),
  reissueOf: idSchema.nullable(),
  replacedDocumentNumber: nameSchema.nullable(),
  replacedAt: timestampSchema.nullable(),

  /** Where the PDF was last printed. ensureDocumentPdf decides whether that file is current. */
  pdfPath: z.string().nullable(),
  sentAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type StoredDocument = z.infer<typeof storedDocumentSchema>;

/** A row of the documents table: a document without its child rows. */
export type DocumentRecord = Omit<StoredDocument, 'items' | 'photos'>;

export interface PaymentState {
  amountPaidCents: number;
  balanceCents: number;
}

/** A document with its snapshots resolved: the stored ones, or the current values for a draft. */
export interface PrintableDocument {
  document: StoredDocument;
  issuer: Issuer;
  client: Party | null;
  presentation: Presentation;
  /** Live figures of the document's group. */
  payment: PaymentState;
}
