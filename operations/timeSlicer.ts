const TIME_SLICE_MS = 12;

/** Returns a function for long loops to await: it lets the UI run whenever a time slice is used up. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = Date.now();
  };
}
