import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/context/services';
import {
  createBlankItemForm,
  parseItemForm,
  type ItemForm,
  type ItemFormErrors,
} from '@/domain/forms/itemForm';
import { MAX_ITEM_COUNT } from '@/domain/limits';
import { getDefaultTaxRate } from '@/domain/settings';
import { showError } from '@/store/toastStore';

import { useEditorState, useEditorStore } from './useEditorState';

// The item sheet's form lives in the draft, so editor recovery covers it.

/** Re-renders only when this one field changes. */
export function useItemFormField<Name extends keyof ItemForm>(
  name: Name,
): [ItemForm[Name], (value: ItemForm[Name]) => void] {
  const updateForm = useItemFormUpdater();
  return [useEditorState(({ draft }) => draft.itemForm[name]), (value) => updateForm({ [name]: value })];
}

export function useItemFormUpdater(): (change: Partial<ItemForm>) => void {
  const store = useEditorStore();
  const [formKey] = useState(store.getState().draft.itemForm.key);
  return (change) => {
    const { draft, updateDraft } = store.getState();
    // A field that loses focus reports its formatted text late, possibly after the next item has started.
    if (draft.itemForm.key === formKey) updateDraft({ itemForm: { ...draft.itemForm, ...change } });
  };
}

export function useItemFormErrors(isEnabled: boolean): ItemFormErrors {
  return useEditorState(
    useShallow(({ draft }) => (isEnabled ? parseItemForm(draft.itemForm, draft).errors : {})),
  );
}

/** Returns a function that readies the form for a new item; it returns false when the document is full. */
export function useNewItemStarter(): () => boolean {
  const { repository, createId } = useServices();
  const store = useEditorStore();
  return () => {
    const { draft, updateDraft } = store.getState();
    if (draft.items.length >= MAX_ITEM_COUNT) {
      showError('tooManyItems');
      return false;
    }
    updateDraft({ itemForm: createBlankItemForm(createId(), getDefaultTaxRate(repository.getSettings())) });
    return true;
  };
}
