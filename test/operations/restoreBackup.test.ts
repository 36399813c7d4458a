import fc from 'fast-check';

import { createMemoryPickedFile } from '@/dev/standIns/memoryFileStore';
import type { StoredDocument } from '@/domain/documents/document';
import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { deleteAllData } from '@/operations/appData';
import { commitBackup } from '@/operations/backup/commitBackup';
import { stageBackup } from '@/operations/backup/stageBackup';
import { convertToInvoice } from '@/operations/documents/copyDocument';
import { ensureDocumentPdf, loadDocumentHtml } from '@/operations/documents/documentPdf';
import { loadEditorSession } from '@/operations/documents/editorSession';
import { getNextNumber } from '@/operations/numbering';
import { getSummary } from '@/operations/summary';
import { addDraft, addImage, addPayment } from '@/test/support/documentBuilders';
import { getDetail, listAllDocuments } from '@/test/support/documentReaders';
import { matchErrorCode } from '@/test/support/errorMatcher';
import { operationSequences, runOperation } from '@/test/support/randomOperations';
import { dumpTables, exportBackupText, restoreBackupText } from '@/test/support/storedData';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

async function captureDataSnapshot(phone: TestPhone) {
  const { services } = phone;
  const imagePaths = services.repository.listReferencedImagePaths().sort();
  return {
    tables: dumpTables(phone),
    images: await Promise.all(imagePaths.map(async (path) => [path, await services.files.readBase64(path)])),
    summary: getSummary(services, { startDate: '2027-01-01', endDate: '2027-12-31' }),
    html: await Promise.all(
      listAllDocuments(services).map(({ id }) => loadDocumentHtml(services, getDetail(services, id))),
    ),
  };
}

it('gives the same rows, images, Summary and HTML after export, delete-all and import', async () => {
  const property = fc.asyncProperty(operationSequences, async (steps) => {
    const phone = await createTestPhone();
    for (const step of steps) runOperation(phone, step);
    const dataBefore = await captureDataSnapshot(phone);

    const backupText = await exportBackupText(phone.services);
    await deleteAllData(phone.services);
    await restoreBackupText(phone.services, backupText);

    expect(await captureDataSnapshot(phone)).toEqual(dataBefore);
  });
  await fc.assert(property, { seed: 4, numRuns: 40 });
});

