import type { PrintableDocument } from '@/domain/documents/document';
import { buildPaymentRequest } from '@/domain/payments/paymentRequest';
import { reminderMessages } from '@/i18n/messages/reminder';

import { createRenderContext } from './renderContext';
import { formatPaymentDetails } from './sections/paymentRequest';

/** A message about an unpaid invoice or a waiting quote, in the document's language. */
export function renderReminderText(
  printable: PrintableDocument,
  today: string,
): { subject: string; body: string } {
  const { document, issuer, client, presentation, payment } = printable;
  const context = createRenderContext(presentation.locale);
  const messages = reminderMessages[presentation.locale.language];

  const deadline = document.dueDate ?? document.validUntil ?? document.issueDate;
  const invoiceMessage = deadline < today ? messages.invoiceOverdue : messages.invoiceDue;
  const formatRequest = document.type === 'quote' ? messages.quoteWaiting : invoiceMessage;
  const request = buildPaymentRequest(printable);

  const paragraphs = [
    client && messages.greeting(client.name),
    formatRequest({
      number: document.number,
      amount: context.formatMoney(payment.balanceCents, document.currency),
      date: context.formatDate(deadline),
    }),
    request && `${context.messages.howToPay}:\n${formatPaymentDetails(request, context)}`,
    `${messages.closing}\n${issuer.name}`,
  ];
  return {
    subject: `${context.terms.types[document.type]} ${document.number} · ${issuer.name}`,
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}
