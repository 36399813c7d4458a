import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Two cards per row; a card whose amount needs more room takes a whole row. */
export function FigureGrid({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
