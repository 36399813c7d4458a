import { Buffer } from 'buffer';

import type { FileStore, PickedFile } from '@/operations/services';

export type MemoryFiles = Map<string, { bytes: Uint8Array; modifiedAt: Date }>;

export function createMemoryFileStore(
  entries: MemoryFiles,
  getCurrentTime: () => Date,
  onChange?: () => void,
): FileStore {
  function readFile(path: string): Buffer {
    const entry = entries.get(path);
    if (!entry) throw new Error(`no file exists at path ${path}`);
    return Buffer.from(entry.bytes);
  }

  function writeFile(path: string, bytes: Uint8Array): void {
    entries.set(path, { bytes, modifiedAt: getCurrentTime() });
    onChange?.();
  }

  function deleteFile(path: string): void {
    entries.delete(path);
    onChange?.();
  }

  const listDescendants = (directory: string): string[] =>
    [...entries.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    getFileInfo(path) {
      const entry = entries.get(path);
      return entry ? { sizeBytes: entry.bytes.length, modifiedAt: entry.modifiedAt } : null;
    },
    listDirectory(directory) {
      const childDepth = directory.split('/').length + 1;
      return [...new Set(listDescendants(directory).map((path) => path.split('/', childDepth).join('/')))];
    },
    readText: (path) => readFile(path).toString(),
    readBase64: async (path) => readFile(path).toString('base64'),
    writeText: (path, text) => writeFile(path, Buffer.from(text)),
    writeBase64: (path, base64) => writeFile(path, Buffer.from(base64, 'base64')),
    openWriter(path) {
      const chunks: Uint8Array[] = [];
      writeFile(path, new Uint8Array());
      return {
        writeBytes: (bytes) => chunks.push(bytes),
        close: () => writeFile(path, Buffer.concat(chunks)),
      };
    },
    async moveFile(sourcePath, targetPath) {
      writeFile(targetPath, readFile(sourcePath));
      deleteFile(sourcePath);
    },
    deleteFile,
    deleteDirectory: (directory) => listDescendants(directory).forEach(deleteFile),
    clearCache: () => undefined,
    getUri: (path) => (entries.has(path) ? `data:image/*;base64,${readFile(path).toString('base64')}` : path),
  };
}

export function createMemoryPickedFile(bytes: Uint8Array): PickedFile {
  return {
    sizeBytes: bytes.length,
    openReader() {
      let offset = 0;
      return {
        readBytes(maxByteCount) {
          const chunk = bytes.subarray(offset, offset + maxByteCount);
          offset += chunk.length;
          return chunk;
        },
        close: () => undefined,
      };
    },
    deleteCopy: () => undefined,
  };
}
