import { and, between, count, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';

import { DOCUMENT_TYPES } from '@/domain/documents/document';
import type { DocumentFilter } from '@/domain/documents/documentFilter';
import type { DocumentQueryRepository } from '@/operations/repository';

import type { DrizzleDatabase } from './connection';
import {
  buildFilterCondition,
  isActiveDocument,
  isOpenInvoice,
  isWaitingQuote,
  openInvoiceBalanceCents,
} from './documentConditions';
import { clients } from './schema/clients';
import { documents, lineItems } from './schema/documents';

// Drizzle leaves the columns of a one-table selection unqualified, so subqueries name the outer table.
const entryColumns = {
  id: documents.id,
  type: documents.type,
  number: documents.number,
  status: documents.status,
  currency: documents.currency,
  totalCents: documents.totalCents,
  issueDate: documents.issueDate,
  dueDate: documents.dueDate,
  paidDate: documents.paidDate,
  reissueOf: documents.reissueOf,
  replacedAt: documents.replacedAt,
  createdAt: documents.createdAt,
  clientName: sql<string | null>`coalesce(
    ${documents.clientSnapshot} ->> 'name',
    (select name from ${clients} where id = ${documents}.clientId)
  )`,
  description: sql<string>`substr(coalesce(
    ${documents.simpleReceipt} ->> 'description',
    (select description from ${lineItems} where documentId = ${documents}.id and position = 0)
  ), 1, 120)`,
  balanceCents: sql<number>`iif(${isOpenInvoice}, ${openInvoiceBalanceCents}, 0)`,
};

function buildAmountSum({ figure }: DocumentFilter): SQL<number> {
  return sql<number>`sum(${figure === 'open' ? openInvoiceBalanceCents : documents.totalCents})`;
}

export function createDocumentQueryRepository(db: DrizzleDatabase): DocumentQueryRepository {
  return {
    listDocuments(filter, today, { limit, after }) {
      const { issueDate, createdAt, id } = documents;
      const keysetCondition =
        after &&
        sql`(${issueDate}, ${createdAt}, ${id}) < (${after.issueDate}, ${after.createdAt}, ${after.id})`;
      return db
        .select(entryColumns)
        .from(documents)
        .where(and(buildFilterCondition(filter, today), keysetCondition))
        .orderBy(desc(issueDate), desc(createdAt), desc(id))
        .limit(limit)
        .all();
    },

    listGroupEntries(documentGroupId) {
      return db
        .select(entryColumns)
        .from(documents)
        .where(eq(documents.documentGroupId, documentGroupId))
        .orderBy(documents.createdAt)
        .all();
    },

    listReportEntries({ startDate, endDate }) {
      const { paymentMethod, taxCents, sourceDocumentNumber, clientSnapshot, summaryDate } = documents;
      const clientTaxId = sql<string>`${clientSnapshot} ->> 'taxId'`;
      const hasInvoice = sql`exists (
        select 1 from ${documents} as invoice where invoice.documentGroupId = ${documents}.documentGroupId
          and +invoice.type = 'invoice' and +invoice.status in ('sent', 'paid')
      )`.mapWith(Boolean);
      // Naming every type lets the planner use the index on (type, summaryDate).
      const isInPeriod = and(
        inArray(documents.type, [...DOCUMENT_TYPES]),
        between(summaryDate, startDate, endDate),
      );
      return db
        .select({
          ...entryColumns,
          paymentMethod,
          taxCents,
          sourceDocumentNumber,
          balanceAfterCents: documents.balanceAfterCents,
          clientTaxId,
          hasInvoice,
        })
        .from(documents)
        .where(and(isInPeriod, isActiveDocument))
        .orderBy(summaryDate, documents.createdAt)
        .all();
    },

    listQuoteIdsToExpire(today) {
      return db
        .select({ id: documents.id })
        .from(documents)
        .where(and(isWaitingQuote, lt(documents.validUntil, today)))
        .all()
        .map((row) => row.id);
    },

    countDocuments(filter, today) {
      return (
        db.select({ rowCount: count() }).from(documents).where(buildFilterCondition(filter, today)).get()
          ?.rowCount ?? 0
      );
    },

    sumDocuments(filter, today) {
      return db
        .select({ currency: documents.currency, documentCount: count(), amountCents: buildAmountSum(filter) })
        .from(documents)
        .where(buildFilterCondition(filter, today))
        .groupBy(documents.currency)
        .all();
    },

    sumDocumentsByMonth(filter, today) {
      const month = sql<string>`substr(${documents.summaryDate}, 1, 7) || '-01'`;
      return db
        .select({
          month,
          currency: documents.currency,
          documentCount: count(),
          amountCents: buildAmountSum(filter),
        })
        .from(documents)
        .where(buildFilterCondition(filter, today))
        .groupBy(month, documents.currency)
        .all();
    },
  };
}
