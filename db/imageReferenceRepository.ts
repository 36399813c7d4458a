import { eq, isNotNull } from 'drizzle-orm';

import type { ImageReferenceRepository } from '@/operations/repository';

import type { DrizzleDatabase } from './connection';
import { documents, photos } from './schema/documents';
import { businessProfiles } from './schema/settings';

const IMAGE_PATH_COLUMNS = [
  businessProfiles.logoPath,
  businessProfiles.signaturePath,
  photos.path,
  documents.signaturePath,
  documents.approvalSignaturePath,
  documents.logoPath,
];

export function createImageReferenceRepository(db: DrizzleDatabase): ImageReferenceRepository {
  return {
    isImageReferenced(path) {
      return IMAGE_PATH_COLUMNS.some(
        (column) =>
          db.select({ path: column }).from(column.table).where(eq(column, path)).limit(1).get() !== undefined,
      );
    },

    listReferencedImagePaths() {
      const rows = IMAGE_PATH_COLUMNS.flatMap((column) =>
        db.selectDistinct({ path: column }).from(column.table).where(isNotNull(column)).all(),
      );
      return [...new Set(rows.flatMap((row) => row.path ?? []))];
    },
  };
}
