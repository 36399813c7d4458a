import type { StoredDocument } from '@/domain/documents/document';
import { findUnusedSeq, mergeUsedSeries } from '@/domain/documents/numbering';
import { runWithErrorCode } from '@/domain/errors';

import { PDF_DIRECTORY } from '../directories';
import { listOrphanImagePaths } from '../fileCleanup';
import { runAndLogError } from '../runAndLogError';
import type { Services } from '../services';

import { createProgressReporter, type ProgressOptions } from './progress';
import { discardStagedBackup, getStagedImagePath, type StagedBackup } from './stageBackup';

/** Replaces all data with the staged backup. After a failure the data is unchanged, and it can be called again. */
export async function commitBackup(
  services: Services,
  backup: StagedBackup,
  options: ProgressOptions = {},
): Promise<void> {
  const { files, repository, logError } = services;
  const reportProgress = createProgressReporter(options, backup.imagePaths.length);
  const movedPaths: string[] = [];

  try {
    await runWithErrorCode('restoreFailed', async () => {
      for (const [index, path] of backup.imagePaths.entries()) {
        // Images are immutable, so a file that is already there has the same content.
        if (!files.getFileInfo(path)?.sizeBytes) {
          await files.moveFile(getStagedImagePath(path), path);
          movedPaths.push(path);
        }
        await reportProgress(index);
      }
      repository.runTransaction(() => replaceRows(services, backup));
    });
  } catch (error) {
    for (const path of movedPaths) await files.moveFile(path, getStagedImagePath(path)).catch(logError);
    throw error;
  }

  discardStagedBackup(services);
  runAndLogError(services, () => files.deleteDirectory(PDF_DIRECTORY));
  runAndLogError(services, () => {
    for (const path of listOrphanImagePaths(services)) files.deleteFile(path);
  });
}

function replaceRows(
  { repository, files }: Services,
  { header, clients, priceList, documentBatchPaths }: StagedBackup,
): void {
  // Documents numbered on this phone may have been shared, so each highestSeq is kept.
  const usedSeries = mergeUsedSeries([...repository.listUsedSeries(), ...header.usedSeries]);
  repository.deleteAllRows();

  repository.saveProfile(header.profile);
  repository.saveSettings(header.settings);
  for (const series of usedSeries) repository.saveUsedSeries(series);
  for (const setting of header.numberingSettings) {
    repository.saveNumberingSetting({ ...setting, nextSeq: findUnusedSeq(setting, usedSeries) });
  }
  repository.insertClients(clients);
  repository.upsertPriceListEntries(priceList);
  for (const path of documentBatchPaths) {
    // stageBackup validated these documents before it wrote them.
    repository.insertDocuments(JSON.parse(files.readText(path)) as StoredDocument[]);
  }
  repository.updateBackupStatus({ lastBackupAt: header.exportedAt });
}
