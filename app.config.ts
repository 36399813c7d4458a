import type { ExpoConfig } from 'expo/config';

import english from './assets/locales/en.json';
import { version } from './package.json';

// This file runs outside the bundler and cannot import the theme; a test keeps these equal to it.
const LIGHT_BACKGROUND = '#F3EDE2';
const DARK_BACKGROUND = '#0D3B66';

const ICON_BACKGROUND = '#8B5E3C';
const APP_ID = 'app.inkslip.mobile';

// A development build needs the network to reach Metro, and an overlay for its menu.
const DEVELOPMENT_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];
const UNUSED_PERMISSIONS = ['CAMERA', 'RECORD_AUDIO', 'WRITE_CONTACTS', 'ACCESS_NETWORK_STATE'];
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const blockedPermissions = [...UNUSED_PERMISSIONS, ...(isDevelopmentBuild ? [] : DEVELOPMENT_PERMISSIONS)];

const splashImage = './assets/images/splash-icon.png';

export default {
  name: 'Inkslip',
  slug: 'inkslip',
  scheme: 'inkslip',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: {
    en: './assets/locales/en.json',
    'pt-BR': './assets/locales/pt-BR.json',
    es: './assets/locales/es.json',
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true, ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: true,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-font',
    'expo-localization',
    'expo-quick-actions',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: splashImage,
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: splashImage, backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-contacts', { contactsPermission: english.ios.NSContactsUsageDescription }],
  ],
} satisfies ExpoConfig;
