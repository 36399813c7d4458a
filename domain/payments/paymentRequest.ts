import type { PrintableDocument } from '../documents/document';
import { isUncancelledInvoice } from '../documents/documentGroup';

import { buildEpcPayload, formatIban } from './bankTransfer';
import { buildPixPayload } from './pix';

interface PaymentCode {
  kind: 'pix' | 'epc';
  payload: string;
}

/** How to pay an invoice. A part that is not set up, or does not fit the currency, is empty. */
export interface PaymentRequest {
  pixKey: string;
  iban: string;
  bic: string;
  freeText: string;
  /** A QR code for the current balance. */
  code: PaymentCode | null;
}

/** Returns null unless the document is an unpaid invoice with payment instructions. */
export function buildPaymentRequest(printable: PrintableDocument): PaymentRequest | null {
  const { document, presentation, payment } = printable;
  if (!isUncancelledInvoice(document) || payment.balanceCents === 0) return null;

  const { iban, bic, freeText } = presentation.paymentInstructions;
  const pixKey = document.currency === 'BRL' ? presentation.paymentInstructions.pixKey : '';
  if (pixKey === '' && iban === '' && freeText === '') return null;
  return { pixKey, iban: formatIban(iban), bic, freeText, code: buildPaymentCode(printable) };
}

function buildPaymentCode({
  document,
  issuer,
  presentation,
  payment,
}: PrintableDocument): PaymentCode | null {
  const { pixKey, pixCity, iban, bic } = presentation.paymentInstructions;
  const amountCents = payment.balanceCents;
  if (issuer.name === '') return null;

  if (document.currency === 'BRL' && pixKey !== '') {
    const payload = buildPixPayload({
      key: pixKey,
      merchantName: issuer.name,
      merchantCity: pixCity,
      amountCents,
      txid: document.number,
    });
    return payload === null ? null : { kind: 'pix', payload };
  }
  if (document.currency === 'EUR' && iban !== '') {
    const payload = buildEpcPayload({
      name: issuer.name,
      iban,
      bic,
      amountCents,
      remittanceText: document.number,
    });
    return payload === null ? null : { kind: 'epc', payload };
  }
  return null;
}
