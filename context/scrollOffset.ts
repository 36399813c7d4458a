import type { StoreApi } from 'zustand';

import { createRequiredContext } from './createRequiredContext';

/** ScreenBody provides its vertical scroll offset. */
export const [ScrollOffsetContext, useScrollOffsetStore] =
  createRequiredContext<StoreApi<number>>('ScrollOffsetContext');
