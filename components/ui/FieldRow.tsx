import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_ROW_WIDTH_POINTS = 280;

interface FieldRowProps extends PropsWithChildren {
  /** The relative width of each child; equal by default. */
  weights?: number[];
}

/** Puts its children side by side, and stacks them when large text leaves too little room. */
export function FieldRow({ weights, children }: FieldRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_ROW_WIDTH_POINTS;
  return (
    <View className={`gap-3 ${isStacked ? '' : 'flex-row'}`}>
      {Children.map(
        children,
        (child, index) => child && <View style={!isStacked && { flex: weights?.[index] ?? 1 }}>{child}</View>,
      )}
    </View>
  );
}
