import { z } from 'zod/v3';

import { storedDocumentSchema, type StoredDocument } from '../documents/document';
import { listDocumentImagePaths } from '../documents/documentContent';
import { extractPrefix, mergeUsedSeries, type UsedSeries } from '../documents/numbering';
import { clientSchema, type Client } from '../parties/party';
import { priceListEntrySchema, type PriceListEntry } from '../priceList';

import {
  BACKUP_COLLECTIONS,
  backupHeaderSchema,
  backupImageSchema,
  BackupRecordError,
  type BackupCollection,
  type BackupHeader,
  type BackupImage,
} from './backupFormat';
import { findDocumentViolation, findInconsistentMember, type DocumentLinks } from './documentChecks';

const MAX_LABEL_LENGTH = 60;
const LABEL_FIELDS: Record<BackupCollection, string> = {
  clients: 'name',
  priceList: 'description',
  documents: 'number',
  images: 'path',
};

/**
 * Validates a backup's records one at a time, in any order, and then the references between them.
 * Each method throws a BackupRecordError for the first mismatch.
 */
export class BackupValidator {
  private readonly counts: Record<BackupCollection, number> = {
    clients: 0,
    priceList: 0,
    documents: 0,
    images: 0,
  };
  private readonly clientIds = new Set<string>();
  private readonly imagePaths = new Set<string>();
  private readonly otherUniqueKeys = new Set<string>();
  private readonly groups = new Map<string, DocumentLinks[]>();

  parseClient(value: unknown): Client {
    const client = this.parseRecord('clients', clientSchema, value);
    if (!addNewKeys(this.clientIds, [client.id])) {
      throw new BackupRecordError('clients', client.name, 'duplicate');
    }
    return client;
  }

  parsePriceListEntry(value: unknown): PriceListEntry {
    const entry = this.parseRecord('priceList', priceListEntrySchema, value);
    // Entries with the same description are merged on insert.
    if (!addNewKeys(this.otherUniqueKeys, [entry.id])) {
      throw new BackupRecordError('priceList', entry.description.slice(0, MAX_LABEL_LENGTH), 'duplicate');
    }
    return entry;
  }

  parseImage(value: unknown): BackupImage {
    const image = this.parseRecord('images', backupImageSchema, value);
    if (!addNewKeys(this.imagePaths, [image.path])) {
      throw new BackupRecordError('images', image.path, 'duplicate');
    }
    return image;
  }

  parseDocument(value: unknown): StoredDocument {
    const document = this.parseRecord('documents', storedDocumentSchema, value);
    const keys = [
      document.id,
      `${document.type}:${document.number}`,
      ...document.items.map((item) => item.id),
    ];
    const violation = addNewKeys(this.otherUniqueKeys, keys) ? findDocumentViolation(document) : 'duplicate';
    if (violation) throw new BackupRecordError('documents', document.number, violation);

    const group = this.groups.get(document.documentGroupId) ?? [];
    this.groups.set(document.documentGroupId, [...group, extractLinks(document)]);
    return document;
  }

  /** Call it last. The result's `usedSeries` covers every document of the backup. */
  parseHeaderAndCheckLinks(value: unknown): BackupHeader {
    const { data: header, error } = backupHeaderSchema.safeParse(value);
    if (error) throw new BackupRecordError('header', getIssuePath(error), 'invalidField', { cause: error });

    for (const collection of BACKUP_COLLECTIONS) {
      if (this.counts[collection] !== header.counts[collection]) {
        throw new BackupRecordError(
          collection,
          `${this.counts[collection]}/${header.counts[collection]}`,
          'missingRecords',
        );
      }
    }
    if (!this.hasImages([header.profile.logoPath, header.profile.signaturePath])) {
      throw new BackupRecordError('header', header.profile.name, 'missingImage');
    }
    for (const group of this.groups.values()) this.checkGroup(group);

    return { ...header, usedSeries: mergeUsedSeries([...header.usedSeries, ...this.listDocumentSeries()]) };
  }

  private parseRecord<Output>(
    collection: BackupCollection,
    schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
    value: unknown,
  ): Output {
    this.counts[collection] += 1;
    const result = schema.safeParse(value);
    if (result.success) return result.data;

    const labelField = LABEL_FIELDS[collection];
    const name =
      z.object({ [labelField]: z.string().min(1) }).safeParse(value).data?.[labelField] ??
      `#${this.counts[collection]}`;
    const label = `${name.slice(0, MAX_LABEL_LENGTH)} (${getIssuePath(result.error)})`;
    throw new BackupRecordError(collection, label, 'invalidField', { cause: result.error });
  }

  private checkGroup(group: DocumentLinks[]): void {
    for (const { number, clientId, imagePaths } of group) {
      if (clientId !== null && !this.clientIds.has(clientId)) {
        throw new BackupRecordError('documents', number, 'brokenLink');
      }
      if (!this.hasImages(imagePaths)) throw new BackupRecordError('documents', number, 'missingImage');
    }
    const inconsistentMember = findInconsistentMember(group);
    if (inconsistentMember) throw new BackupRecordError('documents', inconsistentMember.number, 'brokenLink');
  }

  private hasImages(paths: (string | null)[]): boolean {
    return paths.every((path) => path === null || this.imagePaths.has(path));
  }

  private listDocumentSeries(): UsedSeries[] {
    return [...this.groups.values()].flat().map((document) => ({
      type: document.type,
      prefix: extractPrefix(document),
      highestSeq: document.seq,
    }));
  }
}

/** Returns false when `knownKeys` already held one of `keys`. */
function addNewKeys(knownKeys: Set<string>, keys: string[]): boolean {
  const expectedSize = knownKeys.size + keys.length;
  for (const key of keys) knownKeys.add(key);
  return knownKeys.size === expectedSize;
}

function getIssuePath(error: z.ZodError): string {
  return error.issues[0]?.path.join('.') ?? '';
}

function extractLinks(document: StoredDocument): DocumentLinks {
  const { id, type, number, seq, status, currency, totalCents, replacedAt } = document;
  const { clientId, documentGroupId, sourceDocumentId, reissueOf } = document;
  return {
    id,
    type,
    number,
    seq,
    status,
    currency,
    totalCents,
    replacedAt,
    clientId,
    documentGroupId,
    sourceDocumentId,
    reissueOf,
    imagePaths: listDocumentImagePaths(document),
  };
}
