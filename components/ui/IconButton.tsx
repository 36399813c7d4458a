import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-button active:opacity-50 ${isFilled ? 'min-h-[52px] w-[52px] bg-surfaceMuted' : 'size-12'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
