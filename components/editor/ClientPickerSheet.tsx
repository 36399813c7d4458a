import type { ReactElement } from 'react';

import { SearchableClientList } from '@/components/clients/SearchableClientList';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useMessages } from '@/context/locale';
import type { Client } from '@/domain/parties/party';
import type { SheetController } from '@/hooks/useSheet';
import { editorMessages } from '@/i18n/messages/editor';

interface ClientPickerSheetProps {
  sheet: SheetController;
  onSelect: (client: Client) => void;
}

export function ClientPickerSheet({ sheet, onSelect }: ClientPickerSheetProps): ReactElement {
  const messages = useMessages(editorMessages);

  function selectClient(client: Client): void {
    onSelect(client);
    sheet.close();
  }

  return (
    <Sheet sheet={sheet} title={messages.chooseClient} kind="list">
      <SearchableClientList archived={false} onSelect={selectClient} />
    </Sheet>
  );
}
