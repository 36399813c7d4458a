import type { PrintableDocument } from '@/domain/documents/document';

import { html, renderImage, type Html, type HtmlValue } from '../html';
import { formatTaxId, renderMutedLines } from '../page';
import type { RenderContext } from '../renderContext';

/** Quotes and receipts print empty lines to sign on paper; an invoice prints a line only when signed. */
export function renderSignatures(
  { document, issuer, client }: PrintableDocument,
  context: RenderContext,
): HtmlValue {
  const { type, signaturePath, clientApproval } = document;
  if (type === 'invoice' && signaturePath === null) return null;
  const { terms, formatDate, images } = context;

  function renderSignature(path: string | null | undefined, name: string, caption: string): Html {
    return html`<div class="signature">
      <div class="signature-area">${renderImage(images, path, 'signature-image')}</div>
      <strong>${name}</strong>
      ${renderMutedLines([caption])}
    </div>`;
  }

  const cityAndDate = [issuer.address.city, formatDate(document.issueDate, 'long')]
    .filter(Boolean)
    .join(', ');
  const approvalCaption = clientApproval
    ? `${terms.clientApproval} · ${formatDate(clientApproval.date)}`
    : terms.clientApproval;
  return html`<section class="signatures">
    ${type === 'receipt' && html`<p class="city-and-date">${cityAndDate}</p>`}
    ${renderSignature(signaturePath, issuer.name, formatTaxId(issuer, context))}
    ${type === 'quote' && renderSignature(clientApproval?.signaturePath, clientApproval?.name ?? client?.name ?? '', approvalCaption)}
  </section>`;
}
