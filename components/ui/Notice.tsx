import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { usePalette } from '@/context/theme';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tones';

import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  text: string;
  actions?: { label: string; onPress: () => void }[];
}

export function Notice({ tone, icon, text, actions = [] }: NoticeProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Fill`];
  return (
    <View className="rounded-card" style={{ backgroundColor }}>
      <View className="flex-row gap-2.5 p-3.5">
        <Icon name={icon} size={20} color={tone} />
        <Text size="label" color={tone} className="flex-1">
          {text}
        </Text>
      </View>
      {actions.length > 0 && (
        <View className="-mt-4 flex-row flex-wrap justify-end px-1">
          {actions.map(({ label, onPress }) => (
            <Pressable
              key={label}
              role="button"
              onPress={() => onPress()}
              className="min-h-12 max-w-full justify-center px-3 active:opacity-60"
            >
              <Text size="label" weight="bold" color={tone}>
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}
