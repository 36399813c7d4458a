import { FIGURES, type DocumentFilter } from '@/domain/documents/documentFilter';
import { getMonthPeriod } from '@/domain/period';
import type { Services } from '@/operations/services';
import { getReceivables, getSummary } from '@/operations/summary';
import { TODAY } from '@/test/support/constants';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});

/** Returns the plan steps that read the Document table, or sort, for every statement that `query` runs. */
function explainQueries(query: () => unknown) {
  const executeSql = jest.spyOn(phone.connection, 'executeSql');
  query();
  return [...executeSql.mock.calls]
    .flatMap(([source, parameters]) =>
      phone.connection.executeSql(`explain query plan ${source}`, parameters),
    )
    .map((row) => String(row[3]))
    .filter((step) => /^(SCAN|SEARCH) (Document|receipt)\b|ORDER BY/.test(step));
}

const explainList = (filter: DocumentFilter) =>
  explainQueries(() => services.repository.listDocuments(filter, TODAY, { limit: 40 }));
const isIndexSearch = (step: string) => /^SEARCH .* INDEX/.test(step);

describe('the document list', () => {
  it.each<[DocumentFilter, string]>([
    [{}, 'Document_by_date'],
    [{ searchText: 'maple' }, 'Document_by_date'],
    [{ type: 'quote' }, 'Document_by_type'],
    [{ type: 'quote', searchText: 'maple' }, 'Document_by_type'],
    [{ status: 'draft' }, 'Document_by_status'],
    [{ type: 'invoice', status: 'overdue' }, 'Document_by_status'],
    [{ figure: 'open' }, 'Document_by_status'],
    [{ clientId: 'id' }, 'Document_by_client'],
    [{ clientId: 'id', figure: 'received' }, 'Document_by_client'],
  ])('reads %j in order from %s', (filter, indexName) => {
    const steps = explainList(filter).filter((step) => !step.startsWith('SEARCH receipt'));
    expect(steps).toEqual([expect.stringContaining(`INDEX ${indexName}`)]);
  });
});

describe('sums', () => {
  it.each<[string, () => unknown]>([
    ['Summary', () => getSummary(services, getMonthPeriod(TODAY))],
    ['the banner', () => getReceivables(services)],
  ])('of %s only search indexes', (_name, query) => {
    const steps = explainQueries(query);
    expect(steps).not.toEqual([]);
    expect(steps.filter((step) => !isIndexSearch(step))).toEqual([]);
  });

  it.each(FIGURES)('of %s read no more than the period or the open invoices', (figure) => {
    const [firstStep] = explainQueries(() =>
      services.repository.sumDocuments({ figure, period: getMonthPeriod(TODAY) }, TODAY),
    );
    expect(firstStep).toContain(figure === 'open' ? 'Document_by_status' : 'Document_by_summary_date');
  });

  it('of payments search the index of groups', () => {
    expect(explainList({}).filter((step) => step.includes('receipt'))).toEqual([
      expect.stringContaining('COVERING INDEX Document_by_group'),
    ]);
  });
});
