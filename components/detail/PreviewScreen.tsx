import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissingRecordScreen } from '@/components/ui/screens/MissingRecordScreen';
import { Screen } from '@/components/ui/screens/Screen';
import { StackHeader } from '@/components/ui/screens/StackHeader';
import { useMessages } from '@/context/locale';
import { useDocumentDetail } from '@/hooks/queries/useStoredData';
import { detailMessages } from '@/i18n/messages/detail';

import { DocumentPreview } from './DocumentPreview';

export function PreviewScreen({ documentId }: { documentId: string }): ReactElement {
  const messages = useMessages(detailMessages);
  const detail = useDocumentDetail(documentId);
  const { bottom } = useSafeAreaInsets();
  if (!detail) return <MissingRecordScreen />;
  return (
    <Screen>
      <StackHeader isClosable title={detail.document.number} subtitle={messages.zoomHint} />
      <View className="flex-1" style={{ paddingBottom: bottom }}>
        <DocumentPreview printable={detail} isInteractive />
      </View>
    </Screen>
  );
}
