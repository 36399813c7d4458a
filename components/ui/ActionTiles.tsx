import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';

interface ActionTile {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ActionTiles({ actions }: { actions: ActionTile[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-y-3 py-1">
      {actions.map(({ label, icon, onPress, isDisabled = false }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          className={`min-w-[25%] grow items-center gap-1.5 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
        >
          <View
            className="size-12 items-center justify-center rounded-field bg-surface"
            style={{ boxShadow: SHADOWS.card }}
          >
            <Icon name={icon} color="link" />
          </View>
          <Text size="chip" weight="semibold">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
