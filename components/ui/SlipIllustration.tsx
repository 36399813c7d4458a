import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/context/theme';
import { PALETTES } from '@/theme/colors';

/** The signed paper slip of the app icon. The paper keeps its light colors in the dark theme. */
export function SlipIllustration(): ReactElement {
  const { light, dark } = PALETTES;
  return (
    <View aria-hidden>
      <Svg width={160} height={160} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={78} fill={usePalette().surfaceMuted} />
        <Rect x={30} y={22} width={76} height={116} rx={8} fill={light.accent} transform="rotate(-8 68 80)" />
        <Path
          d="M48 14h72a8 8 0 0 1 8 8v118l-11-7-11 7-11-7-11 7-11-7-11 7-11-7-11 7V22a8 8 0 0 1 8-8z"
          fill={light.surface}
        />
        <Path d="M55 34h29" stroke={light.primary} strokeWidth={7} strokeLinecap="round" />
        <Path
          d="M54 52h60M54 64h60M54 76h36"
          stroke={light.surfaceMuted}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path
          d="M56 112c4-10 9-20 13-20 5 0 0 20 4 20 3 0 7-15 11-15 3 0 2 9 5 9s4-8 7-8 4 4 8 4 7-3 10-4"
          fill="none"
          stroke={dark.background}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
