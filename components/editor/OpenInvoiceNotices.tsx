import { useCallback, useState, type ReactElement } from 'react';

import { PaymentSheet, type PaymentFormRequest } from '@/components/payments/PaymentSheet';
import { Notice } from '@/components/ui/Notice';
import { useFormatter, useMessages } from '@/context/locale';
import type { DocumentListEntry } from '@/domain/documents/documentFilter';
import { calculateDraftTotals } from '@/domain/forms/editorDraft';
import { useDraftField, useEditorStore } from '@/hooks/editor/useEditorState';
import { useQuery } from '@/hooks/queries/useQuery';
import { useSheet } from '@/hooks/useSheet';
import { editorMessages } from '@/i18n/messages/editor';
import { findEditorClient } from '@/operations/clients';
import { getToday } from '@/operations/clock';
import type { Services } from '@/operations/services';

const MAX_NOTICE_COUNT = 3;

/** A receipt written from blank would leave the invoice open, so the editor offers to pay the invoice instead. */
export function OpenInvoiceNotices({
  onPaymentRecorded,
}: {
  onPaymentRecorded: (receiptId: string) => void;
}): ReactElement {
  const store = useEditorStore();
  const messages = useMessages(editorMessages);
  const { formatMoney } = useFormatter();
  const [client] = useDraftField('client');
  const paymentSheet = useSheet();
  const [request, setRequest] = useState<PaymentFormRequest>();

  const invoices = useQuery(
    useCallback(
      (services: Services) => {
        const storedClient = client && findEditorClient(services, client);
        if (!storedClient) return [];
        return services.repository.listDocuments(
          { clientId: storedClient.id, figure: 'open' },
          getToday(services),
          { limit: MAX_NOTICE_COUNT },
        );
      },
      [client],
    ),
  );

  function openPaymentSheet(invoice: DocumentListEntry): void {
    const { draft } = store.getState();
    const enteredCents = draft.currency === invoice.currency ? calculateDraftTotals(draft).totalCents : 0;
    const notes = `${draft.simpleDescription}\n${draft.notes}`.trim();
    setRequest({
      document: invoice,
      extras: { ...(notes !== '' && { notes }), ...(draft.photos.length > 0 && { photos: draft.photos }) },
      needsNewSignature: draft.newSignaturePath !== null,
      amountCents: enteredCents || undefined,
      paidDate: draft.paidDate,
      paymentMethod: draft.paymentMethod,
    });
    paymentSheet.open();
  }

  return (
    <>
      {invoices.map((invoice) => (
        <Notice
          key={invoice.id}
          tone="info"
          icon="document-text-outline"
          text={messages.openInvoice(invoice.number, formatMoney(invoice.balanceCents, invoice.currency))}
          actions={[
            { label: messages.recordOnInvoice(invoice.number), onPress: () => openPaymentSheet(invoice) },
          ]}
        />
      ))}
      <PaymentSheet sheet={paymentSheet} request={request} onRecorded={onPaymentRecorded} />
    </>
  );
}
