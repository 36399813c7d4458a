import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** Scrolls sideways to the screen's edges. The negative margins offset the chips' larger touch targets. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="-mx-4 -my-1.5">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-2 px-4">{children}</View>
      </ScrollView>
    </View>
  );
}
