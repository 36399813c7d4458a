import type { ItemContent } from '@/domain/documents/document';
import { createBlankContent } from '@/domain/documents/documentContent';
import type { DocumentInput } from '@/domain/documents/documentInput';
import { getStatusAfterDraft } from '@/domain/documents/status';
import { buildDocumentInput } from '@/domain/forms/editorDraft';
import { createEmptyParty } from '@/domain/parties/party';
import { getToday } from '@/operations/clock';
import { changeStatus } from '@/operations/documents/changeStatus';
import { loadEditorSession } from '@/operations/documents/editorSession';
import { recordPayment } from '@/operations/documents/recordPayment';
import { saveDocument } from '@/operations/documents/saveDocument';
import { storeImage } from '@/operations/images';
import type { Services } from '@/operations/services';

import { PNG_BASE64 } from './constants';
import { getDetail } from './documentReaders';

export const VAT = { name: 'VAT', percentThousandths: 20_000 };

export function buildItem(overrides: Partial<ItemContent> = {}): ItemContent {
  return {
    description: 'Install ceiling fan',
    quantityThousandths: 1_000,
    unit: '',
    unitPriceCents: 50_000,
    taxRate: null,
    category: null,
    ...overrides,
  };
}

export interface DocumentOverrides extends Partial<DocumentInput> {
  /** The price of the one default item. */
  priceCents?: number;
  clientName?: string;
}

/** By default a quote of 500.00 for Corner Bakery. */
export function buildInput(
  services: Services,
  { type = 'quote', priceCents = 50_000, clientName = 'Corner Bakery', ...overrides }: DocumentOverrides = {},
): DocumentInput {
  const { address, currency } = services.repository.getProfile();
  return {
    ...createBlankContent(type, getToday(services), services.repository.getSettings()),
    id: services.createId(),
    type,
    currency,
    client: { ...createEmptyParty(address.country), id: services.createId(), name: clientName },
    items: [buildItem({ unitPriceCents: priceCents })],
    simpleReceipt: null,
    newSignaturePath: null,
    ...overrides,
  };
}

export function addDraft(services: Services, overrides?: DocumentOverrides) {
  const input = buildInput(services, overrides);
  saveDocument(services, input);
  return input.id;
}

export function addSentDocument(services: Services, overrides: DocumentOverrides = {}) {
  const documentId = addDraft(services, overrides);
  changeStatus(services, documentId, getStatusAfterDraft(overrides.type ?? 'quote'));
  return documentId;
}

/** Opens the document as the editor does, applies `change` and saves. */
export function saveEdit(services: Services, documentId: string, change: Partial<DocumentInput> = {}) {
  saveDocument(services, {
    ...buildDocumentInput(loadEditorSession(services, { documentId })!.draft),
    ...change,
  });
}

/** Pays the whole balance unless `amountCents` is given. */
export function addPayment(
  services: Services,
  documentId: string,
  amountCents = getDetail(services, documentId).payment.balanceCents,
) {
  return recordPayment(services, documentId, {
    amountCents,
    paidDate: getToday(services),
    paymentMethod: 'cash',
  });
}

export function addImage(services: Services) {
  return storeImage(services, PNG_BASE64, 'png');
}