describe('a backup of linked, signed documents', () => {
  let source: TestPhone;
  let target: TestPhone;
  let backupText: string;

  beforeEach(async () => {
    source = await createTestPhone();
    target = await createTestPhone({ businessName: 'Other Business' });
    const quoteId = addDraft(source.services, {
      clientName: 'Clínica Ipê',
      notes: 'Line 1\nLine 2 ⚡',
      newSignaturePath: addImage(source.services),
    });
    addPayment(source.services, convertToInvoice(source.services, quoteId));
    backupText = await exportBackupText(source.services);
  });

  const editJson = (transformValue: (key: string, value: unknown) => unknown) => (text: string) =>
    JSON.stringify(JSON.parse(text, transformValue));
  const reverseKeys = (_key: string, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  const editCollection = (name: string, transformRecords: (records: StoredDocument[]) => unknown) =>
    editJson((key, value) => (key === name && Array.isArray(value) ? transformRecords(value) : value));

  it.each<[string, (text: string) => string]>([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    [
      'CRLF and indentation',
      (text) => `${JSON.stringify(JSON.parse(text), null, 2)}\n`.replaceAll('\n', '\r\n'),
    ],
    ['reordered keys', editJson(reverseKeys)],
    [
      'each child listed before its source',
      editCollection('documents', (documents) =>
        documents.sort((first, second) => second.createdAt.localeCompare(first.createdAt)),
      ),
    ],
  ])('restores the same with %s', async (_name, transformText) => {
    await restoreBackupText(target.services, transformText(backupText));
    expect(await captureDataSnapshot(target)).toEqual(await captureDataSnapshot(source));
  });

  it.each<[string, (text: string) => string, object]>([
    ['an empty file', () => '', { code: 'backupUnrecognized' }],
    ['a PDF', () => '%PDF-1.7', { code: 'backupUnrecognized' }],
    ['JSON of another app', () => '{"version":7,"documents":[{}]}', { code: 'backupUnrecognized' }],
    ['half a file', (text) => text.slice(0, text.length / 2), { code: 'backupTruncated' }],
    ['a missing last brace', (text) => text.trimEnd().slice(0, -1), { code: 'backupTruncated' }],
    ['a syntax error', (text) => text.replace('"clients":[', '"clients":[,'), { code: 'backupMalformed' }],
    [
      'a newer version whose key comes last',
      (text) =>
        editJson(reverseKeys)(text.replace('"version":1', '"version":2').replaceAll('"items"', '"lines"')),
      { code: 'backupFromNewerVersion' },
    ],
    [
      'a wrong total',
      editCollection('documents', (documents) =>
        documents.map((document) =>
          document.type === 'invoice' ? { ...document, totalCents: 1 } : document,
        ),
      ),
      { recordLabel: 'INV-0001', violation: 'wrongTotal' },
    ],
    [
      'an unknown client',
      editJson((key, value) => (key === 'clientId' ? '00000000-0000-4000-8000-000000000000' : value)),
      { violation: 'brokenLink' },
    ],
    [
      'an open invoice with no balance',
      (text) => text.replace('"status":"paid"', '"status":"sent"'),
      { recordLabel: 'INV-0001', violation: 'brokenLink' },
    ],
    [
      'a repeated document',
      editCollection('documents', (documents) => [...documents, ...documents]),
      { violation: 'duplicate' },
    ],
    [
      'a missing collection',
      editCollection('documents', () => undefined),
      { section: 'documents', violation: 'missingRecords' },
    ],
    [
      'an image path outside images/',
      (text) => text.replace('{"path":"images/', '{"path":"images/../SQLite/'),
      { section: 'images', violation: 'invalidField' },
    ],
    [
      'an image that it does not hold',
      (text) => text.replace('{"path":"images/', '{"path":"images/x'),
      { recordLabel: 'QUO-0001', violation: 'missingImage' },
    ],
  ])('rejects %s, and changes no row or file', async (_name, transformText, expectedError) => {
    const tablesBefore = dumpTables(target);
    await expect(restoreBackupText(target.services, transformText(backupText))).rejects.toMatchObject(
      expectedError,
    );
    expect([dumpTables(target), target.listFilePaths()]).toEqual([tablesBefore, []]);
  });

  it('continues numbering above what either side has used', async () => {
    for (let count = 0; count < 3; count += 1) addDraft(target.services);
    await restoreBackupText(target.services, backupText);
    expect([getNextNumber(target.services, 'quote'), getNextNumber(target.services, 'invoice')]).toEqual([
      'QUO-0004',
      'INV-0002',
    ]);
  });

  it('removes the replaced images and PDFs', async () => {
    await ensureDocumentPdf(
      target.services,
      addDraft(target.services, { newSignaturePath: addImage(target.services) }),
    );
    await restoreBackupText(target.services, backupText);
    expect(target.listFilePaths()).toEqual(source.listFilePaths('images'));
  });

  it('removes unsaved editor work', async () => {
    target.services.repository.saveEditorDraft(loadEditorSession(target.services, { type: 'quote' })!.draft);
    await restoreBackupText(target.services, backupText);
    expect(target.services.repository.listEditorDrafts()).toEqual([]);
  });

  it('can be committed again after a failed commit', async () => {
    const backup = await stageBackup(target.services, createMemoryPickedFile(Buffer.from(backupText)));
    target.faults.failCallsMatching(/^commit/);
    await expect(commitBackup(target.services, backup)).rejects.toThrow(matchErrorCode('restoreFailed'));
    target.faults.clearFaults();
    await commitBackup(target.services, backup);
    expect(await captureDataSnapshot(target)).toEqual(await captureDataSnapshot(source));
  });

  it('leaves no staged file when staging is cancelled', async () => {
    const staging = stageBackup(target.services, createMemoryPickedFile(Buffer.from(backupText)), {
      signal: AbortSignal.abort(),
    });
    await expect(staging).rejects.toThrow(matchErrorCode('cancelled'));
    expect(target.listFilePaths()).toEqual([]);
  });

  it('is refused above 1 GB', async () => {
    const file = { ...createMemoryPickedFile(Buffer.from(backupText)), sizeBytes: MAX_BACKUP_BYTES + 1 };
    await expect(stageBackup(target.services, file)).rejects.toThrow(matchErrorCode('backupTooLarge'));
  });

  it('restores when an image was already damaged at export', async () => {
    source.services.files.writeBase64(source.listFilePaths('images')[0]!, 'AAAA');
    await restoreBackupText(target.services, await exportBackupText(source.services));
    expect(dumpTables(target)).toEqual(dumpTables(source));
  });

  it('restores when an image was already lost at export', async () => {
    source.services.files.deleteDirectory('images');
    await restoreBackupText(target.services, await exportBackupText(source.services));
    expect(dumpTables(target)).toEqual(dumpTables(source));
  });
});
