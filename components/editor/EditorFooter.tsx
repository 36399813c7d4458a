import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { FieldError } from '@/components/ui/fields/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormatter, useMessages } from '@/context/locale';
import type { SaveOption } from '@/hooks/editor/useEditorExit';
import { useDraftField, useEditorState } from '@/hooks/editor/useEditorState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { commonMessages } from '@/i18n/messages/common';
import { editorMessages } from '@/i18n/messages/editor';
import { termMessages } from '@/i18n/messages/terms';
import { showMenu } from '@/store/dialogStore';
import { hasDraftStatus, selectSignatureWarning } from '@/store/editorStore';

export function EditorFooter({ onSave }: { onSave: (option: SaveOption) => void }): ReactElement {
  const common = useMessages(commonMessages);
  const messages = useMessages(editorMessages);
  const isDraft = useEditorState(hasDraftStatus);
  // A simple receipt shows this error at its amount field.
  const errorCode = useEditorState(({ draft, errors }) => (draft.isSimpleReceipt ? undefined : errors.total));
  const warningKey = useEditorState(selectSignatureWarning);
  const warning = warningKey && messages[warningKey];
  useAnnouncement(warning);

  function showSaveOptions(): void {
    showMenu(messages.saveOptions, [
      {
        label: isDraft ? messages.saveDraft : common.save,
        icon: 'save-outline',
        onPress: () => onSave('close'),
      },
      { label: messages.saveAndPreview, icon: 'eye-outline', onPress: () => onSave('preview') },
      { label: messages.saveAndShare, icon: 'share-outline', onPress: () => onSave('share') },
    ]);
  }

  return (
    <>
      {warning && (
        <Caption role="alert" color="warning">
          {warning}
        </Caption>
      )}
      <LiveTotal />
      <FieldError errorCode={errorCode} />
      <View className="flex-row gap-2">
        <Button isWide icon="share-outline" label={messages.saveAndShare} onPress={() => onSave('share')} />
        <IconButton isFilled icon="chevron-up" label={messages.saveOptions} onPress={showSaveOptions} />
      </View>
    </>
  );
}

function LiveTotal(): ReactElement {
  const terms = useMessages(termMessages);
  const { formatMoney } = useFormatter();
  const [currency] = useDraftField('currency');
  const { totalCents } = useEditorState((state) => state.totals);
  return (
    <View
      accessible
      aria-label={`${terms.total}, ${formatMoney(totalCents, currency)}`}
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <Text weight="semibold">{terms.total}</Text>
      <Amount size="largeAmount" weight="bold" amountCents={totalCents} currency={currency} />
    </View>
  );
}
