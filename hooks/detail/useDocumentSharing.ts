import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import type { StoredDocument } from '@/domain/documents/document';
import { getStatusAfterDraft } from '@/domain/documents/status';
import { detailMessages } from '@/i18n/messages/detail';
import { changeStatus } from '@/operations/documents/changeStatus';
import { ensureDocumentPdf } from '@/operations/documents/documentPdf';
import { shareFile } from '@/operations/shareFile';
import { askConfirmation } from '@/store/dialogStore';
import { useShareRequestStore } from '@/store/shareRequestStore';
import { showSuccess } from '@/store/toastStore';

import { useAction, type Action } from '../useAction';
import { useErrorReporter } from '../useErrorReporter';

import { useActivationCheck } from './useActivationCheck';

// Lets the screen's transition and the preview finish first.
const BACKGROUND_PRINT_DELAY_MS = 600;

/** Share, and "Mark as sent?" after it. The PDF is printed ahead, so that the share sheet opens at once. */
export function useDocumentSharing(document: StoredDocument): Action {
  const services = useServices();
  const messages = useMessages(detailMessages);
  const reportError = useErrorReporter();
  const checkActivation = useActivationCheck(document);

  async function presentShareSheet(pdfPath: string): Promise<void> {
    await shareFile(services, pdfPath, 'pdf');
    if (services.repository.findDocument(document.id)?.status !== 'draft') return;
    const question = {
      title: messages.markSentTitle,
      body: messages.markSentBody,
      confirmLabel: messages.markSent,
      cancelLabel: messages.keepDraft,
    };
    if (!(await askConfirmation(question))) return;
    changeStatus(services, document.id, getStatusAfterDraft(document.type));
    showSuccess(messages.statusChanged);
  }

  const shareAction = useAction(async () => {
    if (!(await checkActivation())) return;
    const pdfPath = await ensureDocumentPdf(services, document.id);
    // Not awaited: a share sheet that iOS fails to present never settles, and must not lock the button.
    presentShareSheet(pdfPath).catch(reportError);
  });

  const isFocused = useIsFocused();
  const isShareRequested = useShareRequestStore((request) => request.documentId === document.id);
  const startSharing = useEffectEvent(shareAction.run);
  useEffect(() => {
    if (!isShareRequested || !isFocused) return;
    useShareRequestStore.setState({ documentId: null });
    startSharing();
  }, [isShareRequested, isFocused]);

  useEffect(() => {
    if (!isFocused) return undefined;
    // A failure here is only logged; Share prints again and reports it.
    const timer = setTimeout(
      () => void ensureDocumentPdf(services, document.id).catch(services.logError),
      BACKGROUND_PRINT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [services, document, isFocused]);

  return shareAction;
}
