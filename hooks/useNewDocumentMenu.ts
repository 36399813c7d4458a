import { useMessages } from '@/context/locale';
import { DOCUMENT_TYPES } from '@/domain/documents/document';
import { documentListMessages } from '@/i18n/messages/documents';
import { termMessages } from '@/i18n/messages/terms';
import { showMenu, type MenuOption } from '@/store/dialogStore';
import { TYPE_ICONS } from '@/theme/icons';

import { openEditor } from './navigation';

export function useNewDocumentMenu(clientId?: string): { options: MenuOption[]; openMenu: () => void } {
  const terms = useMessages(termMessages);
  const messages = useMessages(documentListMessages);
  const options = DOCUMENT_TYPES.map((type) => ({
    ...TYPE_ICONS[type],
    label: terms.newDocument[type],
    hint: messages.typeHints[type],
    onPress: () => openEditor({ type, clientId }),
  }));
  return { options, openMenu: () => showMenu(messages.newDocument, options) };
}
