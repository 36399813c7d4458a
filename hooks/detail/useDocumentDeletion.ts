import { useFormatter, useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import type { DocumentRecord } from '@/domain/documents/document';
import { calculatePaymentState, findPayableDocument } from '@/domain/documents/documentGroup';
import { commonMessages } from '@/i18n/messages/common';
import { detailMessages } from '@/i18n/messages/detail';
import { deleteDocument } from '@/operations/documents/deleteDocument';
import type { DocumentDetail } from '@/operations/documents/readDocument';
import { askConfirmation } from '@/store/dialogStore';
import { showSuccess } from '@/store/toastStore';

import { useAction, type Action } from '../useAction';

type DeletionTarget = Pick<DocumentRecord, 'id' | 'number' | 'currency' | 'reissueOf'>;

/** Asks first, and names what the delete does to the linked documents. */
export function useDocumentDeletion({ group, payment }: DocumentDetail): Action<[document: DeletionTarget]> {
  const services = useServices();
  const common = useMessages(commonMessages);
  const messages = useMessages(detailMessages);
  const { formatMoney } = useFormatter();

  function describeEffects(document: DeletionTarget): string {
    const otherMembers = group.filter(({ id }) => id !== document.id);
    const payableDocument = findPayableDocument(otherMembers);
    const balanceIncreaseCents = calculatePaymentState(otherMembers).balanceCents - payment.balanceCents;
    const original = otherMembers.find(({ id }) => id === document.reissueOf);
    const sentences = [
      payableDocument &&
        balanceIncreaseCents > 0 &&
        messages.deleteRaisesBalance(
          payableDocument.number,
          formatMoney(balanceIncreaseCents, document.currency),
        ),
      original && messages.deleteKeepsReplaced(original.number),
      otherMembers.length > 0 &&
        messages.deleteKeepsLinked(otherMembers.map(({ number }) => number).join(', ')),
      messages.deleteBody,
    ];
    return sentences.filter(Boolean).join('\n\n');
  }

  return useAction(async (document: DeletionTarget) => {
    const question = {
      title: messages.deleteTitle(document.number),
      body: describeEffects(document),
      confirmLabel: common.delete,
      isDestructive: true,
    };
    if (!(await askConfirmation(question))) return;
    deleteDocument(services, document.id);
    showSuccess(messages.deleted);
  });
}
