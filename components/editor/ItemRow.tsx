import { memo, useMemo, useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Amount } from '@/components/ui/Amount';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter, useMessages } from '@/context/locale';
import type { EditorItem } from '@/domain/forms/editorDraft';
import { calculateLineTotal } from '@/domain/money/money';
import { editorMessages } from '@/i18n/messages/editor';
import { SHADOWS } from '@/theme/colors';

export interface ItemDrag {
  sourceIndex: number;
  targetIndex: number;
}

interface ItemRowProps {
  item: EditorItem;
  index: number;
  currency: string;
  rowHeight: number;
  /** How far the row moves aside for a dragged row. */
  displacement: number;
  onMeasure: ((height: number) => void) | undefined;
  onEdit: (item: EditorItem) => void;
  onDrag: (drag: ItemDrag | null) => void;
  onMove: (sourceIndex: number, targetIndex: number) => void;
}

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;

/** No text wraps, so every row has the same height at any text size. */
export const ItemRow = memo(function ItemRow({
  item,
  index,
  currency,
  rowHeight,
  displacement,
  onMeasure,
  onEdit,
  onDrag,
  onMove,
}: ItemRowProps): ReactElement {
  const messages = useMessages(editorMessages);
  const { formatMoney, formatQuantity, formatPercent } = useFormatter();
  const hasLargeText = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const [dragOffset, setDragOffset] = useState<number | null>(null);

  const dragGesture = useMemo(() => {
    const getTargetIndex = (offset: number): number => index + Math.round(offset / rowHeight);
    // With this minDistance the pan activates before the scroll view does.
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onUpdate(({ translationY }) => {
        setDragOffset(translationY);
        onDrag({ sourceIndex: index, targetIndex: getTargetIndex(translationY) });
      })
      .onFinalize(({ translationY }, didComplete) => {
        setDragOffset(null);
        onDrag(null);
        if (didComplete) onMove(index, getTargetIndex(translationY));
      });
  }, [index, rowHeight, onDrag, onMove]);

  const priceText = `${formatQuantity(item.quantityThousandths, item.unit)} × ${formatMoney(item.unitPriceCents, currency)}`;
  const caption = item.taxRate
    ? `${priceText} · ${formatPercent(item.taxRate.percentThousandths)}`
    : priceText;
  const translateY = dragOffset ?? displacement;
  const lineTotalCents = calculateLineTotal(item);

  return (
    <View
      collapsable={false}
      className="flex-row border-b border-border bg-surface"
      style={[
        translateY !== 0 && { transform: [{ translateY }] },
        dragOffset !== null && { zIndex: 1, boxShadow: SHADOWS.floating },
      ]}
      // A row on a covered screen reports a height of 0.
      onLayout={onMeasure && ((event) => onMeasure(event.nativeEvent.layout.height || rowHeight))}
    >
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          collapsable={false}
          accessibilityRole="adjustable"
          aria-label={messages.reorder(item.description)}
          accessibilityActions={[
            { name: 'increment', label: messages.moveUp },
            { name: 'decrement', label: messages.moveDown },
          ]}
          onAccessibilityAction={(event) =>
            onMove(index, index + (event.nativeEvent.actionName === 'increment' ? -1 : 1))
          }
          className="w-12 items-center justify-center"
        >
          <Icon name="reorder-two-outline" color="textMuted" />
        </View>
      </GestureDetector>
      <Pressable
        role="button"
        aria-label={`${item.description}, ${caption}, ${formatMoney(lineTotalCents, currency)}`}
        onPress={() => onEdit(item)}
        className={`min-h-[61px] flex-1 py-2 pr-3.5 active:opacity-60 ${hasLargeText ? '' : 'flex-row items-center gap-3'}`}
      >
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {item.description}
          </Text>
          <Caption numberOfLines={1} adjustsFontSizeToFit>
            {caption}
          </Caption>
        </View>
        <Amount amountCents={lineTotalCents} currency={currency} />
      </Pressable>
    </View>
  );
});
