import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { findPayableDocument } from '@/domain/documents/documentGroup';
import { commonMessages } from '@/i18n/messages/common';
import { detailMessages } from '@/i18n/messages/detail';
import { convertToInvoice, duplicateDocument, reissueDocument } from '@/operations/documents/copyDocument';
import type { DocumentDetail } from '@/operations/documents/readDocument';
import { askConfirmation, showMenu } from '@/store/dialogStore';
import { showSuccess } from '@/store/toastStore';
import { TYPE_ICONS } from '@/theme/icons';

import { openEditor, openSignaturePad, showDocumentInPlace } from '../navigation';
import { useAction, type Action } from '../useAction';

import { useActivationCheck } from './useActivationCheck';

export function useLifecycleActions(
  { document, group, payment }: DocumentDetail,
  openPaymentSheet: () => void,
): Record<'edit' | 'duplicate' | 'reissue' | 'convertToInvoice' | 'approve', Action> {
  const services = useServices();
  const common = useMessages(commonMessages);
  const messages = useMessages(detailMessages);
  const checkActivation = useActivationCheck(document);

  function showCreatedDocument(documentId: string, successText: string): void {
    showSuccess(successText);
    showDocumentInPlace(documentId);
  }

  const createDuplicate = useAction(() =>
    showCreatedDocument(duplicateDocument(services, document.id), messages.duplicated),
  );

  return {
    edit: useAction(async () => {
      const needsEditWarning = document.status === 'issued' || document.status === 'paid';
      const warning = {
        title: messages.editSettledTitle,
        body: messages.editSettledBody,
        confirmLabel: common.edit,
      };
      if (!needsEditWarning || (await askConfirmation(warning))) {
        openEditor({ documentId: document.id }, true);
      }
    }),

    duplicate: useAction(() => {
      const payableDocument =
        document.type === 'receipt' && payment.balanceCents > 0 && findPayableDocument(group);
      if (!payableDocument) return createDuplicate.run();
      // A duplicate is unlinked, so as a second installment it would leave the balance unchanged.
      showMenu(messages.duplicate, [
        {
          ...TYPE_ICONS.receipt,
          label: messages.recordAnotherPayment(payableDocument.number),
          onPress: openPaymentSheet,
        },
        { icon: 'copy-outline', label: messages.unlinkedCopy, onPress: createDuplicate.run },
      ]);
    }),

    reissue: useAction(async () => {
      const isSigned = document.signaturePath !== null || document.clientApproval !== null;
      const question = {
        title: messages.reissueTitle(document.number),
        body: isSigned
          ? `${messages.reissueBody}\n\n${messages.reissueDropsSignatures}`
          : messages.reissueBody,
        confirmLabel: messages.reissue,
      };
      if (await askConfirmation(question)) {
        showCreatedDocument(reissueDocument(services, document.id), messages.reissued);
      }
    }),

    convertToInvoice: useAction(async () => {
      if (await checkActivation()) {
        showCreatedDocument(convertToInvoice(services, document.id), messages.invoiceCreated);
      }
    }),

    approve: useAction(async () => {
      if (await checkActivation()) openSignaturePad('approval', document.id);
    }),
  };
}
