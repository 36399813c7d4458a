import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { useMessages } from '@/context/locale';
import type { PrintableDocument } from '@/domain/documents/document';
import { detailMessages } from '@/i18n/messages/detail';
import { SHADOWS } from '@/theme/colors';

import { DocumentPreview } from './DocumentPreview';

// Shows the top of the first page, and leaves room for the actions below it.
const PREVIEW_ASPECT_RATIO = 0.9;

export function PreviewCard({
  printable,
  onPress,
}: {
  printable: PrintableDocument;
  onPress?: () => void;
}): ReactElement {
  const messages = useMessages(detailMessages);
  return (
    <View
      className="overflow-hidden rounded-field"
      style={{ aspectRatio: PREVIEW_ASPECT_RATIO, boxShadow: SHADOWS.card }}
    >
      <DocumentPreview printable={printable} isInteractive={false} />
      {onPress && (
        <Pressable
          role="button"
          aria-label={messages.openPreview}
          onPress={() => onPress()}
          className="absolute inset-0 items-end justify-end p-2 active:opacity-60"
        >
          <IconTile icon="expand-outline" tone="neutral" />
        </Pressable>
      )}
    </View>
  );
}
