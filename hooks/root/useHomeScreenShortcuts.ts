import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { DOCUMENT_TYPES, type DocumentType } from '@/domain/documents/document';
import { termMessages } from '@/i18n/messages/terms';
import { useDialogStore } from '@/store/dialogStore';

export function useHomeScreenShortcuts(isEnabled: boolean): void {
  const { shortcuts, logError } = useServices();
  const { newDocument } = useMessages(termMessages);

  useEffect(() => {
    shortcuts
      .setShortcuts(DOCUMENT_TYPES.map((type) => ({ type, title: newDocument[type] })))
      .catch(logError);
  }, [shortcuts, logError, newDocument]);

  const [request, setRequest] = useState<{ type: DocumentType }>();
  useEffect(() => shortcuts.addListener((type) => setRequest({ type })), [shortcuts]);

  // A screen that is pushed under an open sheet would strand that sheet, so the request waits for it.
  const canOpenEditor = useDialogStore((state) => state.visibleSheetIds.length === 0) && isEnabled;
  const handledRequest = useRef(request);
  useEffect(() => {
    if (!canOpenEditor || request === handledRequest.current) return;
    handledRequest.current = request;
    // A push leaves an editor that is already open, and its unsaved work, below the new one.
    router.push({ pathname: '/editor', params: request });
  }, [request, canOpenEditor]);
}
