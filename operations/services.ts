import type { DocumentType } from '@/domain/documents/document';
import type { DeviceLocale } from '@/domain/locale';
import type { Address } from '@/domain/parties/party';
import type { Settings } from '@/domain/settings';

import type { Repository } from './repository';

export interface FileWriter {
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

interface FileReader {
  /** Returns an empty array at the end of the file. */
  readBytes(maxByteCount: number): Uint8Array;
  close(): void;
}

interface FileInfo {
  sizeBytes: number;
  modifiedAt: Date;
}

/**
 * Paths are relative to the app's document directory, whose absolute path changes on an iOS update.
 * A write creates missing parent directories, replaces an existing file and leaves no partial output.
 */
export interface FileStore {
  /** Returns null when no file exists at `path`. */
  getFileInfo(path: string): FileInfo | null;
  /** Returns the paths of the direct children, or an empty array when the directory is missing. */
  listDirectory(path: string): string[];
  readText(path: string): string;
  readBase64(path: string): Promise<string>;
  writeText(path: string, text: string): void;
  writeBase64(path: string, base64: string): void;
  /** The caller closes the writer, and deletes the file after a failed write. */
  openWriter(path: string): FileWriter;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): void;
  /** Deletes recursively; does nothing when the directory is missing. */
  deleteDirectory(path: string): void;
  /** Deletes the temporary files that the pickers and the printer left in the cache directory. */
  clearCache(): void;
  /** Returns a URI that an Image component can display. */
  getUri(path: string): string;
}

export interface PdfPrinter {
  /** Prints `html` on A4 with the margins of domain/page.ts, and stores the PDF at `outputPath`. */
  printPdf(html: string, outputPath: string): Promise<void>;
}

export interface ShareSheet {
  isAvailable(): Promise<boolean>;
  /** Resolves when the app is active again. The system does not report whether the user cancelled. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export type PickResult<Value> =
  { status: 'picked'; value: Value } | { status: 'cancelled' } | { status: 'denied' };

export interface PickedImage {
  uri: string;
  sizeBytes: number;
}

export interface ImageEncoding {
  format: 'png' | 'jpeg';
  maxWidth: number;
  maxHeight: number;
  /** JPEG quality from 0 to 1; PNG ignores it. */
  quality: number;
}

export interface ImageLibrary {
  pickImages(maxCount: number): Promise<PickResult<PickedImage[]>>;
  /** Returns the selection of a picker during which Android destroyed the activity, once. */
  takePendingImages(): Promise<PickedImage[]>;
  /** Returns base64. Keeps the aspect ratio and never upscales. */
  encodeImage(image: PickedImage, encoding: ImageEncoding): Promise<string>;
}

export interface PickedContact {
  name: string;
  phone: string;
  email: string;
  address: Partial<Omit<Address, 'country'>>;
}

export interface PickedFile {
  sizeBytes: number;
  openReader(): FileReader;
  /** Deletes the temporary copy that the picker made; the user's file stays. */
  deleteCopy(): void;
}

export const FLAG_NAMES = ['onboardingDone', 'profileFormDraft', 'lastImagePickerId'] as const;
type FlagName = (typeof FLAG_NAMES)[number];

/** Small values that belong to this installation and are not part of a backup. */
export interface FlagStore {
  getFlag(name: FlagName): Promise<string | null>;
  setFlag(name: FlagName, value: string): Promise<void>;
  removeFlag(name: FlagName): Promise<void>;
}

export interface HomeScreenShortcuts {
  setShortcuts(shortcuts: { type: DocumentType; title: string }[]): Promise<void>;
  /** Also reports, once, the shortcut that launched the app. Returns the unsubscribe function. */
  addListener(listener: (type: DocumentType) => void): () => void;
}

export interface Device {
  appVersion: string;
  getLocale(): DeviceLocale;
  /** Makes the keyboard and the system's dialogs follow the app's theme. */
  setAppearance(appearance: Settings['appearance']): void;
  hideSplashScreen(): void;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  playSuccessHaptic(): void;
  pickContact(): Promise<PickResult<PickedContact>>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Database {
  /** Opens and migrates the database. It may be called again after a failure. */
  openRepository(): Promise<Repository>;
  /** Shares the raw database, so that its data can be rescued when it does not open. */
  shareDatabaseFile(): Promise<void>;
}

/** What an entry point passes to the root component. */
export interface PlatformServices {
  database: Database;
  files: FileStore;
  printer: PdfPrinter;
  shareSheet: ShareSheet;
  imageLibrary: ImageLibrary;
  flags: FlagStore;
  shortcuts: HomeScreenShortcuts;
  device: Device;
  getCurrentTime: () => Date;
  createId: () => string;
  /** Writes a handled error to the device log. */
  logError: (error: unknown) => void;
}

/** What operations and screens receive once the database is open. */
export interface Services extends PlatformServices {
  repository: Repository;
}
