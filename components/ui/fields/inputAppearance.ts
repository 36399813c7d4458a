import { Platform, type TextInputProps } from 'react-native';

import type { Palette } from '@/theme/colors';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_SIZES } from '@/theme/typography';

export function getInputAppearance(palette: Palette): TextInputProps {
  const { fontSize, lineHeight } = TEXT_SIZES.body;
  return {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: palette.textMuted,
    // Android would paint the selection in this color without transparency.
    ...(Platform.OS === 'ios' ? { selectionColor: palette.primary } : { cursorColor: palette.primary }),
    // A `lineHeight` would shift the text of a single-line input on iOS.
    style: {
      fontSize,
      minHeight: lineHeight,
      padding: 0,
      fontFamily: FONT_FAMILIES.regular,
      color: palette.text,
    },
  };
}
