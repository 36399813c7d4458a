import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/screens/Screen';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { StackHeader } from '@/components/ui/screens/StackHeader';
import { useErrorText, useMessages } from '@/context/locale';
import { BackupRecordError } from '@/domain/backup/backupFormat';
import { getErrorCode } from '@/domain/errors';
import { useRestore } from '@/hooks/backup/useRestore';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { backupMessages } from '@/i18n/messages/backup';
import { partyMessages } from '@/i18n/messages/party';

import { ProgressPanel } from './ProgressPanel';
import { RestoreReview } from './RestoreReview';

export function RestoreScreen(): ReactElement {
  const messages = useMessages(backupMessages);
  const title = useMessages(partyMessages).restoreBackup;
  const { step, progress, chooseFile, commitRestore } = useRestore();

  function renderStep(): ReactElement {
    if (step.name === 'done' || commitRestore.isRunning) {
      return (
        <ProgressPanel title={messages.restoring} percent={progress.percent ?? 100} onCancel={undefined} />
      );
    }
    if (progress.percent !== null) {
      return (
        <ProgressPanel title={messages.checking} percent={progress.percent} onCancel={progress.cancelTask} />
      );
    }
    if (step.name === 'staged') {
      return <RestoreReview header={step.backup.header} onConfirm={() => commitRestore.run(step.backup)} />;
    }
    return (
      <ScreenBody
        footer={
          <Button
            icon="folder-open-outline"
            label={messages.chooseFile}
            isBusy={chooseFile.isRunning}
            onPress={chooseFile.run}
          />
        }
      >
        {step.name === 'rejected' ? (
          <RestoreRejection error={step.error} />
        ) : (
          <EmptyState
            icon="download-outline"
            tone="info"
            title={messages.restoreTitle}
            hint={messages.restoreHint}
          />
        )}
      </ScreenBody>
    );
  }

  return (
    <Screen>
      <StackHeader title={title} />
      {renderStep()}
    </Screen>
  );
}

function RestoreRejection({ error }: { error: unknown }): ReactElement {
  const messages = useMessages(backupMessages);
  const cause = useErrorText(getErrorCode(error));
  useAnnouncement(cause);
  return (
    <EmptyState icon="alert-circle-outline" tone="danger" title={messages.failedTitle} hint={`${cause}.`}>
      {error instanceof BackupRecordError && (
        <Notice
          tone="danger"
          icon="document-outline"
          text={`${messages.sections[error.section]} · ${error.recordLabel}: ${messages.violations[error.violation]}.`}
        />
      )}
    </EmptyState>
  );
}
