import { router } from 'expo-router';

import { useFormatter, useMessages } from '@/context/locale';
import { getAvailableActions, type DocumentAction } from '@/domain/documents/documentActions';
import { findUncancelledInvoice } from '@/domain/documents/documentGroup';
import { buildPaymentRequest } from '@/domain/payments/paymentRequest';
import { commonMessages } from '@/i18n/messages/common';
import { detailMessages } from '@/i18n/messages/detail';
import { editorMessages } from '@/i18n/messages/editor';
import { paymentMessages } from '@/i18n/messages/payment';
import { reminderMessages } from '@/i18n/messages/reminder';
import { termMessages } from '@/i18n/messages/terms';
import type { DocumentDetail } from '@/operations/documents/readDocument';
import type { MenuOption } from '@/store/dialogStore';
import { TYPE_ICONS } from '@/theme/icons';

import { openDocument, openSignaturePad } from '../navigation';
import { useAction } from '../useAction';

import { useActivationCheck } from './useActivationCheck';
import { useDocumentDeletion } from './useDocumentDeletion';
import { useLifecycleActions } from './useLifecycleActions';
import { useStatusMenu } from './useStatusMenu';

type DetailActionName =
  DocumentAction | 'duplicate' | 'openInvoice' | 'showPaymentCode' | 'changeStatus' | 'delete';

interface SheetOpeners {
  openPaymentSheet: () => void;
  openReminderSheet: () => void;
}

/** The label, icon and handler of each action of the detail screen; false when it is unavailable. */
export function useDetailActions(
  detail: DocumentDetail,
  { openPaymentSheet, openReminderSheet }: SheetOpeners,
): Record<DetailActionName, MenuOption | false> {
  const { document, group } = detail;
  const common = useMessages(commonMessages);
  const terms = useMessages(termMessages);
  const messages = useMessages(detailMessages);
  const { showCode, showCodeHint } = useMessages(paymentMessages);
  const signLabel = useMessages(editorMessages).sign;
  const reminderLabel = useMessages(reminderMessages).title;
  const { formatDate } = useFormatter();

  const lifecycle = useLifecycleActions(detail, openPaymentSheet);
  const deletion = useDocumentDeletion(detail);
  const checkActivation = useActivationCheck(document);
  const startPayment = useAction(async () => {
    if (await checkActivation()) openPaymentSheet();
  });
  const openStatusMenu = useStatusMenu(detail, startPayment.run);

  const available = getAvailableActions(document, group);
  const invoice = findUncancelledInvoice(group);
  const hasPaymentCode = Boolean(buildPaymentRequest(detail)?.code);
  const { clientApproval } = document;
  const approvalHint = clientApproval
    ? messages.approvedBy(clientApproval.name, formatDate(clientApproval.date))
    : messages.approvalHint;
  const paymentLabel = document.type === 'quote' ? messages.convertToReceipt : messages.markPaid;

  return {
    sign: available.sign && {
      label: signLabel,
      icon: 'create-outline',
      onPress: () => openSignaturePad('document', document.id),
    },
    edit: available.edit && { label: common.edit, icon: 'pencil-outline', onPress: lifecycle.edit.run },
    duplicate: { label: messages.duplicate, icon: 'copy-outline', onPress: lifecycle.duplicate.run },
    reissue: available.reissue && {
      label: messages.reissue,
      icon: 'refresh-outline',
      onPress: lifecycle.reissue.run,
    },
    approve: available.approve && {
      label: terms.clientApproval,
      hint: approvalHint,
      icon: 'checkmark-done-outline',
      tone: 'warning',
      onPress: lifecycle.approve.run,
    },
    convertToInvoice: available.convertToInvoice && {
      ...TYPE_ICONS.invoice,
      label: messages.convertToInvoice,
      hint: messages.convertToInvoiceHint,
      onPress: lifecycle.convertToInvoice.run,
    },
    recordPayment: available.recordPayment && {
      ...TYPE_ICONS.receipt,
      label: paymentLabel,
      hint: messages.paymentHint,
      onPress: startPayment.run,
    },
    openInvoice: invoice !== undefined && {
      ...TYPE_ICONS.invoice,
      label: messages.openDocument(invoice.number),
      onPress: () => openDocument(invoice.id),
    },
    remind: available.remind && {
      label: reminderLabel,
      hint: messages.reminderHint,
      icon: 'notifications-outline',
      onPress: openReminderSheet,
    },
    showPaymentCode: hasPaymentCode && {
      label: showCode,
      hint: showCodeHint,
      icon: 'qr-code-outline',
      tone: 'info',
      onPress: () => router.navigate(`/payment-code/${document.id}`),
    },
    changeStatus: openStatusMenu !== undefined && {
      label: messages.changeStatus,
      icon: 'flag-outline',
      onPress: openStatusMenu,
    },
    delete: {
      label: common.delete,
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => deletion.run(document),
    },
  };
}
