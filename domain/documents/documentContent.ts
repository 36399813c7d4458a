import { addCalendarDays } from '../calendarDate';
import { createEmptyAddress, isAddressEmpty } from '../parties/party';
import type { Settings } from '../settings';

import type { DocumentContent, DocumentType, ItemContent, JobDetails, StoredDocument } from './document';

type TypeSpecificFields = Pick<
  DocumentContent,
  'issueDate' | 'validUntil' | 'dueDate' | 'paidDate' | 'paymentMethod'
>;

function createTypeSpecificFields(type: DocumentType, today: string, settings: Settings): TypeSpecificFields {
  return {
    issueDate: today,
    validUntil: type === 'quote' ? addCalendarDays(today, settings.quoteValidityDays) : null,
    dueDate: type === 'invoice' ? addCalendarDays(today, settings.invoiceDueDays) : null,
    paidDate: type === 'receipt' ? today : null,
    paymentMethod: type === 'receipt' ? settings.lastPaymentMethod : null,
  };
}

export function createBlankContent(type: DocumentType, today: string, settings: Settings): DocumentContent {
  return {
    ...createTypeSpecificFields(type, today, settings),
    items: [],
    simpleReceipt: type === 'receipt' ? { description: '', amountCents: 0 } : null,
    discountType: 'none',
    discountValue: 0,
    pricesIncludeTax: settings.pricesIncludeTax,
    notes: settings.defaultNotes[type],
    jobDetails: null,
    photos: [],
  };
}

export function extractItemContent(item: ItemContent): ItemContent {
  const { description, quantityThousandths, unit, unitPriceCents, taxRate, category } = item;
  return { description, quantityThousandths, unit, unitPriceCents, taxRate, category };
}

/** Drops every field that is not content, so that the result can be compared or copied. */
export function extractContent(source: DocumentContent): DocumentContent {
  return {
    issueDate: source.issueDate,
    validUntil: source.validUntil,
    dueDate: source.dueDate,
    paidDate: source.paidDate,
    paymentMethod: source.paymentMethod,
    items: source.items.map(extractItemContent),
    simpleReceipt: source.simpleReceipt,
    discountType: source.discountType,
    discountValue: source.discountValue,
    pricesIncludeTax: source.pricesIncludeTax,
    notes: source.notes,
    jobDetails: source.jobDetails,
    photos: source.photos,
  };
}

/** The content of a Duplicate, Convert or Reissue of `source`, dated `today`. */
export function copyContent(
  source: StoredDocument,
  targetType: DocumentType,
  today: string,
  settings: Settings,
): DocumentContent {
  // A quote's default notes, such as its validity terms, do not belong on its invoice.
  const hasDefaultNotes = source.notes === settings.defaultNotes[source.type];
  return {
    ...extractContent(source),
    ...createTypeSpecificFields(targetType, today, settings),
    notes: hasDefaultNotes ? settings.defaultNotes[targetType] : source.notes,
  };
}

export function createJobDetails(country: string, { lastPaymentTerms, lastWarranty }: Settings): JobDetails {
  return {
    address: createEmptyAddress(country),
    startDate: null,
    endDate: null,
    paymentTerms: lastPaymentTerms,
    warranty: lastWarranty,
  };
}

export function isJobDetailsEmpty({
  address,
  startDate,
  endDate,
  paymentTerms,
  warranty,
}: JobDetails): boolean {
  return isAddressEmpty(address) && !startDate && !endDate && !paymentTerms.trim() && !warranty.trim();
}

export function listDocumentImagePaths(document: StoredDocument): string[] {
  return [
    document.signaturePath,
    document.clientApproval?.signaturePath ?? null,
    document.issuerSnapshot?.logoPath ?? null,
    ...document.photos.map((photo) => photo.path),
  ].filter((path) => path !== null);
}
