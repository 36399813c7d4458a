import {
  assertBackupSize,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupImageSchema,
  type BackupCollection,
  type BackupHeader,
  type BackupImage,
} from '@/domain/backup/backupFormat';
import { DOCUMENT_TYPES, type StoredDocument } from '@/domain/documents/document';
import { runWithErrorCode } from '@/domain/errors';
import type { Client } from '@/domain/parties/party';
import type { PriceListEntry } from '@/domain/priceList';

import { getTimestamp, getToday } from '../clock';
import { EXPORT_DIRECTORY } from '../directories';
import type { PageRequest } from '../repository';
import { runAndLogError } from '../runAndLogError';
import type { FileWriter, Services } from '../services';

import { createProgressReporter, type ProgressOptions } from './progress';

const PAGE_SIZE = 100;

/** Writes a backup file, and returns its path. A failure leaves no partial file. */
export function exportBackup(services: Services, options: ProgressOptions = {}): Promise<string> {
  const { files } = services;
  const path = `${EXPORT_DIRECTORY}/inkslip-backup-${getToday(services)}.json`;

  return runWithErrorCode('backupFailed', async () => {
    const writer = files.openWriter(path);
    try {
      await writeBackup(services, writer, options).finally(() => writer.close());
      return path;
    } catch (error) {
      runAndLogError(services, () => files.deleteFile(path));
      throw error;
    }
  });
}

async function writeBackup(services: Services, writer: FileWriter, options: ProgressOptions): Promise<void> {
  const { repository } = services;
  const startRevision = repository.getRevision();
  const imagePaths = repository.listReferencedImagePaths();
  const header = buildHeader(services);
  const reportProgress = createProgressReporter(
    options,
    Object.values(header.counts).reduce((sum, count) => sum + count),
  );
  const encoder = new TextEncoder();
  let sizeBytes = 0;
  let recordCount = 0;

  function writeText(text: string): void {
    const bytes = encoder.encode(text);
    sizeBytes += bytes.length;
    assertBackupSize(sizeBytes);
    writer.writeBytes(bytes);
  }

  async function writeCollection<Row>(
    name: BackupCollection,
    rows: Iterable<Row>,
    buildRecord: (row: Row) => unknown = (row) => row,
  ): Promise<void> {
    writeText(`,\n"${name}":[`);
    let separator = '\n';
    for (const row of rows) {
      writeText(separator + JSON.stringify(await buildRecord(row)));
      separator = ',\n';
      recordCount += 1;
      await reportProgress(recordCount);
    }
    writeText('\n]');
  }

  // The header's closing brace is left off, so that the collections join the same object.
  writeText(JSON.stringify(header).slice(0, -1));
  await writeCollection('clients', iterateClients(services));
  await writeCollection(
    'priceList',
    iterateRows<PriceListEntry>((page) => repository.listPriceListEntries('', page)),
  );
  await writeCollection(
    'documents',
    iterateRows<StoredDocument>((page) => repository.listStoredDocuments(page)),
    (document) => ({ ...document, pdfPath: null }),
  );
  await writeCollection('images', imagePaths, (path) => readImage(services, path));
  writeText('}\n');

  if (repository.getRevision() !== startRevision) {
    throw new Error(
      `revision changed from ${startRevision} to ${repository.getRevision()} during the export`,
    );
  }
}

export function countStoredRecords(services: Services): BackupHeader['counts'] {
  const { repository } = services;
  return {
    clients: repository.countClients(),
    priceList: repository.countPriceListEntries(),
    documents: repository.countDocuments({}, getToday(services)),
    images: repository.listReferencedImagePaths().length,
  };
}

function buildHeader(services: Services): BackupHeader {
  const { repository } = services;
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: getTimestamp(services),
    counts: countStoredRecords(services),
    profile: repository.getProfile(),
    settings: repository.getSettings(),
    numberingSettings: DOCUMENT_TYPES.map((type) => repository.getNumberingSetting(type)),
    usedSeries: repository.listUsedSeries(),
  };
}

/** One lost or damaged image must not prevent the backup of everything else. */
async function readImage({ files }: Services, path: string): Promise<BackupImage> {
  const image = { path, base64: files.getFileInfo(path)?.sizeBytes ? await files.readBase64(path) : null };
  return backupImageSchema.safeParse(image).data ?? { path, base64: null };
}

function* iterateClients({ repository }: Services): Generator<Client> {
  for (const archived of [false, true]) {
    yield* iterateRows<Client>((page) => repository.listClients({ archived, searchText: '' }, page));
  }
}

function* iterateRows<Row>(listPage: (page: PageRequest<Row>) => Row[]): Generator<Row> {
  let rows: Row[] = [];
  do {
    rows = listPage({ limit: PAGE_SIZE, after: rows.at(-1) });
    yield* rows;
  } while (rows.length === PAGE_SIZE);
}
