import { create } from 'zustand';

/** A synchronous operation has finished before the second tap of a double tap lands. */
export const DOUBLE_TAP_WINDOW_MS = 500;

/** Footers take no touch while this is open: a second tap would hit the next screen's primary button. */
export const useDoubleTapStore = create<{ isWindowOpen: boolean }>(() => ({ isWindowOpen: false }));

let closeTimer: ReturnType<typeof setTimeout> | undefined;

export function openDoubleTapWindow(): void {
  clearTimeout(closeTimer);
  useDoubleTapStore.setState({ isWindowOpen: true });
  closeTimer = setTimeout(() => useDoubleTapStore.setState({ isWindowOpen: false }), DOUBLE_TAP_WINDOW_MS);
}
