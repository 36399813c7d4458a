import type { DocumentRecord, DocumentStatus, DocumentType } from './document';

export const STATUSES_BY_TYPE: Record<DocumentType, DocumentStatus[]> = {
  quote: ['draft', 'sent', 'accepted', 'rejected', 'expired'],
  invoice: ['draft', 'sent', 'paid', 'cancelled'],
  receipt: ['draft', 'issued'],
};

/** What a status chip shows: the stored status, or a label derived from dates and payments. */
export type StatusLabel = DocumentStatus | 'overdue' | 'partlyPaid' | 'replaced';

/** Only active documents count in balances and in Summary. */
export function isActive({ status, replacedAt }: Pick<DocumentRecord, 'status' | 'replacedAt'>): boolean {
  return status !== 'draft' && status !== 'cancelled' && replacedAt === null;
}

export function getStatusAfterDraft(type: DocumentType): DocumentStatus {
  return type === 'receipt' ? 'issued' : 'sent';
}

export function getStatusLabel(
  document: Pick<DocumentRecord, 'type' | 'status' | 'replacedAt' | 'dueDate' | 'totalCents'>,
  balanceCents: number,
  today: string,
): StatusLabel {
  if (document.replacedAt !== null) return 'replaced';
  if (document.type !== 'invoice' || document.status !== 'sent') return document.status;
  if (document.dueDate !== null && document.dueDate < today) return 'overdue';
  return balanceCents < document.totalCents ? 'partlyPaid' : 'sent';
}
