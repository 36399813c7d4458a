import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMessages } from '@/context/locale';
import { useDocumentDetail } from '@/hooks/useStoredData';
import { detailMessages } from '@/i18n/messages/detail';

import { DocumentPreview } from './DocumentPreview';

export function PreviewScreen({ documentId }: { documentId: string }): ReactElement {
  const messages = useMessages(detailMessages);
  const detail = useDocumentDetail(documentId);
  if (!detail) return <MissingRecordScreen />;
  return (
    <Screen>
      <StackHeader isClosable title={detail.document.number} subtitle={messages.zoomHint} />
      <DocumentPreview printable={detail} isInteractive />
    </Screen>
  );
}
