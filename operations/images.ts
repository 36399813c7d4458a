import { AppError, runWithErrorCode } from '@/domain/errors';
import { MAX_LOGO_WIDTH_PIXELS, MAX_PHOTO_SIDE_PIXELS, MAX_PICKED_IMAGE_BYTES } from '@/domain/limits';
import type { ImageSources } from '@/templates/html';

import { IMAGE_DIRECTORY } from './directories';
import type { PickedImage, Services } from './services';

// Twelve photos of this size, with a logo and signatures, keep a PDF under 4 MB.
const MAX_PHOTO_BYTES = 270_000;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

// Tried in order until one fits MAX_PHOTO_BYTES.
const PHOTO_ENCODINGS = [
  { maxSide: MAX_PHOTO_SIDE_PIXELS, quality: 0.7 },
  { maxSide: 1024, quality: 0.55 },
  { maxSide: 720, quality: 0.45 },
];

/** Returns the path of the new file. The caller stores it, or the file is cleaned up later. */
export function storeImage({ files, createId }: Services, base64: string, extension: 'png' | 'jpg'): string {
  const path = `${IMAGE_DIRECTORY}/${createId()}.${extension}`;
  files.writeBase64(path, base64);
  return path;
}

export async function importLogo(services: Services, image: PickedImage): Promise<string> {
  assertImageByteLimit(image);
  const encoding = {
    format: 'png',
    maxWidth: MAX_LOGO_WIDTH_PIXELS,
    maxHeight: Infinity,
    quality: 1,
  } as const;
  const base64 = await runWithErrorCode('imageFailed', () =>
    services.imageLibrary.encodeImage(image, encoding),
  );
  return storeImage(services, base64, 'png');
}

export async function importPhoto(services: Services, image: PickedImage): Promise<string> {
  assertImageByteLimit(image);
  let base64 = '';
  for (const { maxSide, quality } of PHOTO_ENCODINGS) {
    const encoding = { format: 'jpeg', maxWidth: maxSide, maxHeight: maxSide, quality } as const;
    base64 = await runWithErrorCode('imageFailed', () => services.imageLibrary.encodeImage(image, encoding));
    if (base64.length * BYTES_PER_BASE64_CHARACTER <= MAX_PHOTO_BYTES) break;
  }
  return storeImage(services, base64, 'jpg');
}

/** Returns data URIs, because the iOS printer cannot load local files. A missing file is left out. */
export async function loadImageSources({ files }: Services, paths: string[]): Promise<ImageSources> {
  const sources = new Map<string, string>();
  for (const path of paths.filter((candidate) => files.getFileInfo(candidate))) {
    const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
    sources.set(path, `data:${mimeType};base64,${await files.readBase64(path)}`);
  }
  return sources;
}

function assertImageByteLimit({ sizeBytes }: PickedImage): void {
  if (sizeBytes > MAX_PICKED_IMAGE_BYTES) {
    throw new AppError(
      'imageTooLarge',
      `image must be at most ${MAX_PICKED_IMAGE_BYTES} bytes, received ${sizeBytes}`,
    );
  }
}
