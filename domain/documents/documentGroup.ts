import { sumCents } from '../money/money';

import type { DocumentRecord, DocumentStatus, PaymentState } from './document';
import { isActive } from './status';

/** A quote, its invoice, their receipts and all their replacements form a group. */
export type GroupMember = Pick<DocumentRecord, 'id' | 'type' | 'status' | 'replacedAt' | 'totalCents'>;

/** A group has at most one. It may be a draft. */
export function findUncancelledInvoice<Member extends GroupMember>(group: Member[]): Member | undefined {
  return group.find(isUncancelledInvoice);
}

export function isUncancelledInvoice(member: GroupMember): boolean {
  return member.type === 'invoice' && member.status !== 'cancelled';
}

/** The document whose total the group's receipts pay off. */
export function findPayableDocument<Member extends GroupMember>(group: Member[]): Member | undefined {
  return (
    findUncancelledInvoice(group) ??
    group.find((member) => member.type === 'quote' && member.replacedAt === null)
  );
}

function listActiveReceipts<Member extends GroupMember>(group: Member[]): Member[] {
  return group.filter((member) => member.type === 'receipt' && isActive(member));
}

export function calculatePaymentState(group: GroupMember[]): PaymentState {
  const activeReceipts = listActiveReceipts(group);
  const amountPaidCents = sumCents(activeReceipts.map((receipt) => receipt.totalCents));
  const totalCents = findPayableDocument(group)?.totalCents ?? 0;
  return { amountPaidCents, balanceCents: Math.max(0, totalCents - amountPaidCents) };
}

export function hasInvoiceOrPayment(group: GroupMember[]): boolean {
  return findUncancelledInvoice(group) !== undefined || calculatePaymentState(group).amountPaidCents > 0;
}

/** The status that the rest of the group forces on `member`, else its current one. */
export function deriveStatus(member: GroupMember, group: GroupMember[]): DocumentStatus {
  if (!isActive(member)) return member.status;
  if (member.type === 'invoice') return calculatePaymentState(group).balanceCents === 0 ? 'paid' : 'sent';
  if (member.type === 'quote' && hasInvoiceOrPayment(group)) return 'accepted';
  return member.status;
}

export function findPaymentError(
  amountCents: number,
  balanceCents: number,
): 'totalNotPositive' | 'paymentAboveBalance' | undefined {
  if (amountCents === 0) return 'totalNotPositive';
  return amountCents > balanceCents ? 'paymentAboveBalance' : undefined;
}

/** Whether changing the total of `member` to `totalCents` would make the group overpaid. */
export function findTotalChangeError(
  member: GroupMember,
  totalCents: number,
  group: GroupMember[],
): 'totalBelowAmountPaid' | 'paymentAboveBalance' | undefined {
  const payableDocument = findPayableDocument(group);
  if (!payableDocument) return undefined;

  const { amountPaidCents, balanceCents } = calculatePaymentState(group);
  if (member.id === payableDocument.id && totalCents < Math.min(amountPaidCents, member.totalCents)) {
    return 'totalBelowAmountPaid';
  }
  if (member.type === 'receipt' && totalCents - member.totalCents > balanceCents) {
    return 'paymentAboveBalance';
  }
  return undefined;
}

type DatedMember = GroupMember & Pick<DocumentRecord, 'paidDate' | 'createdAt' | 'reissueOf'>;

/** Orders payments by `paidDate`, and within a day by when they were first recorded, before any reissue. */
function getPaymentOrderKey(receipt: DatedMember, group: DatedMember[]): string {
  function getFirstRecordedAt({ reissueOf, createdAt }: DatedMember): string {
    const original = group.find((member) => member.id === reissueOf && member.createdAt < createdAt);
    return original ? getFirstRecordedAt(original) : createdAt;
  }
  return `${receipt.paidDate} ${getFirstRecordedAt(receipt)}`;
}

/** What was owed before `receipt` was paid, by the group's current total and active receipts. */
export function calculateBalanceBefore(receipt: DatedMember, group: DatedMember[]): number {
  const orderKey = getPaymentOrderKey(receipt, group);
  return calculatePaymentState(
    group.filter((member) => member.type !== 'receipt' || getPaymentOrderKey(member, group) < orderKey),
  ).balanceCents;
}

export function findLastReceipt<Member extends DatedMember>(group: Member[]): Member | undefined {
  return listActiveReceipts(group)
    .sort((first, second) => (getPaymentOrderKey(first, group) < getPaymentOrderKey(second, group) ? -1 : 1))
    .at(-1);
}
