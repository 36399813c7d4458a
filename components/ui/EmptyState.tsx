import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tones';

import { IconTile } from './IconTile';
import { SlipIllustration } from './SlipIllustration';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  /** Without an icon, it shows the signed slip. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  hint: string;
}

/** A picture, a title, a hint and the next steps, for empty, no-result and error states. */
export function EmptyState({ icon, tone = 'neutral', title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View className="gap-3 pt-8">
      <View className="items-center gap-2 px-4 pb-4">
        {icon ? <IconTile icon={icon} tone={tone} size={80} /> : <SlipIllustration />}
        <Text role="heading" size="title" weight="bold" className="pt-2 text-center">
          {title}
        </Text>
        <Text color="textMuted" className="max-w-80 text-center">
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}
