import { useEffect } from 'react';

import { useServices } from '@/context/services';
import { autosaveEditorDraft } from '@/operations/documents/editorSession';
import { runAndLogError } from '@/operations/runAndLogError';

import { subscribeToAppState } from '../appState';

import { useEditorStore } from './useEditorState';

const AUTOSAVE_DELAY_MS = 500;

/** Keeps the editor's unsaved work in the database, so that it survives the app being ended. */
export function useEditorRecovery(): void {
  const services = useServices();
  const store = useEditorStore();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushDraft(): void {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      const state = store.getState();
      // A failed autosave must not interrupt typing; the user's own save reports the same failure.
      if (!state.isClosed) runAndLogError(services, () => autosaveEditorDraft(services, state));
    }

    const unsubscribeFromStore = store.subscribe(() => {
      timer ??= setTimeout(flushDraft, AUTOSAVE_DELAY_MS);
    });
    const unsubscribeFromAppState = subscribeToAppState(flushDraft);
    return () => {
      clearTimeout(timer);
      const state = store.getState();
      // The editor is closing without a save or a discard, as after a render error. The commit makes Documents offer the work.
      if (!state.isClosed) {
        runAndLogError(services, () =>
          services.repository.runTransaction(() => autosaveEditorDraft(services, state)),
        );
      }
      unsubscribeFromStore();
      unsubscribeFromAppState();
    };
  }, [services, store]);
}
