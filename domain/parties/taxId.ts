import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';

// Version 2 is the alphanumeric CNPJ, which includes the numeric one.
const CNPJ_OPTIONS = { version: 2 } as const;

const TAX_ID_NAMES: Record<string, string> = {
  AR: 'CUIT',
  CL: 'RUT',
  CO: 'NIT',
  ES: 'NIF',
  MX: 'RFC',
  PE: 'RUC',
  PT: 'NIF',
  UY: 'RUT',
};

export function findTaxIdName(country: string): string | undefined {
  return TAX_ID_NAMES[country];
}

/** People paste an ID with its label, and "CPF" plus 11 digits would otherwise pass for a CNPJ. */
export function removeTaxIdLabel(taxId: string): string {
  return taxId.replace(/^\s*(CPF\/CNPJ|CPF|CNPJ|CUIT|RUT|NIT|NIF|CIF|RFC|RUC)[\s:]+/i, '');
}

export function compactTaxId(taxId: string): string {
  return removeTaxIdLabel(taxId)
    .replace(/[\s./\-–]/g, '')
    .toUpperCase();
}

function getBrazilianKind(taxId: string): 'CPF' | 'CNPJ' | null {
  const compactId = compactTaxId(taxId);
  if (/^\d{11}$/.test(compactId)) return 'CPF';
  return /^[A-Z\d]{12}\d{2}$/.test(compactId) ? 'CNPJ' : null;
}

/** Outside Brazil formats vary too much for more than a plausibility check. Ñ and & occur in Mexico's RFC. */
export function hasPossibleTaxIdFormat(taxId: string, country: string): boolean {
  if (country === 'BR') return getBrazilianKind(taxId) !== null;
  return /^(?=.*\d)[A-ZÑ&\d]{4,20}$/.test(compactTaxId(taxId));
}

/** Checks a CPF or a CNPJ. */
export function hasValidCheckDigits(taxId: string): boolean {
  const compactId = compactTaxId(taxId);
  return getBrazilianKind(taxId) === 'CPF' ? isValidCpf(compactId) : isValidCnpj(compactId, CNPJ_OPTIONS);
}

export function needsCheckDigitHint(taxId: string, country: string): boolean {
  return country === 'BR' && getBrazilianKind(taxId) !== null && !hasValidCheckDigits(taxId);
}

/** Returns text such as "CPF 390.533.447-05", or null when `taxId` is neither a CPF nor a CNPJ. */
export function formatBrazilianTaxId(taxId: string): string | null {
  const kind = getBrazilianKind(taxId);
  if (kind === null) return null;
  const compactId = compactTaxId(taxId);
  return `${kind} ${kind === 'CPF' ? formatCpf(compactId) : formatCnpj(compactId, CNPJ_OPTIONS)}`;
}
