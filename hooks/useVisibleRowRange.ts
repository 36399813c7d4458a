import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useScrollOffsetStore } from '@/context/scrollOffset';

// Also covers the sections above the list, whose height is not measured.
const ROWS_ABOVE_VIEWPORT = 14;
// The range moves in steps of this many rows, and reaches as far below the viewport.
const ROWS_PER_STEP = 4;

/** The rows to mount in a list of equally high rows that starts near the top of a ScreenBody. */
export function useVisibleRowRange(
  rowCount: number,
  rowHeight: number,
): { startIndex: number; endIndex: number } {
  const viewportRowCount = Math.ceil(useWindowDimensions().height / rowHeight);
  const scrolledRowCount = useStore(
    useScrollOffsetStore(),
    (offset) => Math.floor(Math.max(0, offset) / rowHeight / ROWS_PER_STEP) * ROWS_PER_STEP,
  );
  const endIndex = Math.min(rowCount, scrolledRowCount + viewportRowCount + ROWS_PER_STEP);
  return { startIndex: Math.min(endIndex, Math.max(0, scrolledRowCount - ROWS_ABOVE_VIEWPORT)), endIndex };
}
