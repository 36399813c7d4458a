import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { LocaleContext } from '@/context/locale';
import { PaletteContext } from '@/context/theme';
import { resolveLocale } from '@/domain/locale';
import type { Settings } from '@/domain/settings';
import type { Device } from '@/operations/services';
import { PALETTES } from '@/theme/colors';

interface PreferencesProviderProps extends PropsWithChildren, Pick<Settings, 'language' | 'appearance'> {
  device: Device;
}

/** Provides the locale and the theme. */
export function PreferencesProvider({
  device,
  language,
  appearance,
  children,
}: PreferencesProviderProps): ReactElement {
  const locale = useMemo(() => resolveLocale(device.getLocale(), language), [device, language]);
  const systemAppearance = useColorScheme();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  return (
    <LocaleContext value={locale}>
      <PaletteContext value={isDark ? PALETTES.dark : PALETTES.light}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <ThemeScope>{children}</ThemeScope>
      </PaletteContext>
    </LocaleContext>
  );
}
