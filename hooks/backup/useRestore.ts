import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { getErrorCode, isUnexpectedError, runWithErrorCode } from '@/domain/errors';
import { backupMessages } from '@/i18n/messages/backup';
import { commitBackup } from '@/operations/backup/commitBackup';
import { discardStagedBackup, stageBackup, type StagedBackup } from '@/operations/backup/stageBackup';
import { clearFilters } from '@/store/documentFilterStore';
import { finishOnboarding } from '@/store/onboardingStore';
import { showSuccess } from '@/store/toastStore';

import { useAction, type Action } from '../useAction';

import { useProgress, type Progress } from './useProgress';

type RestoreStep =
  | { name: 'choosing' | 'done' }
  | { name: 'rejected'; error: unknown }
  | { name: 'staged'; backup: StagedBackup };

interface Restore {
  step: RestoreStep;
  progress: Progress;
  chooseFile: Action;
  commitRestore: Action<[backup: StagedBackup]>;
}

export function useRestore(): Restore {
  const services = useServices();
  const messages = useMessages(backupMessages);
  const progress = useProgress();
  const [step, setStep] = useState<RestoreStep>({ name: 'choosing' });

  const chooseFile = useAction(async () => {
    const file = await runWithErrorCode('restoreFailed', () => services.device.pickFile());
    if (!file) return;
    setStep({ name: 'choosing' });
    try {
      setStep({
        name: 'staged',
        backup: await progress.trackTask((options) => stageBackup(services, file, options)),
      });
    } catch (error) {
      if (isUnexpectedError(error)) services.logError(error);
      if (getErrorCode(error) !== 'cancelled') setStep({ name: 'rejected', error });
    }
  });

  const commitRestore = useAction(async (backup: StagedBackup) => {
    await progress.trackTask(({ onProgress }) => commitBackup(services, backup, { onProgress }));
    finishOnboarding(services);
    clearFilters();
    showSuccess(messages.restored);
    setStep({ name: 'done' });
  });

  // The commit cannot be cancelled, and leaving would delete the files that it reads.
  usePreventRemove(commitRestore.isRunning, () => undefined);
  useEffect(() => () => discardStagedBackup(services), [services]);

  const mustLeave = step.name === 'done' && !commitRestore.isRunning;
  useEffect(() => {
    if (mustLeave) router.dismissTo('/');
  }, [mustLeave]);

  return { step, progress, chooseFile, commitRestore };
}
