import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** Reanimated skips both animations when the system asks for reduced motion. */
export function TabButton({ label, icon, isSelected, onPress }: TabButtonProps): ReactElement {
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isSelected ? 1.12 : 1, { duration: 350, dampingRatio: 0.5 }) }],
  }));
  const underlineStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(isSelected ? 1 : 0, { duration: 160 }) }],
  }));
  const color = isSelected ? 'text' : 'textMuted';

  return (
    <Pressable
      // VoiceOver has no trait for a tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-[68px] flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-60"
    >
      <Animated.View style={iconStyle}>
        <Icon name={icon} size={23} color={color} />
      </Animated.View>
      <View className="max-w-full gap-0.5">
        <Text size="chip" weight="semibold" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
        <Animated.View style={underlineStyle}>
          <View className="h-0.5 rounded-full bg-primary" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
