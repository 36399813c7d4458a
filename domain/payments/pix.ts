import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';

import { convertToMajorUnits } from '../money/currency';
import { getInternationalDigits } from '../parties/contactUrls';
import { compactTaxId } from '../parties/taxId';
import type { PixKeyType } from '../settings';

interface PixPayment {
  key: string;
  merchantName: string;
  merchantCity: string;
  amountCents?: number;
  txid?: string;
}

const MAX_TXID_LENGTH = 25;

// Eleven digits can be both a CPF and a phone number, so the chosen type decides how they are read.
const KEY_NORMALIZERS: Record<PixKeyType, (key: string) => string> = {
  cpf: compactTaxId,
  cnpj: compactTaxId,
  phone: (key) => `+${getInternationalDigits(key, 'BR')}`,
  email: (key) => key.trim(),
  random: (key) => key.trim(),
};

/** Returns the key as banks register it, or null when it is not a valid key of `keyType`. */
export function normalizePixKey(key: string, keyType: PixKeyType): string | null {
  const normalizedKey = KEY_NORMALIZERS[keyType](key);
  // Without an area code, the library would read the calling code 55 as one.
  if (keyType === 'phone' && !/^\+55\d{11}$/.test(normalizedKey)) return null;
  const keyInfo = getPixKeyInfo(normalizedKey);
  return keyInfo?.type === (keyType === 'random' ? 'evp' : keyType) ? keyInfo.value : null;
}

/** Returns the static BR Code, or null when the format cannot hold the values. */
export function buildPixPayload({ amountCents, txid = '', ...receiver }: PixPayment): string | null {
  return generatePixPayload({
    ...receiver,
    // Turns styled letters into plain ones; the library drops whatever is not ASCII.
    merchantName: receiver.merchantName.normalize('NFKC'),
    amount: amountCents === undefined ? undefined : convertToMajorUnits(amountCents, 'BRL'),
    txid: txid.replace(/[^A-Za-z0-9]/g, '').slice(-MAX_TXID_LENGTH) || undefined,
  });
}
