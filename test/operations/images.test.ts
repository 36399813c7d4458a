import { importPhoto } from '@/operations/images';
import type { Services } from '@/operations/services';
import { matchErrorCode } from '@/test/support/errorMatcher';
import { createTestPhone } from '@/test/support/testPhone';

let services: Services;

beforeEach(async () => {
  ({ services } = await createTestPhone());
});

describe('importPhoto', () => {
  it('rejects an image above 40 MB', async () => {
    await expect(importPhoto(services, { uri: 'large.jpg', sizeBytes: 40_000_001 })).rejects.toThrow(
      matchErrorCode('imageTooLarge'),
    );
  });

  it('encodes a detailed photo again at a smaller size', async () => {
    const encodeImage = jest
      .spyOn(services.imageLibrary, 'encodeImage')
      .mockResolvedValueOnce('A'.repeat(400_000));
    await importPhoto(services, { uri: 'gravel.jpg', sizeBytes: 1 });
    expect(encodeImage.mock.calls.map(([, encoding]) => encoding.maxWidth)).toEqual([1_280, 1_024]);
  });
});
