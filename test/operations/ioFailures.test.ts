import { DOCUMENT_TYPES } from '@/domain/documents/document';
import { createEmptyParty } from '@/domain/parties/party';
import { deleteAllData } from '@/operations/appData';
import { deleteClient, saveClient, setClientArchived } from '@/operations/clients';
import { changeStatus } from '@/operations/documents/changeStatus';
import { convertToInvoice, duplicateDocument, reissueDocument } from '@/operations/documents/copyDocument';
import { deleteDocument } from '@/operations/documents/deleteDocument';
import { approveQuote, signDocument } from '@/operations/documents/signDocument';
import { importLogo } from '@/operations/images';
import { updateNumbering } from '@/operations/numbering';
import { deletePriceListEntry, listItemSuggestions, savePriceListEntry } from '@/operations/priceList';
import { updateProfile } from '@/operations/profile';
import { updateSettings } from '@/operations/settings';
import { deleteTaxRate, saveTaxRate } from '@/operations/taxRates';
import {
  addDraft,
  addImage,
  addPayment,
  addSentDocument,
  saveEdit,
  VAT,
} from '@/test/support/documentBuilders';
import { dumpTables, exportBackupText, restoreBackupText } from '@/test/support/storedData';
import { createTestPhone } from '@/test/support/testPhone';

async function createFixture() {
  const phone = await createTestPhone();
  const { services } = phone;
  // Deterministic ids and times make the results of separate runs comparable.
  let idCount = 0;
  services.createId = () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;
  services.getCurrentTime = () => new Date('2027-01-08T12:00:00');

  updateProfile(services, { logoPath: addImage(services) });
  const backupText = await exportBackupText(services);
  updateProfile(services, { logoPath: addImage(services) });
  const taxRate = { ...VAT, id: services.createId() };
  saveTaxRate(services, taxRate, true);
  const clientId = services.createId();
  saveClient(services, clientId, { ...createEmptyParty('US'), name: 'Hilltop Gym', notes: '' });
  const quoteId = addDraft(services, {
    newSignaturePath: addImage(services),
    photos: [{ path: addImage(services), caption: '' }],
  });
  const invoiceId = addSentDocument(services, { type: 'invoice' });
  const receiptId = addPayment(services, invoiceId);
  const entry = listItemSuggestions(services, 'USD', '')[0]!;
  return { phone, services, quoteId, invoiceId, receiptId, clientId, taxRate, entry, backupText };
}

const WRITE_OPERATIONS: Record<string, (fixture: Awaited<ReturnType<typeof createFixture>>) => unknown> = {
  'saveDocument, new': ({ services }) =>
    addDraft(services, { type: 'receipt', clientName: 'Maple Dental', newSignaturePath: addImage(services) }),
  'saveDocument, edit': ({ services, quoteId }) => saveEdit(services, quoteId, { photos: [] }),
  changeStatus: ({ services, quoteId }) => changeStatus(services, quoteId, 'sent'),
  signDocument: ({ services, quoteId }) => signDocument(services, quoteId, addImage(services)),
  approveQuote: ({ services, quoteId }) =>
    approveQuote(services, quoteId, { name: 'Manager', signaturePath: addImage(services) }),
  duplicateDocument: ({ services, quoteId }) => duplicateDocument(services, quoteId),
  convertToInvoice: ({ services, quoteId }) => convertToInvoice(services, quoteId),
  reissueDocument: ({ services, invoiceId }) => reissueDocument(services, invoiceId),
  recordPayment: ({ services, quoteId }) => addPayment(services, quoteId, 100),
  'deleteDocument, with images': ({ services, quoteId }) => deleteDocument(services, quoteId),
  'deleteDocument, linked': ({ services, receiptId }) => deleteDocument(services, receiptId),
  saveClient: ({ services, clientId }) =>
    saveClient(services, clientId, { ...createEmptyParty('US'), name: 'Renamed', notes: '' }),
  setClientArchived: ({ services, clientId }) => setClientArchived(services, clientId, true),
  deleteClient: ({ services, clientId }) => deleteClient(services, clientId),
  updateProfile: async ({ services }) =>
    updateProfile(services, { logoPath: await importLogo(services, { uri: 'logo.png', sizeBytes: 1 }) }),
  updateSettings: ({ services }) => updateSettings(services, { invoiceDueDays: 30 }),
  updateNumbering: ({ services }) =>
    updateNumbering(
      services,
      DOCUMENT_TYPES.map((type) => ({ type, prefix: 'N-', nextSeq: 1 })),
    ),
  saveTaxRate: ({ services, taxRate }) => saveTaxRate(services, { ...taxRate, name: 'GST' }, false),
  deleteTaxRate: ({ services, taxRate }) => deleteTaxRate(services, taxRate),
  savePriceListEntry: ({ services, entry }) =>
    savePriceListEntry(services, { ...entry, description: 'Renamed' }),
  deletePriceListEntry: ({ services, entry }) => deletePriceListEntry(services, entry.id),
  'stageBackup and commitBackup': ({ services, backupText }) => restoreBackupText(services, backupText),
  deleteAllData: ({ services }) => deleteAllData(services),
};

describe.each(Object.entries(WRITE_OPERATIONS))('%s', (_name, operation) => {
  it('leaves the data wholly before or wholly after, whichever I/O call fails', async () => {
    const reference = await createFixture();
    const tablesBefore = dumpTables(reference.phone);
    const firstCallIndex = reference.phone.faults.calls.length;
    await operation(reference);
    const calls = reference.phone.faults.calls.slice(firstCallIndex);
    const tablesAfter = dumpTables(reference.phone);
    expect(tablesAfter).not.toEqual(tablesBefore);

    for (const [callIndex, failedCall] of calls.entries()) {
      const fixture = await createFixture();
      const { phone, services } = fixture;
      phone.faults.failOneCall(callIndex);
      const [{ status }] = await Promise.allSettled([(async () => operation(fixture))()]);
      phone.faults.clearFaults();

      // The tables include the counters, so `tablesBefore` also shows that no number was consumed.
      const missingImages = services.repository
        .listReferencedImagePaths()
        .filter((path) => !phone.fileEntries.has(path));
      expect({ failedCall, tables: dumpTables(phone), missingImages }).toEqual({
        failedCall,
        tables: status === 'fulfilled' ? tablesAfter : tablesBefore,
        missingImages: [],
      });
    }
  });
});
