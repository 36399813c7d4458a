import type { ItemContent } from '@/domain/documents/document';
import { getDocument } from '@/operations/documents/readDocument';
import { createBlankPriceListEntry, listItemSuggestions, savePriceListEntry } from '@/operations/priceList';
import type { Services } from '@/operations/services';
import { saveTaxRate } from '@/operations/taxRates';
import { addDraft, buildItem, saveEdit, VAT } from '@/test/support/documentBuilders';
import { matchErrorCode } from '@/test/support/errorMatcher';
import { createTestPhone } from '@/test/support/testPhone';

let services: Services;

beforeEach(async () => {
  ({ services } = await createTestPhone());
});

const addItems = (...items: Partial<ItemContent>[]) => addDraft(services, { items: items.map(buildItem) });
const listSuggestions = (searchText = '') => listItemSuggestions(services, 'USD', searchText);

describe('item suggestions', () => {
  it('start with the most used', () => {
    addItems({ description: 'Cable' }, { description: 'Outlet' });
    addItems({ description: 'Outlet' });
    expect(listSuggestions().map((entry) => entry.description)).toEqual(['Outlet', 'Cable']);
  });

  it('hold the last unit, price and tax rate', () => {
    addItems({ unitPriceCents: 100 });
    addItems({ unitPriceCents: 200, unit: 'h', taxRate: VAT });
    expect(listSuggestions()).toMatchObject([{ unitPriceCents: 200, unit: 'h', taxRate: VAT }]);
  });

  it('match words in any order, without accents', () => {
    addItems({ description: 'Instalação de tomada' }, { description: 'Cabo' });
    expect(listSuggestions('tom instalacao')).toMatchObject([{ description: 'Instalação de tomada' }]);
  });

  it('offer no price from another currency', () => {
    addDraft(services, { currency: 'JPY' });
    expect(listSuggestions()).toEqual([]);
  });

  it('keep the new price when an old document is edited', () => {
    const oldQuoteId = addItems({ unitPriceCents: 100 });
    addItems({ unitPriceCents: 200 });
    saveEdit(services, oldQuoteId, { notes: 'Changed' });
    expect(listSuggestions()).toMatchObject([{ unitPriceCents: 200 }]);
  });
});

describe('savePriceListEntry', () => {
  it('changes no saved document', () => {
    const quoteId = addItems({ unitPriceCents: 100 });
    savePriceListEntry(services, { ...listSuggestions()[0]!, unitPriceCents: 999 });
    expect(getDocument(services, quoteId).items).toMatchObject([{ unitPriceCents: 100 }]);
  });

  it('rejects the description of another entry', () => {
    addItems({ description: 'Cable' });
    expect(() =>
      savePriceListEntry(services, { ...createBlankPriceListEntry(services), description: 'CABLE' }),
    ).toThrow(matchErrorCode('priceListEntryExists'));
  });
});

describe('a changed tax rate', () => {
  let quoteId: string;
  beforeEach(() => {
    const rate = { ...VAT, id: services.createId() };
    saveTaxRate(services, rate, true);
    quoteId = addItems({ taxRate: VAT });
    saveTaxRate(services, { ...rate, percentThousandths: 21_000 }, true);
  });

  it('reaches the suggestions', () => {
    expect(listSuggestions()[0]?.taxRate?.percentThousandths).toBe(21_000);
  });

  it('does not reach a saved document', () => {
    saveEdit(services, quoteId, { notes: 'Changed' });
    expect(getDocument(services, quoteId).taxCents).toBe(10_000);
  });
});
