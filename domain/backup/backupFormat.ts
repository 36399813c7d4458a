import { z } from 'zod/v3';

import { DOCUMENT_TYPES } from '../documents/document';
import { numberingSettingSchema, usedSeriesSchema } from '../documents/numbering';
import { AppError } from '../errors';
import { imagePathSchema, timestampSchema } from '../fieldSchemas';
import { MAX_BACKUP_BYTES } from '../limits';
import { businessProfileSchema } from '../parties/party';
import { settingsSchema } from '../settings';

export const BACKUP_FORMAT = 'inkslip-backup';
export const BACKUP_VERSION = 1;

/** The arrays of a backup that are written and read one record at a time. */
export const BACKUP_COLLECTIONS = ['clients', 'priceList', 'documents', 'images'] as const;
export type BackupCollection = (typeof BACKUP_COLLECTIONS)[number];

const countSchema = z.number().int().min(0);

/** The other top-level keys, which are small. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  counts: z.object({
    clients: countSchema,
    priceList: countSchema,
    documents: countSchema,
    images: countSchema,
  }),
  profile: businessProfileSchema,
  settings: settingsSchema,
  numberingSettings: z
    .array(numberingSettingSchema)
    .length(DOCUMENT_TYPES.length)
    .refine((settings) => new Set(settings.map(({ type }) => type)).size === settings.length),
  usedSeries: z.array(usedSeriesSchema),
});
export type BackupHeader = z.infer<typeof backupHeaderSchema>;

// The file signatures of PNG and JPEG, in base64.
const IMAGE_SIGNATURE = /^(iVBORw0KGg|\/9j\/)/;

export const backupImageSchema = z.object({
  path: imagePathSchema,
  /** Null when the file was already missing or damaged on the phone that made the backup. */
  base64: z
    .string()
    .refine((text) => IMAGE_SIGNATURE.test(text) && text.length % 4 === 0 && !/[^A-Za-z0-9+/=]/.test(text))
    .nullable(),
});
export type BackupImage = z.infer<typeof backupImageSchema>;

type BackupSection = BackupCollection | 'header';
export type BackupViolation =
  'invalidField' | 'wrongTotal' | 'brokenLink' | 'duplicate' | 'missingImage' | 'missingRecords';

/** Names the record that makes a backup unusable. */
export class BackupRecordError extends AppError {
  readonly section: BackupSection;
  /** What identifies the record to the user, such as a document's number. */
  readonly recordLabel: string;
  readonly violation: BackupViolation;

  constructor(
    section: BackupSection,
    recordLabel: string,
    violation: BackupViolation,
    options?: ErrorOptions,
  ) {
    super('backupMalformed', `backup section ${section}, record "${recordLabel}": ${violation}`, options);
    this.section = section;
    this.recordLabel = recordLabel;
    this.violation = violation;
  }
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new AppError(
      'backupTooLarge',
      `backup must be at most ${MAX_BACKUP_BYTES} bytes, received ${sizeBytes}`,
    );
  }
}
