import type { DocumentStatus } from './document';
import {
  calculatePaymentState,
  findPayableDocument,
  findUncancelledInvoice,
  hasInvoiceOrPayment,
  type GroupMember,
} from './documentGroup';
import { getStatusAfterDraft, isActive } from './status';

/** Share, Duplicate and Delete are always available, so they are not listed. */
export type DocumentAction =
  'edit' | 'sign' | 'approve' | 'reissue' | 'convertToInvoice' | 'recordPayment' | 'remind';

/** The detail screen offers, and the operations accept, exactly these actions. */
export function getAvailableActions(
  document: GroupMember,
  group: GroupMember[],
): Record<DocumentAction, boolean> {
  const isEditable = document.replacedAt === null;
  const isPayable = findPayableDocument(group)?.id === document.id;
  return {
    edit: isEditable,
    sign: isEditable,
    approve: isEditable && document.type === 'quote',
    reissue: isActive(document),
    convertToInvoice: isPayable && document.type === 'quote',
    recordPayment: isPayable && calculatePaymentState(group).balanceCents > 0,
    remind: isPayable && document.status === 'sent',
  };
}

/** The statuses that the user may set. `paid` follows from payments and `expired` from the date. */
export function listStatusChoices(document: GroupMember, group: GroupMember[]): DocumentStatus[] {
  if (document.replacedAt !== null) return [];
  switch (document.status) {
    case 'draft':
      return [getStatusAfterDraft(document.type)];
    case 'sent':
      return document.type === 'quote' ? ['accepted', 'rejected'] : ['cancelled'];
    case 'expired':
      return ['accepted', 'rejected'];
    case 'accepted':
    case 'rejected':
      return hasInvoiceOrPayment(group) ? [] : ['sent'];
    case 'cancelled':
      return canReopenInvoice(document, group) ? ['sent'] : [];
    case 'paid':
    case 'issued':
      return [];
  }
}

function canReopenInvoice(invoice: GroupMember, group: GroupMember[]): boolean {
  return !findUncancelledInvoice(group) && invoice.totalCents >= calculatePaymentState(group).amountPaidCents;
}

type NextStep = 'share' | 'convertToInvoice' | 'openInvoice' | 'recordPayment';

export function getNextStep(document: GroupMember, group: GroupMember[]): NextStep {
  if (document.status === 'draft' || document.status === 'rejected') return 'share';
  const actions = getAvailableActions(document, group);
  if (actions.convertToInvoice) return 'convertToInvoice';
  if (document.type === 'quote' && isActive(document)) return 'openInvoice';
  return actions.recordPayment ? 'recordPayment' : 'share';
}
