import { randomUUID } from 'expo-crypto';

import type { PlatformServices } from '@/operations/services';

import { phoneDatabase } from './database';
import { phoneDevice } from './device';
import { phoneFiles } from './files';
import { phoneFlags } from './flags';
import { phoneImageLibrary } from './imageLibrary';
import { phonePrinter } from './printer';
import { phoneShareSheet } from './shareSheet';
import { phoneShortcuts } from './shortcuts';

export const phoneServices: PlatformServices = {
  database: phoneDatabase,
  files: phoneFiles,
  printer: phonePrinter,
  shareSheet: phoneShareSheet,
  imageLibrary: phoneImageLibrary,
  flags: phoneFlags,
  shortcuts: phoneShortcuts,
  device: phoneDevice,
  getCurrentTime: () => new Date(),
  createId: randomUUID,
  logError: (error) => console.warn(error),
};
