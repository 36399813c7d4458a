import countryData from '@/assets/data/countries.json';

import type { Language } from '../locale';

interface Country {
  callingCode: string;
  trunkPrefix: string;
  mobileLength: number;
  names: Record<Language, string>;
}

const COUNTRIES: Record<string, Country> = countryData;

export const COUNTRY_CODES = Object.keys(COUNTRIES);

export function findCountry(countryCode: string): Country | undefined {
  return COUNTRIES[countryCode];
}

export function getCountryName(countryCode: string, language: Language): string {
  return findCountry(countryCode)?.names[language] ?? countryCode;
}
