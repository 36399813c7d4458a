import { findCountry } from './country';

// More than a calling code and an area code have together, so "+49 7121/123456" is one number.
const MIN_WHOLE_NUMBER_DIGITS = 8;

export function buildCallUrl(phone: string): string {
  return `tel:${extractFirstNumber(phone).replace(/[^\d+]/g, '')}`;
}

/** Without a phone number, WhatsApp asks the user for the recipient. */
export function buildWhatsAppUrl(phone: string, countryCode: string, text = ''): string {
  const query = text === '' ? '' : `?text=${encodeURIComponent(text)}`;
  return `https://wa.me/${getInternationalDigits(phone, countryCode)}${query}`;
}

export function buildEmailUrl(email: string, message?: { subject: string; body: string }): string {
  const url = `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
  if (!message) return url;
  return `${url}?subject=${encodeURIComponent(message.subject)}&body=${encodeURIComponent(message.body)}`;
}

/** Returns the number with its calling code, as digits only; empty when its area code is missing. */
export function getInternationalDigits(phone: string, countryCode: string): string {
  const firstNumber = extractFirstNumber(phone);
  const digits = firstNumber.replace('(0)', '').replace(/\D/g, '');
  const country = findCountry(countryCode);
  if (digits === '' || firstNumber.includes('+') || !country) return digits;
  if (digits.startsWith('00')) return digits.slice(2);

  const { callingCode, trunkPrefix, mobileLength } = country;
  if (digits.startsWith(callingCode) && digits.length >= callingCode.length + mobileLength) return digits;
  const nationalDigits = digits.startsWith(trunkPrefix) ? digits.slice(trunkPrefix.length) : digits;
  return nationalDigits.length < mobileLength - 1 ? '' : callingCode + nationalDigits;
}

/** Drops an extension or a second number. */
function extractFirstNumber(phone: string): string {
  const [firstPart = ''] = phone.replace(/^[^\d+]+/, '').split(/[a-z/,;#]/i);
  const significantDigits = firstPart.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
  return significantDigits.length >= MIN_WHOLE_NUMBER_DIGITS ? firstPart : phone;
}
