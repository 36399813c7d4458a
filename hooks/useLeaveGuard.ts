import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useMessages } from '@/context/locale';
import { commonMessages } from '@/i18n/messages/common';
import { askToDiscard } from '@/store/dialogStore';

import { useErrorReporter } from './useErrorReporter';

/**
 * Asks before the screen closes with unsaved changes.
 * Returns the function to leave with after a save: it disables the check, and then calls `navigate`.
 */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => void): (navigate: () => void) => void {
  const navigation = useNavigation();
  const messages = useMessages(commonMessages);
  const reportError = useErrorReporter();
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasChanges && exit === null, ({ data }) => {
    askToDiscard(messages)
      .then((isConfirmed) => {
        if (!isConfirmed) return;
        navigation.dispatch(data.action);
        onDiscard?.();
      })
      .catch(reportError);
  });

  useEffect(() => exit?.navigate(), [exit]);

  return (navigate) => setExit((currentExit) => currentExit ?? { navigate });
}
