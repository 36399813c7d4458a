import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { usePalette } from '@/context/theme';
import { openDoubleTapWindow } from '@/store/doubleTapStore';
import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-surfaceMuted', color: 'text' },
  danger: { className: 'bg-dangerFill', color: 'danger' },
  link: { className: 'bg-transparent', color: 'link' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Takes the free width of a ButtonRow. */
  isWide?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isWide = false,
}: ButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => {
        openDoubleTapWindow();
        onPress();
      }}
      className={`min-h-[52px] max-w-full flex-row items-center justify-center gap-2 rounded-button px-4 py-2 active:opacity-70 ${className} ${isWide ? 'shrink grow' : ''} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text weight="bold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
