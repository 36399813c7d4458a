import { memo, useState, type ReactElement } from 'react';

import type { EditorItem } from '@/domain/editorDraft';
import { useDraftField, useEditorState } from '@/hooks/editor/useEditorState';

import { ItemRow, type ItemDrag } from './ItemRow';

export const SortableItemList = memo(function SortableItemList({
  onEdit,
}: {
  onEdit: (item: EditorItem) => void;
}): ReactElement[] {
  const [items] = useDraftField('items');
  const [currency] = useDraftField('currency');
  const moveItem = useEditorState((state) => state.moveItem);
  const [drag, setDrag] = useState<ItemDrag | null>(null);

  return items.map((item, index) => (
    <ItemRow
      key={item.key}
      item={item}
      index={index}
      currency={currency}
      displacement={getDisplacement(index, drag)}
      onEdit={onEdit}
      onDrag={setDrag}
      onMove={moveItem}
    />
  ));
});

/** The rows between the dragged row and its target move by one row to open the gap. */
function getDisplacement(index: number, drag: ItemDrag | null): number {
  if (!drag) return 0;
  if (index > drag.sourceIndex && index <= drag.targetIndex) return -drag.rowHeight;
  return index < drag.sourceIndex && index >= drag.targetIndex ? drag.rowHeight : 0;
}
