import { convertNumberToWords } from '@brazilian-utils/brazilian-utils/convert-number-to-words';
import { toCardinal } from 'n2words/en-US';
import { toWords } from 'to-words/es-ES';

import type { Language } from '@/domain/locale';
import { getMinorUnitDigits } from '@/domain/money/currency';

import { CURRENCY_UNITS, type Gender, type UnitName } from './currencyUnits';

const MILLION = 1_000_000;

interface Grammar {
  /** The cardinal as it stands before a noun of `gender`. */
  spellCardinal: (count: number, gender: Gender) => string;
  /** Stands between the major and the minor part. */
  conjunction: string;
  /** Stands between whole millions and the noun: "um milhão de reais". */
  afterMillions: string;
}

const GRAMMARS: Record<Language, Grammar> = {
  en: { spellCardinal: (count) => toCardinal(count), conjunction: ' and ', afterMillions: ' ' },
  'pt-BR': {
    spellCardinal: (count, gender) => convertNumberToWords(count, { gender }),
    conjunction: ' e ',
    afterMillions: ' de ',
  },
  es: { spellCardinal: spellSpanishCardinal, conjunction: ' con ', afterMillions: ' de ' },
};

export function formatAmountInWords(amountCents: number, currency: string, language: Language): string {
  const grammar = GRAMMARS[language];
  const minorUnitDigits = getMinorUnitDigits(currency);
  const minorUnitsPerMajor = 10 ** minorUnitDigits;
  const minorCount = amountCents % minorUnitsPerMajor;
  const majorCount = (amountCents - minorCount) / minorUnitsPerMajor;

  const units = CURRENCY_UNITS[currency];
  if (!units) {
    const fraction = `${grammar.conjunction}${String(minorCount).padStart(minorUnitDigits, '0')}/${minorUnitsPerMajor}`;
    return `${grammar.spellCardinal(majorCount, 'masculine')}${minorCount > 0 ? fraction : ''} ${currency}`;
  }

  const parts: string[] = [];
  if (majorCount > 0 || minorCount === 0) {
    parts.push(spellUnitCount(majorCount, units.major[language], grammar));
  }
  if (minorCount > 0 && units.minor) parts.push(spellUnitCount(minorCount, units.minor[language], grammar));
  return parts.join(grammar.conjunction);
}

function spellUnitCount(count: number, { singular, plural, gender }: UnitName, grammar: Grammar): string {
  const separator = count > 0 && count % MILLION === 0 ? grammar.afterMillions : ' ';
  return grammar.spellCardinal(count, gender) + separator + (count === 1 ? singular : plural);
}

function spellSpanishCardinal(count: number, gender: Gender): string {
  const masculineWords = toWords(count)
    .toLowerCase()
    .replace(/\bmillon\b/g, 'millón')
    .replace(/\bveintiuno\b/g, 'veintiún')
    .replace(/\buno\b/g, 'un');
  if (gender === 'masculine') return masculineWords;

  // "Millón" is a masculine noun, so only the words after it agree with the unit.
  const [, millions = '', remainder = ''] = /^(.*mill(?:ón|ones))?(.*)$/.exec(masculineWords) ?? [];
  return millions + remainder.replace(/ientos\b/g, 'ientas').replace(/[uú]n$/, 'una');
}
