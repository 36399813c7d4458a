import {
  documentContentSchema,
  type DocumentContent,
  type StoredDocument,
} from '@/domain/documents/document';
import { copyContent, createBlankContent } from '@/domain/documents/documentContent';
import { calculatePaymentState, findPaymentError } from '@/domain/documents/documentGroup';
import { AppError } from '@/domain/errors';
import { parseInput } from '@/domain/fieldSchemas';
import { paymentInputSchema, type PaymentInput } from '@/domain/forms/paymentForm';
import { pdfMessages } from '@/i18n/messages/pdf';

import { getToday } from '../clock';
import { commitChange } from '../commitChange';
import type { Services } from '../services';
import { getCurrentPresentation } from '../settings';

import {
  activateIfDraft,
  assertActionAvailable,
  buildActiveDocument,
  createNumberedDraft,
  reconcileGroup,
} from './documentSteps';
import { getDocument } from './readDocument';

/** What the user had already entered on a receipt that turns out to pay an invoice. */
export type ReceiptExtras = Partial<Pick<DocumentContent, 'notes' | 'photos'>>;
const receiptExtrasSchema = documentContentSchema.pick({ notes: true, photos: true }).partial();

/** Mark paid on an invoice, and Convert to receipt on a quote. Returns the id of the issued receipt. */
export function recordPayment(
  services: Services,
  documentId: string,
  input: PaymentInput,
  enteredContent: ReceiptExtras = {},
): string {
  const { repository } = services;
  const { amountCents, paidDate, paymentMethod } = parseInput(paymentInputSchema, input);
  const extras = parseInput(receiptExtrasSchema, enteredContent);
  if (paidDate > getToday(services)) {
    throw new AppError('paidDateTooLate', `paidDate must not be after today, received ${paidDate}`);
  }

  return commitChange(services, () => {
    const source = getDocument(services, documentId);
    assertActionAvailable(services, source, 'recordPayment');
    const { balanceCents } = calculatePaymentState(repository.listGroupMembers(source.documentGroupId));
    const errorCode = findPaymentError(amountCents, balanceCents);
    if (errorCode) {
      throw new AppError(errorCode, `amountCents must be from 1 to ${balanceCents}, received ${amountCents}`);
    }
    activateIfDraft(services, source);

    const settings = repository.getSettings();
    const balanceAfterCents = amountCents === source.totalCents ? null : balanceCents - amountCents;
    const content =
      balanceAfterCents === null
        ? copyContent(source, 'receipt', getToday(services), settings)
        : buildPartialPaymentContent(services, source, amountCents, balanceAfterCents);
    const receipt = buildActiveDocument(services, {
      ...createNumberedDraft(
        services,
        { ...source, type: 'receipt' },
        { ...content, ...extras, paidDate, paymentMethod },
      ),
      documentGroupId: source.documentGroupId,
      sourceDocumentId: source.id,
      sourceDocumentNumber: source.number,
      balanceAfterCents,
    });
    repository.insertDocuments([receipt]);
    reconcileGroup(services, source.documentGroupId);
    repository.saveSettings({ ...settings, lastPaymentMethod: paymentMethod });
    return receipt.id;
  });
}

function buildPartialPaymentContent(
  services: Services,
  source: StoredDocument,
  amountCents: number,
  balanceAfterCents: number,
): DocumentContent {
  const messages = pdfMessages[getCurrentPresentation(services).locale.language];
  const paymentName = balanceAfterCents === 0 ? messages.finalPayment : messages.partialPayment;
  const sourceName =
    source.type === 'quote' ? messages.ofQuote(source.number) : messages.ofInvoice(source.number);
  return {
    ...createBlankContent('receipt', getToday(services), services.repository.getSettings()),
    simpleReceipt: { description: `${paymentName} ${sourceName}`, amountCents },
  };
}
