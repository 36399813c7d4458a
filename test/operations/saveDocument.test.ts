import type { ErrorCode } from '@/domain/errors';
import { createEmptyParty } from '@/domain/parties/party';
import { getMonthPeriod } from '@/domain/period';
import { saveClient } from '@/operations/clients';
import { expireQuotes } from '@/operations/documents/changeStatus';
import { convertToInvoice } from '@/operations/documents/copyDocument';
import { deleteDocument } from '@/operations/documents/deleteDocument';
import { getDocument } from '@/operations/documents/readDocument';
import { saveDocument } from '@/operations/documents/saveDocument';
import { approveQuote } from '@/operations/documents/signDocument';
import { getNextNumber, updateNumbering } from '@/operations/numbering';
import { updateProfile } from '@/operations/profile';
import type { Services } from '@/operations/services';
import {
  addDraft,
  addImage,
  addPayment,
  addSentDocument,
  buildInput,
  buildItem,
  saveEdit,
  type DocumentOverrides,
} from '@/test/support/documentBuilders';
import {
  getDetail,
  getFigureAmounts,
  getPrintedText,
  listAllDocuments,
} from '@/test/support/documentReaders';
import { matchErrorCode } from '@/test/support/errorMatcher';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

declare function setTimeZone(timeZone: string): void;

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});

describe('a new document', () => {
  it('creates the typed client', () => {
    const { clientId } = getDocument(services, addDraft(services, { clientName: ' Maple Dental ' }));
    expect(services.repository.findClient(clientId!)?.name).toBe('Maple Dental');
  });

  it('reuses the client whose name was typed in another case and without accents', () => {
    addDraft(services, { clientName: 'Clínica Ipê' });
    addDraft(services, { clientName: 'clinica  ipe' });
    expect(services.repository.countClients()).toBe(1);
  });

  it('rejects a typed name that two clients have', () => {
    for (const phone of ['555-0100', '555-0199']) {
      saveClient(services, services.createId(), {
        ...createEmptyParty('US'),
        name: 'Hilltop Gym',
        phone,
        notes: '',
      });
    }
    expect(() => addDraft(services, { clientName: 'Hilltop Gym' })).toThrow(
      matchErrorCode('clientAmbiguous'),
    );
  });

  it('keeps apart two clients with one name and different phone numbers', () => {
    for (const phoneNumber of ['555-0101', '555-0102']) {
      addDraft(services, { client: { ...buildInput(services).client!, phone: phoneNumber } });
    }
    expect(services.repository.countClients()).toBe(2);
  });

  it('may be a draft without a client or a total', () => {
    expect(getDocument(services, addDraft(services, { client: null, priceCents: 0 })).status).toBe('draft');
  });

  it.each<[ErrorCode, DocumentOverrides]>([
    ['paidDateTooLate', { type: 'receipt', paidDate: '2027-01-09' }],
    ['itemRequired', { items: [] }],
    ['tooManyItems', { items: Array(501).fill(buildItem()) }],
    ['notesTooLong', { notes: 'x'.repeat(10_001) }],
    ['tooManyPhotos', { photos: Array(13).fill({ path: 'images/photo.jpg', caption: '' }) }],
    ['discountAboveSubtotal', { discountType: 'amount', discountValue: 50_001 }],
    ['percentTooLarge', { discountType: 'percent', discountValue: 100_001 }],
    ['dateBeforeIssueDate', { validUntil: '2027-01-07' }],
    ['amountTooLarge', { items: Array(2).fill(buildItem({ unitPriceCents: 999_999_999_999 })) }],
  ])('is rejected with %s, and consumes no number', (errorCode, overrides) => {
    expect(() => addDraft(services, overrides)).toThrow(matchErrorCode(errorCode));
    expect(getNextNumber(services, 'quote')).toBe('QUO-0001');
  });

  it('is stored once when the same input is saved twice', () => {
    const input = buildInput(services);
    saveDocument(services, input);
    saveDocument(services, input);
    expect(listAllDocuments(services)).toHaveLength(1);
  });
});

describe('numbering', () => {
  beforeEach(() => {
    updateNumbering(services, [{ type: 'quote', prefix: 'ORC-', nextSeq: 7 }]);
    deleteDocument(services, addDraft(services));
  });

  it('rejects a nextSeq that a deleted document used', () => {
    expect(() => updateNumbering(services, [{ type: 'quote', prefix: 'ORC-', nextSeq: 7 }])).toThrow(
      matchErrorCode('numberAlreadyUsed'),
    );
  });

  it('continues after the number of a deleted document', () => {
    expect(getDocument(services, addDraft(services)).number).toBe('ORC-0008');
  });
});

