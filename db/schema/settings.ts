import { sql } from 'drizzle-orm';
import { check, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DocumentType } from '@/domain/documents/document';
import type { Address, BusinessProfile } from '@/domain/parties/party';
import type { Settings } from '@/domain/settings';

export const businessProfiles = sqliteTable(
  'BusinessProfile',
  {
    id: text().$type<BusinessProfile['id']>().primaryKey(),
    name: text().notNull(),
    taxId: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    address: text({ mode: 'json' }).$type<Address>().notNull(),
    logoPath: text(),
    signaturePath: text(),
    currency: text().notNull(),
    updatedAt: text().notNull(),
  },
  () => [check('BusinessProfile_single_row', sql`id = 'profile'`)],
);

export const settings = sqliteTable(
  'Settings',
  { id: integer().primaryKey(), value: text({ mode: 'json' }).$type<Settings>().notNull() },
  () => [check('Settings_single_row', sql`id = 1`)],
);

export const numberingSettings = sqliteTable(
  'NumberingSetting',
  { type: text().$type<DocumentType>().primaryKey(), prefix: text().notNull(), nextSeq: integer().notNull() },
  () => [check('NumberingSetting_nextSeq', sql`nextSeq > 0`)],
);

export const usedSeries = sqliteTable(
  'UsedSeries',
  { type: text().$type<DocumentType>().notNull(), prefix: text().notNull(), highestSeq: integer().notNull() },
  (table) => [primaryKey({ columns: [table.type, table.prefix] })],
);
