import type { DocumentStatus } from '@/domain/documents/document';
import { listStatusChoices } from '@/domain/documents/documentActions';
import { AppError } from '@/domain/errors';

import { getTimestamp, getToday } from '../clock';
import { commitChange } from '../commitChange';
import { deleteUnreferencedImages } from '../fileCleanup';
import type { Services } from '../services';

import { activateIfDraft, reconcileGroup } from './documentSteps';
import { getDocument } from './readDocument';

export function changeStatus(services: Services, documentId: string, status: DocumentStatus): void {
  const { repository } = services;
  const document = getDocument(services, documentId);
  if (!listStatusChoices(document, repository.listGroupMembers(document.documentGroupId)).includes(status)) {
    throw new AppError(
      'actionUnavailable',
      `${document.type} ${documentId} cannot change from ${document.status} to ${status}`,
    );
  }

  commitChange(services, () => {
    activateIfDraft(services, document);
    // Only an accepted quote has an approval, and any change here takes it out of that status.
    repository.updateDocumentState(documentId, {
      status,
      clientApproval: null,
      updatedAt: getTimestamp(services),
    });
    reconcileGroup(services, document.documentGroupId);
  });
  deleteUnreferencedImages(services, [document.clientApproval?.signaturePath ?? null]);
}

/** Expires each sent quote whose `validUntil` is before today. */
export function expireQuotes(services: Services): void {
  const { repository } = services;
  const quoteIds = repository.listQuoteIdsToExpire(getToday(services));
  if (quoteIds.length === 0) return;

  // A restored backup expires the same quotes again, so this change does not call for a new backup.
  const updatedAt = getTimestamp(services);
  repository.runTransaction(() => {
    for (const quoteId of quoteIds) repository.updateDocumentState(quoteId, { status: 'expired', updatedAt });
  });
}
