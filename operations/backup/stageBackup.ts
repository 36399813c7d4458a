import type { BackupCollection, BackupHeader } from '@/domain/backup/backupFormat';
import { BackupValidator } from '@/domain/backup/backupValidator';
import type { StoredDocument } from '@/domain/documents/document';
import { runWithErrorCode } from '@/domain/errors';
import type { Client } from '@/domain/parties/party';
import type { PriceListEntry } from '@/domain/priceList';

import { IMAGE_DIRECTORY, STAGING_DIRECTORY } from '../directories';
import { runAndLogError } from '../runAndLogError';
import type { PickedFile, Services } from '../services';

import type { ProgressOptions } from './progress';
import { readBackup } from './readBackup';

const DOCUMENT_BATCH_SIZE = 100;

/** A validated backup. Its images and documents wait in STAGING_DIRECTORY, so memory use stays low. */
export interface StagedBackup {
  header: BackupHeader;
  clients: Client[];
  priceList: PriceListEntry[];
  /** Files that each hold a JSON array of StoredDocument. */
  documentBatchPaths: string[];
  /** The final paths; getStagedImagePath gives the current ones. */
  imagePaths: string[];
}

export function getStagedImagePath(imagePath: string): string {
  return imagePath.replace(IMAGE_DIRECTORY, STAGING_DIRECTORY);
}

/** Reads and validates the whole file without touching the stored data. */
export async function stageBackup(
  services: Services,
  file: PickedFile,
  options: ProgressOptions = {},
): Promise<StagedBackup> {
  try {
    return await runWithErrorCode('restoreFailed', () => writeStagingFiles(services, file, options));
  } catch (error) {
    discardStagedBackup(services);
    throw error;
  } finally {
    runAndLogError(services, () => file.deleteCopy());
  }
}

export function discardStagedBackup(services: Services): void {
  runAndLogError(services, () => services.files.deleteDirectory(STAGING_DIRECTORY));
}

async function writeStagingFiles(
  { files }: Services,
  file: PickedFile,
  options: ProgressOptions,
): Promise<StagedBackup> {
  const validator = new BackupValidator();
  const staged: Omit<StagedBackup, 'header'> = {
    clients: [],
    priceList: [],
    documentBatchPaths: [],
    imagePaths: [],
  };
  const documentBatch: StoredDocument[] = [];

  function flushDocumentBatch(): void {
    const path = `${STAGING_DIRECTORY}/documents-${staged.documentBatchPaths.length}.json`;
    files.writeText(path, JSON.stringify(documentBatch.splice(0)));
    staged.documentBatchPaths.push(path);
  }

  const recordHandlers: Record<BackupCollection, (value: unknown) => void> = {
    clients: (value) => staged.clients.push(validator.parseClient(value)),
    priceList: (value) => staged.priceList.push(validator.parsePriceListEntry(value)),
    documents: (value) => {
      documentBatch.push({ ...validator.parseDocument(value), pdfPath: null });
      if (documentBatch.length === DOCUMENT_BATCH_SIZE) flushDocumentBatch();
    },
    images: (value) => {
      const { path, base64 } = validator.parseImage(value);
      if (base64 === null) return;
      files.writeBase64(getStagedImagePath(path), base64);
      staged.imagePaths.push(path);
    },
  };

  const uncheckedHeader = await readBackup(
    file,
    (collection, value) => recordHandlers[collection](value),
    options,
  );
  flushDocumentBatch();
  return { ...staged, header: validator.parseHeaderAndCheckLinks(uncheckedHeader) };
}
