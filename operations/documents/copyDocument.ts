import type { DocumentContent, StoredDocument } from '@/domain/documents/document';
import { copyContent, isJobDetailsEmpty } from '@/domain/documents/documentContent';
import { calculatePaymentState } from '@/domain/documents/documentGroup';
import { AppError } from '@/domain/errors';
import { createEmptyAddress } from '@/domain/parties/party';

import { getTimestamp, getToday } from '../clock';
import { commitChange } from '../commitChange';
import type { Services } from '../services';

import {
  activateIfDraft,
  assertActionAvailable,
  buildActiveDocument,
  createNumberedDraft,
  reconcileGroup,
} from './documentSteps';
import { getDocument } from './readDocument';
import { refreshReceiptBalance } from './receiptBalance';

// Each operation returns the id of the document that it creates.

export function duplicateDocument(services: Services, documentId: string): string {
  const { repository } = services;
  return commitChange(services, () => {
    const source = getDocument(services, documentId);
    const content = copyContent(source, source.type, getToday(services), repository.getSettings());
    const duplicate = createNumberedDraft(services, source, removeJobSpecificContent(content, source));
    repository.insertDocuments([duplicate]);
    return duplicate.id;
  });
}

/** A duplicate is a new job, often for another client, and pays nothing off its source's invoice. */
function removeJobSpecificContent(content: DocumentContent, source: StoredDocument): DocumentContent {
  const { jobDetails, simpleReceipt } = content;
  const reusableDetails = jobDetails && {
    ...jobDetails,
    address: createEmptyAddress(jobDetails.address.country),
    startDate: null,
    endDate: null,
  };
  return {
    ...content,
    photos: [],
    jobDetails: reusableDetails && !isJobDetailsEmpty(reusableDetails) ? reusableDetails : null,
    simpleReceipt:
      simpleReceipt && source.sourceDocumentNumber ? { ...simpleReceipt, description: '' } : simpleReceipt,
  };
}

export function convertToInvoice(services: Services, quoteId: string): string {
  const { repository } = services;
  return commitChange(services, () => {
    const quote = getDocument(services, quoteId);
    assertActionAvailable(services, quote, 'convertToInvoice');
    activateIfDraft(services, quote);

    const { documentGroupId } = quote;
    const content = copyContent(quote, 'invoice', getToday(services), repository.getSettings());
    const invoice = {
      ...createNumberedDraft(services, { ...quote, type: 'invoice' }, content),
      documentGroupId,
      sourceDocumentId: quote.id,
    };
    const { amountPaidCents, balanceCents } = calculatePaymentState(
      repository.listGroupMembers(documentGroupId),
    );
    if (quote.totalCents < amountPaidCents) {
      throw new AppError(
        'totalBelowAmountPaid',
        `totalCents must be at least ${amountPaidCents}, received ${quote.totalCents}`,
      );
    }
    repository.insertDocuments([balanceCents === 0 ? buildActiveDocument(services, invoice) : invoice]);
    reconcileGroup(services, documentGroupId);
    return invoice.id;
  });
}

export function reissueDocument(services: Services, documentId: string): string {
  const { repository } = services;
  return commitChange(services, () => {
    const original = getDocument(services, documentId);
    assertActionAvailable(services, original, 'reissue');
    const {
      documentGroupId,
      sourceDocumentId,
      sourceDocumentNumber,
      balanceAfterCents,
      paidDate,
      paymentMethod,
    } = original;

    const replacedAt = getTimestamp(services);
    const status = original.type === 'invoice' ? 'cancelled' : original.status;
    repository.updateDocumentState(original.id, { status, replacedAt, updatedAt: replacedAt });

    const content = copyContent(original, original.type, getToday(services), repository.getSettings());
    const replacement = buildActiveDocument(services, {
      ...createNumberedDraft(services, original, { ...content, paidDate, paymentMethod }),
      documentGroupId,
      sourceDocumentId,
      sourceDocumentNumber,
      balanceAfterCents,
      reissueOf: original.id,
      replacedDocumentNumber: original.number,
    });
    if (original.status === 'accepted') replacement.status = 'accepted';
    repository.insertDocuments([refreshReceiptBalance(services, original, replacement)]);

    // The original is now read-only, so its recovered editor work continues on the replacement.
    const { issueDate, validUntil, dueDate } = replacement;
    const editorDraft = repository.listEditorDrafts().find(({ id }) => id === original.id);
    if (editorDraft) {
      repository.saveEditorDraft({
        ...editorDraft,
        id: replacement.id,
        issueDate,
        validUntil,
        dueDate,
        newSignaturePath: null,
      });
    }
    repository.deleteEditorDraft(original.id);

    reconcileGroup(services, documentGroupId);
    return replacement.id;
  });
}
