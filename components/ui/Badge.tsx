import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/context/theme';
import type { Tone } from '@/theme/tones';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  hasChevron?: boolean;
}

export function Badge({ label, tone, hasChevron = false }: BadgeProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Fill`];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full ${hasChevron ? 'px-3 py-1.5' : 'px-2.5 py-[3px]'}`}
      style={{ backgroundColor }}
    >
      <Text size={hasChevron ? 'label' : 'chip'} weight="semibold" color={tone}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={14} color={tone} />}
    </View>
  );
}
