import { and, between, eq, lt, or, sql, type SQL } from 'drizzle-orm';

import type { DocumentFilter, Figure, StatusFilter } from '@/domain/documents/documentFilter';

import { clients } from './schema/clients';
import { documents } from './schema/documents';
import { buildSearchCondition } from './sqlHelpers';

// These fragments are the SQL form of isActive and calculatePaymentState; a property test keeps them equal.

export const isActiveDocument = sql`${documents.status} not in ('draft', 'cancelled') and ${documents.replacedAt} is null`;

// The unary plus stops the planner from choosing an index on `type`, where `status` selects far fewer rows.
const unindexedType = sql`+${documents.type}`;

export const isOpenInvoice = sql`${documents.status} = 'sent' and ${unindexedType} = 'invoice'`;
export const isWaitingQuote = sql`${documents.status} = 'sent' and ${unindexedType} = 'quote' and ${documents.replacedAt} is null`;

const amountPaidCents = sql`(
  select coalesce(sum(receipt.totalCents), 0) from ${documents} as receipt
  where receipt.documentGroupId = ${documents}.documentGroupId
    and receipt.status = 'issued' and receipt.replacedAt is null
)`;

export const openInvoiceBalanceCents = sql`${documents.totalCents} - ${amountPaidCents}`;

const FIGURE_CONDITIONS: Record<Figure, SQL> = {
  quoted: sql`${documents.type} = 'quote' and ${isActiveDocument}`,
  accepted: sql`${documents.type} = 'quote' and ${documents.status} = 'accepted' and ${isActiveDocument}`,
  invoiced: sql`${documents.type} = 'invoice' and ${isActiveDocument}`,
  open: isOpenInvoice,
  received: sql`${documents.type} = 'receipt' and ${isActiveDocument}`,
};

export function buildFilterCondition(filter: DocumentFilter, today: string): SQL | undefined {
  const { type, status, searchText = '', clientId, figure, currency, period } = filter;
  return and(
    type && sql`${status ? unindexedType : documents.type} = ${type}`.inlineParams(),
    status && buildStatusCondition(status, today),
    figure && FIGURE_CONDITIONS[figure],
    period && between(documents.summaryDate, period.startDate, period.endDate),
    clientId === undefined ? undefined : eq(documents.clientId, clientId),
    currency === undefined ? undefined : eq(documents.currency, currency),
    buildDocumentSearchCondition(searchText),
  );
}

function buildStatusCondition(status: StatusFilter, today: string): SQL | undefined {
  switch (status) {
    case 'overdue':
      return and(isOpenInvoice, lt(documents.dueDate, today));
    case 'partlyPaid':
      return and(isOpenInvoice, sql`${amountPaidCents} > 0`);
    case 'cancelled':
      return sql`${documents.status} = 'cancelled'`;
    default:
      return sql`${documents.status} = ${status} and ${documents.replacedAt} is null`.inlineParams();
  }
}

/** Matches the number, the printed client name, and the client's current name. */
function buildDocumentSearchCondition(searchText: string): SQL | undefined {
  const clientCondition = buildSearchCondition(clients.sortName, searchText);
  if (!clientCondition) return undefined;
  return or(
    buildSearchCondition(documents.searchText, searchText),
    sql`+${documents.clientId} in (select ${clients.id} from ${clients} where ${clientCondition})`,
  );
}
