import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import type { StoredDocument } from '@/domain/document';
import { commonMessages } from '@/i18n/messages/common';
import { detailMessages } from '@/i18n/messages/detail';
import { convertToInvoice, duplicateDocument, reissueDocument } from '@/operations/documents/copyDocument';
import { askConfirmation } from '@/store/dialogStore';
import { showSuccess } from '@/store/toastStore';

import { openEditor, openSignaturePad, showDocumentInPlace } from '../navigation';
import { useAction, type Action } from '../useAction';
import { useLeaveDraftCheck } from '../useBusinessNamePrompt';

export function useLifecycleActions(
  document: StoredDocument,
): Record<'edit' | 'duplicate' | 'reissue' | 'convertToInvoice' | 'approve', Action> {
  const services = useServices();
  const common = useMessages(commonMessages);
  const messages = useMessages(detailMessages);
  const checkCanLeaveDraft = useLeaveDraftCheck(document);

  function showCreatedDocument(documentId: string, successText: string): void {
    showSuccess(successText);
    showDocumentInPlace(documentId);
  }

  return {
    edit: useAction(async () => {
      const isSettled = document.status === 'issued' || document.status === 'paid';
      const warning = {
        title: messages.editSettledTitle,
        body: messages.editSettledBody,
        confirmLabel: common.edit,
      };
      if (!isSettled || (await askConfirmation(warning))) openEditor({ documentId: document.id }, true);
    }),

    duplicate: useAction(() =>
      showCreatedDocument(duplicateDocument(services, document.id), messages.duplicated),
    ),

    reissue: useAction(async () => {
      const question = {
        title: messages.reissueTitle(document.number),
        body: messages.reissueBody,
        confirmLabel: messages.reissue,
      };
      if (await askConfirmation(question)) {
        showCreatedDocument(reissueDocument(services, document.id), messages.reissued);
      }
    }),

    convertToInvoice: useAction(async () => {
      if (await checkCanLeaveDraft()) {
        showCreatedDocument(convertToInvoice(services, document.id), messages.invoiceCreated);
      }
    }),

    approve: useAction(async () => {
      if (await checkCanLeaveDraft()) openSignaturePad('approval', document.id);
    }),
  };
}
