import { useEffect, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/cards/ListRow';
import { Icon } from '@/components/ui/Icon';
import { StoredImage } from '@/components/ui/StoredImage';
import { useMessages } from '@/context/locale';
import { useDraftField, useEditorState, useEditorStore } from '@/hooks/editor/useEditorState';
import { openSignaturePad } from '@/hooks/navigation';
import { commonMessages } from '@/i18n/messages/common';
import { editorMessages } from '@/i18n/messages/editor';
import { openEditorStores, selectSignaturePath } from '@/store/editorStore';

export function SignatureRow(): ReactElement {
  const store = useEditorStore();
  const common = useMessages(commonMessages);
  const messages = useMessages(editorMessages);
  const [documentId] = useDraftField('id');
  const signaturePath = useEditorState(selectSignaturePath);

  useEffect(() => {
    openEditorStores.set(documentId, store);
    return () => void openEditorStores.delete(documentId);
  }, [documentId, store]);

  return (
    <ListRow
      title={messages.signature}
      leading={
        signaturePath ? (
          <StoredImage path={signaturePath} width={88} height={40} />
        ) : (
          <Icon name="create-outline" />
        )
      }
      actionLabel={signaturePath ? common.change : messages.sign}
      onPress={() => openSignaturePad('editor', documentId)}
    />
  );
}
