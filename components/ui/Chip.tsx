import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Makes the chip a toggle. */
  isChecked?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isChecked, onPress }: ChipProps): ReactElement {
  const color = isChecked ? 'onPrimary' : 'text';
  const iconName = icon ?? (isChecked ? 'checkmark' : undefined);
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 max-w-64 justify-center active:opacity-60"
    >
      <View
        className={`flex-row items-center gap-1.5 rounded-full px-3.5 py-2 ${isChecked ? 'bg-primary' : 'bg-surfaceMuted'}`}
      >
        {iconName && <Icon name={iconName} size={16} color={color} />}
        <Text size="label" weight="semibold" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
