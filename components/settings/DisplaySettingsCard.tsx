import type { ReactElement } from 'react';

import { Card } from '@/components/ui/cards/Card';
import { listOptions } from '@/components/ui/options';
import { OptionSheet } from '@/components/ui/sheets/OptionSheet';
import { useMessages } from '@/context/locale';
import type { Language } from '@/domain/locale';
import { APPEARANCES, LANGUAGE_SETTINGS } from '@/domain/settings';
import { useSettings } from '@/hooks/queries/useStoredData';
import { useSettingsUpdater } from '@/hooks/useSettingsUpdater';
import { useSheet } from '@/hooks/useSheet';
import { settingsMessages } from '@/i18n/messages/settings';

import { SettingsRow } from './SettingsRow';

// Each language is named in itself, so that a user can find it from any other.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'pt-BR': 'Português (Brasil)',
  es: 'Español',
};

export function DisplaySettingsCard(): ReactElement {
  const messages = useMessages(settingsMessages);
  const settings = useSettings();
  const changeSettings = useSettingsUpdater();
  const appearanceSheet = useSheet();
  const languageSheet = useSheet();
  const languageLabels = { system: messages.appearances.system, ...LANGUAGE_NAMES };

  return (
    <>
      <Card>
        <SettingsRow
          icon="contrast"
          title={messages.appearance}
          value={messages.appearances[settings.appearance]}
          action={appearanceSheet.open}
        />
        <SettingsRow
          icon="language"
          title={messages.language}
          value={languageLabels[settings.language]}
          action={languageSheet.open}
        />
      </Card>
      <OptionSheet
        sheet={appearanceSheet}
        title={messages.appearance}
        options={listOptions(APPEARANCES, messages.appearances)}
        value={settings.appearance}
        onChange={(appearance) => changeSettings({ appearance })}
      />
      <OptionSheet
        sheet={languageSheet}
        title={messages.language}
        options={listOptions(LANGUAGE_SETTINGS, languageLabels)}
        value={settings.language}
        onChange={(language) => changeSettings({ language })}
      />
    </>
  );
}
