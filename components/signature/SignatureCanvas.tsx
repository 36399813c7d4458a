import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { useStore } from 'zustand';

import { Caption } from '@/components/ui/Caption';
import { useMessages } from '@/context/locale';
import { signatureMessages } from '@/i18n/messages/signature';
import type { StrokeStore } from '@/store/strokeStore';
import { PAPER_COLORS } from '@/theme/colors';

import { InkLayer } from './InkLayer';

interface SignatureCanvasProps {
  store: StrokeStore;
  inkRef: Ref<View>;
  signerName: string;
}

export function SignatureCanvas({ store, inkRef, signerName }: SignatureCanvasProps): ReactElement {
  const messages = useMessages(signatureMessages);
  const strokes = useStore(store, (state) => state.strokes);
  const [size, setSize] = useState({ width: Infinity, height: Infinity });

  const drawGesture = useMemo(() => {
    const { addPoint, finishStroke } = store.getState();
    const addTouch = ({ x, y }: { x: number; y: number }): void =>
      addPoint([clampCoordinate(x, size.width), clampCoordinate(y, size.height)]);
    // iOS activates a pan only on movement, so a dot is drawn between onBegin and onFinalize.
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(addTouch)
      .onUpdate(addTouch)
      .onFinalize(finishStroke);
  }, [store, size]);

  return (
    <GestureDetector gesture={drawGesture}>
      <View
        accessible
        role="img"
        aria-label={messages.padLabel}
        collapsable={false}
        // The margin keeps a stroke from starting in the area of Android's back gesture.
        className="mx-6 rounded-card h-[340px] min-h-32 shrink justify-end overflow-hidden"
        style={{ backgroundColor: PAPER_COLORS.paper }}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        <View className="select-none gap-2 px-7 pb-10" style={{ pointerEvents: 'none' }}>
          <Svg width="100%" height={2}>
            <Line
              x1={0}
              y1={1}
              x2="100%"
              y2={1}
              stroke={PAPER_COLORS.textMuted}
              strokeOpacity={0.5}
              strokeDasharray="3 3"
            />
          </Svg>
          <Caption numberOfLines={1} className="text-center" style={{ color: PAPER_COLORS.textMuted }}>
            {strokes.length === 0 || signerName === '' ? messages.padHint : signerName}
          </Caption>
        </View>
        <InkLayer ref={inkRef} strokes={strokes} />
        <ActiveStroke store={store} />
      </View>
    </GestureDetector>
  );
}

/** Only this layer re-renders while the finger moves, however many strokes are finished. */
function ActiveStroke({ store }: { store: StrokeStore }): ReactElement {
  const stroke = useStore(store, (state) => state.activeStroke);
  return <InkLayer strokes={stroke.length > 0 ? [stroke] : []} />;
}

function clampCoordinate(value: number, max: number): number {
  return Math.min(Math.max(value, 0), max);
}
