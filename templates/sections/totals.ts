import type { PrintableDocument } from '@/domain/documents/document';
import { isUncancelledInvoice } from '@/domain/documents/documentGroup';
import { calculateCategorySubtotals, calculateDocumentTotals } from '@/domain/documents/totals';

import { html, type Html, type HtmlValue } from '../html';
import type { RenderContext } from '../renderContext';

export function renderTotals({ document, payment }: PrintableDocument, context: RenderContext): HtmlValue {
  if (document.simpleReceipt) return null;
  const { terms, messages, formatPercent, formatTaxRate } = context;
  const { subtotalCents, discountCents, taxLines, totalCents } = calculateDocumentTotals(document);
  const formatAmount = (amountCents: number): string => context.formatMoney(amountCents, document.currency);

  const categoryRows = calculateCategorySubtotals(document.items).map(
    ({ category, subtotalCents: amountCents }) =>
      renderRow(
        category ? terms.categories[category] : messages.otherItems,
        formatAmount(amountCents),
        'muted',
      ),
  );
  const taxRows = taxLines.map(({ taxRate, baseCents, taxCents }) => {
    const label = messages.taxOnBase(formatTaxRate(taxRate), formatAmount(baseCents));
    return document.pricesIncludeTax
      ? renderRow(terms.includedTax(label), formatAmount(taxCents), 'muted')
      : renderRow(label, formatAmount(taxCents));
  });
  const addedTaxRows = document.pricesIncludeTax ? [] : taxRows;
  const discountLabel =
    document.discountType === 'percent'
      ? `${terms.discount} (${formatPercent(document.discountValue)})`
      : terms.discount;
  const hasPayments = isUncancelledInvoice(document) && payment.amountPaidCents > 0;

  const rows = [
    categoryRows,
    (discountCents > 0 || addedTaxRows.length > 0) && renderRow(terms.subtotal, formatAmount(subtotalCents)),
    discountCents > 0 && renderRow(discountLabel, `−${formatAmount(discountCents)}`),
    addedTaxRows,
    renderRow(terms.total, formatAmount(totalCents), 'total'),
    document.pricesIncludeTax && taxRows,
    hasPayments && renderRow(messages.amountPaid, `−${formatAmount(payment.amountPaidCents)}`),
    hasPayments && renderRow(messages.balanceDue, formatAmount(payment.balanceCents), 'total'),
  ];
  return html`<section class="totals">${rows}</section>`;
}

function renderRow(label: string, amount: string, className: 'addend' | 'muted' | 'total' = 'addend'): Html {
  return html`<p class="${className}"><span>${label}</span> <span class="amount">${amount}</span></p>`;
}
