import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useMessages } from '@/context/locale';
import { isItemFormBlank } from '@/domain/itemForm';
import { useEditorState, useEditorStore } from '@/hooks/editor/useEditorState';
import { useItemForm, useNewItemStarter } from '@/hooks/editor/useItemForm';
import type { SheetController } from '@/hooks/useSheet';
import { commonMessages } from '@/i18n/messages/common';
import { editorMessages } from '@/i18n/messages/editor';

import { ItemFields } from './ItemFields';

export function ItemSheet({ sheet }: { sheet: SheetController }): ReactElement {
  const store = useEditorStore();
  const common = useMessages(commonMessages);
  const messages = useMessages(editorMessages);
  const { form, errors, itemIndex, updateForm, commitForm, hideErrors } = useItemForm();
  const itemCount = useEditorState((state) => state.draft.items.length);
  const startNewItem = useNewItemStarter();
  const { moveItem, removeItem } = store.getState();
  const isNewItem = form?.isNew ?? true;

  function closeSheet(): void {
    hideErrors();
    sheet.close();
  }

  function finishItem(): void {
    const isUnused = form?.isNew && isItemFormBlank(form);
    if (isUnused || commitForm()) closeSheet();
  }

  function addAnotherItem(): void {
    if (commitForm() && !startNewItem()) closeSheet();
  }

  function deleteItem(): void {
    if (form) removeItem(form.key);
    closeSheet();
  }

  const footer = (
    <ButtonRow>
      {isNewItem ? (
        <Button isWide variant="secondary" label={messages.addAnother} onPress={addAnotherItem} />
      ) : (
        <>
          <IconButton
            isFilled
            icon="trash-outline"
            color="danger"
            label={messages.removeItem}
            onPress={deleteItem}
          />
          <IconButton
            isFilled
            icon="arrow-up"
            label={messages.moveUp}
            isDisabled={itemIndex === 0}
            onPress={() => moveItem(itemIndex, itemIndex - 1)}
          />
          <IconButton
            isFilled
            icon="arrow-down"
            label={messages.moveDown}
            isDisabled={itemIndex === itemCount - 1}
            onPress={() => moveItem(itemIndex, itemIndex + 1)}
          />
        </>
      )}
      <Button isWide label={common.done} onPress={finishItem} />
    </ButtonRow>
  );

  return (
    <Sheet
      sheet={sheet}
      kind="form"
      title={isNewItem ? messages.addItem : messages.editItem}
      footer={footer}
      onCancel={closeSheet}
    >
      {form && (
        <ItemFields key={form.key} form={form} errors={errors} onChange={updateForm} onSubmit={finishItem} />
      )}
    </Sheet>
  );
}
