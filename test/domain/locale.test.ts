import { resolveDeviceLocale } from '@/domain/locale';
import { US_LOCALE } from '@/test/support/constants';

const UNKNOWN_LOCALE = { languageCode: null, regionCode: null, currencyCode: null, decimalSeparator: null };

describe('resolveDeviceLocale', () => {
  it('supplies a default for each missing value', () => {
    expect(resolveDeviceLocale([UNKNOWN_LOCALE])).toEqual(US_LOCALE);
  });

  it('takes the first supported language and the formats of the first locale', () => {
    const german = { languageCode: 'de', regionCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',' };
    expect(resolveDeviceLocale([german, { ...UNKNOWN_LOCALE, languageCode: 'pt' }])).toEqual({
      language: 'pt-BR',
      region: 'DE',
      currency: 'EUR',
      decimalSeparator: ',',
    });
  });
});
