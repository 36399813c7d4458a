import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** Draws one row of a virtualized list as part of a Card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View
      className={`overflow-hidden bg-surface ${isFirst ? 'rounded-t-card' : 'border-t border-border'} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {children}
    </View>
  );
}
