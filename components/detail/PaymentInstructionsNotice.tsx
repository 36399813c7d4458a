import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MenuCard } from '@/components/ui/cards/MenuCard';
import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/context/locale';
import { buildPaymentRequest } from '@/domain/payments/paymentRequest';
import { useSettings } from '@/hooks/queries/useStoredData';
import { paymentMessages } from '@/i18n/messages/payment';
import type { DocumentDetail } from '@/operations/documents/readDocument';

/** Says how an unpaid invoice without payment instructions can get them. */
export function PaymentInstructionsNotice({ detail }: { detail: DocumentDetail }): ReactElement | null {
  const messages = useMessages(paymentMessages);
  const { paymentInstructions } = useSettings();
  const { document, presentation } = detail;
  if (document.type !== 'invoice' || buildPaymentRequest(detail)) return null;

  if (document.status === 'draft') {
    return (
      <MenuCard
        options={[
          {
            label: messages.settingsTitle,
            hint: messages.setupHint,
            icon: 'qr-code-outline',
            tone: 'info',
            onPress: () => router.navigate('/settings/payment'),
          },
        ]}
      />
    );
  }
  const currentRequest = buildPaymentRequest({
    ...detail,
    presentation: { ...presentation, paymentInstructions },
  });
  return currentRequest && <Notice tone="info" icon="qr-code-outline" text={messages.reissueHint} />;
}
