import { getStroke } from 'perfect-freehand';

export type Point = [x: number, y: number];
export type Stroke = Point[];

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

const PEN_OPTIONS = { size: 4.5, thinning: 0.35, smoothing: 0.6, streamline: 0.35, last: true };
const BOUNDS_PADDING = 6;
// Keeps a dot or a short dash from being enlarged to fill the signature line.
const MIN_BOUNDS = { width: 180, height: 70 };

/** Returns the SVG path of the stroke's outline, which is filled rather than stroked. */
export function buildStrokePath(stroke: Stroke): string {
  const outline = getStroke(stroke, PEN_OPTIONS);
  // Each point is the control point of a curve between the midpoints of its two edges.
  const curves = outline.map(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length] ?? [x, y];
    return { control: formatPoint(x, y), end: formatPoint((x + nextX) / 2, (y + nextY) / 2) };
  });
  const start = curves.at(-1)?.end;
  return start ? `M${start}${curves.map(({ control, end }) => `Q${control} ${end}`).join('')}Z` : '';
}

/** The area of the pad that the signature image shows. `strokes` must not be empty. */
export function getInkBounds(strokes: Stroke[]): Bounds {
  const points = strokes.flat();
  const [x, width] = getPaddedRange(
    points.map((point) => point[0]),
    MIN_BOUNDS.width,
  );
  const [y, height] = getPaddedRange(
    points.map((point) => point[1]),
    MIN_BOUNDS.height,
  );
  return { x, y, width, height };
}

function getPaddedRange(values: number[], minLength: number): [start: number, length: number] {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  const length = Math.max(minLength, Math.ceil(max - min) + 2 * BOUNDS_PADDING);
  return [Math.round((min + max - length) / 2), length];
}

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
