import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/fields/FieldError';
import { useMessages } from '@/context/locale';
import type { ErrorCode } from '@/domain/errors';
import { commonMessages } from '@/i18n/messages/common';
import { failureMessages } from '@/i18n/messages/failures';
import type { PlatformServices } from '@/operations/services';

import { FailureScreen } from './FailureScreen';

interface DatabaseFailureScreenProps {
  services: PlatformServices;
  onRetry: () => void;
}

/** Offers no reset: the database file is the user's only copy of their data. */
export function DatabaseFailureScreen({ services, onRetry }: DatabaseFailureScreenProps): ReactElement {
  const messages = useMessages(failureMessages);
  const common = useMessages(commonMessages);
  const [errorCode, setErrorCode] = useState<ErrorCode>();

  function shareDatabaseFile(): void {
    setErrorCode(undefined);
    services.database.shareDatabaseFile().catch((error: unknown) => {
      services.logError(error);
      setErrorCode('shareFailed');
    });
  }

  return (
    <FailureScreen
      icon="server-outline"
      tone="danger"
      title={messages.databaseTitle}
      hint={messages.databaseHint}
    >
      <FieldError errorCode={errorCode} />
      <Button
        label={messages.shareDatabase}
        variant="secondary"
        icon="share-outline"
        onPress={shareDatabaseFile}
      />
      <Button label={common.retry} onPress={onRetry} />
    </FailureScreen>
  );
}
