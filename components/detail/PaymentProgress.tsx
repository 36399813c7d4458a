import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/cards/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useMessages } from '@/context/locale';
import { scaleHalfUp } from '@/domain/money/money';
import { paymentMessages } from '@/i18n/messages/payment';
import type { DocumentDetail } from '@/operations/documents/readDocument';

export function PaymentProgress({ detail: { document, payment } }: { detail: DocumentDetail }): ReactElement {
  const messages = useMessages(paymentMessages);
  const { amountPaidCents, balanceCents } = payment;
  return (
    <Card>
      <View className="gap-2.5 p-3.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <View accessible className="max-w-full">
            <Caption>{messages.paid}</Caption>
            <Amount amountCents={amountPaidCents} currency={document.currency} color="success" />
          </View>
          <View accessible className="max-w-full items-end">
            <Caption>{messages.remaining}</Caption>
            <Amount amountCents={balanceCents} currency={document.currency} />
          </View>
        </View>
        <ProgressBar
          label={messages.paid}
          percent={scaleHalfUp(100, amountPaidCents, amountPaidCents + balanceCents)}
        />
      </View>
    </Card>
  );
}
