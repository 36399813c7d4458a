import { calculateFittedWidth } from '@/domain/imageSize';
import type { ImageEncoding, ImageLibrary } from '@/operations/services';

import { chooseFiles } from './browserFileDialogs';

/** Draws the image at `uri` on a canvas, and returns it as base64. */
async function rasterizeImage(uri: string, encoding: ImageEncoding): Promise<string> {
  const image = document.createElement('img');
  image.src = uri;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = calculateFittedWidth(image, encoding);
  canvas.height = Math.round((image.height * canvas.width) / image.width);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL(`image/${encoding.format}`, encoding.quality).replace(/^.*,/, '');
}

export function rasterizeSvg(svg: string): Promise<string> {
  return rasterizeImage(`data:image/svg+xml,${encodeURIComponent(svg)}`, {
    format: 'png',
    maxWidth: Infinity,
    maxHeight: Infinity,
    quality: 1,
  });
}

export const browserImageLibrary: ImageLibrary = {
  async pickImages(maxCount) {
    const files = await chooseFiles('image/*', maxCount > 1);
    const value = files.map((file) => ({ uri: URL.createObjectURL(file), sizeBytes: file.size }));
    return value.length > 0 ? { status: 'picked', value } : { status: 'cancelled' };
  },
  takePendingImages: async () => [],
  encodeImage: ({ uri }, encoding) => rasterizeImage(uri, encoding),
};
