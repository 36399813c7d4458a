import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { calculateFittedWidth } from '@/domain/imageSize';
import type { ImageLibrary, PickedImage } from '@/operations/services';

const SAVE_FORMATS = { png: SaveFormat.PNG, jpeg: SaveFormat.JPEG };

// Android reports no `fileSize` for some providers, so the picker's copy is measured.
function describeAsset({ uri }: ImagePickerAsset): PickedImage {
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
      : { status: 'picked', value: result.assets.map(describeAsset) };
  },

  async takePendingImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result && result.assets ? result.assets.map(describeAsset) : [];
  },

  async encodeImage({ uri }, encoding) {
    // The decoded size is used, because the picker's may be from before the EXIF rotation.
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const width = calculateFittedWidth(original, encoding);
    // `resize` would also enlarge.
    const image = width < original.width ? await context.resize({ width }).renderAsync() : original;
    const output = new File(
      (await image.saveAsync({ format: SAVE_FORMATS[encoding.format], compress: encoding.quality })).uri,
    );
    // A decoded photo holds tens of megabytes of native memory, which the garbage collector does not see.
    for (const nativeObject of new Set([image, original, context])) nativeObject.release();

    const base64 = await output.base64();
    output.delete();
    return base64;
  },
};
