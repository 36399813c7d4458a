import { useState } from 'react';

import { useServices } from '@/context/services';
import { hasUnfinishedItem } from '@/domain/editorDraft';
import {
  createBlankItemForm,
  getDefaultTaxRate,
  parseItemForm,
  type ItemForm,
  type ItemFormErrors,
  type MoneyFormat,
} from '@/domain/itemForm';
import { MAX_ITEM_COUNT } from '@/domain/limits';
import { showError } from '@/store/toastStore';

import { useDraftField, useEditorState, useEditorStore } from './useEditorState';

interface ItemFormState {
  form: ItemForm | null;
  errors: ItemFormErrors;
  /** -1 while the form holds a new item. */
  itemIndex: number;
  updateForm: (change: Partial<ItemForm>) => void;
  /** Moves the form's item into the document. Returns false, and shows the errors, when it is invalid. */
  commitForm: () => boolean;
  hideErrors: () => void;
}

/** The item sheet's form. It lives in the draft, so editor recovery covers it. */
export function useItemForm(): ItemFormState {
  const store = useEditorStore();
  const [form, setForm] = useDraftField('itemForm');
  const moneyFormat = useDraftMoneyFormat();
  const itemIndex = useEditorState(({ draft }) =>
    draft.items.findIndex((item) => item.key === draft.itemForm?.key),
  );
  const [showsErrors, setShowsErrors] = useState(false);
  const result = form && parseItemForm(form, moneyFormat);

  return {
    form,
    itemIndex,
    errors: showsErrors && result ? result.errors : {},
    hideErrors: () => setShowsErrors(false),
    updateForm(change) {
      const currentForm = store.getState().draft.itemForm;
      // A field that loses focus reports its formatted text late, possibly after the next item has started.
      if (currentForm && currentForm.key === form?.key) setForm({ ...currentForm, ...change });
    },
    commitForm() {
      setShowsErrors(!result?.item);
      if (!form || !result?.item) return false;
      store.getState().saveItem({ ...result.item, key: form.key });
      return true;
    },
  };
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
    if (!hasUnfinishedItem(draft))
      updateDraft({ itemForm: createBlankItemForm(createId(), getDefaultTaxRate(repository.getSettings())) });
    return true;
  };
}

export function useDraftMoneyFormat(): MoneyFormat {
  const [currency] = useDraftField('currency');
  const [decimalSeparator] = useDraftField('decimalSeparator');
  return { currency, decimalSeparator };
}