describe('an edit', () => {
  it('clears the signature', () => {
    const quoteId = addSentDocument(services, { newSignaturePath: addImage(services) });
    saveEdit(services, quoteId, { notes: 'Changed' });
    expect(getDocument(services, quoteId).signaturePath).toBeNull();
  });

  it('deletes the file of the cleared signature', () => {
    saveEdit(services, addSentDocument(services, { newSignaturePath: addImage(services) }), {
      notes: 'Changed',
    });
    expect(phone.listFilePaths('images')).toEqual([]);
  });

  it('keeps the signature when nothing changed', () => {
    const signaturePath = addImage(services);
    const quoteId = addSentDocument(services, { newSignaturePath: signaturePath });
    saveEdit(services, quoteId);
    expect(getDocument(services, quoteId).signaturePath).toBe(signaturePath);
  });

  it('clears the approval and returns the quote to sent', () => {
    const quoteId = addDraft(services);
    approveQuote(services, quoteId, { name: 'Manager', signaturePath: addImage(services) });
    saveEdit(services, quoteId, { notes: 'Changed' });
    expect(getDocument(services, quoteId)).toMatchObject({ status: 'sent', clientApproval: null });
  });

  it('leaves an approved quote with a deposit accepted', () => {
    const quoteId = addDraft(services);
    approveQuote(services, quoteId, { name: 'Manager', signaturePath: addImage(services) });
    addPayment(services, quoteId, 100);
    saveEdit(services, quoteId, { notes: 'Changed' });
    expect(getDocument(services, quoteId)).toMatchObject({ status: 'accepted', clientApproval: null });
  });

  it('keeps the issuer snapshot', () => {
    const quoteId = addSentDocument(services);
    updateProfile(services, { name: 'New Name' });
    saveEdit(services, quoteId, { notes: 'Changed' });
    expect(getDetail(services, quoteId).issuer.name).toBe('Brightline Electric');
  });

  it('takes the snapshot of a newly chosen client', () => {
    const quoteId = addSentDocument(services);
    saveEdit(services, quoteId, { client: buildInput(services, { clientName: 'Maple Dental' }).client });
    expect(getDocument(services, quoteId).clientSnapshot?.name).toBe('Maple Dental');
  });

  it('cannot change the client of linked documents', () => {
    const invoiceId = convertToInvoice(services, addDraft(services));
    const { client } = buildInput(services, { clientName: 'Maple Dental' });
    expect(() => saveEdit(services, invoiceId, { client })).toThrow(matchErrorCode('clientSharedByGroup'));
  });

  it('cannot take the total below the amount paid', () => {
    const invoiceId = addSentDocument(services, { type: 'invoice' });
    addPayment(services, invoiceId, 30_000);
    expect(() => saveEdit(services, invoiceId, { items: [buildItem({ unitPriceCents: 29_999 })] })).toThrow(
      matchErrorCode('totalBelowAmountPaid'),
    );
  });

  it('cannot raise a receipt above the balance', () => {
    const receiptId = addPayment(services, addSentDocument(services, { type: 'invoice' }), 30_000);
    expect(() =>
      saveEdit(services, receiptId, { simpleReceipt: { description: '', amountCents: 50_001 } }),
    ).toThrow(matchErrorCode('paymentAboveBalance'));
  });

  it('returns an expired quote to sent when it extends validUntil', () => {
    const quoteId = addSentDocument(services);
    phone.setDate('2027-02-01');
    expireQuotes(services);
    saveEdit(services, quoteId, { validUntil: '2027-02-01' });
    expect(getDocument(services, quoteId).status).toBe('sent');
  });
});

describe.each(['America/Sao_Paulo', 'Pacific/Auckland'])(
  'a quote of March 1 saved three times in %s',
  (timeZone) => {
    let quoteId: string;
    beforeEach(() => {
      setTimeZone(timeZone);
      phone.setDate('2027-03-01');
      quoteId = addSentDocument(services);
      for (const notes of ['Second save', 'Third save']) saveEdit(services, quoteId, { notes });
    });

    it('keeps its dates', () => {
      expect(getPrintedText(services, quoteId)).toContain('Issued Mar 1, 2027 Valid until Mar 16, 2027');
    });

    it('counts in March', () => {
      expect(getFigureAmounts(services, getMonthPeriod('2027-03-15')).quoted).toBe(50_000);
    });
  },
);
