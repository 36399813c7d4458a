import { PNG } from 'pngjs';

/** A gradient with `noiseLevel` (0 to 255) of deterministic noise, which makes it compress like a photo. */
export function createPngFile(width: number, height: number, noiseLevel = 0, seed = 1) {
  const image = new PNG({ width, height });
  let state = seed;
  for (let index = 0; index < width * height; index += 1) {
    state = (state * 48_271) % 2_147_483_647;
    const noise = state % (noiseLevel + 1);
    const scale = (255 - noiseLevel) / 255;
    const channels = [(255 * (index % width)) / width, (255 * index) / (width * height), (seed * 70) % 255];
    image.data.set([...channels.map((channel) => channel * scale + noise), 255], index * 4);
  }
  return { name: `image-${seed}.png`, mimeType: 'image/png', buffer: PNG.sync.write(image) };
}
