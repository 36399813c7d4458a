import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useMessages } from '@/context/locale';
import { hasUnfinishedItem } from '@/domain/forms/editorDraft';
import { CLOSED_ITEM_FORM, isItemFormBlank, parseItemForm } from '@/domain/forms/itemForm';
import { useDraftField, useEditorState, useEditorStore } from '@/hooks/editor/useEditorState';
import { useNewItemStarter } from '@/hooks/editor/useItemForm';
import type { SheetController } from '@/hooks/useSheet';
import { commonMessages } from '@/i18n/messages/common';
import { editorMessages } from '@/i18n/messages/editor';
import { askToDiscard } from '@/store/dialogStore';

import { ItemFields } from './ItemFields';

export function ItemSheet({ sheet }: { sheet: SheetController }): ReactElement {
  const store = useEditorStore();
  const common = useMessages(commonMessages);
  const messages = useMessages(editorMessages);
  const formKey = useEditorState(({ draft }) => draft.itemForm.key);
  const isNewItem = useEditorState(({ draft }) => draft.itemForm.isNew);
  const [items] = useDraftField('items');
  const itemIndex = items.findIndex(({ key }) => key === formKey);
  const [showsErrors, setShowsErrors] = useState(false);
  const startNewItem = useNewItemStarter();
  const { saveItem, moveItem, removeItem, updateDraft } = store.getState();
  const clearForm = (): void => updateDraft({ itemForm: CLOSED_ITEM_FORM });

  /** Moves the form's item into the document. Returns false, and shows the errors, when it is invalid. */
  function commitForm(): boolean {
    const { draft } = store.getState();
    const { item } = parseItemForm(draft.itemForm, draft);
    setShowsErrors(!item);
    if (item) saveItem({ ...item, key: formKey });
    return item !== undefined;
  }

  function closeSheet(): void {
    setShowsErrors(false);
    sheet.close(clearForm);
  }

  async function confirmDiscard(): Promise<void> {
    if (await askToDiscard(common)) clearForm();
    else sheet.open();
  }

  function cancelItem(): void {
    setShowsErrors(false);
    sheet.close(hasUnfinishedItem(store.getState().draft) ? () => void confirmDiscard() : clearForm);
  }

  function finishItem(): void {
    const isUnused = isNewItem && isItemFormBlank(store.getState().draft.itemForm);
    if (isUnused || commitForm()) closeSheet();
  }

  function addAnotherItem(): void {
    if (commitForm() && !startNewItem()) closeSheet();
  }

  function deleteItem(): void {
    removeItem(formKey);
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
            isDisabled={itemIndex === items.length - 1}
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
      onCancel={cancelItem}
    >
      <ItemFields key={formKey} showsErrors={showsErrors} onSubmit={finishItem} />
    </Sheet>
  );
}
