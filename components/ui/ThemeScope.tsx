import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/context/theme';

/** Sets the color variables that class names use. A modal needs its own scope. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]))),
    [palette],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
