import { AppError, runWithErrorCode } from '@/domain/errors';

import type { Services } from './services';

export const PDF_MIME_TYPE = 'application/pdf';

export function shareFile({ shareSheet }: Services, path: string, mimeType: string): Promise<void> {
  return runWithErrorCode('shareFailed', async () => {
    if (!(await shareSheet.isAvailable()))
      throw new AppError('shareUnavailable', `no share sheet is available for ${path}`);
    await shareSheet.shareFile(path, mimeType);
  });
}
