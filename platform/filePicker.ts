import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { PickedFile } from '@/operations/services';

export async function pickFile(): Promise<PickedFile | null> {
  // Messengers change a file's name and MIME type, so every type is offered.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  return {
    sizeBytes: file.size,
    openReader: () => file.open(FileMode.ReadOnly),
    deleteCopy: () => file.delete(),
  };
}
