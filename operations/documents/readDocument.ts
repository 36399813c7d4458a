import type { PrintableDocument, StoredDocument } from '@/domain/documents/document';
import type { DocumentListEntry } from '@/domain/documents/documentFilter';
import { calculatePaymentState } from '@/domain/documents/documentGroup';
import { AppError } from '@/domain/errors';

import { getClient } from '../clients';
import type { Services } from '../services';
import { getCurrentPresentation } from '../settings';

export interface DocumentDetail extends PrintableDocument {
  /** Includes the document itself. */
  group: DocumentListEntry[];
}

export function getDocument({ repository }: Services, documentId: string): StoredDocument {
  const document = repository.findDocument(documentId);
  if (!document) throw new AppError('recordNotFound', `no document has id ${documentId}`);
  return document;
}

export function findDocumentDetail(services: Services, documentId: string): DocumentDetail | undefined {
  const document = services.repository.findDocument(documentId);
  return document && buildDocumentDetail(services, document);
}

export function buildDocumentDetail(services: Services, document: StoredDocument): DocumentDetail {
  const { repository } = services;
  const group = repository.listGroupEntries(document.documentGroupId);
  return {
    document,
    issuer: document.issuerSnapshot ?? repository.getProfile(),
    client:
      document.clientSnapshot ?? (document.clientId === null ? null : getClient(services, document.clientId)),
    presentation: document.presentationSnapshot ?? getCurrentPresentation(services),
    payment: calculatePaymentState(group),
    group,
  };
}

export function hasAnyDocument({ repository }: Services): boolean {
  return repository.hasDocuments();
}
