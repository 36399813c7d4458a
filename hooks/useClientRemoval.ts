import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { clientMessages } from '@/i18n/messages/clients';
import { commonMessages } from '@/i18n/messages/common';
import { termMessages } from '@/i18n/messages/terms';
import { deleteClient, setClientArchived, type ClientDetail } from '@/operations/clients';
import { askConfirmation } from '@/store/dialogStore';
import { showSuccess } from '@/store/toastStore';

import { useAction, type Action } from './useAction';

/** Archive, restore and delete. A client with documents cannot be deleted, so Delete offers to archive. */
export function useClientRemoval({ client, documentCount }: ClientDetail): {
  toggleArchived: Action;
  requestDeletion: Action;
} {
  const services = useServices();
  const common = useMessages(commonMessages);
  const terms = useMessages(termMessages);
  const messages = useMessages(clientMessages);

  function setArchived(archived: boolean): void {
    setClientArchived(services, client.id, archived);
    showSuccess(archived ? messages.clientArchived : messages.clientRestored);
  }

  return {
    toggleArchived: useAction(() => setArchived(!client.archived)),

    requestDeletion: useAction(async () => {
      if (documentCount > 0) {
        const body = messages.deleteBlockedBody(client.name, terms.documentCount(documentCount));
        if (
          await askConfirmation({ title: messages.deleteBlockedTitle, body, confirmLabel: messages.archive })
        ) {
          setArchived(true);
        }
        return;
      }
      const question = {
        title: messages.deleteTitle,
        body: messages.deleteBody,
        confirmLabel: common.delete,
        isDestructive: true,
      };
      if (!(await askConfirmation(question))) return;
      deleteClient(services, client.id);
      showSuccess(messages.clientDeleted);
    }),
  };
}
