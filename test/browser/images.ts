import { PNG } from 'pngjs';

import { createRandom } from '@/test/support/seededRandom';

/** A gradient with `noiseLevel` (0 to 255) of deterministic noise, which makes it compress like a photo. */
export function createPngFile(width: number, height: number, noiseLevel = 0, seed = 1) {
  const image = new PNG({ width, height });
  const { pickInteger } = createRandom(seed);
  for (let index = 0; index < width * height; index += 1) {
    const noise = pickInteger(noiseLevel + 1);
    const scale = (255 - noiseLevel) / 255;
    const channels = [(255 * (index % width)) / width, (255 * index) / (width * height), (seed * 70) % 255];
    image.data.set([...channels.map((channel) => channel * scale + noise), 255], index * 4);
  }
  return { name: `image-${seed}.png`, buffer: PNG.sync.write(image) };
}
