import { parse } from 'papaparse';

import { createEmptyParty } from '@/domain/parties/party';
import { getMonthPeriod } from '@/domain/period';
import { convertToInvoice } from '@/operations/documents/copyDocument';
import { createReportCsv, createReportPdf } from '@/operations/report';
import { BRAZIL_LOCALE, TODAY, US_LOCALE } from '@/test/support/constants';
import {
  addDraft,
  addPayment,
  addSentDocument,
  buildItem,
  VAT,
  type DocumentOverrides,
} from '@/test/support/documentBuilders';
import { extractText } from '@/test/support/documentReaders';
import { createTestPhone } from '@/test/support/testPhone';

async function createCsv(overrides: DocumentOverrides, locale = US_LOCALE) {
  const { services } = await createTestPhone({ locale });
  addSentDocument(services, { type: 'invoice', ...overrides });
  return services.files.readText(createReportCsv(services, getMonthPeriod(TODAY)));
}

const readFirstRow = (csv: string) => parse<Record<string, string>>(csv, { header: true }).data[0];

describe('the CSV report', () => {
  it('uses semicolons and decimal commas in Brazil', async () => {
    expect(await createCsv({ clientName: 'Clínica Ipê', priceCents: 123_456 }, BRAZIL_LOCALE)).toContain(
      ';Clínica Ipê;;BRL;1234,56;0,00;1234,56;1234,56;',
    );
  });

  it('starts with a byte order mark', async () => {
    expect(await createCsv({})).toMatch(/^\uFEFFType,Number,/);
  });

  it('splits the total into net and tax', async () => {
    expect(readFirstRow(await createCsv({ items: [buildItem({ taxRate: VAT })] }))).toMatchObject({
      Net: '500.00',
      Tax: '100.00',
      Total: '600.00',
    });
  });

  it.each(['=1+1', '+55 Bar', '-2', '@home', '=A1\nB'])(
    'keeps the client name %j as text',
    async (clientName) => {
      expect(readFirstRow(await createCsv({ clientName }))?.Client).toBe(`'${clientName}`);
    },
  );

  it('lists the tax of each sale once', async () => {
    const { services } = await createTestPhone();
    const items = [buildItem({ taxRate: VAT })];
    addPayment(services, convertToInvoice(services, addDraft(services, { items })));
    addSentDocument(services, { type: 'receipt', items });
    const csv = services.files.readText(createReportCsv(services, getMonthPeriod(TODAY)));
    expect(parse<Record<string, string>>(csv, { header: true }).data.map((row) => row.Tax)).toEqual([
      '',
      '100.00',
      '',
      '100.00',
    ]);
  });

  it('keeps the leading zero of a tax ID', async () => {
    const client = {
      ...createEmptyParty('US'),
      id: '00000000-0000-4000-8000-000000000000',
      name: 'Gym',
      taxId: '012345678',
    };
    expect(readFirstRow(await createCsv({ client }))?.['Tax ID']).toBe("'012345678");
  });
});

describe('the PDF report', () => {
  it.each([
    ['totals', 'Invoiced 1 $500.00 Open 1 $300.00 Received 1 $200.00'],
    ['receipts by method', 'Cash 1 $200.00'],
    ['open invoices', 'INV-0001 Corner Bakery Jan 23, 2027 $500.00 $300.00'],
  ])('lists the %s', async (_name, expectedText) => {
    const { services } = await createTestPhone();
    addPayment(services, addSentDocument(services, { type: 'invoice' }), 20_000);
    expect(
      extractText(services.files.readText(await createReportPdf(services, getMonthPeriod(TODAY)))),
    ).toContain(expectedText);
  });
});
