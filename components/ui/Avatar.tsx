import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

export function Avatar({ name, isLarge = false }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isLarge ? 'size-[72px] bg-primary' : 'size-[42px] bg-surfaceMuted'}`}
    >
      <Text
        allowFontScaling={false}
        weight="bold"
        size={isLarge ? 'largeAmount' : 'label'}
        color={isLarge ? 'onPrimary' : 'text'}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}
