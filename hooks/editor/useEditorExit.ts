import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { findFirstError, type DocumentField } from '@/domain/documents/documentInput';
import { buildDocumentInput } from '@/domain/forms/editorDraft';
import { commonMessages } from '@/i18n/messages/common';
import { discardEditorDraft } from '@/operations/documents/editorSession';
import { saveDocument } from '@/operations/documents/saveDocument';
import { hasUnsavedChanges } from '@/store/editorStore';
import { useShareRequestStore } from '@/store/shareRequestStore';
import { showSuccess } from '@/store/toastStore';

import { getDocumentHref, navigateBack } from '../navigation';
import { useBusinessNamePrompt } from '../profile/useBusinessNamePrompt';
import { useAction } from '../useAction';
import { useLeaveGuard } from '../useLeaveGuard';

import { useEditorState, useEditorStore } from './useEditorState';

export type SaveOption = 'close' | 'preview' | 'share';

interface EditorExitOptions {
  isFromDetail: boolean;
  onInvalidField: (field: DocumentField) => void;
}

interface EditorExit {
  saveAndExit: (option: SaveOption) => void;
  /** Drops the editor's work, and shows another document in its place. */
  replaceWithDocument: (documentId: string) => void;
}

/** The ways out of the editor: the three save options, and the guard on unsaved changes. */
export function useEditorExit({ isFromDetail, onInvalidField }: EditorExitOptions): EditorExit {
  const services = useServices();
  const store = useEditorStore();
  const messages = useMessages(commonMessages);
  const ensureBusinessName = useBusinessNamePrompt();

  function discardChanges(): void {
    store.setState({ isClosed: true });
    discardEditorDraft(services, store.getState().draft);
  }

  const leaveEditor = useLeaveGuard(useEditorState(hasUnsavedChanges), discardChanges);

  const saveAction = useAction(async (option: SaveOption) => {
    const { draft, validateDraft } = store.getState();
    const firstError = findFirstError(validateDraft(option === 'share'));
    if (firstError) return onInvalidField(firstError.field);
    if (option === 'share' && !(await ensureBusinessName())) return;

    saveDocument(services, buildDocumentInput(draft));
    store.setState({ isClosed: true });
    Keyboard.dismiss();
    showSuccess(messages.saved);
    if (option === 'share') useShareRequestStore.setState({ documentId: draft.id });
    leaveEditor(
      option === 'close' || isFromDetail ? navigateBack : () => router.replace(getDocumentHref(draft.id)),
    );
  });

  const replaceAction = useAction((documentId: string) => {
    leaveEditor(() => router.replace(getDocumentHref(documentId)));
    discardChanges();
  });

  return { saveAndExit: saveAction.run, replaceWithDocument: replaceAction.run };
}
