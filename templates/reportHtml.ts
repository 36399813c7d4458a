import type { DocumentType } from '@/domain/documents/document';
import { FIGURES } from '@/domain/documents/documentFilter';
import { sumCents } from '@/domain/money/money';
import { isTaxedSale, type CurrencyFigures, type Report, type ReportEntry } from '@/domain/report';
import { PAYMENT_METHODS } from '@/domain/settings';
import { reportMessages } from '@/i18n/messages/report';

import { html, type Html, type HtmlValue, type ImageSources } from './html';
import { renderHeader, renderMutedLines, renderPage } from './page';
import { createRenderContext, type RenderContext } from './renderContext';

interface Table {
  title: string;
  headings: string[];
  /** The columns after these hold numbers. */
  textColumnCount: number;
  rows: string[][];
}

export function renderReportHtml(report: Report, images: ImageSources): string {
  const { period, presentation } = report;
  const context = createRenderContext(presentation.locale, images);
  const messages = reportMessages[presentation.locale.language];
  const periodText = context.formatPeriod(period);
  const heading = html`<h1>${messages.title}</h1>
    <p class="number">${periodText}</p>
    ${renderMutedLines([`${messages.createdOn} ${context.formatDate(report.createdDate)}`])}`;

  const tables = report.currencyFigures.flatMap((figures) =>
    buildTables(
      figures,
      report.entries.filter((entry) => entry.currency === figures.currency),
      context,
    ),
  );
  return renderPage(`${messages.title} ${periodText}`, presentation, [
    renderHeader(report.issuer, heading, context),
    tables.map((table) => renderTable(table, messages.noneInPeriod)),
    renderMutedLines([messages.scope]),
  ]);
}

function buildTables(
  { currency, figures }: CurrencyFigures,
  entries: ReportEntry[],
  context: RenderContext,
): Table[] {
  const { terms, formatInteger, formatDate } = context;
  const messages = reportMessages[context.locale.language];
  const formatAmount = (amountCents: number): string => context.formatMoney(amountCents, currency);
  const buildSumRows = (label: string, amounts: number[]): string[][] =>
    amounts.length > 0 ? [[label, formatInteger(amounts.length), formatAmount(sumCents(amounts))]] : [];
  const listTaxAmounts = (type: DocumentType): number[] =>
    entries
      .filter((entry) => entry.type === type && isTaxedSale(entry) && entry.taxCents > 0)
      .map((entry) => entry.taxCents);

  return [
    {
      title: `${messages.totals} · ${currency}`,
      headings: [terms.description, messages.documents, terms.amount],
      textColumnCount: 1,
      rows: [
        ...FIGURES.map((figure) => [
          terms.figures[figure],
          formatInteger(figures[figure].documentCount),
          formatAmount(figures[figure].amountCents),
        ]),
        ...buildSumRows(messages.taxInvoiced, listTaxAmounts('invoice')),
        ...buildSumRows(messages.taxOnReceipts, listTaxAmounts('receipt')),
      ],
    },
    {
      title: `${messages.receiptsByMethod} · ${currency}`,
      headings: [terms.paymentMethod, terms.pluralTypes.receipt, terms.amount],
      textColumnCount: 1,
      rows: PAYMENT_METHODS.flatMap((method) => {
        const receipts = entries.filter((entry) => entry.paymentMethod === method);
        return buildSumRows(
          terms.paymentMethods[method],
          receipts.map((receipt) => receipt.totalCents),
        );
      }),
    },
    {
      title: `${messages.openInvoices} · ${currency}`,
      headings: [messages.number, terms.client, terms.dueDate, terms.total, messages.balance],
      textColumnCount: 2,
      rows: entries
        .filter((entry) => entry.balanceCents > 0)
        .map(({ number, clientName, dueDate, totalCents, balanceCents }) => [
          number,
          clientName ?? '',
          dueDate ? formatDate(dueDate) : '',
          formatAmount(totalCents),
          formatAmount(balanceCents),
        ]),
    },
  ];
}

function renderTable({ title, headings, textColumnCount, rows }: Table, emptyText: string): HtmlValue {
  const getCellClass = (columnIndex: number): string => (columnIndex < textColumnCount ? 'text' : 'amount');
  const renderRow = (cells: string[]): Html =>
    html`<tr>
      ${cells.map((cell, index) => html`<td class="${getCellClass(index)}">${cell}</td>`)}
    </tr>`;
  const table = html`<table class="dense">
    <thead>
      <tr>
        ${headings.map((heading, index) => html`<th class="${getCellClass(index)}">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
  return html`<section class="report-table">
    <h3>${title}</h3>
    ${rows.length > 0 ? table : renderMutedLines([emptyText])}
  </section>`;
}
