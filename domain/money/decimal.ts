import type { ErrorCode } from '../errors';
import type { Locale } from '../locale';

import { isCurrencyCode } from './currency';

export interface DecimalFormat {
  fractionDigits: number;
  decimalSeparator: Locale['decimalSeparator'];
}

export type DecimalResult = { value: number; errorCode?: never } | { value?: never; errorCode: ErrorCode };

// Other letters are rejected, so that "5k" is never read as 5.
const CURRENCY_SYMBOL = /^([A-Z]{0,3}[$£-¥฿₠-₿][A-Z]?|S\/|B\/|BS|FT|GS|KČ|KR|KZ|LEI|Q|R|RM|RP|RS|ZŁ)\.?$/;
// Spaces, and the Swiss grouping apostrophe. A tab or a line break separates two numbers, so it stays.
const IGNORED_CHARACTERS = /[^\S\t\r\n]|['’](?=\d{3}(\D|$))/g;
const AFFIXED_NUMBER = /^([^\d.,]*)([\d.,]+)([^\d.,]+\.?)?$/;
// Groups of two are the Indian convention: 1,23,456.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,]\d{3}|,\d{2})*[.,]\d{3}$/;

/** Reads a number as people type it, and returns it as an integer scaled by 10^fractionDigits. */
export function parseDecimal(
  text: string,
  { fractionDigits, decimalSeparator }: DecimalFormat,
): DecimalResult {
  const compactText = text.trim().replace(IGNORED_CHARACTERS, '').toUpperCase();
  if (compactText === '') return { errorCode: 'numberRequired' };

  const [, prefix = '', numberText = '', suffix = ''] = AFFIXED_NUMBER.exec(compactText) ?? [];
  if (!/\d/.test(numberText) || !isIgnorableAffix(prefix) || !isIgnorableAffix(suffix)) {
    return { errorCode: 'numberInvalid' };
  }
  // In "Rs.50" the dot may end the symbol or start the fraction.
  if (/[A-Z/]$/.test(prefix) && numberText.startsWith('.')) return { errorCode: 'numberAmbiguous' };

  const separatorIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  if (separatorIndex === -1) return scaleDigits(numberText, '', fractionDigits);

  const separator = numberText.charAt(separatorIndex);
  const integerText = numberText.slice(0, separatorIndex);
  const fractionText = numberText.slice(separatorIndex + 1);

  if (numberText.includes('.') && numberText.includes(',')) {
    if (integerText.includes(separator) || !GROUPED_INTEGER.test(integerText)) {
      return { errorCode: 'numberInvalid' };
    }
    return scaleDigits(removeSeparators(integerText), fractionText, fractionDigits);
  }

  const decimalReading = scaleDigits(integerText, fractionText, fractionDigits);
  if (separator === decimalSeparator || !GROUPED_INTEGER.test(numberText)) return decimalReading;
  if (decimalReading.value !== undefined) return { errorCode: 'numberAmbiguous' };
  return scaleDigits(removeSeparators(numberText), '', fractionDigits);
}

/** Writes a scaled integer without grouping, so that parseDecimal reads it back unchanged. */
export function formatDecimal(
  value: number,
  { fractionDigits, decimalSeparator }: DecimalFormat,
  minFractionDigits = fractionDigits,
): string {
  const digits = String(value).padStart(fractionDigits + 1, '0');
  const integerLength = digits.length - fractionDigits;
  const integerText = digits.slice(0, integerLength);
  const fractionText = digits.slice(integerLength).replace(/0+$/, '').padEnd(minFractionDigits, '0');
  return fractionText === '' ? integerText : integerText + decimalSeparator + fractionText;
}

function isIgnorableAffix(affix: string): boolean {
  return affix === '' || CURRENCY_SYMBOL.test(affix) || isCurrencyCode(affix);
}

function removeSeparators(text: string): string {
  return text.replace(/[.,]/g, '');
}

function scaleDigits(integerText: string, fractionText: string, fractionDigits: number): DecimalResult {
  if (/\D/.test(integerText)) return { errorCode: 'numberInvalid' };
  if (fractionText.length > fractionDigits) return { errorCode: 'tooManyDecimals' };
  return { value: Number(integerText + fractionText.padEnd(fractionDigits, '0')) };
}
