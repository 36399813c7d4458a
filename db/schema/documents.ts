import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import type {
  ClientApproval,
  DiscountType,
  DocumentStatus,
  DocumentType,
  ItemCategory,
  JobDetails,
  Presentation,
  SimpleReceipt,
} from '@/domain/documents/document';
import type { Issuer, Party } from '@/domain/parties/party';
import type { PaymentMethod, TaxRate } from '@/domain/settings';

import { clients } from './clients';

export const documents = sqliteTable(
  'Document',
  {
    id: text().primaryKey(),
    type: text().$type<DocumentType>().notNull(),
    number: text().notNull(),
    seq: integer().notNull(),
    status: text().$type<DocumentStatus>().notNull(),
    currency: text().notNull(),
    clientId: text().references(() => clients.id),
    documentGroupId: text().notNull(),
    sourceDocumentId: text().references((): AnySQLiteColumn => documents.id, { onDelete: 'set null' }),
    sourceDocumentNumber: text(),
    reissueOf: text().references((): AnySQLiteColumn => documents.id, { onDelete: 'set null' }),
    replacedDocumentNumber: text(),
    replacedAt: text(),
    issueDate: text().notNull(),
    validUntil: text(),
    dueDate: text(),
    paidDate: text(),
    paymentMethod: text().$type<PaymentMethod>(),
    discountType: text().$type<DiscountType>().notNull(),
    discountValue: integer().notNull(),
    pricesIncludeTax: integer({ mode: 'boolean' }).notNull(),
    subtotalCents: integer().notNull(),
    taxCents: integer().notNull(),
    totalCents: integer().notNull(),
    balanceAfterCents: integer(),
    signaturePath: text(),
    pdfPath: text(),
    sentAt: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    /** The normalized number and snapshot client name. */
    searchText: text().notNull(),
    /** The date that puts the document in a Summary period. */
    summaryDate: text()
      .generatedAlwaysAs(sql`coalesce(paidDate, issueDate)`, { mode: 'stored' })
      .notNull(),
    // SQLite reads a row from its start, so the long values come last.
    simpleReceipt: text({ mode: 'json' }).$type<SimpleReceipt>(),
    clientSnapshot: text({ mode: 'json' }).$type<Party>(),
    issuerSnapshot: text({ mode: 'json' }).$type<Issuer>(),
    presentationSnapshot: text({ mode: 'json' }).$type<Presentation>(),
    clientApproval: text({ mode: 'json' }).$type<ClientApproval>(),
    jobDetails: text({ mode: 'json' }).$type<JobDetails>(),
    notes: text().notNull(),
    logoPath: text().generatedAlwaysAs(sql`issuerSnapshot ->> 'logoPath'`),
    approvalSignaturePath: text().generatedAlwaysAs(sql`clientApproval ->> 'signaturePath'`),
  },
  (table) => {
    const listOrder = [table.issueDate, table.createdAt, table.id] as const;
    // With these in the index, a search scans no table rows.
    const searchColumns = [table.clientId, table.searchText] as const;
    // Likewise for the banner's sums and for quote expiry.
    const bannerColumns = [
      table.currency,
      table.totalCents,
      table.dueDate,
      table.validUntil,
      table.documentGroupId,
    ] as const;
    return [
      uniqueIndex('Document_number').on(table.number, table.type),
      uniqueIndex('Document_uncancelled_invoice')
        .on(table.documentGroupId)
        .where(sql`type = 'invoice' and status <> 'cancelled'`),
      index('Document_by_date').on(...listOrder, ...searchColumns),
      index('Document_by_type').on(table.type, ...listOrder, ...searchColumns),
      index('Document_by_status').on(
        table.status,
        ...listOrder,
        table.type,
        table.replacedAt,
        ...searchColumns,
        ...bannerColumns,
      ),
      index('Document_by_client').on(table.clientId, ...listOrder),
      index('Document_by_group').on(table.documentGroupId, table.status, table.replacedAt, table.totalCents),
      index('Document_by_summary_date').on(
        table.type,
        table.summaryDate,
        table.currency,
        table.status,
        table.replacedAt,
        table.totalCents,
      ),
      index('Document_by_source')
        .on(table.sourceDocumentId)
        .where(sql`sourceDocumentId is not null`),
      index('Document_by_original')
        .on(table.reissueOf)
        .where(sql`reissueOf is not null`),
      index('Document_by_signature')
        .on(table.signaturePath)
        .where(sql`signaturePath is not null`),
      index('Document_by_logo')
        .on(table.logoPath)
        .where(sql`logoPath is not null`),
      index('Document_by_approval')
        .on(table.approvalSignaturePath)
        .where(sql`approvalSignaturePath is not null`),
      check(
        'Document_status',
        sql`(type = 'quote' and status in ('draft', 'sent', 'accepted', 'rejected', 'expired'))
          or (type = 'invoice' and status in ('draft', 'sent', 'paid', 'cancelled'))
          or (type = 'receipt' and status in ('draft', 'issued'))`,
      ),
      check(
        'Document_dates',
        sql`(validUntil is not null) = (type = 'quote') and (dueDate is not null) = (type = 'invoice')
          and (paidDate is not null) = (type = 'receipt') and coalesce(validUntil, dueDate, issueDate) >= issueDate`,
      ),
      check('Document_discount', sql`discountType in ('none', 'amount', 'percent') and discountValue >= 0`),
      check('Document_amounts', sql`subtotalCents >= 0 and taxCents >= 0 and totalCents >= 0`),
      check(
        'Document_complete',
        sql`status = 'draft' or (totalCents > 0 and clientId is not null and clientSnapshot is not null
          and issuerSnapshot is not null and presentationSnapshot is not null)`,
      ),
    ];
  },
);

export const lineItems = sqliteTable(
  'LineItem',
  {
    id: text().primaryKey(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    description: text().notNull(),
    quantityThousandths: integer().notNull(),
    unit: text().notNull(),
    unitPriceCents: integer().notNull(),
    lineTotalCents: integer().notNull(),
    taxRate: text({ mode: 'json' }).$type<TaxRate>(),
    category: text().$type<ItemCategory>(),
  },
  (table) => [
    uniqueIndex('LineItem_position').on(table.documentId, table.position),
    check('LineItem_values', sql`description <> '' and quantityThousandths > 0 and unitPriceCents >= 0`),
  ],
);

export const photos = sqliteTable(
  'Photo',
  {
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    path: text().notNull(),
    caption: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.documentId, table.position] }),
    index('Photo_by_path').on(table.path),
  ],
);
