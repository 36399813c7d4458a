import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { isBackupReminderDue } from '@/domain/backup/backupStatus';
import { useBackupStatus } from '@/hooks/queries/useStoredData';
import { useAction } from '@/hooks/useAction';
import { backupMessages } from '@/i18n/messages/backup';
import { commonMessages } from '@/i18n/messages/common';
import { dismissBackupReminder } from '@/operations/backup/backupStatus';

export function BackupReminder(): ReactElement | null {
  const services = useServices();
  const common = useMessages(commonMessages);
  const messages = useMessages(backupMessages);
  const dismissReminder = useAction(() => dismissBackupReminder(services));
  if (!isBackupReminderDue(useBackupStatus(), services.getCurrentTime())) return null;

  return (
    <Notice
      tone="warning"
      icon="shield-outline"
      text={messages.reminder}
      actions={[
        { label: common.notNow, onPress: dismissReminder.run },
        { label: messages.backUpNow, onPress: () => router.navigate('/settings/backup') },
      ]}
    />
  );
}
