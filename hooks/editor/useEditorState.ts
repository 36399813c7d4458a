import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/createRequiredContext';
import type { EditorDraft } from '@/domain/forms/editorDraft';
import type { MoneyFormat } from '@/domain/forms/numberInput';
import type { EditorState, EditorStore } from '@/store/editorStore';

export const [EditorStoreContext, useEditorStore] = createRequiredContext<EditorStore>('EditorStoreContext');

export function useEditorState<Value>(selectValue: (state: EditorState) => Value): Value {
  return useStore(useEditorStore(), selectValue);
}

/** Re-renders only when this one field of the draft changes. */
export function useDraftField<Name extends keyof EditorDraft>(
  name: Name,
): [EditorDraft[Name], (value: EditorDraft[Name]) => void] {
  const updateDraft = useEditorState((state) => state.updateDraft);
  return [useEditorState((state) => state.draft[name]), (value) => updateDraft({ [name]: value })];
}

export function useDraftMoneyFormat(): MoneyFormat {
  const [currency] = useDraftField('currency');
  const [decimalSeparator] = useDraftField('decimalSeparator');
  return { currency, decimalSeparator };
}
