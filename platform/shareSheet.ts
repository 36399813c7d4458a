import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { AppState, Share } from 'react-native';

import type { ShareSheet } from '@/operations/services';

import { phoneFiles } from './files';

function waitUntilAppActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export const phoneShareSheet: ShareSheet = {
  isAvailable: isAvailableAsync,

  async shareFile(path, mimeType) {
    await shareAsync(phoneFiles.getUri(path), { mimeType });
    // Android may resolve while the user is still in the other app.
    await waitUntilAppActive();
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
