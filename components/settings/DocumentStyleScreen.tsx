import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { PreviewCard } from '@/components/detail/PreviewCard';
import { Card } from '@/components/ui/cards/Card';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { listOptions } from '@/components/ui/options';
import { Screen } from '@/components/ui/screens/Screen';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { StackHeader } from '@/components/ui/screens/StackHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMessages } from '@/context/locale';
import { STYLE_NAMES, type DocumentStyle } from '@/domain/settings';
import { useQuery } from '@/hooks/queries/useQuery';
import { useSettings } from '@/hooks/queries/useStoredData';
import { useSettingsUpdater } from '@/hooks/useSettingsUpdater';
import { settingsMessages } from '@/i18n/messages/settings';
import { buildStylePreview } from '@/operations/stylePreview';
import { DOCUMENT_ACCENTS } from '@/theme/colors';

export function DocumentStyleScreen(): ReactElement {
  const messages = useMessages(settingsMessages);
  const { documentStyle } = useSettings();
  const changeSettings = useSettingsUpdater();
  const changeStyle = (change: Partial<DocumentStyle>): void =>
    changeSettings({ documentStyle: { ...documentStyle, ...change } });

  return (
    <Screen>
      <StackHeader title={messages.documentStyle} />
      <ScreenBody>
        <PreviewCard printable={useQuery(buildStylePreview)} />
        <SegmentedControl
          options={listOptions(STYLE_NAMES, messages.styleNames)}
          value={documentStyle.name}
          onChange={(name) => changeStyle({ name })}
        />
        <Card>
          <View role="radiogroup" className="flex-row flex-wrap p-2">
            {DOCUMENT_ACCENTS.map(({ name, color }) => {
              const isChecked = color === documentStyle.accentColor;
              return (
                <Pressable
                  key={name}
                  role="radio"
                  aria-label={messages.accentNames[name]}
                  aria-checked={isChecked}
                  onPress={() => changeStyle({ accentColor: color })}
                  className="h-[52px] w-[19.9%] items-center justify-center active:opacity-60"
                >
                  <View
                    className="size-10 items-center justify-center rounded-full border-2 border-border"
                    style={{ backgroundColor: color }}
                  >
                    {isChecked && <Icon name="checkmark" color="onBanner" />}
                  </View>
                </Pressable>
              );
            })}
          </View>
        </Card>
        <Hint text={messages.styleHint} />
      </ScreenBody>
    </Screen>
  );
}
