import { and, count, desc, eq, getTableColumns, max, sql } from 'drizzle-orm';

import type { Client } from '@/domain/parties/party';
import { compactTaxId } from '@/domain/parties/taxId';
import { buildSearchText, normalizeSearchText } from '@/domain/searchText';
import type { ClientRepository } from '@/operations/repository';

import { prepareBulkInsert } from './bulkInsert';
import type { DrizzleDatabase, SqliteConnection } from './connection';
import { clients } from './schema/clients';
import { documents } from './schema/documents';
import { buildSearchCondition } from './sqlHelpers';

const RECENT_DOCUMENT_COUNT = 50;

const { sortName, searchText, ...clientColumns } = getTableColumns(clients);

function buildClientRow(client: Client): typeof clients.$inferInsert {
  const { name, email, phone, taxId } = client;
  return {
    ...client,
    sortName: normalizeSearchText(name),
    searchText: buildSearchText([name, email, phone, phone.replace(/\D/g, ''), taxId, compactTaxId(taxId)]),
  };
}

export function createClientRepository(db: DrizzleDatabase, connection: SqliteConnection): ClientRepository {
  const insertRows = prepareBulkInsert(connection, clients);
  const clientById = db
    .select(clientColumns)
    .from(clients)
    .where(eq(clients.id, sql.placeholder('clientId')))
    .prepare();

  return {
    findClient: (clientId) => clientById.get({ clientId }),

    listClients(filter, { limit, after }) {
      const keysetCondition =
        after && sql`(${sortName}, ${clients.id}) > (${normalizeSearchText(after.name)}, ${after.id})`;
      return db
        .select(clientColumns)
        .from(clients)
        .where(
          and(
            eq(clients.archived, filter.archived),
            buildSearchCondition(searchText, filter.searchText),
            keysetCondition,
          ),
        )
        .orderBy(sortName, clients.id)
        .limit(limit)
        .all();
    },

    listClientsNamed(name) {
      return db
        .select(clientColumns)
        .from(clients)
        .where(and(eq(clients.archived, false), eq(sortName, normalizeSearchText(name))))
        .all();
    },

    listRecentClients(limit) {
      const recentDocuments = db
        .select({ clientId: documents.clientId, createdAt: documents.createdAt })
        .from(documents)
        .orderBy(desc(documents.issueDate), desc(documents.createdAt))
        .limit(RECENT_DOCUMENT_COUNT)
        .as('recentDocument');
      return db
        .select(clientColumns)
        .from(recentDocuments)
        .crossJoin(clients)
        .where(and(eq(clients.id, recentDocuments.clientId), sql`not ${clients.archived}`))
        .groupBy(clients.id)
        .orderBy(desc(max(recentDocuments.createdAt)))
        .limit(limit)
        .all();
    },

    countClients() {
      return db.select({ rowCount: count() }).from(clients).get()?.rowCount ?? 0;
    },

    insertClients: (newClients) => insertRows(newClients.map(buildClientRow)),

    updateClient(client) {
      const { id, ...columns } = buildClientRow(client);
      db.update(clients).set(columns).where(eq(clients.id, id)).run();
    },

    deleteClient(clientId) {
      db.delete(clients).where(eq(clients.id, clientId)).run();
    },
  };
}
