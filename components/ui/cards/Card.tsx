import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/theme/colors';

/** A surface whose children are separated by rules. */
export function Card({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="overflow-hidden rounded-card bg-surface" style={{ boxShadow: SHADOWS.card }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} className={index > 0 ? 'border-t border-border' : ''}>
            {child}
          </View>
        ))}
    </View>
  );
}
