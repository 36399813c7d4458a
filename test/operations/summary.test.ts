import { getMonthPeriod } from '@/domain/period';
import { changeStatus } from '@/operations/documents/changeStatus';
import { convertToInvoice, reissueDocument } from '@/operations/documents/copyDocument';
import type { Services } from '@/operations/services';
import { getReceivables, getSummary } from '@/operations/summary';
import { TODAY } from '@/test/support/constants';
import { addDraft, addPayment, addSentDocument, buildItem, saveEdit } from '@/test/support/documentBuilders';
import { getFigureAmounts } from '@/test/support/documentReaders';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});

describe('Summary', () => {
  it('counts a reissued quote and a reissued receipt once', () => {
    const quoteId = reissueDocument(services, addSentDocument(services, { priceCents: 220_000 }));
    saveEdit(services, quoteId, { items: [buildItem({ unitPriceCents: 200_000 })] });
    const invoiceId = convertToInvoice(services, quoteId);
    reissueDocument(services, addPayment(services, invoiceId, 100_000));
    addPayment(services, invoiceId);
    expect(getFigureAmounts(services)).toEqual({
      quoted: 200_000,
      accepted: 200_000,
      invoiced: 200_000,
      open: 0,
      received: 200_000,
    });
  });

  it('leaves out drafts and cancelled invoices', () => {
    addDraft(services, { type: 'invoice' });
    changeStatus(services, addSentDocument(services, { type: 'invoice' }), 'cancelled');
    expect(getFigureAmounts(services).invoiced).toBe(0);
  });

  it('counts a receipt on its paidDate', () => {
    addSentDocument(services, { type: 'receipt', paidDate: '2026-12-31' });
    expect(getSummary(services, getMonthPeriod(TODAY))[0]?.months.slice(-2)).toMatchObject([
      { month: '2026-12-01', receivedCents: 50_000 },
      { receivedCents: 0 },
    ]);
  });

  it('keeps currencies apart', () => {
    addSentDocument(services, { type: 'receipt', currency: 'BRL' });
    addSentDocument(services, { type: 'receipt', priceCents: 10_000 });
    const receivedAmounts = getSummary(services, getMonthPeriod(TODAY)).map(({ currency, figures }) => [
      currency,
      figures.received.amountCents,
    ]);
    expect(receivedAmounts).toEqual([
      ['USD', 10_000],
      ['BRL', 50_000],
    ]);
  });
});

describe('getReceivables', () => {
  it.each([
    ['2027-01-23', 0],
    ['2027-01-24', 1],
  ])('on %s counts %i overdue for an invoice due January 23', (date, overdueCount) => {
    addPayment(services, addSentDocument(services, { type: 'invoice' }), 10_000);
    phone.setDate(date);
    expect(getReceivables(services)).toMatchObject({ overdueCount, openSums: [{ amountCents: 40_000 }] });
  });
});
