import { router } from 'expo-router';
import { useEffect } from 'react';

import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { DOCUMENT_TYPES } from '@/domain/document';
import { termMessages } from '@/i18n/messages/terms';

export function useHomeScreenShortcuts(isEnabled: boolean): void {
  const { shortcuts, logError } = useServices();
  const { newDocument } = useMessages(termMessages);

  useEffect(() => {
    shortcuts
      .setShortcuts(DOCUMENT_TYPES.map((type) => ({ type, title: newDocument[type] })))
      .catch(logError);
  }, [shortcuts, logError, newDocument]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    // A push leaves an editor that is already open, and its unsaved work, below the new one.
    return shortcuts.addListener((type) => router.push({ pathname: '/editor', params: { type } }));
  }, [shortcuts, isEnabled]);
}
