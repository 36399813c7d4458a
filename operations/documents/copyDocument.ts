import { copyContent } from '@/domain/documentContent';
import { calculatePaymentState } from '@/domain/documentGroup';

import { getTimestamp, getToday } from '../clock';
import { commitChange } from '../commitChange';
import type { Services } from '../services';

import { activateIfDraft, buildActiveDocument, createNumberedDraft, reconcileGroup } from './documentSteps';
import { assertActionAvailable, getDocument } from './readDocument';

// Each operation returns the id of the document that it creates.

export function duplicateDocument(services: Services, documentId: string): string {
  const { repository } = services;
  return commitChange(services, () => {
    const source = getDocument(services, documentId);
    const content = copyContent(source, source.type, getToday(services), repository.getSettings());
    // A duplicate is a new job, so the old job's dates do not apply.
    const jobDetails = content.jobDetails && { ...content.jobDetails, startDate: null, endDate: null };
    const duplicate = createNumberedDraft(services, source, { ...content, jobDetails });
    repository.insertDocuments([duplicate]);
    return duplicate.id;
  });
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
    const isPaid = calculatePaymentState(repository.listGroupMembers(documentGroupId)).balanceCents === 0;
    repository.insertDocuments([isPaid ? buildActiveDocument(services, invoice) : invoice]);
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
    repository.insertDocuments([replacement]);
    reconcileGroup(services, documentGroupId);
    return replacement.id;
  });
}
