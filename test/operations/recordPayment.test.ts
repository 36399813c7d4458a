import { findLastReceipt } from '@/domain/documents/documentGroup';
import { parsePaymentAmount } from '@/domain/forms/paymentForm';
import { convertToInvoice, reissueDocument } from '@/operations/documents/copyDocument';
import { deleteDocument } from '@/operations/documents/deleteDocument';
import { getDocument } from '@/operations/documents/readDocument';
import { recordPayment } from '@/operations/documents/recordPayment';
import type { Services } from '@/operations/services';
import { TODAY } from '@/test/support/constants';
import {
  addDraft,
  addPayment,
  addSentDocument,
  buildItem,
  saveEdit,
  VAT,
} from '@/test/support/documentBuilders';
import { getDetail, getFigureAmounts, getPrintedText } from '@/test/support/documentReaders';
import { matchErrorCode } from '@/test/support/errorMatcher';
import { createTestPhone } from '@/test/support/testPhone';

let services: Services;

beforeEach(async () => {
  ({ services } = await createTestPhone());
});

describe('recordPayment', () => {
  it('takes 500.01 as 50% of 1,000.01 and leaves 500.00', () => {
    const { document, payment } = getDetail(services, addSentDocument(services, { priceCents: 100_001 }));
    const { value } = parsePaymentAmount(
      { unit: 'percent', percentText: '50', amountText: '' },
      { ...document, ...payment },
      '.',
    );
    expect(getDocument(services, addPayment(services, document.id, value))).toMatchObject({
      totalCents: 50_001,
      balanceAfterCents: 50_000,
    });
  });

  it('carries a deposit on a quote into its invoice', () => {
    const quoteId = addSentDocument(services, { priceCents: 100_000 });
    addPayment(services, quoteId, 40_000);
    const receiptId = addPayment(services, convertToInvoice(services, quoteId));
    expect(getDocument(services, receiptId).totalCents).toBe(60_000);
    expect(getFigureAmounts(services).received).toBe(100_000);
  });

  it('leaves the tax unchanged', () => {
    const invoiceId = addSentDocument(services, {
      type: 'invoice',
      items: [buildItem({ unitPriceCents: 100_000, taxRate: VAT })],
    });
    addPayment(services, invoiceId, 50_000);
    expect(getDetail(services, invoiceId)).toMatchObject({
      document: { taxCents: 20_000 },
      payment: { balanceCents: 70_000 },
    });
  });

  it('copies the items into a receipt for the whole total', () => {
    expect(getDocument(services, addPayment(services, addDraft(services))).items).toMatchObject([
      buildItem(),
    ]);
  });

  it('prints the source and the balance on a receipt for a part', () => {
    const receiptId = addPayment(services, addSentDocument(services, { type: 'invoice' }), 20_000);
    expect(getPrintedText(services, receiptId)).toContain('Refers to INV-0001 Remaining balance $300.00');
  });

  it('rejects more than the balance', () => {
    expect(() => addPayment(services, addSentDocument(services), 50_001)).toThrow(
      matchErrorCode('paymentAboveBalance'),
    );
  });

  it('rejects a date after today', () => {
    const payment = { amountCents: 1, paidDate: '2027-01-09', paymentMethod: 'cash' } as const;
    expect(() => recordPayment(services, addDraft(services), payment)).toThrow(
      matchErrorCode('paidDateTooLate'),
    );
  });

  it('remembers the method', () => {
    recordPayment(services, addDraft(services), { amountCents: 1, paidDate: TODAY, paymentMethod: 'card' });
    expect(services.repository.getSettings().lastPaymentMethod).toBe('card');
  });

  it('is undone by deleting the receipt', () => {
    const invoiceId = addSentDocument(services, { type: 'invoice' });
    deleteDocument(services, addPayment(services, invoiceId));
    expect(getDocument(services, invoiceId).status).toBe('sent');
  });
});

describe('after payments of 200 and 300 on an invoice of 500', () => {
  let firstId: string;
  let lastId: string;
  beforeEach(() => {
    const invoiceId = addSentDocument(services, { type: 'invoice' });
    firstId = addPayment(services, invoiceId, 20_000);
    lastId = addPayment(services, invoiceId);
  });

  it('a lowered last receipt prints as a partial payment with its balance', () => {
    saveEdit(services, lastId, {
      simpleReceipt: { ...getDocument(services, lastId).simpleReceipt!, amountCents: 25_000 },
    });
    expect(getPrintedText(services, lastId)).toMatch(/Partial payment.*Remaining balance \$50\.00/);
  });

  it('a reissue of the first receipt prints the balance after that payment', () => {
    expect(
      getDocument(services, reissueDocument(services, reissueDocument(services, firstId))).balanceAfterCents,
    ).toBe(30_000);
  });

  it('a reissue of the first receipt does not make it the last payment', () => {
    expect(findLastReceipt(getDetail(services, reissueDocument(services, firstId)).group)?.id).toBe(lastId);
  });

  it('a reissue of the last receipt reflects the delete of the first', () => {
    deleteDocument(services, firstId);
    expect(getDocument(services, reissueDocument(services, lastId)).balanceAfterCents).toBe(20_000);
  });
});
