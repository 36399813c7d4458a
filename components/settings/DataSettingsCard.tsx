import type { ReactElement } from 'react';

import { Card } from '@/components/ui/cards/Card';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { convertTimestampToDate, countDaysBetween } from '@/domain/calendarDate';
import { useBackupStatus } from '@/hooks/queries/useStoredData';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { backupMessages } from '@/i18n/messages/backup';
import { partyMessages } from '@/i18n/messages/party';
import { settingsMessages } from '@/i18n/messages/settings';
import { deleteAllData } from '@/operations/appData';
import { askConfirmation } from '@/store/dialogStore';
import { useOnboardingStore } from '@/store/onboardingStore';

import { SettingsRow } from './SettingsRow';

export function DataSettingsCard(): ReactElement {
  const services = useServices();
  const messages = useMessages(settingsMessages);
  const backup = useMessages(backupMessages);
  const { restoreBackup } = useMessages(partyMessages);
  const { lastBackupAt } = useBackupStatus();
  const today = useToday();

  const deleteEverything = useAction(async () => {
    const question = {
      title: messages.deleteAllTitle,
      body: messages.deleteAllBody,
      confirmLabel: messages.deleteEverything,
      isDestructive: true,
    };
    if (!(await askConfirmation(question))) return;
    await deleteAllData(services);
    useOnboardingStore.setState({ isDone: false });
  });

  function describeBackupAge(): string {
    if (lastBackupAt === null) return backup.never;
    const dayCount = countDaysBetween(convertTimestampToDate(lastBackupAt), today);
    return dayCount > 0 ? backup.daysAgo(dayCount) : backup.today;
  }

  return (
    <Card>
      <SettingsRow
        icon="archive"
        title={backup.backup}
        value={describeBackupAge()}
        action="/settings/backup"
      />
      <SettingsRow icon="download" title={restoreBackup} action="/restore" />
      <SettingsRow icon="trash" title={messages.deleteAll} isDestructive action={deleteEverything.run} />
    </Card>
  );
}
