import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Puts buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
