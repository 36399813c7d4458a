import { Buffer } from 'buffer';

import { resolveDeviceLocale } from '@/domain/locale';
import type { Device, PlatformServices } from '@/operations/services';
import { version } from '@/package.json';

import { chooseFiles, downloadFile } from './browserFileDialogs';
import { browserImageLibrary } from './browserImages';
import { openBrowserStorage } from './browserStorage';
import { createMemoryPickedFile } from './memoryFileStore';

const PRINT_URL = process.env.EXPO_PUBLIC_PRINT_URL ?? '/print';
const CURRENCIES_BY_REGION: Record<string, string> = {
  BR: 'BRL',
  DE: 'EUR',
  ES: 'EUR',
  GB: 'GBP',
  IE: 'EUR',
  MX: 'MXN',
  PT: 'EUR',
};

export async function createBrowserServices(databaseUrl: string | null): Promise<PlatformServices> {
  const { database, files } = await openBrowserStorage(databaseUrl);
  return {
    database,
    files,
    printer: {
      async printPdf(html, outputPath) {
        const response = await fetch(PRINT_URL, { method: 'POST', body: html });
        if (!response.ok) {
          throw new Error(`print endpoint returned ${response.status}: ${await response.text()}`);
        }
        files.writeBase64(outputPath, Buffer.from(await response.arrayBuffer()).toString('base64'));
      },
    },
    shareSheet: {
      isAvailable: async () => true,
      shareFile: async (path, mimeType) =>
        downloadFile(
          path.replace(/^.*\//, ''),
          Buffer.from(await files.readBase64(path), 'base64'),
          mimeType,
        ),
      shareText: async (text) => downloadFile('message.txt', Buffer.from(text), 'text/plain'),
    },
    imageLibrary: browserImageLibrary,
    flags: {
      getFlag: async (name) => localStorage.getItem(name),
      setFlag: async (name, value) => localStorage.setItem(name, value),
      removeFlag: async (name) => localStorage.removeItem(name),
    },
    shortcuts: { setShortcuts: async () => undefined, addListener: () => () => undefined },
    device: browserDevice,
    getCurrentTime: () => new Date(),
    createId: () => window.crypto.randomUUID(),
    logError: (error) => console.error(error),
  };
}

const browserDevice: Device = {
  appVersion: version,
  getLocale() {
    const [languageCode = null, regionCode = null] = navigator.language.split('-');
    const decimalSeparator = new Intl.NumberFormat(navigator.language).format(0.5).charAt(1);
    return resolveDeviceLocale([
      {
        languageCode,
        regionCode,
        decimalSeparator,
        currencyCode: CURRENCIES_BY_REGION[regionCode ?? ''] ?? null,
      },
    ]);
  },
  setAppearance: () => undefined,
  hideSplashScreen: () => undefined,
  openUrl: async (url) => void window.open(url),
  openSystemSettings: async () => undefined,
  copyText: (text) => navigator.clipboard.writeText(text),
  playSuccessHaptic: () => undefined,
  pickContact: async () => ({
    status: 'picked',
    value: { name: 'Lakeside Cafe', phone: '(555) 010-0190', email: 'cafe@example.com', address: {} },
  }),
  async pickFile() {
    const [file] = await chooseFiles('', false);
    return file ? createMemoryPickedFile(new Uint8Array(await file.arrayBuffer())) : null;
  },
};
