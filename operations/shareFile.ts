import { AppError, runWithErrorCode } from '@/domain/errors';

import type { Services } from './services';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', json: 'application/json' };

/** It may never settle on iOS, so a button must not wait for it. */
export function shareFile(
  { shareSheet }: Services,
  path: string,
  format: keyof typeof MIME_TYPES,
): Promise<void> {
  return runWithErrorCode('shareFailed', async () => {
    if (!(await shareSheet.isAvailable())) {
      throw new AppError('shareUnavailable', `no share sheet is available for ${path}`);
    }
    await shareSheet.shareFile(path, MIME_TYPES[format]);
  });
}
