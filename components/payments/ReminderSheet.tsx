import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { TextField } from '@/components/ui/fields/TextField';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import type { PrintableDocument } from '@/domain/documents/document';
import { runWithErrorCode } from '@/domain/errors';
import { buildEmailUrl, buildWhatsAppUrl } from '@/domain/parties/contactUrls';
import { useQuery } from '@/hooks/queries/useQuery';
import { useErrorReporter } from '@/hooks/useErrorReporter';
import type { SheetController } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { useUrlOpener } from '@/hooks/useUrlOpener';
import { commonMessages } from '@/i18n/messages/common';
import { reminderMessages } from '@/i18n/messages/reminder';
import type { Services } from '@/operations/services';
import { renderReminderText } from '@/templates/reminderText';

export function ReminderSheet({
  sheet,
  detail,
}: {
  sheet: SheetController;
  detail: PrintableDocument;
}): ReactElement {
  const { shareSheet } = useServices();
  const messages = useMessages(reminderMessages);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const common = useMessages(commonMessages);
  const openUrl = useUrlOpener();
  const reportError = useErrorReporter();
  const { subject, body: generatedBody } = renderReminderText(detail, useToday());
  // An edit is kept for a retry, until a payment or another change outdates the text that it started from.
  const [edit, setEdit] = useState({ original: generatedBody, text: generatedBody });
  const body = edit.original === generatedBody ? edit.text : generatedBody;
  const { clientId } = detail.document;
  // The reminder goes to the client's current phone and email, not to those in the snapshot.
  const client = useQuery(
    useCallback(
      ({ repository }: Services) => (clientId ? repository.findClient(clientId) : undefined),
      [clientId],
    ),
  );

  const sendByWhatsApp = (): void =>
    openUrl(buildWhatsAppUrl(client?.phone ?? '', client?.address.country ?? '', body));
  const sendByEmail = (): void => openUrl(buildEmailUrl(client?.email ?? '', { subject, body }));
  const sendByOtherApp = (): void =>
    void runWithErrorCode('shareFailed', () => shareSheet.shareText(body)).catch(reportError);

  const footer = (
    <>
      <ButtonRow>
        <Button
          isWide
          variant="secondary"
          icon="mail-outline"
          label={messages.email}
          onPress={() => sheet.close(sendByEmail)}
        />
        <Button
          isWide
          variant="secondary"
          icon="share-outline"
          label={messages.otherApp}
          onPress={() => sheet.close(sendByOtherApp)}
        />
      </ButtonRow>
      <Button icon="logo-whatsapp" label="WhatsApp" onPress={() => sheet.close(sendByWhatsApp)} />
    </>
  );
  return (
    <Sheet
      sheet={sheet}
      title={messages.title}
      kind="form"
      footer={isKeyboardVisible ? <Button label={common.done} onPress={Keyboard.dismiss} /> : footer}
    >
      <TextField
        multiline
        limit="notes"
        label={messages.message}
        value={body}
        onChangeText={(text) => setEdit({ original: generatedBody, text })}
      />
    </Sheet>
  );
}
