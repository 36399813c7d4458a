import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { useFormatter, useMessages } from '@/context/locale';
import type { DocumentType } from '@/domain/documents/document';
import type { CurrencySum, Figure } from '@/domain/documents/documentFilter';
import { openFigure, type FigureFilter } from '@/hooks/navigation';
import { termMessages } from '@/i18n/messages/terms';
import { SHADOWS } from '@/theme/colors';
import { MAX_COLUMN_WIDTH, SCREEN_PADDING, SECTION_GAP } from '@/theme/layout';

const FIGURE_TYPES: Record<Figure, DocumentType> = {
  quoted: 'quote',
  accepted: 'quote',
  invoiced: 'invoice',
  open: 'invoice',
  received: 'receipt',
};

interface FigureCardProps {
  filter: FigureFilter;
  sums: CurrencySum[];
  /** Replaces the figure's name. */
  title?: string;
  /** Follows the document count. */
  captionSuffix?: string | false;
  isSuffixHighlighted?: boolean;
  isProminent?: boolean;
}

/** A sum that opens the list of its documents. */
export function FigureCard({
  filter,
  sums,
  title,
  captionSuffix,
  isSuffixHighlighted = false,
  isProminent = false,
}: FigureCardProps): ReactElement {
  const terms = useMessages(termMessages);
  const { formatMoney } = useFormatter();
  const columnWidth = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - 2 * SCREEN_PADDING;
  const minWidth = Math.floor((columnWidth - SECTION_GAP) / 2);
  const name = title ?? terms.figures[filter.figure];
  const documentCount = sums.reduce((count, sum) => count + sum.documentCount, 0);
  const countText = terms.typeCounts[FIGURE_TYPES[filter.figure]](documentCount);
  const amountTexts = sums.map((sum) => formatMoney(sum.amountCents, sum.currency));
  const captionColor = isProminent ? 'onBanner' : 'textMuted';

  return (
    <Pressable
      role="button"
      aria-label={[name, ...amountTexts, countText, captionSuffix].filter(Boolean).join(', ')}
      onPress={() => openFigure(filter)}
      className={`max-w-full grow gap-0.5 rounded-card p-3.5 active:opacity-70 ${isProminent ? 'w-full bg-banner' : 'bg-surface'}`}
      style={{ minWidth, boxShadow: SHADOWS.card }}
    >
      <View className="flex-row items-center justify-between">
        <Caption color={captionColor} className="shrink">
          {name}
        </Caption>
        <Icon name="chevron-forward" size={15} color={captionColor} />
      </View>
      {sums.map(({ currency, amountCents }) => (
        <Amount
          key={currency}
          amountCents={amountCents}
          currency={currency}
          weight="bold"
          size={isProminent ? 'tabTitle' : 'title'}
          color={isProminent ? 'onBanner' : 'text'}
        />
      ))}
      <Caption color={captionColor}>
        {captionSuffix ? `${countText} · ` : countText}
        {isSuffixHighlighted ? (
          <Caption weight="semibold" color="danger">
            {captionSuffix}
          </Caption>
        ) : (
          captionSuffix
        )}
      </Caption>
    </Pressable>
  );
}
