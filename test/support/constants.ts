import type { DeviceLocale } from '@/domain/locale';

export const TODAY = '2027-01-08';
export const US_LOCALE: DeviceLocale = {
  language: 'en',
  region: 'US',
  decimalSeparator: '.',
  currency: 'USD',
};
export const BRAZIL_LOCALE: DeviceLocale = {
  language: 'pt-BR',
  region: 'BR',
  decimalSeparator: ',',
  currency: 'BRL',
};
/** A 1 × 1 image. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
