import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { partyMessages } from '@/i18n/messages/party';
import { showDialog } from '@/store/dialogStore';

/** Returns a function that asks for the business name if it is missing; it resolves to whether one exists. */
export function useBusinessNamePrompt(): () => Promise<boolean> {
  const { repository } = useServices();
  const messages = useMessages(partyMessages);
  return async () =>
    repository.getProfile().name !== '' ||
    showDialog({ kind: 'businessName', title: messages.businessNameTitle });
}
