import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Caption } from '@/components/ui/Caption';
import { useFormatter, useMessages } from '@/context/locale';
import { openFigure } from '@/hooks/navigation';
import { useQuery } from '@/hooks/queries/useQuery';
import { documentListMessages } from '@/i18n/messages/documents';
import { getReceivables } from '@/operations/summary';

export function ReceivablesBanner(): ReactElement {
  const messages = useMessages(documentListMessages);
  const { formatMoney } = useFormatter();
  const { openSums, overdueCount, waitingQuoteCount } = useQuery(getReceivables);
  const overdueText = overdueCount > 0 && messages.overdueCount(overdueCount);
  const waitingText = waitingQuoteCount > 0 && messages.waitingCount(waitingQuoteCount);
  const amountTexts = openSums.map((sum) => formatMoney(sum.amountCents, sum.currency));

  return (
    <Pressable
      role="button"
      aria-label={[messages.toReceive, ...amountTexts, overdueText, waitingText].filter(Boolean).join(', ')}
      onPress={() => openFigure({ figure: 'open' })}
      className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 rounded-card bg-banner px-4 py-3.5 active:opacity-80"
    >
      <View className="max-w-full">
        <Caption color="onBanner">{messages.toReceive}</Caption>
        {openSums.map(({ currency, amountCents }) => (
          <Amount
            key={currency}
            amountCents={amountCents}
            currency={currency}
            size="largeAmount"
            weight="bold"
            color="onBanner"
          />
        ))}
      </View>
      <View className="min-w-20 flex-1 items-end gap-1">
        {overdueText && <Badge label={overdueText} tone="danger" />}
        {waitingText && (
          <Caption color="onBanner" className="text-right">
            {waitingText}
          </Caption>
        )}
      </View>
    </Pressable>
  );
}
