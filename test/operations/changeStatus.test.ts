import type { ErrorCode } from '@/domain/errors';
import { createEmptyParty } from '@/domain/parties/party';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { saveClient } from '@/operations/clients';
import { changeStatus, expireQuotes } from '@/operations/documents/changeStatus';
import { convertToInvoice } from '@/operations/documents/copyDocument';
import { loadDocumentHtml } from '@/operations/documents/documentPdf';
import { getDocument } from '@/operations/documents/readDocument';
import { updateProfile } from '@/operations/profile';
import type { Services } from '@/operations/services';
import { updateSettings } from '@/operations/settings';
import { addDraft, addImage, addSentDocument, type DocumentOverrides } from '@/test/support/documentBuilders';
import { getDetail, getPrintedText } from '@/test/support/documentReaders';
import { matchErrorCode } from '@/test/support/errorMatcher';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});

describe('changeStatus', () => {
  it.each<[ErrorCode, DocumentOverrides]>([
    ['clientRequired', { client: null }],
    ['totalNotPositive', { priceCents: 0 }],
  ])('rejects an incomplete draft with %s', (errorCode, overrides) => {
    expect(() => addSentDocument(services, overrides)).toThrow(matchErrorCode(errorCode));
  });

  it('rejects a draft while the business has no name', () => {
    updateProfile(services, { name: '' });
    expect(() => addSentDocument(services)).toThrow(matchErrorCode('businessNameRequired'));
  });

  it('rejects a change to draft', () => {
    expect(() => changeStatus(services, addSentDocument(services), 'draft')).toThrow(
      matchErrorCode('actionUnavailable'),
    );
  });

  it('returns a rejected quote to sent', () => {
    const quoteId = addSentDocument(services);
    changeStatus(services, quoteId, 'rejected');
    changeStatus(services, quoteId, 'sent');
    expect(getDocument(services, quoteId).status).toBe('sent');
  });

  it('keeps an invoice cancelled while its quote has another', () => {
    const quoteId = addSentDocument(services);
    const invoiceId = convertToInvoice(services, quoteId);
    changeStatus(services, invoiceId, 'sent');
    changeStatus(services, invoiceId, 'cancelled');
    convertToInvoice(services, quoteId);
    expect(() => changeStatus(services, invoiceId, 'sent')).toThrow(matchErrorCode('actionUnavailable'));
  });

  it('snapshots all that the PDF takes from elsewhere', async () => {
    updateProfile(services, { logoPath: addImage(services) });
    const invoiceId = addSentDocument(services, { type: 'invoice' });
    const htmlBefore = await loadDocumentHtml(services, getDetail(services, invoiceId));

    updateProfile(services, { name: 'New Name', logoPath: null, currency: 'EUR' });
    saveClient(services, getDocument(services, invoiceId).clientId!, {
      ...createEmptyParty('US'),
      name: 'Renamed',
      notes: '',
    });
    updateSettings(services, {
      language: 'es',
      pricesIncludeTax: true,
      documentStyle: { name: 'modern', accentColor: '#0D3B66' },
      paymentInstructions: { ...DEFAULT_SETTINGS.paymentInstructions, freeText: 'Cash only' },
    });

    expect(await loadDocumentHtml(services, getDetail(services, invoiceId))).toBe(htmlBefore);
  });

  it('prints a draft exactly as it prints once it is sent', () => {
    const quoteId = addDraft(services);
    const draftText = getPrintedText(services, quoteId);
    changeStatus(services, quoteId, 'sent');
    expect(getPrintedText(services, quoteId)).toBe(draftText);
  });
});

describe('expireQuotes', () => {
  it.each([
    ['2027-01-23', 'sent'],
    ['2027-01-24', 'expired'],
  ])('on %s leaves a quote valid until January 23 %s', (date, expectedStatus) => {
    const quoteId = addSentDocument(services);
    phone.setDate(date);
    expireQuotes(services);
    expect(getDocument(services, quoteId).status).toBe(expectedStatus);
  });
});
