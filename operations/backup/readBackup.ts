import { JSONParser } from '@streamparser/json';

import {
  assertBackupSize,
  BACKUP_COLLECTIONS,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  BackupRecordError,
  type BackupCollection,
} from '@/domain/backup/backupFormat';
import { AppError } from '@/domain/errors';

import type { PickedFile } from '../services';

import { createProgressReporter, type ProgressOptions } from './progress';

const CHUNK_BYTES = 64 * 1024;

const JSON_PATHS = [
  ...Object.keys(backupHeaderSchema.shape).map((key) => `$.${key}`),
  ...BACKUP_COLLECTIONS.map((collection) => `$.${collection}.*`),
];

/** Streams the records of `file` to `onRecord`, and returns its other top-level values unchecked. */
export async function readBackup(
  file: PickedFile,
  onRecord: (collection: BackupCollection, value: unknown) => void,
  options: ProgressOptions,
): Promise<Record<string, unknown>> {
  assertBackupSize(file.sizeBytes);
  const header: Record<string, unknown> = {};
  const pendingRecords: [BackupCollection, unknown][] = [];
  let hasBackupKeys = false;
  let syntaxError: Error | undefined;
  let recordError: BackupRecordError | undefined;

  const parser = new JSONParser({ paths: JSON_PATHS, keepStack: false });
  parser.onError = (error) => (syntaxError ??= error);
  parser.onValue = ({ value, key, stack }) => {
    hasBackupKeys = true;
    const collection = BACKUP_COLLECTIONS.find((name) => name === stack[1]?.key);
    if (collection) pendingRecords.push([collection, value]);
    else header[String(key)] = value;
  };

  const reportProgress = createProgressReporter(options, file.sizeBytes);
  let readByteCount = 0;
  for (const chunk of iterateChunks(file)) {
    parser.write(chunk);
    if (syntaxError) break;
    // Records are handled outside the parser, which would report an I/O error as a syntax error.
    const records = pendingRecords.splice(0);
    try {
      if (!recordError) for (const [collection, value] of records) onRecord(collection, value);
    } catch (error) {
      // Keys may come in any order, and a wrong `format` or `version` takes precedence, so parsing continues.
      if (!(error instanceof BackupRecordError)) throw error;
      recordError = error;
    }
    readByteCount += chunk.length;
    await reportProgress(readByteCount);
  }

  const isComplete = parser.isEnded && !syntaxError;
  const mayBeBackup =
    header.format === undefined ? hasBackupKeys && !isComplete : header.format === BACKUP_FORMAT;
  if (!mayBeBackup) {
    throw new AppError('backupUnrecognized', `file lacks format "${BACKUP_FORMAT}"`, { cause: syntaxError });
  }
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION) {
    throw new AppError(
      'backupFromNewerVersion',
      `version must be at most ${BACKUP_VERSION}, received ${header.version}`,
    );
  }
  if (syntaxError) {
    throw new AppError('backupMalformed', `invalid JSON after byte ${readByteCount}`, { cause: syntaxError });
  }
  if (!isComplete) throw new AppError('backupTruncated', `JSON is incomplete after ${readByteCount} bytes`);
  if (recordError) throw recordError;
  return header;
}

function* iterateChunks(file: PickedFile): Generator<Uint8Array> {
  const reader = file.openReader();
  try {
    for (let chunk = reader.readBytes(CHUNK_BYTES); chunk.length > 0; chunk = reader.readBytes(CHUNK_BYTES)) {
      yield chunk;
    }
  } finally {
    reader.close();
  }
}
