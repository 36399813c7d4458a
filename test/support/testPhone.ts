import { randomUUID } from 'node:crypto';

import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqliteConnection } from '@/db/connection';
import { openRepository } from '@/db/openRepository';
import {
  createMemoryFileStore,
  createMemoryPickedFile,
  type MemoryFiles,
} from '@/dev/standIns/memoryFileStore';
import { createSqlJsConnection } from '@/dev/standIns/sqlJsConnection';
import type { DocumentType } from '@/domain/documents/document';
import type { DeviceLocale } from '@/domain/locale';
import { openServices } from '@/operations/appData';
import { updateProfile } from '@/operations/profile';
import type {
  FlagStore,
  ImageLibrary,
  PdfPrinter,
  PickedContact,
  PickedImage,
  PickResult,
  PlatformServices,
  Services,
  ShareSheet,
} from '@/operations/services';

import { PNG_BASE64, TODAY, US_LOCALE } from './constants';
import { FaultInjector } from './faultInjector';

const sqlJsPromise = initSqlJs();

/** The app's real repository on in-memory SQLite, with fakes of the phone's other services. */
export class TestPhone {
  readonly faults = new FaultInjector();
  readonly fileEntries: MemoryFiles = new Map();
  readonly flags = new Map<string, string>();
  readonly shortcutListeners = new Set<(type: DocumentType) => void>();
  /** What the app has sent to the system. */
  readonly output = {
    sharedFiles: [] as { path: string; mimeType: string }[],
    sharedTexts: [] as string[],
    urls: [] as string[],
    clipboard: '',
    errors: [] as unknown[],
  };
  imagePickResult: PickResult<PickedImage[]> = {
    status: 'picked',
    value: [{ uri: 'picked.png', sizeBytes: 1_000 }],
  };
  contactPickResult: PickResult<PickedContact> = { status: 'cancelled' };
  pickedFileText: string | null = null;
  /** Bypasses the fault injector. */
  readonly connection: SqliteConnection;
  readonly database: SqlJsDatabase;
  readonly platformServices: PlatformServices;
  services!: Services;
  private currentTimeMs = 0;

  constructor(database: SqlJsDatabase, locale: DeviceLocale) {
    this.setDate(TODAY);
    this.database = database;
    this.connection = createSqlJsConnection(database);
    this.platformServices = this.createPlatformServices(locale);
  }

  setDate(date: string) {
    this.currentTimeMs = new Date(`${date}T10:00:00`).getTime();
  }

  listFilePaths(directory = '') {
    return [...this.fileEntries.keys()].filter((path) => path.startsWith(directory)).sort();
  }

  private createPlatformServices(locale: DeviceLocale): PlatformServices {
    const { faults, output, flags, shortcutListeners } = this;
    // Each reading is later than the last, as on a real clock.
    const getCurrentTime = () => new Date((this.currentTimeMs += 1));
    const files = createMemoryFileStore(this.fileEntries, getCurrentTime);
    const executeSql: SqliteConnection['executeSql'] = (source, parameters) => {
      if (source !== 'rollback') faults.recordCall(source);
      return this.connection.executeSql(source, parameters);
    };
    const shareFile = async (path: string, mimeType: string) =>
      void output.sharedFiles.push({ path, mimeType });

    return {
      database: {
        openRepository: () => openRepository({ executeSql }),
        shareDatabaseFile: () => shareFile('inkslip.db', 'application/octet-stream'),
      },
      files: faults.wrapMethods('files', files),
      // The fake PDF is its HTML, so tests can read what was printed.
      printer: faults.wrapMethods<PdfPrinter>('printer', {
        printPdf: async (html, outputPath) => files.writeText(outputPath, html),
      }),
      shareSheet: faults.wrapMethods<ShareSheet>('shareSheet', {
        isAvailable: async () => true,
        shareFile,
        shareText: async (text) => void output.sharedTexts.push(text),
      }),
      imageLibrary: faults.wrapMethods<ImageLibrary>('imageLibrary', {
        pickImages: async () => this.imagePickResult,
        takePendingImages: async () => [],
        encodeImage: async () => PNG_BASE64,
      }),
      flags: faults.wrapMethods<FlagStore>('flags', {
        getFlag: async (name) => flags.get(name) ?? null,
        setFlag: async (name, value) => void flags.set(name, value),
        removeFlag: async (name) => void flags.delete(name),
      }),
      shortcuts: {
        setShortcuts: async () => undefined,
        addListener(listener) {
          shortcutListeners.add(listener);
          return () => shortcutListeners.delete(listener);
        },
      },
      device: {
        appVersion: '1.0.0',
        getLocale: () => locale,
        setAppearance: () => undefined,
        hideSplashScreen: () => undefined,
        playSuccessHaptic: () => undefined,
        openUrl: async (url) => void output.urls.push(url),
        openSystemSettings: async () => void output.urls.push('app-settings:'),
        copyText: async (text) => void (output.clipboard = text),
        pickContact: async () => this.contactPickResult,
        pickFile: async () =>
          this.pickedFileText === null ? null : createMemoryPickedFile(Buffer.from(this.pickedFileText)),
      },
      getCurrentTime,
      createId: randomUUID,
      logError: (error) => output.errors.push(error),
    };
  }
}

/** An empty `businessName` gives a fresh installation. */
export async function createTestPhone({ locale = US_LOCALE, businessName = 'Brightline Electric' } = {}) {
  const phone = new TestPhone(new (await sqlJsPromise).Database(), locale);
  phone.services = await openServices(phone.platformServices);
  if (businessName !== '') updateProfile(phone.services, { name: businessName });
  return phone;
}
