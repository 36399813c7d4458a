import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '@/operations/services';

// Where the Expo modules put their output. The cache also holds the app's fonts, which must stay.
const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function createEmptyFile(path: string): File {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function writeFile(path: string, content: string, encoding: 'utf8' | 'base64'): void {
  const file = createEmptyFile(path);
  try {
    file.write(content, { encoding });
  } catch (error) {
    // A full disk leaves a partial file.
    deleteIfPresent(file);
    throw error;
  }
}

export async function moveIntoStore(source: File, targetPath: string): Promise<void> {
  const target = getFile(targetPath);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(target, { overwrite: true });
}

export const phoneFiles: FileStore = {
  getFileInfo(path) {
    const file = getFile(path);
    return file.exists
      ? { sizeBytes: file.size, modifiedAt: new Date(file.lastModified ?? Date.now()) }
      : null;
  },

  listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => `${path}/${entry.name}`) : [];
  },

  readText: (path) => getFile(path).textSync(),
  readBase64: (path) => getFile(path).base64(),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
  openWriter: (path) => createEmptyFile(path).open(FileMode.WriteOnly),
  moveFile: (sourcePath, targetPath) => moveIntoStore(getFile(sourcePath), targetPath),
  deleteFile: (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: (path) => deleteIfPresent(new Directory(Paths.document, path)),

  clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },

  getUri: (path) => getFile(path).uri,
};
