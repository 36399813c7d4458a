import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';

import iconGlyphs from '@/assets/fonts/iconGlyphs.json';
import { usePalette } from '@/context/theme';
import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

export const IconSet = createIconSet(iconGlyphs, 'ionicons', require('@/assets/fonts/Icons.ttf'));

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  return <IconSet aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
