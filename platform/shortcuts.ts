import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { DOCUMENT_TYPES, type DocumentType } from '@/domain/documents/document';
import type { HomeScreenShortcuts } from '@/operations/services';

const IOS_ICONS: Record<DocumentType, string> = {
  quote: 'symbol:list.clipboard',
  invoice: 'symbol:doc.text',
  receipt: 'symbol:checkmark.seal',
};

let launchAction = QuickActions.initial;

export const phoneShortcuts: HomeScreenShortcuts = {
  setShortcuts: (shortcuts) =>
    QuickActions.setItems(
      shortcuts.map(({ type, title }) => ({
        id: type,
        title,
        icon: Platform.OS === 'ios' ? IOS_ICONS[type] : 'ic_launcher',
      })),
    ),

  addListener(listener) {
    function handleAction(action: QuickActions.Action | undefined): void {
      const type = DOCUMENT_TYPES.find((candidate) => candidate === action?.id);
      if (type) listener(type);
    }

    handleAction(launchAction);
    launchAction = undefined;
    const subscription = QuickActions.addListener(handleAction);
    return () => subscription.remove();
  },
};
