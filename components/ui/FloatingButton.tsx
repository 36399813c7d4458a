import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '@/theme/colors';
import { TAB_BAR_CLEARANCE } from '@/theme/layout';

import { Button } from './Button';

export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE + 4;
  return (
    <View
      className="absolute right-4 rounded-button bg-background"
      style={{ bottom, boxShadow: SHADOWS.floating }}
    >
      <Button label={label} icon="add" onPress={onPress} />
    </View>
  );
}
