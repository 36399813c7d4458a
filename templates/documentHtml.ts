import type { PrintableDocument } from '@/domain/documents/document';

import type { ImageSources } from './html';
import { renderHeader, renderPage } from './page';
import { createRenderContext } from './renderContext';
import { renderPaymentAndJobDetails, renderLegalNotice, renderNotes, renderPhotos } from './sections/details';
import { renderHeading, renderReceiptStatement, renderSummary } from './sections/introduction';
import { renderItemTable } from './sections/itemTable';
import { renderPaymentRequest } from './sections/paymentRequest';
import { renderSignatures } from './sections/signatures';
import { renderTotals } from './sections/totals';

// In page order. A section renders nothing when the document has nothing for it.
const SECTION_RENDERERS = [
  renderSummary,
  renderReceiptStatement,
  renderItemTable,
  renderTotals,
  renderPaymentAndJobDetails,
  renderPaymentRequest,
  renderNotes,
  renderSignatures,
  renderLegalNotice,
  renderPhotos,
];

/** The one template for every document type, in the preview and the PDF. */
export function renderDocumentHtml(printable: PrintableDocument, images: ImageSources): string {
  const { document, issuer, presentation } = printable;
  const context = createRenderContext(presentation.locale, images);
  return renderPage(`${context.terms.types[document.type]} ${document.number}`, presentation, [
    renderHeader(issuer, renderHeading(printable, context), context),
    SECTION_RENDERERS.map((renderSection) => renderSection(printable, context)),
  ]);
}
