import fc from 'fast-check';

import { addCalendarDays } from '@/domain/calendarDate';
import { DOCUMENT_TYPES, type DocumentStatus, type DocumentType } from '@/domain/documents/document';
import { createJobDetails } from '@/domain/documents/documentContent';
import { getStatusAfterDraft } from '@/domain/documents/status';
import { isUnexpectedError } from '@/domain/errors';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getToday } from '@/operations/clock';
import { changeStatus, expireQuotes } from '@/operations/documents/changeStatus';
import { convertToInvoice, duplicateDocument, reissueDocument } from '@/operations/documents/copyDocument';
import { deleteDocument } from '@/operations/documents/deleteDocument';
import { getDocument } from '@/operations/documents/readDocument';
import { approveQuote, signDocument } from '@/operations/documents/signDocument';
import { updateNumbering } from '@/operations/numbering';
import { updateProfile } from '@/operations/profile';
import { saveTaxRate } from '@/operations/taxRates';

import { addDraft, addImage, addPayment, buildItem, saveEdit, VAT } from './documentBuilders';
import { listAllDocuments } from './documentReaders';
import { type TestPhone } from './testPhone';

interface StepValues {
  documentIndex: number;
  amountCents: number;
  type: DocumentType;
  status: DocumentStatus;
  text: string;
}

type Operation = (phone: TestPhone, documentId: string, values: StepValues) => unknown;

const OPERATIONS = {
  create: ({ services }, _id, { type, amountCents, text }) =>
    addDraft(services, {
      type,
      clientName: `Client ${amountCents % 3}`,
      notes: text,
      items: [
        buildItem({
          description: `Item ${text}`,
          unitPriceCents: amountCents,
          taxRate: amountCents % 2 ? VAT : null,
        }),
      ],
      photos: amountCents % 4 ? [] : [{ path: addImage(services), caption: text }],
      jobDetails:
        amountCents % 5
          ? null
          : { ...createJobDetails('US', DEFAULT_SETTINGS), warranty: `Warranty ${text}` },
    }),
  send: ({ services }, id) => changeStatus(services, id, getStatusAfterDraft(getDocument(services, id).type)),
  changeStatus: ({ services }, id, { status }) => changeStatus(services, id, status),
  edit: ({ services }, id, { amountCents }) =>
    saveEdit(services, id, { simpleReceipt: null, items: [buildItem({ unitPriceCents: amountCents })] }),
  duplicate: ({ services }, id) => duplicateDocument(services, id),
  reissue: ({ services }, id) => reissueDocument(services, id),
  convert: ({ services }, id) => convertToInvoice(services, id),
  payPart: ({ services }, id, { amountCents }) => addPayment(services, id, Math.ceil(amountCents / 4)),
  payBalance: ({ services }, id) => addPayment(services, id),
  sign: ({ services }, id) => signDocument(services, id, addImage(services)),
  approve: ({ services }, id) =>
    approveQuote(services, id, { name: 'Manager', signaturePath: addImage(services) }),
  delete: ({ services }, id) => deleteDocument(services, id),
  changeProfile: ({ services }, _id, { amountCents }) =>
    updateProfile(services, { currency: amountCents % 2 ? 'BRL' : 'USD', logoPath: addImage(services) }),
  addTaxRate: ({ services }) => saveTaxRate(services, { ...VAT, id: services.createId() }, true),
  changeNumbering: ({ services }, _id, { type, amountCents, documentIndex }) =>
    updateNumbering(services, [{ type, prefix: amountCents % 2 ? 'A' : 'A0', nextSeq: documentIndex + 1 }]),
  advanceTime(phone, _id, { documentIndex }) {
    phone.setDate(addCalendarDays(getToday(phone.services), 1 + documentIndex * 7));
    expireQuotes(phone.services);
  },
} satisfies Record<string, Operation>;

const FREQUENT_OPERATIONS = [
  'create',
  'send',
  'convert',
  'convert',
  'payPart',
  'payPart',
  'payBalance',
  'reissue',
  'edit',
  'changeStatus',
] as const;

export const operationSequences = fc.array(
  fc.record({
    name: fc.constantFrom(
      ...(Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[]),
      ...FREQUENT_OPERATIONS,
    ),
    documentIndex: fc.nat(3),
    amountCents: fc.nat(100_000),
    type: fc.constantFrom<DocumentType>('quote', ...DOCUMENT_TYPES),
    status: fc.constantFrom<DocumentStatus>('sent', 'accepted', 'rejected', 'cancelled', 'paid', 'draft'),
    text: fc.string({ unit: 'grapheme' }),
  }),
  { minLength: 20, maxLength: 45, size: 'max' },
);

/** Applies the step to one of the newest documents. A rule may reject it; any other error is a fault. */
export function runOperation(phone: TestPhone, step: StepValues & { name: keyof typeof OPERATIONS }) {
  const documents = listAllDocuments(phone.services).reverse();
  const document = documents[step.documentIndex % documents.length];
  const operation: Operation = OPERATIONS[document ? step.name : 'create'];
  try {
    operation(phone, document?.id ?? '', step);
  } catch (error) {
    if (isUnexpectedError(error)) throw error;
  }
}
