import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import type { EditorDraft } from '@/domain/forms/editorDraft';
import { openEditor } from '@/hooks/navigation';
import { useQuery } from '@/hooks/queries/useQuery';
import { useAction } from '@/hooks/useAction';
import { commonMessages } from '@/i18n/messages/common';
import { documentListMessages } from '@/i18n/messages/documents';
import { termMessages } from '@/i18n/messages/terms';
import { discardEditorDraft } from '@/operations/documents/editorSession';
import type { Services } from '@/operations/services';
import { askToDiscard } from '@/store/dialogStore';

const listRecoveredDrafts = ({ repository }: Services): EditorDraft[] => repository.listEditorDrafts();

/** Offers the editor work that was unsaved when the app last ended. */
export function RecoveryNotices(): ReactElement[] {
  const services = useServices();
  const common = useMessages(commonMessages);
  const terms = useMessages(termMessages);
  const messages = useMessages(documentListMessages);
  const discardChanges = useAction(async (draft: EditorDraft) => {
    if (await askToDiscard(common)) discardEditorDraft(services, draft);
  });

  return useQuery(listRecoveredDrafts).map((draft) => (
    <Notice
      key={draft.id}
      tone="info"
      icon="time-outline"
      text={messages.unsavedWork([terms.types[draft.type], draft.client?.name].filter(Boolean).join(' · '))}
      actions={[
        { label: common.discard, onPress: () => discardChanges.run(draft) },
        { label: common.continue, onPress: () => openEditor({ documentId: draft.id }) },
      ]}
    />
  ));
}
