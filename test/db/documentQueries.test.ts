import type { DocumentFilter } from '@/domain/documents/documentFilter';
import { createEmptyParty } from '@/domain/parties/party';
import { saveClient } from '@/operations/clients';
import { getToday } from '@/operations/clock';
import { getDocument } from '@/operations/documents/readDocument';
import type { Services } from '@/operations/services';
import { TODAY } from '@/test/support/constants';
import { addDraft, addPayment, addSentDocument } from '@/test/support/documentBuilders';
import { createTestPhone } from '@/test/support/testPhone';

let services: Services;

beforeEach(async () => {
  ({ services } = await createTestPhone());
});

const listNumbers = (filter: DocumentFilter) =>
  services.repository.listDocuments(filter, getToday(services), { limit: 10 }).map(({ number }) => number);

describe('listDocuments', () => {
  it.each([
    ['CLINICA', ['QUO-0001']],
    ['ipê clí', ['QUO-0001']],
    ['quo-0002', ['QUO-0002']],
    ['%', ['QUO-0002']],
    ['_', []],
    ["'; drop table", []],
  ])('finds "%s" in %j', (searchText, expected) => {
    addDraft(services, { clientName: 'Clínica Ipê' });
    addSentDocument(services, { clientName: '100% Gym' });
    expect(listNumbers({ searchText })).toEqual(expected);
  });

  it.each(['Corner', 'Renamed'])('finds a sent document of a renamed client by "%s"', (searchText) => {
    const { clientId } = getDocument(services, addSentDocument(services));
    saveClient(services, clientId!, { ...createEmptyParty('US'), name: 'Renamed', notes: '' });
    expect(listNumbers({ searchText })).toEqual(['QUO-0001']);
  });

  it.each<[DocumentFilter, string[]]>([
    [{ type: 'invoice' }, ['INV-0002', 'INV-0001']],
    [{ status: 'partlyPaid' }, ['INV-0001']],
    [{ status: 'draft' }, ['INV-0002']],
    [{ type: 'quote', status: 'sent' }, []],
  ])('filters by %j', (filter, expected) => {
    addPayment(services, addSentDocument(services, { type: 'invoice' }), 100);
    addDraft(services, { type: 'invoice' });
    expect(listNumbers(filter)).toEqual(expected);
  });

  it('continues after the last row of a page, even when a newer document was added', () => {
    for (let count = 0; count < 3; count += 1) addDraft(services);
    const after = services.repository.listDocuments({}, TODAY, { limit: 2 }).at(-1);
    addDraft(services);
    expect(services.repository.listDocuments({}, TODAY, { limit: 2, after })).toMatchObject([
      { number: 'QUO-0001' },
    ]);
  });
});
