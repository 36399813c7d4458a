import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/screens/Screen';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tones';

interface FailureScreenProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  hint: string;
}

/** `children` are the footer's buttons. */
export function FailureScreen({ children, ...message }: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenBody footer={children}>
        <View className="pt-24">
          <EmptyState {...message} />
        </View>
      </ScreenBody>
    </Screen>
  );
}
