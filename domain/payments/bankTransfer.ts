import { isValidBIC, isValidIBAN } from 'ibantools';

import { formatDecimal } from '../money/decimal';

interface EpcPayment {
  name: string;
  iban: string;
  amountCents: number;
  bic?: string;
  remittanceText?: string;
}

// Limits of EPC069-12.
const MAX_EPC_AMOUNT_CENTS = 99_999_999_999;
const MAX_EPC_NAME_LENGTH = 70;
const MAX_EPC_REMITTANCE_LENGTH = 140;

/** Normalizes an IBAN or a BIC, which people copy with separators and with its label. */
export function normalizeBankCode(code: string): string {
  return code
    .toUpperCase()
    .replace(/^\s*(IBAN|BIC)\b/, '')
    .replace(/[\s.:-]/g, '');
}

export function isValidIban(iban: string): boolean {
  return isValidIBAN(normalizeBankCode(iban));
}

export function isValidBic(bic: string): boolean {
  return isValidBIC(normalizeBankCode(bic));
}

export function formatIban(iban: string): string {
  return normalizeBankCode(iban).replace(/(.{4})(?=.)/g, '$1 ');
}

/** Returns the text of a SEPA credit transfer QR code, or null when the amount is outside its range. */
export function buildEpcPayload({
  name,
  iban,
  amountCents,
  bic = '',
  remittanceText = '',
}: EpcPayment): string | null {
  if (amountCents < 1 || amountCents > MAX_EPC_AMOUNT_CENTS) return null;
  const header = ['BCD', '002', '1', 'SCT'];
  const purposeCode = '';
  const structuredReference = '';
  return [
    ...header,
    normalizeBankCode(bic),
    truncateToLine(name, MAX_EPC_NAME_LENGTH),
    normalizeBankCode(iban),
    `EUR${formatDecimal(amountCents, { fractionDigits: 2, decimalSeparator: '.' }, 0)}`,
    purposeCode,
    structuredReference,
    truncateToLine(remittanceText, MAX_EPC_REMITTANCE_LENGTH),
  ]
    .join('\n')
    .trimEnd();
}

function truncateToLine(text: string, maxLength: number): string {
  return [...text.replace(/\s+/g, ' ').trim()].slice(0, maxLength).join('');
}
