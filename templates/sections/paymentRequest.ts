import type { PrintableDocument } from '@/domain/documents/document';
import { CONTENT_WIDTH_PIXELS } from '@/domain/pageGeometry';
import { buildPaymentRequest, type PaymentRequest } from '@/domain/payments/paymentRequest';

import { html, markAsTrusted, type Html, type HtmlValue } from '../html';
import { renderMultilineText } from '../page';
import { renderQrSvg } from '../qrSvg';
import type { RenderContext } from '../renderContext';

const MONOSPACE_CHARACTER_WIDTH_EM = 0.62;
const PIX_CODE_FONT_PIXELS = 9;

export function renderPaymentRequest(printable: PrintableDocument, context: RenderContext): HtmlValue {
  const request = buildPaymentRequest(printable);
  if (!request) return null;
  const { code } = request;
  const { messages } = context;
  return html`<section class="payment-request">
    <div class="payment">
      ${code && markAsTrusted(renderQrSvg(code.payload))}
      <div class="payment-text">
        <h2>${code?.kind === 'pix' ? messages.payWithPix : messages.howToPay}</h2>
        ${code && html`<p class="muted">${messages.scanCode}</p>`}
        <p>${renderMultilineText(formatPaymentDetails(request, context))}</p>
      </div>
    </div>
    ${code?.kind === 'pix' && renderPixCode(code.payload, context)}
  </section>`;
}

export function formatPaymentDetails(
  { pixKey, iban, bic, freeText }: PaymentRequest,
  { terms }: RenderContext,
): string {
  return [pixKey && `${terms.pixKey}: ${pixKey}`, iban && `IBAN: ${iban}`, bic && `BIC: ${bic}`, freeText]
    .filter(Boolean)
    .join('\n');
}

/** Fits the code on one line: a PDF viewer copies a wrapped line with a break, which banks reject. */
function renderPixCode(payload: string, { messages }: RenderContext): Html {
  const widthPixels = payload.length * PIX_CODE_FONT_PIXELS * MONOSPACE_CHARACTER_WIDTH_EM;
  // A transform does the shrinking, because Android's WebView enforces a minimum font size.
  const scale = Math.min(1, CONTENT_WIDTH_PIXELS / widthPixels).toFixed(3);
  const style = `font-size: ${PIX_CODE_FONT_PIXELS}px; transform: scale(${scale})`;
  return html`<p class="pix-code muted">${messages.pixCode} <code style="${style}">${payload}</code></p>`;
}
