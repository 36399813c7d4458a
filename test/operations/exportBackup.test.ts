import { exportBackup } from '@/operations/backup/exportBackup';
import { ensureDocumentPdf } from '@/operations/documents/documentPdf';
import { storeImage } from '@/operations/images';
import { updateProfile } from '@/operations/profile';
import type { Services } from '@/operations/services';
import { addDraft, buildItem } from '@/test/support/documentBuilders';
import { matchErrorCode } from '@/test/support/errorMatcher';
import { exportBackupText } from '@/test/support/storedData';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

jest.mock('@/domain/limits', () => ({ ...jest.requireActual('@/domain/limits'), MAX_BACKUP_BYTES: 500_000 }));

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});

describe('exportBackup', () => {
  it('writes every page of a large table', async () => {
    for (let index = 0; index < 205; index += 1) {
      addDraft(services, {
        clientName: `Client ${index}`,
        items: [buildItem({ description: `Item ${index}` })],
      });
    }
    const { documents, clients, priceList } = JSON.parse(await exportBackupText(services));
    expect([documents.length, clients.length, priceList.length]).toEqual([205, 205, 205]);
  });

  it('leaves out the path of a PDF', async () => {
    await ensureDocumentPdf(services, addDraft(services));
    expect(JSON.parse(await exportBackupText(services)).documents[0].pdfPath).toBeNull();
  });

  it('refuses a file that a restore would refuse for its size', async () => {
    updateProfile(services, { logoPath: storeImage(services, `/9j/${'A'.repeat(500_000)}`, 'jpg') });
    await expect(exportBackup(services)).rejects.toThrow(matchErrorCode('backupTooLarge'));
  });

  it('leaves no partial file when storage is full', async () => {
    phone.faults.failCallsMatching(/writeBytes/);
    await expect(exportBackup(services)).rejects.toThrow(matchErrorCode('backupFailed'));
    expect(phone.listFilePaths('exports')).toEqual([]);
  });

  it('reports progress up to 100', async () => {
    addDraft(services);
    const onProgress = jest.fn();
    await exportBackup(services, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([33, 66, 100]);
  });
});
