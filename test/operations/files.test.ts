import { deleteAllData } from '@/operations/appData';
import { exportBackup } from '@/operations/backup/exportBackup';
import { deleteDocument } from '@/operations/documents/deleteDocument';
import { ensureDocumentPdf } from '@/operations/documents/documentPdf';
import { loadEditorSession } from '@/operations/documents/editorSession';
import { deleteOrphanFiles } from '@/operations/fileCleanup';
import { importPhoto } from '@/operations/images';
import { updateProfile } from '@/operations/profile';
import type { Services } from '@/operations/services';
import { addDraft, addImage, addSentDocument } from '@/test/support/documentBuilders';
import { matchErrorCode } from '@/test/support/errorMatcher';
import { dumpTables } from '@/test/support/storedData';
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

describe('deleteDocument', () => {
  it('removes the PDF and the signature', async () => {
    const quoteId = addDraft(services, { newSignaturePath: addImage(services) });
    await ensureDocumentPdf(services, quoteId);
    deleteDocument(services, quoteId);
    expect(phone.listFilePaths()).toEqual([]);
  });

  it('keeps the saved signature that the document used', () => {
    const signaturePath = addImage(services);
    updateProfile(services, { signaturePath });
    deleteDocument(services, addDraft(services, { newSignaturePath: signaturePath }));
    expect(phone.listFilePaths()).toEqual([signaturePath]);
  });
});

describe('deleteAllData', () => {
  beforeEach(async () => {
    await ensureDocumentPdf(services, addSentDocument(services, { newSignaturePath: addImage(services) }));
    await exportBackup(services);
    services.repository.saveEditorDraft(loadEditorSession(services, { type: 'quote' })!.draft);
    await deleteAllData(services);
  });

  it('removes every file', () => {
    expect(phone.listFilePaths()).toEqual([]);
  });

  it('removes every record and all unsaved work', () => {
    expect(dumpTables(phone)).toMatchObject({
      Document: [],
      LineItem: [],
      Client: [],
      PriceListEntry: [],
      UsedSeries: [],
    });
    expect(services.repository.listEditorDrafts()).toEqual([]);
  });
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
