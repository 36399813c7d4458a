import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { SHADOWS } from '@/theme/colors';

export function Footer({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  return (
    <View
      className="rounded-t-sheet bg-surface px-4 pt-3"
      style={{ paddingBottom, boxShadow: SHADOWS.footer }}
    >
      <DoubleTapGuard>{children}</DoubleTapGuard>
    </View>
  );
}
