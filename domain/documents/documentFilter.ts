import type { Period } from '../period';

import type { DocumentRecord, DocumentType } from './document';
import { STATUSES_BY_TYPE, type StatusLabel } from './status';

export const FIGURES = ['quoted', 'accepted', 'invoiced', 'open', 'received'] as const;
export type Figure = (typeof FIGURES)[number];

export type StatusFilter = Exclude<StatusLabel, 'replaced'>;

const STATUS_FILTERS: Record<DocumentType, StatusFilter[]> = {
  ...STATUSES_BY_TYPE,
  invoice: [...STATUSES_BY_TYPE.invoice, 'partlyPaid', 'overdue'],
};

export function listStatusFilters(type: DocumentType | undefined): StatusFilter[] {
  return type ? STATUS_FILTERS[type] : [...new Set(Object.values(STATUS_FILTERS).flat())];
}

/** Selects documents for lists and for sums alike, so a figure always equals the list that it opens. */
export interface DocumentFilter {
  type?: DocumentType;
  status?: StatusFilter;
  searchText?: string;
  clientId?: string;
  figure?: Figure;
  currency?: string;
  /** Matches a receipt's `paidDate`, and the `issueDate` of the other types. */
  period?: Period;
}

export interface DocumentListEntry extends Pick<
  DocumentRecord,
  | 'id'
  | 'type'
  | 'number'
  | 'status'
  | 'currency'
  | 'totalCents'
  | 'issueDate'
  | 'dueDate'
  | 'paidDate'
  | 'reissueOf'
  | 'replacedAt'
  | 'createdAt'
> {
  clientName: string | null;
  /** The first item's or the simple receipt's description, shortened. */
  description: string;
  /** 0 for anything but an open invoice. */
  balanceCents: number;
}

export interface DocumentSum {
  documentCount: number;
  /** The sum of balances for the `open` figure, else of totals. */
  amountCents: number;
}

export interface CurrencySum extends DocumentSum {
  currency: string;
}
