import { listDocumentImagePaths } from '@/domain/documents/documentContent';

import { commitChange } from '../commitChange';
import { deleteUnreferencedImages } from '../fileCleanup';
import { runAndLogError } from '../runAndLogError';
import type { Services } from '../services';

import { getPdfDirectory } from './documentPdf';
import { reconcileGroup } from './documentSteps';
import { getDocument } from './readDocument';

/** Linked documents stay; the schema sets their links to null. */
export function deleteDocument(services: Services, documentId: string): void {
  const { repository, files } = services;
  const document = getDocument(services, documentId);
  commitChange(services, () => {
    repository.deleteDocument(documentId);
    repository.deleteEditorDraft(documentId);
    reconcileGroup(services, document.documentGroupId);
  });
  deleteUnreferencedImages(services, listDocumentImagePaths(document));
  runAndLogError(services, () => files.deleteDirectory(getPdfDirectory(documentId)));
}
