import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useMessages } from '@/context/locale';
import { usePlatformViews } from '@/context/platformViews';
import type { PrintableDocument } from '@/domain/documents/document';
import { useDocumentHtml } from '@/hooks/detail/useDocumentHtml';
import { detailMessages } from '@/i18n/messages/detail';
import { PAPER_COLORS } from '@/theme/colors';

/** Fills its parent with the HTML that the PDF is printed from. */
export function DocumentPreview({
  printable,
  isInteractive,
}: {
  printable: PrintableDocument;
  isInteractive: boolean;
}): ReactElement {
  const { HtmlView } = usePlatformViews();
  const messages = useMessages(detailMessages);
  const documentHtml = useDocumentHtml(printable);
  return (
    <View
      aria-hidden={!isInteractive}
      className="flex-1 justify-center"
      style={{ backgroundColor: PAPER_COLORS.paper, pointerEvents: isInteractive ? 'auto' : 'none' }}
    >
      {documentHtml === null ? (
        <ActivityIndicator color={PAPER_COLORS.textMuted} />
      ) : (
        <HtmlView html={documentHtml} accessibilityLabel={messages.preview} isInteractive={isInteractive} />
      )}
    </View>
  );
}
