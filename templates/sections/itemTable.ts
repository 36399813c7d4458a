import type { LineItem, PrintableDocument } from '@/domain/documents/document';

import { html, type Html, type HtmlValue } from '../html';
import { renderMultilineText } from '../page';
import type { RenderContext } from '../renderContext';

const DENSE_TABLE_THRESHOLD = 10;

export function renderItemTable({ document }: PrintableDocument, context: RenderContext): HtmlValue {
  const { items, currency } = document;
  if (items.length === 0) return null;
  const { terms, messages, formatMoney, formatQuantity, formatPercent } = context;
  const hasTax = items.some((item) => item.taxRate !== null);

  function renderRow(item: LineItem): Html {
    const [firstLine, ...otherLines] = item.description.split(/\r?\n/);
    return html`<tr>
      <td>
        ${firstLine}
        ${otherLines.length > 0 && html`<p class="muted">${renderMultilineText(otherLines.join('\n'))}</p>`}
      </td>
      <td><p class="wrapping">${formatQuantity(item.quantityThousandths, item.unit)}</p></td>
      <td class="amount">${formatMoney(item.unitPriceCents, currency)}</td>
      ${hasTax && html`<td class="amount">${item.taxRate ? formatPercent(item.taxRate.percentThousandths) : '–'}</td>`}
      <td class="amount"><strong>${formatMoney(item.lineTotalCents, currency)}</strong></td>
    </tr>`;
  }

  return html`<table class="items ${items.length > DENSE_TABLE_THRESHOLD && 'dense'}">
    <thead>
      <tr>
        <th>${terms.description}</th>
        <th class="amount">${messages.quantity}</th>
        <th class="amount">${terms.unitPrice}</th>
        ${hasTax && html`<th class="amount">${terms.tax}</th>`}
        <th class="amount">${terms.amount}</th>
      </tr>
    </thead>
    <tbody>
      ${items.map(renderRow)}
    </tbody>
  </table>`;
}
