import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import type { DocumentRecord } from '@/domain/document';
import { findCompletenessErrors } from '@/domain/documentInput';
import { partyMessages } from '@/i18n/messages/party';
import { assertNoErrors } from '@/operations/documents/documentSteps';
import { showDialog } from '@/store/dialogStore';

/** Returns a function that asks for the business name if it is missing; it resolves to whether one exists. */
export function useBusinessNamePrompt(): () => Promise<boolean> {
  const { repository } = useServices();
  const messages = useMessages(partyMessages);
  return async () =>
    repository.getProfile().name !== '' ||
    showDialog({ kind: 'businessName', title: messages.businessNameTitle });
}

/** Returns a function to call before any action that takes a document out of draft. It throws for an incomplete one. */
export function useLeaveDraftCheck(document: DocumentRecord): () => Promise<boolean> {
  const ensureBusinessName = useBusinessNamePrompt();
  return async () => {
    assertNoErrors(findCompletenessErrors(document.clientId !== null, document.totalCents));
    return ensureBusinessName();
  };
}
