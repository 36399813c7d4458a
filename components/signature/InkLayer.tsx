import { memo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildStrokePath, getInkBounds, type Stroke } from '@/domain/signatureStrokes';
import { PAPER_COLORS } from '@/theme/colors';

interface InkLayerProps {
  ref?: Ref<View>;
  strokes: Stroke[];
}

/** Covers only the ink's bounding box and is transparent, so a capture of it is the finished signature. */
export const InkLayer = memo(function InkLayer({ ref, strokes }: InkLayerProps): ReactElement | null {
  if (strokes.length === 0) return null;
  const { x, y, width, height } = getInkBounds(strokes);
  return (
    <View
      ref={ref}
      collapsable={false}
      style={{ position: 'absolute', left: x, top: y, width, height, pointerEvents: 'none' }}
    >
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        {strokes.map((stroke, index) => (
          <StrokePath key={index} stroke={stroke} />
        ))}
      </Svg>
    </View>
  );
});

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }): ReactElement {
  return <Path d={buildStrokePath(stroke)} fill={PAPER_COLORS.ink} />;
});
