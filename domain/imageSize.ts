/** The width at which `size` fits the limits with its aspect ratio kept; never more than `size.width`. */
export function calculateFittedWidth(
  size: { width: number; height: number },
  { maxWidth, maxHeight }: { maxWidth: number; maxHeight: number },
): number {
  return Math.max(1, Math.min(size.width, maxWidth, Math.floor((size.width * maxHeight) / size.height)));
}
