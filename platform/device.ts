import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Appearance } from 'react-native';

import { resolveDeviceLocale } from '@/domain/locale';
import type { Device } from '@/operations/services';

import { pickContact } from './contactPicker';
import { pickFile } from './filePicker';

export const phoneDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLocale: () => resolveDeviceLocale(getLocales()),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  hideSplashScreen,
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
  async copyText(text) {
    await setStringAsync(text);
  },
  playSuccessHaptic() {
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
  },
  pickContact,
  pickFile,
};
