import { unparse } from 'papaparse';

import { getStatusLabel } from '@/domain/documents/status';
import { formatNumberInput, getMoneyRule } from '@/domain/forms/numberInput';
import { isTaxedSale, type Report, type ReportEntry } from '@/domain/report';
import { reportMessages } from '@/i18n/messages/report';
import { getStatusName } from '@/i18n/statusName';

import { createRenderContext } from './renderContext';

// Excel reads a file without it in the system's legacy encoding, which breaks accents.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a formula in a cell with line breaks.
const FORMULA_START = /^[=+\-@\t\r]/;

/** One row per active document. Dates are ISO 8601, which spreadsheets read alike in every locale. */
export function renderReportCsv({ entries, presentation, createdDate }: Report): string {
  const { language, decimalSeparator } = presentation.locale;
  const { terms, messages: pdfMessages } = createRenderContext(presentation.locale);
  const messages = reportMessages[language];
  const formatAmount = (amountCents: number, currency: string): string =>
    formatNumberInput(amountCents, getMoneyRule(currency, decimalSeparator));

  const columns: [heading: string, getCell: (entry: ReportEntry) => string | null][] = [
    [messages.type, (entry) => terms.types[entry.type]],
    [messages.number, (entry) => escapeNumericText(entry.number)],
    [
      terms.status,
      (entry) => getStatusName(getStatusLabel(entry, entry.balanceCents, createdDate), entry.type, language),
    ],
    [terms.issueDate, (entry) => entry.issueDate],
    [terms.dueDate, (entry) => entry.dueDate],
    [terms.paidDate, (entry) => entry.paidDate],
    [terms.client, (entry) => entry.clientName],
    [terms.taxId, (entry) => escapeNumericText(entry.clientTaxId)],
    [messages.currency, (entry) => entry.currency],
    [
      messages.net,
      (entry) =>
        isTaxedSale(entry) ? formatAmount(entry.totalCents - entry.taxCents, entry.currency) : null,
    ],
    [terms.tax, (entry) => (isTaxedSale(entry) ? formatAmount(entry.taxCents, entry.currency) : null)],
    [terms.total, (entry) => formatAmount(entry.totalCents, entry.currency)],
    [
      messages.balance,
      (entry) => (entry.type === 'invoice' ? formatAmount(entry.balanceCents, entry.currency) : null),
    ],
    [terms.paymentMethod, (entry) => entry.paymentMethod && terms.paymentMethods[entry.paymentMethod]],
    [pdfMessages.refersTo, (entry) => escapeNumericText(entry.sourceDocumentNumber ?? '')],
  ];

  const rows = [
    columns.map(([heading]) => heading),
    ...entries.map((entry) => columns.map(([, getCell]) => getCell(entry))),
  ];
  return (
    BYTE_ORDER_MARK +
    unparse(rows, { delimiter: decimalSeparator === ',' ? ';' : ',', escapeFormulae: FORMULA_START })
  );
}

/** A spreadsheet would read 01234567890 as a number and 2027-0003 as a date; the apostrophe keeps them text. */
function escapeNumericText(identifier: string): string {
  return /^\d+([-/.E]\d+)?$/i.test(identifier) ? `'${identifier}` : identifier;
}
