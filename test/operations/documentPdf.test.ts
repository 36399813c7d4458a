import { ensureDocumentPdf } from '@/operations/documents/documentPdf';
import { updateNumbering } from '@/operations/numbering';
import { updateProfile } from '@/operations/profile';
import type { Services } from '@/operations/services';
import { addDraft, addPayment, addSentDocument, saveEdit } from '@/test/support/documentBuilders';
import { extractText } from '@/test/support/documentReaders';
import { matchErrorCode } from '@/test/support/errorMatcher';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});

const countPrintCalls = () => phone.faults.calls.filter((call) => call === 'printer.printPdf').length;

describe('ensureDocumentPdf', () => {
  it('replaces unsafe characters in the file name', async () => {
    updateNumbering(services, [{ type: 'quote', prefix: 'ORC/2027/', nextSeq: 7 }]);
    const quoteId = addDraft(services);
    const path = await ensureDocumentPdf(services, quoteId);
    expect(path).toBe(`pdf/${quoteId}/quote-ORC-2027-0007.pdf`);
  });

  it('prints a number with unsafe characters as it is', async () => {
    updateNumbering(services, [{ type: 'quote', prefix: 'ORC/2027/', nextSeq: 7 }]);
    const path = await ensureDocumentPdf(services, addDraft(services));
    expect(services.files.readText(path)).toContain('ORC/2027/0007');
  });

  it('prints an unchanged document once', async () => {
    const quoteId = addDraft(services);
    await Promise.all([ensureDocumentPdf(services, quoteId), ensureDocumentPdf(services, quoteId)]);
    expect(countPrintCalls()).toBe(1);
  });

  it('prints again when the file is missing', async () => {
    const quoteId = addDraft(services);
    services.files.deleteFile(await ensureDocumentPdf(services, quoteId));
    expect(services.files.getFileInfo(await ensureDocumentPdf(services, quoteId))).not.toBeNull();
  });

  it('prints an invoice again after a payment', async () => {
    const invoiceId = addSentDocument(services, { type: 'invoice' });
    await ensureDocumentPdf(services, invoiceId);
    addPayment(services, invoiceId, 20_000);
    expect(extractText(services.files.readText(await ensureDocumentPdf(services, invoiceId)))).toContain(
      'Amount paid −$200.00 Balance due $300.00',
    );
  });

  it('prints a draft again after a profile edit', async () => {
    const quoteId = addDraft(services);
    await ensureDocumentPdf(services, quoteId);
    updateProfile(services, { name: 'New Name' });
    expect(services.files.readText(await ensureDocumentPdf(services, quoteId))).toContain('New Name');
  });

  it('fails rather than return a stale file', async () => {
    const quoteId = addDraft(services);
    await ensureDocumentPdf(services, quoteId);
    saveEdit(services, quoteId, { notes: 'Changed' });
    phone.faults.failCallsMatching(/printPdf/);
    await expect(ensureDocumentPdf(services, quoteId)).rejects.toThrow(matchErrorCode('pdfFailed'));
  });
});
