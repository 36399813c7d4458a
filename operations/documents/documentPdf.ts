import type { DocumentRecord, PrintableDocument } from '@/domain/documents/document';
import { listDocumentImagePaths } from '@/domain/documents/documentContent';
import { runWithErrorCode } from '@/domain/errors';
import { renderDocumentHtml } from '@/templates/documentHtml';

import { PDF_DIRECTORY } from '../directories';
import { loadImageSources } from '../images';
import type { Services } from '../services';
import { createTaskQueue } from '../taskQueue';

import { buildDocumentDetail, getDocument } from './readDocument';

// The detail screen prints in the background, and a share may ask for the same file meanwhile.
const enqueuePdfTask = createTaskQueue();

export function getPdfDirectory(documentId: string): string {
  return `${PDF_DIRECTORY}/${documentId}`;
}

/** The self-contained HTML of both the preview and the PDF. */
export async function loadDocumentHtml(services: Services, printable: PrintableDocument): Promise<string> {
  return renderDocumentHtml(printable, await loadImageSources(services, listPrintedImagePaths(printable)));
}

/** Returns the path of an up-to-date PDF, and prints one when the stored file is missing or stale. */
export function ensureDocumentPdf(services: Services, documentId: string): Promise<string> {
  return enqueuePdfTask(() => runWithErrorCode('pdfFailed', () => printUnlessCurrent(services, documentId)));
}

async function printUnlessCurrent(services: Services, documentId: string): Promise<string> {
  const { repository, files, printer } = services;
  const printable = buildDocumentDetail(services, getDocument(services, documentId));
  const pdfPath = `${getPdfDirectory(documentId)}/${getPdfFileName(printable.document)}`;
  const cacheKeyPath = `${getPdfDirectory(documentId)}/cache-key.txt`;

  // Images are immutable, so the HTML with paths in their place determines the PDF.
  // No operation has to remember to invalidate it.
  const cacheKey = renderDocumentHtml(
    printable,
    new Map(listPrintedImagePaths(printable).map((path) => [path, path])),
  );
  const isCurrent =
    files.getFileInfo(pdfPath) &&
    files.getFileInfo(cacheKeyPath) &&
    files.readText(cacheKeyPath) === cacheKey;
  if (isCurrent) return pdfPath;

  files.deleteFile(cacheKeyPath);
  await printer.printPdf(await loadDocumentHtml(services, printable), pdfPath);
  // Outside a transaction, so that it neither refreshes the screens nor counts as a change to back up.
  repository.updateDocumentState(documentId, { pdfPath });
  files.writeText(cacheKeyPath, cacheKey);
  return pdfPath;
}

function listPrintedImagePaths({ document, issuer }: PrintableDocument): string[] {
  return listDocumentImagePaths({ ...document, issuerSnapshot: issuer });
}

function getPdfFileName({ type, number }: DocumentRecord): string {
  return `${type}-${number.replace(/[^A-Za-z0-9_-]/g, '-')}.pdf`;
}
