import type { Photo, PrintableDocument } from '@/domain/documents/document';
import { formatAddressLine } from '@/i18n/address';

import { splitIntoChunks } from '../chunks';
import { html, renderImage, type Html, type HtmlValue } from '../html';
import { renderMultilineText } from '../page';
import type { RenderContext } from '../renderContext';

const PHOTOS_PER_ROW = 2;

/** A receipt's payment details and the job details. */
export function renderPaymentAndJobDetails(
  { document }: PrintableDocument,
  context: RenderContext,
): HtmlValue {
  const { terms, messages, formatDate, formatMoney, locale } = context;
  const { paymentMethod, paidDate, balanceAfterCents, jobDetails } = document;
  const details: [label: string, value: string | null | undefined][] = [
    [terms.paymentMethod, paymentMethod && terms.paymentMethods[paymentMethod]],
    [terms.paidDate, paidDate && formatDate(paidDate)],
    [messages.refersTo, document.sourceDocumentNumber],
    [
      messages.balanceAfter,
      balanceAfterCents === null ? null : formatMoney(balanceAfterCents, document.currency),
    ],
    [terms.jobAddress, jobDetails && formatAddressLine(jobDetails.address, locale)],
    [terms.startDate, jobDetails?.startDate && formatDate(jobDetails.startDate)],
    [terms.endDate, jobDetails?.endDate && formatDate(jobDetails.endDate)],
    [terms.paymentTerms, jobDetails?.paymentTerms],
    [terms.warranty, jobDetails?.warranty],
  ];
  const blocks = details.flatMap(([label, value]) => (value ? [renderLabelledText(label, value)] : []));
  return blocks.length > 0 && html`<section class="details">${blocks}</section>`;
}

export function renderNotes({ document }: PrintableDocument, { terms }: RenderContext): HtmlValue {
  return (
    document.notes &&
    html`<section class="notes">${renderLabelledText(terms.notes, document.notes)}</section>`
  );
}

export function renderLegalNotice({ issuer }: PrintableDocument, { messages }: RenderContext): HtmlValue {
  return (
    issuer.address.country === 'BR' && html`<p class="legal-notice muted">${messages.notaFiscalNotice}</p>`
  );
}

/** Each row is its own block, because WebKit keeps only blocks whole across a page break. */
export function renderPhotos(
  { document: { photos } }: PrintableDocument,
  { terms, images }: RenderContext,
): HtmlValue {
  const renderPhoto = ({ path, caption }: Photo): Html =>
    html`<figure>
      ${renderImage(images, path, 'photo')}
      <figcaption class="muted">${caption}</figcaption>
    </figure>`;

  return splitIntoChunks(photos, PHOTOS_PER_ROW).map(
    (rowPhotos, rowIndex) =>
      html`<section class="photo-row">
        ${rowIndex === 0 && html`<h2>${terms.photos}</h2>`} ${rowPhotos.map(renderPhoto)}
      </section>`,
  );
}

function renderLabelledText(label: string, text: string): Html {
  return html`<div>
    <h2>${label}</h2>
    <p>${renderMultilineText(text)}</p>
  </div>`;
}
