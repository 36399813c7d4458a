import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/context/theme';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tones';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** Without a tone the tile is solid, in the primary color. */
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 42 }: IconTileProps): ReactElement {
  const backgroundColor = usePalette()[tone ? (`${tone}Fill` as const) : 'primary'];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.29, backgroundColor }}
    >
      <Icon name={icon} size={Math.round(size * 0.53)} color={tone ?? 'onPrimary'} />
    </View>
  );
}
