import { useFormatter, useLocale, useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import type { DocumentStatus } from '@/domain/documents/document';
import { getAvailableActions, listStatusChoices } from '@/domain/documents/documentActions';
import { findLastReceipt, findPayableDocument } from '@/domain/documents/documentGroup';
import { commonMessages } from '@/i18n/messages/common';
import { detailMessages } from '@/i18n/messages/detail';
import { getStatusName } from '@/i18n/statusName';
import { changeStatus } from '@/operations/documents/changeStatus';
import type { DocumentDetail } from '@/operations/documents/readDocument';
import { askConfirmation, showMenu, type MenuOption } from '@/store/dialogStore';
import { showSuccess } from '@/store/toastStore';
import { type IconName } from '@/theme/icons';
import { STATUS_TONES } from '@/theme/tones';

import { useAction } from '../useAction';

import { useActivationCheck } from './useActivationCheck';
import { useDocumentDeletion } from './useDocumentDeletion';

const STATUS_ICONS: Partial<Record<DocumentStatus, IconName>> = {
  sent: 'paper-plane-outline',
  rejected: 'close-circle-outline',
  cancelled: 'ban-outline',
};

/** Returns the function that opens "Change status", or undefined when no other status can be chosen. */
export function useStatusMenu(detail: DocumentDetail, startPayment: () => void): (() => void) | undefined {
  const { document, group, payment } = detail;
  const { formatMoney } = useFormatter();
  const deletion = useDocumentDeletion(detail);
  const services = useServices();
  const { language } = useLocale();
  const common = useMessages(commonMessages);
  const messages = useMessages(detailMessages);
  const checkActivation = useActivationCheck(document);

  const setStatus = useAction(async (status: DocumentStatus) => {
    if (status === 'paid') return startPayment();
    const approvalWarning = {
      title: messages.removeApprovalTitle,
      body: messages.removeApprovalBody,
      confirmLabel: common.remove,
      isDestructive: true,
    };
    if (document.clientApproval && !(await askConfirmation(approvalWarning))) return;
    if (status === 'cancelled' && payment.amountPaidCents > 0) {
      const body = messages.cancelBody(formatMoney(payment.amountPaidCents, document.currency));
      if (
        !(await askConfirmation({
          title: messages.cancelTitle,
          body,
          confirmLabel: messages.cancelInvoice,
          cancelLabel: common.back,
          isDestructive: true,
        }))
      ) {
        return;
      }
    }
    if (!(await checkActivation())) return;
    changeStatus(services, document.id, status);
    showSuccess(messages.statusChanged);
  });

  const statuses = listStatusChoices(document, group);
  if (document.type === 'invoice' && getAvailableActions(document, group).recordPayment) {
    statuses.unshift('paid');
  }
  const options: MenuOption[] = statuses.map((status) => ({
    label: getStatusName(status, document.type, language),
    icon: STATUS_ICONS[status] ?? 'checkmark-circle-outline',
    tone: STATUS_TONES[status],
    onPress: () => setStatus.run(status),
  }));

  const lastReceipt = findLastReceipt(group);
  if (lastReceipt && findPayableDocument(group)?.id === document.id) {
    options.push({
      label: messages.undoPayment,
      icon: 'arrow-undo-outline',
      onPress: () => deletion.run(lastReceipt),
    });
  }
  return options.length > 0 ? () => showMenu(messages.changeStatus, options) : undefined;
}
