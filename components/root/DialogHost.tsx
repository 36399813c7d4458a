import { useEffect, type ReactElement } from 'react';

import { BusinessNameForm } from '@/components/profile/BusinessNameForm';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { MenuCard } from '@/components/ui/cards/MenuCard';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/context/locale';
import { useSheet } from '@/hooks/useSheet';
import { commonMessages } from '@/i18n/messages/common';
import { finishDialog, useDialogStore } from '@/store/dialogStore';

/** Shows the queued confirmations and menus, one at a time. */
export function DialogHost(): ReactElement {
  const dialog = useDialogStore((state) => state.queue[0]);
  const canPresent = useDialogStore((state) => state.queue.length > 0 && state.visibleSheetIds.length === 0);
  const messages = useMessages(commonMessages);
  const sheet = useSheet();
  const { open } = sheet;

  useEffect(() => {
    if (canPresent) open();
  }, [canPresent, open]);

  function closeDialog(isConfirmed: boolean, onClosed?: () => void): void {
    sheet.close(() => {
      if (dialog) finishDialog(dialog, isConfirmed);
      onClosed?.();
    });
  }

  return (
    <Sheet
      sheet={sheet}
      title={dialog?.title ?? ''}
      kind={dialog?.kind === 'businessName' ? 'form' : 'choice'}
      onCancel={() => closeDialog(false)}
    >
      {dialog?.kind === 'menu' && (
        <MenuCard
          options={dialog.options.map((option) => ({
            ...option,
            onPress: () => closeDialog(true, option.onPress),
          }))}
        />
      )}
      {dialog?.kind === 'businessName' && <BusinessNameForm onSaved={() => closeDialog(true)} />}
      {dialog?.kind === 'confirmation' && (
        <>
          <Text color="textMuted" className="pb-2">
            {dialog.body}
          </Text>
          <ButtonRow>
            <Button
              isWide
              variant="secondary"
              label={dialog.cancelLabel ?? messages.cancel}
              onPress={() => closeDialog(false)}
            />
            <Button
              isWide
              variant={dialog.isDestructive ? 'danger' : 'primary'}
              label={dialog.confirmLabel}
              onPress={() => closeDialog(true)}
            />
          </ButtonRow>
        </>
      )}
    </Sheet>
  );
}
