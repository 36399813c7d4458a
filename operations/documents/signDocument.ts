import { clientApprovalSchema, type ClientApproval } from '@/domain/documents/document';
import { parseInput } from '@/domain/fieldSchemas';

import { getTimestamp, getToday } from '../clock';
import { commitChange } from '../commitChange';
import { deleteUnreferencedImages } from '../fileCleanup';
import type { Services } from '../services';

import { activateIfDraft, assertActionAvailable } from './documentSteps';
import { getDocument } from './readDocument';

/** Sets the issuer's signature, which does not change the status. */
export function signDocument(services: Services, documentId: string, signaturePath: string): void {
  const document = getDocument(services, documentId);
  assertActionAvailable(services, document, 'sign');
  commitChange(services, () =>
    services.repository.updateDocumentState(documentId, { signaturePath, updatedAt: getTimestamp(services) }),
  );
  deleteUnreferencedImages(services, [document.signaturePath]);
}

/** Stores the client's signature, and accepts the quote. */
export function approveQuote(services: Services, quoteId: string, input: Omit<ClientApproval, 'date'>): void {
  const quote = getDocument(services, quoteId);
  assertActionAvailable(services, quote, 'approve');
  const clientApproval = parseInput(clientApprovalSchema, { ...input, date: getToday(services) });
  commitChange(services, () => {
    activateIfDraft(services, quote);
    services.repository.updateDocumentState(quoteId, {
      clientApproval,
      status: 'accepted',
      updatedAt: getTimestamp(services),
    });
  });
  deleteUnreferencedImages(services, [quote.clientApproval?.signaturePath ?? null]);
}
