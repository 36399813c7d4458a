import { deleteAllData } from '@/operations/appData';
import { exportBackup } from '@/operations/backup/exportBackup';
import { ensureDocumentPdf } from '@/operations/documents/documentPdf';
import { loadEditorSession } from '@/operations/documents/editorSession';
import type { Services } from '@/operations/services';
import { addImage, addSentDocument } from '@/test/support/documentBuilders';
import { dumpTables } from '@/test/support/storedData';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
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
