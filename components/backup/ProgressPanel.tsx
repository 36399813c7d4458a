import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { useMessages } from '@/context/locale';
import { backupMessages } from '@/i18n/messages/backup';
import { commonMessages } from '@/i18n/messages/common';

interface ProgressPanelProps {
  title: string;
  percent: number;
  onCancel: (() => void) | undefined;
}

export function ProgressPanel({ title, percent, onCancel }: ProgressPanelProps): ReactElement {
  const common = useMessages(commonMessages);
  const messages = useMessages(backupMessages);
  return (
    <ScreenBody footer={onCancel && <Button variant="secondary" label={common.cancel} onPress={onCancel} />}>
      <EmptyState icon="hourglass-outline" tone="info" title={title} hint={messages.keepOpen}>
        <ProgressBar label={title} percent={percent} />
        <Caption className="text-center">{`${percent}%`}</Caption>
      </EmptyState>
    </ScreenBody>
  );
}
