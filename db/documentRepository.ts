import { eq, getTableColumns, gt, inArray } from 'drizzle-orm';

import type { DocumentRecord, StoredDocument } from '@/domain/document';
import { buildSearchText } from '@/domain/searchText';
import type { DocumentRepository } from '@/operations/repository';

import type { DrizzleDatabase } from './connection';
import { documents, lineItems, photos } from './schema/documents';
import { splitIntoBatches } from './sqlHelpers';

const { searchText, summaryDate, logoPath, approvalSignaturePath, ...recordColumns } =
  getTableColumns(documents);

function buildDocumentRow(document: DocumentRecord): typeof documents.$inferInsert {
  return { ...document, searchText: buildSearchText([document.number, document.clientSnapshot?.name ?? '']) };
}

export function createDocumentRepository(db: DrizzleDatabase): DocumentRepository {
  function loadItemsAndPhotos(records: DocumentRecord[]): StoredDocument[] {
    if (records.length === 0) return [];
    const documentsById = new Map<string, StoredDocument>(
      records.map((record) => [record.id, { ...record, items: [], photos: [] }]),
    );
    const ids = [...documentsById.keys()];

    const itemRows = db
      .select()
      .from(lineItems)
      .where(inArray(lineItems.documentId, ids))
      .orderBy(lineItems.documentId, lineItems.position)
      .all();
    for (const { documentId, position, ...item } of itemRows) documentsById.get(documentId)?.items.push(item);

    const photoRows = db
      .select()
      .from(photos)
      .where(inArray(photos.documentId, ids))
      .orderBy(photos.documentId, photos.position)
      .all();
    for (const { documentId, position, ...photo } of photoRows)
      documentsById.get(documentId)?.photos.push(photo);

    return [...documentsById.values()];
  }

  function insertItemsAndPhotos(parents: StoredDocument[]): void {
    const itemRows = parents.flatMap((parent) =>
      parent.items.map((item, position) => ({ ...item, documentId: parent.id, position })),
    );
    for (const batch of splitIntoBatches(itemRows)) db.insert(lineItems).values(batch).run();

    const photoRows = parents.flatMap((parent) =>
      parent.photos.map((photo, position) => ({ ...photo, documentId: parent.id, position })),
    );
    for (const batch of splitIntoBatches(photoRows)) db.insert(photos).values(batch).run();
  }

  return {
    findDocument(documentId) {
      return loadItemsAndPhotos(
        db.select(recordColumns).from(documents).where(eq(documents.id, documentId)).all(),
      )[0];
    },

    hasDocument(documentId) {
      return (
        db.select({ id: documents.id }).from(documents).where(eq(documents.id, documentId)).get() !==
        undefined
      );
    },

    listStoredDocuments({ limit, after }) {
      return loadItemsAndPhotos(
        db
          .select(recordColumns)
          .from(documents)
          .where(after && gt(documents.id, after.id))
          .orderBy(documents.id)
          .limit(limit)
          .all(),
      );
    },

    listGroupMembers(documentGroupId) {
      const { id, type, status, replacedAt, totalCents } = documents;
      return db
        .select({ id, type, status, replacedAt, totalCents })
        .from(documents)
        .where(eq(documents.documentGroupId, documentGroupId))
        .all();
    },

    insertDocuments(newDocuments) {
      for (const batch of splitIntoBatches(newDocuments))
        db.insert(documents).values(batch.map(buildDocumentRow)).run();
      insertItemsAndPhotos(newDocuments);
    },

    updateDocumentRecord(document) {
      const { id, ...columns } = buildDocumentRow(document);
      db.update(documents).set(columns).where(eq(documents.id, id)).run();
    },

    replaceItemsAndPhotos(document) {
      db.delete(lineItems).where(eq(lineItems.documentId, document.id)).run();
      db.delete(photos).where(eq(photos.documentId, document.id)).run();
      insertItemsAndPhotos([document]);
    },

    updateDocumentState(documentId, change) {
      db.update(documents).set(change).where(eq(documents.id, documentId)).run();
    },

    deleteDocument(documentId) {
      db.delete(documents).where(eq(documents.id, documentId)).run();
    },
  };
}
