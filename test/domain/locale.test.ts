import { resolveDeviceLocale } from '@/domain/locale';
import { US_LOCALE } from '@/test/support/constants';

const UNKNOWN_LOCALE = { languageCode: null, regionCode: null, currencyCode: null, decimalSeparator: null };

describe('resolveDeviceLocale', () => {
  it('supplies a default for each missing value', () => {
    expect(resolveDeviceLocale([UNKNOWN_LOCALE])).toEqual(US_LOCALE);
  });

  const systemLocales = [
    { languageCode: 'de', regionCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',' },
    { ...UNKNOWN_LOCALE, languageCode: 'pt' },
  ];

  it('takes the first supported language', () => {
    expect(resolveDeviceLocale(systemLocales).language).toBe('pt-BR');
  });

  it('takes the formats of the first locale', () => {
    expect(resolveDeviceLocale(systemLocales)).toMatchObject({
      region: 'DE',
      currency: 'EUR',
      decimalSeparator: ',',
    });
  });
});
