import { eq, getTableColumns, gt, inArray, sql } from 'drizzle-orm';

import type { DocumentRecord, StoredDocument } from '@/domain/documents/document';
import { buildSearchText } from '@/domain/searchText';
import type { DocumentRepository } from '@/operations/repository';

import { prepareBulkInsert } from './bulkInsert';
import type { DrizzleDatabase, SqliteConnection } from './connection';
import { documents, lineItems, photos } from './schema/documents';

const { searchText, summaryDate, logoPath, approvalSignaturePath, ...recordColumns } =
  getTableColumns(documents);

const memberColumns = {
  id: documents.id,
  type: documents.type,
  status: documents.status,
  replacedAt: documents.replacedAt,
  totalCents: documents.totalCents,
};

function buildDocumentRow(document: DocumentRecord): typeof documents.$inferInsert {
  return { ...document, searchText: buildSearchText([document.number, document.clientSnapshot?.name ?? '']) };
}

export function createDocumentRepository(
  db: DrizzleDatabase,
  connection: SqliteConnection,
): DocumentRepository {
  const insertDocumentRows = prepareBulkInsert(connection, documents);
  const insertItemRows = prepareBulkInsert(connection, lineItems);
  const insertPhotoRows = prepareBulkInsert(connection, photos);

  const idParameter = sql.placeholder('id');
  const idListParameter = sql`(select value from json_each(${sql.placeholder('idsJson')}))`;
  const recordById = db.select(recordColumns).from(documents).where(eq(documents.id, idParameter)).prepare();
  const membersByGroupId = db
    .select(memberColumns)
    .from(documents)
    .where(eq(documents.documentGroupId, idParameter))
    .prepare();
  const itemsByDocumentIds = db
    .select()
    .from(lineItems)
    .where(inArray(lineItems.documentId, idListParameter))
    .orderBy(lineItems.documentId, lineItems.position)
    .prepare();
  const photosByDocumentIds = db
    .select()
    .from(photos)
    .where(inArray(photos.documentId, idListParameter))
    .orderBy(photos.documentId, photos.position)
    .prepare();

  function loadItemsAndPhotos(records: DocumentRecord[]): StoredDocument[] {
    if (records.length === 0) return [];
    const documentsById = new Map<string, StoredDocument>(
      records.map((record) => [record.id, { ...record, items: [], photos: [] }]),
    );
    const idsJson = JSON.stringify([...documentsById.keys()]);

    for (const { documentId, position, ...item } of itemsByDocumentIds.all({ idsJson })) {
      documentsById.get(documentId)?.items.push(item);
    }
    for (const { documentId, position, ...photo } of photosByDocumentIds.all({ idsJson })) {
      documentsById.get(documentId)?.photos.push(photo);
    }
    return [...documentsById.values()];
  }

  function insertItemsAndPhotos(parents: StoredDocument[]): void {
    insertItemRows(
      parents.flatMap((parent) =>
        parent.items.map((item, position) => ({ ...item, documentId: parent.id, position })),
      ),
    );
    insertPhotoRows(
      parents.flatMap((parent) =>
        parent.photos.map((photo, position) => ({ ...photo, documentId: parent.id, position })),
      ),
    );
  }

  return {
    findDocument: (id) => loadItemsAndPhotos(recordById.all({ id }))[0],

    hasDocuments: () => db.select({ id: documents.id }).from(documents).limit(1).get() !== undefined,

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

    listGroupMembers: (id) => membersByGroupId.all({ id }),

    insertDocuments(newDocuments) {
      insertDocumentRows(newDocuments.map(({ items, ...record }) => buildDocumentRow(record)));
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
