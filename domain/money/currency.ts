import currencyData from '@/assets/data/currencies.json';

import type { Language } from '../locale';

const CURRENCIES: Record<string, { minorUnitDigits: number; names: Record<Language, string> }> = currencyData;

// Covers a code that ISO 4217 adds or withdraws after this release.
const DEFAULT_MINOR_UNIT_DIGITS = 2;

export const CURRENCY_CODES = Object.keys(CURRENCIES);

export function isCurrencyCode(text: string): boolean {
  return CURRENCY_CODES.includes(text);
}

export function getMinorUnitDigits(currency: string): number {
  return CURRENCIES[currency]?.minorUnitDigits ?? DEFAULT_MINOR_UNIT_DIGITS;
}

export function getCurrencyName(currency: string, language: Language): string {
  return CURRENCIES[currency]?.names[language] ?? currency;
}

/** For display and for APIs that take a float. An amount has at most 15 digits, which a double keeps. */
export function convertToMajorUnits(amountCents: number, currency: string): number {
  return amountCents / 10 ** getMinorUnitDigits(currency);
}
