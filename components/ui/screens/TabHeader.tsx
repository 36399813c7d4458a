import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center pl-4 pr-1 pt-1">
      <Text
        role="heading"
        size="tabTitle"
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
