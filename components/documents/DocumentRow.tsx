import { memo, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Caption } from '@/components/ui/Caption';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useFormatter, useLocale, useMessages } from '@/context/locale';
import type { DocumentListEntry } from '@/domain/documents/documentFilter';
import { getStatusLabel } from '@/domain/documents/status';
import { openDocument } from '@/hooks/navigation';
import { useToday } from '@/hooks/useToday';
import { documentListMessages } from '@/i18n/messages/documents';
import { termMessages } from '@/i18n/messages/terms';
import { getStatusName } from '@/i18n/statusName';
import { TYPE_ICONS } from '@/theme/icons';
import { STATUS_TONES } from '@/theme/tones';

// Below this, the amount moves to its own line.
const MIN_TITLE_WIDTH = 80;
const MIN_WIDTH_FOR_TYPE_NAME = 375;

export interface DocumentRowOptions {
  /** For a list of one client's documents, where the name would only repeat. */
  showsDescription?: boolean;
  showsBalance?: boolean;
}

export const DocumentRow = memo(function DocumentRow({
  entry,
  showsDescription = false,
  showsBalance = false,
}: DocumentRowOptions & { entry: DocumentListEntry }): ReactElement {
  const { language } = useLocale();
  const terms = useMessages(termMessages);
  const messages = useMessages(documentListMessages);
  const { formatDate, formatMoney } = useFormatter();
  const statusLabel = getStatusLabel(entry, entry.balanceCents, useToday());
  const statusName = getStatusName(statusLabel, entry.type, language);

  const title = showsDescription
    ? entry.description || terms.types[entry.type]
    : (entry.clientName ?? messages.noClient);
  const name = `${terms.types[entry.type]} ${entry.number}`;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TYPE_NAME;
  const date = formatDate(entry.issueDate, 'short');
  const amountCents = showsBalance ? entry.balanceCents : entry.totalCents;

  return (
    <Pressable
      role="button"
      aria-label={[title, name, date, formatMoney(amountCents, entry.currency), statusName].join(', ')}
      onPress={() => openDocument(entry.id)}
      className="flex-row items-center gap-3 px-3.5 py-3 active:bg-surfaceMuted"
    >
      <IconTile {...TYPE_ICONS[entry.type]} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap gap-x-3">
          <Text
            weight="semibold"
            numberOfLines={1}
            className="flex-1"
            style={{ minWidth: MIN_TITLE_WIDTH * fontScale }}
          >
            {title}
          </Text>
          <Amount amountCents={amountCents} currency={entry.currency} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Caption className="min-w-24 flex-1">{`${isNarrow ? entry.number : name} · ${date.replaceAll(' ', '\u00A0')}`}</Caption>
          <Badge label={statusName} tone={STATUS_TONES[statusLabel]} />
        </View>
      </View>
    </Pressable>
  );
});
