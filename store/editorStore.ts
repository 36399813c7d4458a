import { createStore, type StoreApi } from 'zustand';

import { findTotalChangeError } from '@/domain/documents/documentGroup';
import type { DocumentErrors } from '@/domain/documents/documentInput';
import type { Totals } from '@/domain/documents/totals';
import {
  calculateDraftTotals,
  findDraftErrors,
  hasDraftChanged,
  hasSamePrintedFields,
  PRICED_FIELDS,
  type EditorDraft,
  type EditorItem,
} from '@/domain/forms/editorDraft';
import type { EditorSession } from '@/operations/documents/editorSession';

export interface EditorState extends EditorSession {
  totals: Totals;
  /** Set by a save: `complete` adds the checks for leaving draft. */
  validationMode: 'off' | 'fields' | 'complete';
  /** Empty until a save is rejected; from then on it follows the draft. */
  errors: DocumentErrors;
  /** Whether an edit removed a signature that was drawn in this editor. */
  wasSignatureCleared: boolean;
  /** Set once the work is saved or discarded, so that no late autosave brings it back. */
  isClosed: boolean;
  updateDraft: (change: Partial<EditorDraft>) => void;
  /** Adds the item, or replaces the one with its key. */
  saveItem: (item: EditorItem) => void;
  removeItem: (key: string) => void;
  moveItem: (sourceIndex: number, targetIndex: number) => void;
  validateDraft: (isSharing: boolean) => DocumentErrors;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(session: EditorSession): EditorStore {
  return createStore<EditorState>((set, get) => {
    function updateDraft(change: Partial<EditorDraft>): void {
      const previousDraft = get().draft;
      const draft = { ...previousDraft, ...change };
      const clearsSignature =
        previousDraft.newSignaturePath !== null && !hasSamePrintedFields(previousDraft, draft);
      if (clearsSignature) draft.newSignaturePath = null;
      const totals = PRICED_FIELDS.some((name) => name in change)
        ? calculateDraftTotals(draft)
        : get().totals;
      set({
        draft,
        totals,
        errors: findEditorErrors({ ...get(), draft }),
        wasSignatureCleared: clearsSignature || get().wasSignatureCleared,
      });
    }

    return {
      ...session,
      totals: calculateDraftTotals(session.draft),
      validationMode: 'off',
      errors: {},
      wasSignatureCleared: false,
      isClosed: false,
      updateDraft,

      saveItem(item) {
        const { items } = get().draft;
        const isNew = !items.some(({ key }) => key === item.key);
        updateDraft({
          items: isNew ? [...items, item] : items.map((other) => (other.key === item.key ? item : other)),
        });
      },

      removeItem(key) {
        updateDraft({ items: get().draft.items.filter((item) => item.key !== key) });
      },

      moveItem(sourceIndex, targetIndex) {
        const items = [...get().draft.items];
        items.splice(Math.max(0, targetIndex), 0, ...items.splice(sourceIndex, 1));
        updateDraft({ items });
      },

      validateDraft(isSharing) {
        set({ validationMode: isSharing || !hasDraftStatus(session) ? 'complete' : 'fields' });
        set({ errors: findEditorErrors(get()) });
        return get().errors;
      },
    };
  });
}

function findEditorErrors({ draft, validationMode, storedDocument, group }: EditorState): DocumentErrors {
  if (validationMode === 'off') return {};
  const total =
    storedDocument && findTotalChangeError(storedDocument, calculateDraftTotals(draft).totalCents, group);
  return { total, ...findDraftErrors(draft, validationMode === 'complete') };
}

export function hasDraftStatus({ storedDocument }: EditorSession): boolean {
  return storedDocument === undefined || storedDocument.status === 'draft';
}

export function hasUnsavedChanges({ draft, initialDraft }: EditorState): boolean {
  return hasDraftChanged(draft, initialDraft);
}

/** The issuer's signature that a save would leave on the document. */
export function selectSignaturePath({ draft, initialDraft, storedDocument }: EditorState): string | null {
  const storedPath = storedDocument?.signaturePath ?? null;
  return (
    draft.newSignaturePath ?? (storedPath && hasSamePrintedFields(draft, initialDraft) ? storedPath : null)
  );
}

export function selectSignatureWarning(
  state: EditorState,
): 'approvalCleared' | 'signatureCleared' | undefined {
  const { draft, initialDraft, storedDocument, wasSignatureCleared } = state;
  if (storedDocument?.clientApproval && !hasSamePrintedFields(draft, initialDraft)) return 'approvalCleared';
  const wasSigned = wasSignatureCleared || Boolean(storedDocument?.signaturePath);
  return wasSigned && selectSignaturePath(state) === null ? 'signatureCleared' : undefined;
}

/** The open editors by document id, so that the signature route can reach the one below it. */
export const openEditorStores = new Map<string, EditorStore>();
