import type { Photo } from '@/domain/documents/document';
import { createJobDetails } from '@/domain/documents/documentContent';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { changeStatus } from '@/operations/documents/changeStatus';
import { convertToInvoice, duplicateDocument, reissueDocument } from '@/operations/documents/copyDocument';
import { deleteDocument } from '@/operations/documents/deleteDocument';
import { loadEditorSession } from '@/operations/documents/editorSession';
import { getDocument } from '@/operations/documents/readDocument';
import { approveQuote } from '@/operations/documents/signDocument';
import type { Services } from '@/operations/services';
import { updateSettings } from '@/operations/settings';
import { TODAY } from '@/test/support/constants';
import {
  addDraft,
  addImage,
  addPayment,
  addSentDocument,
  buildItem,
  saveEdit,
  VAT,
} from '@/test/support/documentBuilders';
import { getPrintedText } from '@/test/support/documentReaders';
import { matchErrorCode } from '@/test/support/errorMatcher';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});

describe('duplicateDocument', () => {
  it('keeps only the reusable part of a job', () => {
    const reusableDetails = { ...createJobDetails('US', DEFAULT_SETTINGS), warranty: '90 days' };
    const quoteId = addDraft(services, {
      jobDetails: {
        ...reusableDetails,
        startDate: TODAY,
        address: { ...reusableDetails.address, city: 'Springfield' },
      },
      photos: [{ path: addImage(services), caption: '' }],
    });
    expect(getDocument(services, duplicateDocument(services, quoteId))).toMatchObject({
      jobDetails: reusableDetails,
      photos: [],
    });
  });

  it('does not describe the copy of a receipt as a payment of its invoice', () => {
    const receiptId = addPayment(services, addSentDocument(services, { type: 'invoice' }), 100);
    expect(getPrintedText(services, duplicateDocument(services, receiptId))).not.toContain('INV-0001');
  });
});

describe('convertToInvoice', () => {
  it('makes a draft of today with the discounted total', () => {
    phone.setDate('2027-01-28');
    const quoteId = addSentDocument(services, { discountType: 'percent', discountValue: 10_000 });
    phone.setDate('2027-02-03');
    expect(getDocument(services, convertToInvoice(services, quoteId))).toMatchObject({
      status: 'draft',
      issueDate: '2027-02-03',
      dueDate: '2027-02-18',
      totalCents: 45_000,
      sourceDocumentId: quoteId,
    });
  });

  it('makes a paid invoice when the quote is paid in full', () => {
    const quoteId = addSentDocument(services);
    addPayment(services, quoteId);
    expect(getDocument(services, convertToInvoice(services, quoteId)).status).toBe('paid');
  });

  it('refuses a second uncancelled invoice', () => {
    const quoteId = addSentDocument(services);
    convertToInvoice(services, quoteId);
    expect(() => convertToInvoice(services, quoteId)).toThrow(matchErrorCode('actionUnavailable'));
  });

  it('refuses a quote whose total is below the amount paid', () => {
    const quoteId = addSentDocument(services);
    const invoiceId = convertToInvoice(services, quoteId);
    saveEdit(services, invoiceId, { items: [buildItem({ unitPriceCents: 100_000 })] });
    addPayment(services, invoiceId, 80_000);
    changeStatus(services, invoiceId, 'cancelled');
    expect(() => convertToInvoice(services, quoteId)).toThrow(matchErrorCode('totalBelowAmountPaid'));
  });

  it('swaps the default notes of a quote for those of an invoice', () => {
    updateSettings(services, { defaultNotes: { quote: 'Valid 15 days', invoice: 'Thank you', receipt: '' } });
    expect(getDocument(services, convertToInvoice(services, addDraft(services))).notes).toBe('Thank you');
  });
});

describe('reissueDocument', () => {
  it('cancels the original invoice', () => {
    const invoiceId = addSentDocument(services, { type: 'invoice' });
    reissueDocument(services, invoiceId);
    expect(getDocument(services, invoiceId)).toMatchObject({
      status: 'cancelled',
      replacedAt: expect.any(String),
    });
  });

  it('makes the original read-only', () => {
    const quoteId = addSentDocument(services);
    reissueDocument(services, quoteId);
    expect(() => saveEdit(services, quoteId, { notes: 'Changed' })).toThrow(
      matchErrorCode('actionUnavailable'),
    );
  });

  it('keeps the paidDate of a receipt', () => {
    const receiptId = addSentDocument(services, { type: 'receipt' });
    phone.setDate('2027-02-03');
    expect(getDocument(services, reissueDocument(services, receiptId))).toMatchObject({
      status: 'issued',
      issueDate: '2027-02-03',
      paidDate: TODAY,
    });
  });

  it('prints the replaced number after the original is deleted', () => {
    const quoteId = addSentDocument(services);
    const replacementId = reissueDocument(services, quoteId);
    deleteDocument(services, quoteId);
    expect(getPrintedText(services, replacementId)).toContain('Replaces No. QUO-0001');
  });

  it('moves recovered editor work to the replacement', () => {
    const documentId = addSentDocument(services);
    services.repository.saveEditorDraft(loadEditorSession(services, { documentId })!.draft);
    phone.setDate('2027-02-03');
    const replacementId = reissueDocument(services, documentId);
    expect(services.repository.listEditorDrafts()).toMatchObject([
      { id: replacementId, issueDate: '2027-02-03' },
    ]);
  });

  it('is not available for a draft', () => {
    expect(() => reissueDocument(services, addDraft(services))).toThrow(matchErrorCode('actionUnavailable'));
  });
});

describe.each(Object.entries({ convertToInvoice, reissueDocument }))(
  '%s of a signed quote with job details',
  (_name, copyDocument) => {
    const jobDetails = { ...createJobDetails('US', DEFAULT_SETTINGS), warranty: '90 days' };
    const item = buildItem({ taxRate: VAT, category: 'labor' });
    let photo: Photo;
    let quoteId: string;
    let copyId: string;

    beforeEach(() => {
      photo = { path: addImage(services), caption: 'Old panel' };
      quoteId = addDraft(services, {
        currency: 'EUR',
        items: [item],
        jobDetails,
        photos: [photo],
        newSignaturePath: addImage(services),
      });
      approveQuote(services, quoteId, { name: 'Manager', signaturePath: addImage(services) });
      copyId = copyDocument(services, quoteId);
    });

    it('copies the currency, items, job details and photos', () => {
      expect(getDocument(services, copyId)).toMatchObject({
        currency: 'EUR',
        items: [item],
        jobDetails,
        photos: [photo],
      });
    });

    it('copies no signature', () => {
      expect(getDocument(services, copyId)).toMatchObject({ signaturePath: null, clientApproval: null });
    });

    it('keeps only the shared photo when the quote is deleted', () => {
      deleteDocument(services, quoteId);
      expect(phone.listFilePaths('images')).toEqual([photo.path]);
    });

    it('leaves no image when both are deleted', () => {
      deleteDocument(services, quoteId);
      deleteDocument(services, copyId);
      expect(phone.listFilePaths('images')).toEqual([]);
    });
  },
);
