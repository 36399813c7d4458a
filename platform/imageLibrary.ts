import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { calculateFittedWidth } from '@/domain/imageSize';
import type { ImageEncoding, ImageLibrary, PickedImage } from '@/operations/services';

const SAVE_FORMATS = { png: SaveFormat.PNG, jpeg: SaveFormat.JPEG };

// Android reports no `fileSize` for some providers, so the picker's copy is measured.
function buildPickedImage({ uri }: ImagePickerAsset): PickedImage {
  return { uri, sizeBytes: new File(uri).size };
}

export const phoneImageLibrary: ImageLibrary = {
  async pickImages(maxCount) {
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted && permission.accessPrivileges !== 'limited') return { status: 'denied' };
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return result.canceled
      ? { status: 'cancelled' }
      : { status: 'picked', value: result.assets.map(buildPickedImage) };
  },

  async takePendingImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result && result.assets ? result.assets.map(buildPickedImage) : [];
  },

  async encodeImage({ uri }, encoding) {
    const output = new File(await saveResizedImage(uri, encoding));
    return output.base64().finally(() => output.delete());
  },
};

async function saveResizedImage(uri: string, encoding: ImageEncoding): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects = new Set<{ release: () => void }>([context]);
  try {
    // The decoded size is used, because the picker's may be from before the EXIF rotation.
    const original = await context.renderAsync();
    nativeObjects.add(original);
    const width = calculateFittedWidth(original, encoding);
    // `resize` would also enlarge.
    const image = width < original.width ? await context.resize({ width }).renderAsync() : original;
    nativeObjects.add(image);
    return (await image.saveAsync({ format: SAVE_FORMATS[encoding.format], compress: encoding.quality })).uri;
  } finally {
    // A decoded photo holds tens of megabytes of native memory, which the garbage collector does not see.
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
