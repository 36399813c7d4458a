import { findCountry } from './country';

export function buildCallUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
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

/** Returns the number with its calling code, as digits only. */
export function getInternationalDigits(phone: string, countryCode: string): string {
  const digits = phone.replace('(0)', '').replace(/\D/g, '');
  const country = findCountry(countryCode);
  if (digits === '' || phone.includes('+') || !country) return digits;
  if (digits.startsWith('00')) return digits.slice(2);

  const { callingCode, trunkPrefix, mobileLength } = country;
  if (digits.startsWith(callingCode) && digits.length >= callingCode.length + mobileLength) return digits;
  return callingCode + (digits.startsWith(trunkPrefix) ? digits.slice(trunkPrefix.length) : digits);
}
