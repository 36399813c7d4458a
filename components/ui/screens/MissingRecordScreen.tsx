import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMessages } from '@/context/locale';
import { failureMessages } from '@/i18n/messages/failures';

import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';
import { StackHeader } from './StackHeader';

export function MissingRecordScreen(): ReactElement {
  const messages = useMessages(failureMessages);
  return (
    <Screen>
      <StackHeader title="" />
      <ScreenBody>
        <EmptyState icon="help-circle-outline" title={messages.missingTitle} hint={messages.missingHint}>
          <Button label={messages.goToDocuments} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
