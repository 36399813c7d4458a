import { useLocale, useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import type { DocumentStatus } from '@/domain/document';
import { getAvailableActions, listStatusChoices } from '@/domain/documentActions';
import { commonMessages } from '@/i18n/messages/common';
import { detailMessages } from '@/i18n/messages/detail';
import { getStatusName } from '@/i18n/statusName';
import { changeStatus } from '@/operations/documents/changeStatus';
import type { DocumentDetail } from '@/operations/documents/readDocument';
import { askConfirmation, showMenu } from '@/store/dialogStore';
import { showSuccess } from '@/store/toastStore';
import { STATUS_TONES, type IconName } from '@/theme/icons';

import { useAction } from '../useAction';
import { useLeaveDraftCheck } from '../useBusinessNamePrompt';

const STATUS_ICONS: Partial<Record<DocumentStatus, IconName>> = {
  sent: 'paper-plane-outline',
  rejected: 'close-circle-outline',
  cancelled: 'ban-outline',
};

/** Returns the function that opens "Change status", or undefined when no other status can be chosen. */
export function useStatusMenu(
  { document, group }: DocumentDetail,
  startPayment: () => void,
): (() => void) | undefined {
  const services = useServices();
  const { language } = useLocale();
  const common = useMessages(commonMessages);
  const messages = useMessages(detailMessages);
  const checkCanLeaveDraft = useLeaveDraftCheck(document);

  const setStatus = useAction(async (status: DocumentStatus) => {
    if (status === 'paid') return startPayment();
    const approvalWarning = {
      title: messages.removeApprovalTitle,
      body: messages.removeApprovalBody,
      confirmLabel: common.remove,
      isDestructive: true,
    };
    if (document.clientApproval && !(await askConfirmation(approvalWarning))) return;
    if (!(await checkCanLeaveDraft())) return;
    changeStatus(services, document.id, status);
    showSuccess(messages.statusChanged);
  });

  const statuses = listStatusChoices(document, group);
  if (document.type === 'invoice' && getAvailableActions(document, group).recordPayment) {
    statuses.push('paid');
  }
  if (statuses.length === 0) return undefined;

  return () =>
    showMenu(
      messages.changeStatus,
      statuses.map((status) => ({
        label: getStatusName(status, document.type, language),
        icon: STATUS_ICONS[status] ?? 'checkmark-circle-outline',
        tone: STATUS_TONES[status],
        onPress: () => setStatus.run(status),
      })),
    );
}
