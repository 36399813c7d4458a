import { listDraftImagePaths } from '@/domain/forms/editorDraft';

import { EXPORT_DIRECTORY, IMAGE_DIRECTORY, PDF_DIRECTORY, STAGING_DIRECTORY } from './directories';
import { runAndLogError } from './runAndLogError';
import type { Services } from './services';
import { createTimeSlicer } from './timeSlicer';

const MIN_ORPHAN_AGE_MS = 24 * 60 * 60 * 1000;

/** Deletes each of `candidatePaths` that no row and no unsaved editor work refers to. */
export function deleteUnreferencedImages(services: Services, candidatePaths: (string | null)[]): void {
  const { repository, files } = services;
  const paths = candidatePaths.filter((path) => path !== null);
  if (paths.length === 0) return;

  runAndLogError(services, () => {
    const draftPaths = repository.listEditorDrafts().flatMap(listDraftImagePaths);
    for (const path of paths) {
      if (!draftPaths.includes(path) && !repository.isImageReferenced(path)) files.deleteFile(path);
    }
  });
}

export function listOrphanImagePaths({ repository, files }: Services): string[] {
  const referencedPaths = new Set([
    ...repository.listReferencedImagePaths(),
    ...repository.listEditorDrafts().flatMap(listDraftImagePaths),
  ]);
  return files.listDirectory(IMAGE_DIRECTORY).filter((path) => !referencedPaths.has(path));
}

/** Deletes what an interrupted operation left behind. It runs in the background after startup. */
export async function deleteOrphanFiles(services: Services): Promise<void> {
  const { repository, files, getCurrentTime } = services;
  // A recent file may belong to an operation that is still running.
  const hasMinOrphanAge = (path: string): boolean => {
    const fileInfo = files.getFileInfo(path);
    return (
      fileInfo !== null && getCurrentTime().getTime() - fileInfo.modifiedAt.getTime() >= MIN_ORPHAN_AGE_MS
    );
  };
  const orphanPaths = [
    ...listOrphanImagePaths(services),
    ...files.listDirectory(EXPORT_DIRECTORY),
    ...files.listDirectory(STAGING_DIRECTORY),
  ];
  for (const path of orphanPaths.filter(hasMinOrphanAge)) files.deleteFile(path);

  const yieldIfDue = createTimeSlicer();
  for (const directory of files.listDirectory(PDF_DIRECTORY)) {
    const documentId = directory.slice(PDF_DIRECTORY.length + 1);
    if (!repository.hasDocument(documentId)) files.deleteDirectory(directory);
    await yieldIfDue();
  }
}
