import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/cards/ListRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/screens/Screen';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { StackHeader } from '@/components/ui/screens/StackHeader';
import { useFormatter, useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { convertTimestampToDate } from '@/domain/calendarDate';
import { useProgress } from '@/hooks/backup/useProgress';
import { useQuery } from '@/hooks/queries/useQuery';
import { useBackupStatus } from '@/hooks/queries/useStoredData';
import { useAction } from '@/hooks/useAction';
import { useErrorReporter } from '@/hooks/useErrorReporter';
import { backupMessages } from '@/i18n/messages/backup';
import { confirmBackupSaved } from '@/operations/backup/backupStatus';
import { countStoredRecords, exportBackup } from '@/operations/backup/exportBackup';
import { shareFile } from '@/operations/shareFile';
import { askConfirmation } from '@/store/dialogStore';
import { showSuccess } from '@/store/toastStore';

import { ProgressPanel } from './ProgressPanel';
import { RecordCountCard } from './RecordCountCard';

export function BackupScreen(): ReactElement {
  const services = useServices();
  const messages = useMessages(backupMessages);
  const { formatDate } = useFormatter();
  const { lastBackupAt } = useBackupStatus();
  const counts = useQuery(countStoredRecords);
  const reportError = useErrorReporter();
  const { percent, trackTask, cancelTask } = useProgress();

  async function shareBackup(path: string): Promise<void> {
    await shareFile(services, path, 'json');
    const question = {
      title: messages.confirmTitle,
      body: messages.confirmBody,
      confirmLabel: messages.confirmSaved,
      cancelLabel: messages.notYet,
    };
    if (!(await askConfirmation(question))) return;
    confirmBackupSaved(services);
    showSuccess(messages.backupDone);
  }

  const createBackup = useAction(async () => {
    const path = await trackTask((options) => exportBackup(services, options));
    shareBackup(path).catch(reportError);
  });

  return (
    <Screen>
      <StackHeader title={messages.backup} />
      {percent === null ? (
        <ScreenBody
          footer={<Button icon="share-outline" label={messages.createBackup} onPress={createBackup.run} />}
        >
          <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title={messages.backupTitle}
            hint={messages.backupHint}
          >
            <RecordCountCard counts={counts}>
              <ListRow
                title={messages.lastBackup}
                isTitleBold
                value={lastBackupAt ? formatDate(convertTimestampToDate(lastBackupAt)) : messages.never}
              />
            </RecordCountCard>
          </EmptyState>
        </ScreenBody>
      ) : (
        <ProgressPanel title={messages.creating} percent={percent} onCancel={cancelTask} />
      )}
    </Screen>
  );
}
