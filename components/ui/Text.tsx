import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '@/context/theme';
import type { ColorName } from '@/theme/colors';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_SIZES,
  type FontWeight,
  type TextSize,
} from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorName;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  const { lineHeight, ...fontMetrics } = TEXT_SIZES[size];
  // With a fixed line height, iOS may shrink text that adjusts to fit down to 4 points.
  const metrics = props.adjustsFontSizeToFit ? fontMetrics : TEXT_SIZES[size];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[metrics, { fontFamily: FONT_FAMILIES[weight], color: palette[color] }, style]}
    />
  );
}
