import type { StoredDocument } from '@/domain/documents/document';
import { calculateBalanceBefore, findPayableDocument } from '@/domain/documents/documentGroup';
import { pdfMessages } from '@/i18n/messages/pdf';

import type { Services } from '../services';

/** Returns `revised`, an edit or a replacement of `stored`, with a true balance if it is a linked receipt. */
export function refreshReceiptBalance(
  { repository }: Services,
  stored: StoredDocument,
  revised: StoredDocument,
): StoredDocument {
  if (stored.sourceDocumentNumber === null) return revised;
  const group = repository.listGroupEntries(stored.documentGroupId);
  const payableDocument = findPayableDocument(group);
  if (!payableDocument) return { ...revised, balanceAfterCents: null };

  const otherMembers = group.filter(({ id }) => id !== stored.id);
  const balanceCents = Math.max(
    0,
    calculateBalanceBefore({ ...stored, paidDate: revised.paidDate }, otherMembers) - revised.totalCents,
  );
  const { simpleReceipt } = revised;
  return {
    ...revised,
    balanceAfterCents: revised.totalCents === payableDocument.totalCents ? null : balanceCents,
    simpleReceipt: simpleReceipt && {
      ...simpleReceipt,
      description: replacePaymentName(simpleReceipt.description, balanceCents),
    },
  };
}

/** A generated description starts with "Partial payment" or "Final payment", in the language of its day. */
function replacePaymentName(description: string, balanceCents: number): string {
  for (const { partialPayment, finalPayment } of Object.values(pdfMessages)) {
    const [outdatedName, currentName] =
      balanceCents === 0 ? [partialPayment, finalPayment] : [finalPayment, partialPayment];
    if (description.startsWith(outdatedName)) return description.replace(outdatedName, currentName);
  }
  return description;
}
