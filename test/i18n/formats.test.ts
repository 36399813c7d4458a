import { getMinorUnitDigits } from '@/domain/money/currency';
import { COUNTRY_CODES } from '@/domain/parties/country';
import { createEmptyAddress } from '@/domain/parties/party';
import { formatAddressLine } from '@/i18n/address';
import { formatAmountInWords } from '@/i18n/amountInWords';
import { CURRENCY_UNITS } from '@/i18n/currencyUnits';
import { getFormatter } from '@/i18n/formatter';
import { BRAZIL_LOCALE, US_LOCALE } from '@/test/support/constants';

describe('formatAmountInWords', () => {
  it.each([
    [34_245, 'USD', 'en', 'three hundred forty-two dollars and forty-five cents'],
    [100_000_000, 'BRL', 'pt-BR', 'um milhão de reais'],
    [5, 'BRL', 'pt-BR', 'cinco centavos'],
    [2_100_000, 'EUR', 'es', 'veintiún mil euros'],
    [20_020_100, 'GBP', 'es', 'doscientas mil doscientas una libras'],
    [1_205, 'SEK', 'en', 'twelve and 05/100 SEK'],
  ] as const)('writes %i %s in %s as "%s"', (amountCents, currency, language, expected) => {
    expect(formatAmountInWords(amountCents, currency, language)).toBe(expected);
  });

  it('has a minor unit name for each listed currency with decimals', () => {
    expect(
      Object.entries(CURRENCY_UNITS).filter(
        ([currency, units]) => getMinorUnitDigits(currency) > 0 && !units.minor,
      ),
    ).toEqual([]);
  });
});

describe('formatMoney', () => {
  it('uses the ISO 4217 digits where Intl has others', () => {
    expect(getFormatter(US_LOCALE).formatMoney(1_500, 'IQD')).toMatch(/^IQD\s1\.500$/);
  });

  it('keeps the separators of the region in another language', () => {
    expect(getFormatter({ ...BRAZIL_LOCALE, language: 'en' }).formatMoney(123_456, 'BRL')).toMatch(
      /^R\$\s1\.234,56$/,
    );
  });
});

describe('formatAddressLine', () => {
  const address = {
    ...createEmptyAddress('US'),
    street: 'Foundry Street',
    number: '18',
    district: 'Old Town',
    city: 'Springfield',
    state: 'IL',
    postalCode: '62701',
  };

  it('prints a district that the postal format omits', () => {
    expect(formatAddressLine(address, US_LOCALE)).toBe('18 Foundry Street, Old Town, Springfield, IL 62701');
  });

  it('names a foreign country', () => {
    expect(formatAddressLine(address, BRAZIL_LOCALE)).toMatch(/Estados Unidos$/);
  });

  it('prints every part once in every country', () => {
    const parts = ['Foundry Street', '18', 'Old Town', 'Springfield', 'IL', '62701'];
    const isComplete = (country: string) =>
      parts.every(
        (part) =>
          formatAddressLine({ ...address, country }, { ...US_LOCALE, region: country }).split(part).length ===
          2,
      );
    expect(COUNTRY_CODES.filter((country) => !isComplete(country))).toEqual([]);
  });
});
