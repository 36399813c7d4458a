import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { EditorItem } from '@/domain/forms/editorDraft';
import { useDraftField, useEditorState } from '@/hooks/editor/useEditorState';
import { useVisibleRowRange } from '@/hooks/useVisibleRowRange';

import { ItemRow, type ItemDrag } from './ItemRow';

const INITIAL_ROW_HEIGHT = 62;

/** Mounts only the rows near the viewport; padding stands in for the others. */
export const SortableItemList = memo(function SortableItemList({
  onEdit,
}: {
  onEdit: (item: EditorItem) => void;
}): ReactElement {
  const [items] = useDraftField('items');
  const [currency] = useDraftField('currency');
  const moveItem = useEditorState((state) => state.moveItem);
  const [drag, setDrag] = useState<ItemDrag | null>(null);
  const [rowHeight, setRowHeight] = useState(INITIAL_ROW_HEIGHT);
  const { startIndex, endIndex } = useVisibleRowRange(items.length, rowHeight);

  return (
    <View
      style={{ paddingTop: startIndex * rowHeight, paddingBottom: (items.length - endIndex) * rowHeight }}
    >
      {[...items.entries()].slice(startIndex, endIndex).map(([index, item]) => (
        <ItemRow
          key={item.key}
          item={item}
          index={index}
          currency={currency}
          rowHeight={rowHeight}
          displacement={getRowShift(index, drag) * rowHeight}
          onMeasure={index === 0 ? setRowHeight : undefined}
          onEdit={onEdit}
          onDrag={setDrag}
          onMove={moveItem}
        />
      ))}
    </View>
  );
});

/** The rows between the dragged row and its target move by one row to open the gap. */
function getRowShift(index: number, drag: ItemDrag | null): -1 | 0 | 1 {
  if (!drag) return 0;
  if (index > drag.sourceIndex && index <= drag.targetIndex) return -1;
  return index < drag.sourceIndex && index >= drag.targetIndex ? 1 : 0;
}
