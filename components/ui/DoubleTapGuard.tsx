import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDoubleTapStore } from '@/store/doubleTapStore';

/** Stacks a footer's buttons, and absorbs the second tap of a double tap. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const isWindowOpen = useDoubleTapStore((state) => state.isWindowOpen);
  return (
    <View collapsable={false} className="gap-2" style={isWindowOpen && styles.absorbsTouches}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ absorbsTouches: { pointerEvents: 'box-only' } });
