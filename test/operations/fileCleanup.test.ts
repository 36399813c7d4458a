import { exportBackup } from '@/operations/backup/exportBackup';
import { loadEditorSession } from '@/operations/documents/editorSession';
import { deleteOrphanFiles } from '@/operations/fileCleanup';
import type { Services } from '@/operations/services';
import { addImage } from '@/test/support/documentBuilders';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});

describe('deleteOrphanFiles', () => {
  it('deletes old unreferenced images, exports and PDFs', async () => {
    addImage(services);
    await exportBackup(services);
    services.files.writeText('pdf/deleted-document/quote-1.pdf', '');
    phone.setDate('2027-01-10');
    await deleteOrphanFiles(services);
    expect(phone.listFilePaths()).toEqual([]);
  });

  it('keeps the images of unsaved editor work', async () => {
    const newSignaturePath = addImage(services);
    services.repository.saveEditorDraft({
      ...loadEditorSession(services, { type: 'quote' })!.draft,
      newSignaturePath,
    });
    phone.setDate('2027-01-10');
    await deleteOrphanFiles(services);
    expect(phone.listFilePaths()).toEqual([newSignaturePath]);
  });

  it('keeps an image that a running operation has just written', async () => {
    const path = addImage(services);
    await deleteOrphanFiles(services);
    expect(phone.listFilePaths()).toEqual([path]);
  });
});
