import type { DocumentRecord, PrintableDocument } from '@/domain/documents/document';
import { isUncancelledInvoice } from '@/domain/documents/documentGroup';
import type { StatusLabel } from '@/domain/documents/status';
import { formatAmountInWords } from '@/i18n/amountInWords';
import { getStatusName } from '@/i18n/statusName';

import { html, type Html, type HtmlValue } from '../html';
import { renderMultilineText, renderMutedLines, renderPartyDetails } from '../page';
import type { RenderContext } from '../renderContext';

// Stands for the client of a draft that has none yet.
const MISSING_NAME = '—';

export function renderHeading(
  { document }: PrintableDocument,
  { terms, messages, formatDate, locale }: RenderContext,
): Html {
  const { type, validUntil, dueDate, replacedDocumentNumber } = document;
  const stamp = findStampLabel(document);
  return html`<h1>${terms.types[type]}</h1>
    <p class="number">${document.number}</p>
    ${renderMutedLines([
      `${messages.issuedOn[type]} ${formatDate(document.issueDate)}`,
      validUntil && `${terms.validUntil} ${formatDate(validUntil)}`,
      dueDate && `${messages.dueOn} ${formatDate(dueDate)}`,
      replacedDocumentNumber && messages.replaces(replacedDocumentNumber),
    ])}
    ${stamp && html`<p class="stamp">${getStatusName(stamp, type, locale.language)}</p>`}`;
}

export function renderSummary(printable: PrintableDocument, context: RenderContext): Html {
  const { document, client } = printable;
  const { label, amountCents } = getHeadlineAmount(printable, context);
  return html`<section class="summary">
    <div class="client">
      <h2>${context.messages.clientHeading[document.type]}</h2>
      <p class="client-name">${client?.name ?? MISSING_NAME}</p>
      ${client && renderPartyDetails(client, context)}
    </div>
    <div class="amount">
      <h2>${label}</h2>
      <p class="headline-amount">${context.formatMoney(amountCents, document.currency)}</p>
    </div>
  </section>`;
}

export function renderReceiptStatement(
  { document, client }: PrintableDocument,
  { messages, formatMoney, locale }: RenderContext,
): HtmlValue {
  if (document.type !== 'receipt') return null;
  const { totalCents, currency, simpleReceipt } = document;
  const description = simpleReceipt?.description.replace(/\.$/, '');
  const purpose = simpleReceipt
    ? description && html`, ${messages.inRespectOf}: <strong>${renderMultilineText(description)}</strong>`
    : `, ${messages.forItemsBelow}`;
  return html`<p class="statement">
    ${messages.receivedFrom} <strong>${client?.name ?? MISSING_NAME}</strong> ${messages.theSumOf}
    <strong>${formatMoney(totalCents, currency)}</strong>
    (${formatAmountInWords(totalCents, currency, locale.language)})${purpose}.
  </p>`;
}

function getHeadlineAmount(
  { document, payment }: PrintableDocument,
  { terms, messages }: RenderContext,
): { label: string; amountCents: number } {
  if (isUncancelledInvoice(document) && payment.balanceCents > 0) {
    return {
      label: payment.amountPaidCents > 0 ? messages.balanceDue : messages.amountDue,
      amountCents: payment.balanceCents,
    };
  }
  return {
    label: document.type === 'receipt' ? terms.amountReceived : terms.total,
    amountCents: document.totalCents,
  };
}

function findStampLabel({ status, replacedAt }: DocumentRecord): StatusLabel | undefined {
  if (replacedAt !== null) return 'replaced';
  return status === 'paid' || status === 'cancelled' ? status : undefined;
}
