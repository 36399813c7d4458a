import { router } from 'expo-router';
import { useEffect } from 'react';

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

  useEffect(() => (isEnabled ? shortcuts.addListener(openNewDocument) : undefined), [shortcuts, isEnabled]);
}

function openNewDocument(type: DocumentType): void {
  // A sheet on a covered screen can no longer be shown or closed, so the shortcut then only opens the app.
  if (useDialogStore.getState().visibleSheetIds.length > 0) return;
  // A push leaves an editor that is already open, and its unsaved work, below the new one.
  router.push({ pathname: '/editor', params: { type } });
}
