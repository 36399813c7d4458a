import fc from 'fast-check';

import { sumCents } from '@/domain/money/money';
import { createEmptyAddress } from '@/domain/parties/party';
import { buildPaymentRequest } from '@/domain/payments/paymentRequest';
import { DEFAULT_SETTINGS, STYLE_NAMES } from '@/domain/settings';
import { approveQuote } from '@/operations/documents/signDocument';
import { updateNumbering } from '@/operations/numbering';
import { updateProfile } from '@/operations/profile';
import type { Services } from '@/operations/services';
import { updateSettings } from '@/operations/settings';
import { renderDocumentHtml } from '@/templates/documentHtml';
import { renderReminderText } from '@/templates/reminderText';
import { TODAY } from '@/test/support/constants';
import {
  addDraft,
  addImage,
  addPayment,
  addSentDocument,
  buildItem,
  VAT,
} from '@/test/support/documentBuilders';
import { getDetail, getPrintedText } from '@/test/support/documentReaders';
import { createTestPhone } from '@/test/support/testPhone';

let services: Services;

beforeEach(async () => {
  ({ services } = await createTestPhone());
});

const renderHtml = (documentId: string) => renderDocumentHtml(getDetail(services, documentId), new Map());

describe('renderDocumentHtml', () => {
  it('escapes markup in every field', () => {
    const text = 'Cable <2.5mm> & <b>box</b></table>';
    const address = { ...createEmptyAddress('US'), street: text, city: text };
    const party = { name: text, taxId: text, phone: text, email: text, address };
    updateProfile(services, party);
    updateSettings(services, {
      paymentInstructions: { ...DEFAULT_SETTINGS.paymentInstructions, freeText: text },
    });
    updateNumbering(services, [{ type: 'invoice', prefix: '<b>', nextSeq: 1 }]);
    const markup = renderHtml(
      addDraft(services, {
        type: 'invoice',
        client: { ...party, id: services.createId() },
        notes: text,
        items: [buildItem({ description: text, unit: text, taxRate: { ...VAT, name: text } })],
        jobDetails: { address, startDate: null, endDate: null, paymentTerms: text, warranty: text },
        photos: [{ path: addImage(services), caption: text }],
      }),
    );
    expect(markup).not.toMatch(/<b>|<2\.5mm>/);
    expect(markup).toContain('Cable &lt;2.5mm&gt; &amp; &lt;b&gt;box&lt;/b&gt;&lt;/table&gt;');
  });

  it('prints the amount of a receipt in words', () => {
    const receiptId = addDraft(services, {
      type: 'receipt',
      items: [],
      simpleReceipt: { description: 'Call-out.', amountCents: 8_050 },
    });
    expect(getPrintedText(services, receiptId)).toContain(
      'Received from Corner Bakery the sum of $80.50 (eighty dollars and fifty cents), for: Call-out.',
    );
  });

  it('keeps the currency of a receipt after the setting changes', () => {
    updateProfile(services, { currency: 'BRL' });
    const receiptId = addSentDocument(services, { type: 'receipt' });
    updateProfile(services, { currency: 'USD' });
    expect(getPrintedText(services, receiptId)).toContain('R$500.00 (five hundred reais)');
  });

  it('adds a subtotal per category', () => {
    const quoteId = addDraft(services, {
      items: [
        buildItem({ category: 'material' }),
        buildItem({ category: 'labor' }),
        buildItem({ category: 'labor' }),
        buildItem(),
      ],
    });
    expect(getPrintedText(services, quoteId)).toContain(
      'Labor $1,000.00 Material $500.00 Other items $500.00 Total $2,000.00',
    );
  });

  it('prints the name and date of an approval', () => {
    const quoteId = addDraft(services);
    approveQuote(services, quoteId, { name: 'Store manager', signaturePath: addImage(services) });
    expect(getPrintedText(services, quoteId)).toContain('Store manager Client approval · Jan 8, 2027');
  });

  it.each([
    ['BR', true],
    ['US', false],
  ])('for an issuer in %s mentions the nota fiscal: %s', (country, expected) => {
    updateProfile(services, { address: createEmptyAddress(country) });
    expect(getPrintedText(services, addDraft(services)).includes('nota fiscal')).toBe(expected);
  });

  it('differs between styles only in the stylesheet', () => {
    const quoteId = addDraft(services);
    const pages = STYLE_NAMES.map((name) => {
      updateSettings(services, { documentStyle: { name, accentColor: '#0D3B66' } });
      return renderHtml(quoteId);
    });
    expect(new Set(pages).size).toBe(3);
    expect(new Set(pages.map((page) => page.replace(/<style>.*<\/style>/s, ''))).size).toBe(1);
  });

  it('prints parts that always add up to the total', () => {
    const items = fc
      .record({
        quantityThousandths: fc.integer({ min: 1, max: 99_999 }),
        unitPriceCents: fc.nat(999_999),
        taxRate: fc.constantFrom(null, VAT, { name: 'Sales tax', percentThousandths: 8_875 }),
      })
      .map(buildItem);
    const contents = fc.record({
      items: fc.array(items, { minLength: 1 }),
      discountValue: fc.integer({ min: 1_000, max: 100_000 }),
      pricesIncludeTax: fc.boolean(),
    });
    const property = fc.property(contents, (content) => {
      const markup = renderHtml(
        addDraft(services, { ...content, items: [buildItem(), ...content.items], discountType: 'percent' }),
      );
      const readAmounts = (pattern: RegExp) =>
        [...markup.matchAll(pattern)].map(([, amount = '']) =>
          Number(amount.replace('−', '-').replace(/[$,.]/g, '')),
        );
      const addends = readAmounts(/class="addend">.*?class="amount">(.*?)</gs);
      expect(sumCents(readAmounts(/<td class="amount">\s*<strong>(.*?)</gs))).toBe(addends[0]);
      expect([sumCents(addends)]).toEqual(readAmounts(/class="total">.*?class="amount">(.*?)</gs));
    });
    fc.assert(property, { seed: 5, numRuns: 200 });
  });
});

describe('with a Pix key and an IBAN', () => {
  beforeEach(() => {
    updateSettings(services, {
      paymentInstructions: {
        ...DEFAULT_SETTINGS.paymentInstructions,
        pixKey: '39053344705',
        pixCity: 'Campinas',
        iban: 'ES9121000418450200051332',
      },
    });
  });

  it.each([
    ['BRL', 'pix'],
    ['EUR', 'epc'],
    ['USD', undefined],
  ])('an invoice in %s has the QR code %s', (currency, expectedKind) => {
    expect(
      buildPaymentRequest(getDetail(services, addDraft(services, { type: 'invoice', currency })))?.code?.kind,
    ).toBe(expectedKind);
  });

  it('a paid invoice prints no instructions', () => {
    const invoiceId = addDraft(services, { type: 'invoice' });
    addPayment(services, invoiceId);
    expect(getPrintedText(services, invoiceId)).not.toContain('IBAN');
  });

  it('a reminder names the number, balance, date and instructions', () => {
    const invoiceId = addDraft(services, { type: 'invoice' });
    addPayment(services, invoiceId, 20_000);
    expect(renderReminderText(getDetail(services, invoiceId), TODAY).body).toContain(
      'invoice INV-0001 has a balance of $300.00, due on Jan 23, 2027.\n\nHow to pay:\nIBAN: ES91 2100 0418 4502 0005 1332',
    );
  });
});
