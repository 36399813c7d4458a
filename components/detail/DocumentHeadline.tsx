import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Caption } from '@/components/ui/Caption';
import { Text } from '@/components/ui/Text';
import { useLocale, useMessages } from '@/context/locale';
import { countDaysBetween } from '@/domain/calendarDate';
import type { DocumentRecord } from '@/domain/documents/document';
import { getStatusLabel, isActive } from '@/domain/documents/status';
import { useToday } from '@/hooks/useToday';
import { detailMessages } from '@/i18n/messages/detail';
import { documentListMessages } from '@/i18n/messages/documents';
import { termMessages } from '@/i18n/messages/terms';
import { getStatusName } from '@/i18n/statusName';
import type { DocumentDetail } from '@/operations/documents/readDocument';
import { STATUS_TONES } from '@/theme/tones';

interface DocumentHeadlineProps {
  detail: DocumentDetail;
  /** Undefined when the status cannot be changed. */
  onChangeStatus: (() => void) | undefined;
}

export function DocumentHeadline({
  detail: { document, client, payment },
  onChangeStatus,
}: DocumentHeadlineProps): ReactElement {
  const { language } = useLocale();
  const terms = useMessages(termMessages);
  const messages = useMessages(detailMessages);
  const { noClient } = useMessages(documentListMessages);
  const today = useToday();
  const statusLabel = getStatusLabel(document, payment.balanceCents, today);
  const statusName = getStatusName(statusLabel, document.type, language);
  const countdown = describeCountdown(document, today, messages);

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <Pressable
          role="button"
          disabled={!client}
          onPress={() => router.navigate(`/client/${document.clientId}`)}
          className="min-h-12 flex-1 justify-center py-2 active:opacity-60"
        >
          <Text size="header" weight="semibold">
            {client?.name ?? noClient}
          </Text>
        </Pressable>
        <Pressable
          role="button"
          aria-label={`${terms.status}, ${statusName}`}
          disabled={!onChangeStatus}
          onPress={() => onChangeStatus?.()}
          className="min-h-12 min-w-12 justify-center active:opacity-60"
        >
          <Badge
            label={statusName}
            tone={STATUS_TONES[statusLabel]}
            hasChevron={onChangeStatus !== undefined}
          />
        </Pressable>
      </View>
      <View
        className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3"
        style={{ pointerEvents: 'none' }}
      >
        <Amount
          size="largeAmount"
          weight="bold"
          amountCents={document.totalCents}
          currency={document.currency}
        />
        {countdown && (
          <Caption color={statusLabel === 'overdue' ? 'danger' : 'textMuted'}>{countdown}</Caption>
        )}
      </View>
    </View>
  );
}

function describeCountdown(
  document: DocumentRecord,
  today: string,
  messages: typeof detailMessages.en,
): string | undefined {
  const deadline = document.validUntil ?? document.dueDate;
  const isWaiting = isActive(document) && (document.status === 'sent' || document.status === 'expired');
  if (!deadline || !isWaiting) return undefined;

  const isQuote = document.type === 'quote';
  const dayCount = countDaysBetween(today, deadline);
  if (dayCount > 0) return isQuote ? messages.validFor(dayCount) : messages.dueIn(dayCount);
  if (dayCount < 0) return isQuote ? messages.expiredAgo(-dayCount) : messages.overdueBy(-dayCount);
  return isQuote ? messages.validToday : messages.dueToday;
}
