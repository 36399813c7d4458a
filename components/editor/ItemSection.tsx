import { memo, useCallback, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { FieldError } from '@/components/ui/fields/FieldError';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useMessages } from '@/context/locale';
import { hasUnfinishedItem, type EditorItem } from '@/domain/forms/editorDraft';
import { createItemForm } from '@/domain/forms/itemForm';
import { useEditorState, useEditorStore } from '@/hooks/editor/useEditorState';
import { useNewItemStarter } from '@/hooks/editor/useItemForm';
import { useSheet } from '@/hooks/useSheet';
import { editorMessages } from '@/i18n/messages/editor';

import { ItemSheet } from './ItemSheet';
import { SortableItemList } from './SortableItemList';

export const ItemSection = memo(function ItemSection(): ReactElement {
  const store = useEditorStore();
  const messages = useMessages(editorMessages);
  const errorCode = useEditorState((state) => state.errors.items);
  const startNewItem = useNewItemStarter();
  const itemSheet = useSheet();
  const { open: openSheet } = itemSheet;

  // Recovered work may have ended in the middle of an item.
  useEffect(() => {
    if (hasUnfinishedItem(store.getState().draft)) openSheet();
  }, [store, openSheet]);

  const editItem = useCallback(
    (item: EditorItem) => {
      const { draft, updateDraft } = store.getState();
      updateDraft({ itemForm: createItemForm(item, draft) });
      openSheet();
    },
    [store, openSheet],
  );

  function addItem(): void {
    if (startNewItem()) openSheet();
  }

  return (
    <>
      <SectionTitle title={messages.items} />
      <Card>
        <View>
          <SortableItemList onEdit={editItem} />
          <ListRow
            title={messages.addItem}
            titleColor="link"
            isTitleBold
            leading={<Icon name="add-circle" color="link" />}
            trailing={null}
            onPress={addItem}
          />
        </View>
      </Card>
      <FieldError errorCode={errorCode} />
      <ItemSheet sheet={itemSheet} />
    </>
  );
});
