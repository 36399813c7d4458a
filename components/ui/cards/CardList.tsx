import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { SCREEN_PADDING } from '@/theme/layout';

import { CardSegment } from './CardSegment';

// The default mounts twice as many rows as a phone shows, which slows startup.
const DRAW_DISTANCE_POINTS = 100;

interface CardListProps<Row> {
  rows: Row[];
  loadNextPage?: () => void;
  /** The list returns to its top when this changes, as it does for a new search. */
  queryKey?: unknown;
  renderRow: (row: Row) => ReactElement;
  /** Consecutive rows with the same key share a card under that key's title. */
  sections?: { getKey: (row: Row) => string; formatTitle: (key: string) => string };
  header?: ReactNode;
  emptyState?: ReactElement | null;
  /** The height that floating controls cover above the bottom safe area. */
  bottomClearance?: number;
}

/** A virtualized list that looks like cards. */
export function CardList<Row extends { id: string }>(props: CardListProps<Row>): ReactElement {
  const {
    rows,
    loadNextPage,
    queryKey,
    renderRow,
    sections,
    header,
    emptyState,
    bottomClearance = 0,
  } = props;
  const paddingBottom = useSafeAreaInsets().bottom + bottomClearance + SCREEN_PADDING;
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [queryKey]);

  function getSectionKey(index: number): string | undefined {
    const row = rows[index];
    return row && (sections?.getKey(row) ?? '');
  }

  function renderItem({ item, index }: { item: Row; index: number }): ReactElement {
    const sectionKey = getSectionKey(index);
    const isFirst = sectionKey !== getSectionKey(index - 1);
    return (
      <>
        {isFirst && sections ? (
          <View className={index === 0 ? 'pb-3' : 'py-3'}>
            <SectionTitle title={sections.formatTitle(sections.getKey(item))} />
          </View>
        ) : null}
        <CardSegment isFirst={isFirst} isLast={sectionKey !== getSectionKey(index + 1)}>
          {renderRow(item)}
        </CardSegment>
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE_POINTS}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // It would hold the old first row in place, and so hide a new row above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
    />
  );
}
