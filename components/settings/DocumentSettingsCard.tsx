import type { ReactElement } from 'react';

import { Card } from '@/components/ui/cards/Card';
import { useMessages } from '@/context/locale';
import { useNextNumber, useSettings } from '@/hooks/queries/useStoredData';
import { settingsMessages } from '@/i18n/messages/settings';

import { SettingsRow } from './SettingsRow';

export function DocumentSettingsCard(): ReactElement {
  const messages = useMessages(settingsMessages);
  const { documentStyle } = useSettings();
  return (
    <Card>
      <SettingsRow
        icon="color-palette"
        title={messages.documentStyle}
        value={messages.styleNames[documentStyle.name]}
        action="/settings/style"
      />
      <SettingsRow
        icon="list"
        title={messages.numbering}
        value={useNextNumber('quote')}
        action="/settings/numbering"
      />
      <SettingsRow icon="chatbox" title={messages.defaultNotes} action="/settings/notes" />
      <SettingsRow icon="calendar" title={messages.termDays} action="/settings/terms" />
    </Card>
  );
}
