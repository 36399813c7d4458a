import { createStore, type StoreApi } from 'zustand';

import type { Point, Stroke } from '@/domain/signatureStrokes';

interface StrokeState {
  strokes: Stroke[];
  /** The stroke under the finger; empty between strokes. */
  activeStroke: Stroke;
  addPoint: (point: Point) => void;
  finishStroke: () => void;
  undoStroke: () => void;
  clearStrokes: () => void;
}

export type StrokeStore = StoreApi<StrokeState>;

export function createStrokeStore(): StrokeStore {
  return createStore<StrokeState>((set) => ({
    strokes: [],
    activeStroke: [],
    addPoint: (point) => set(({ activeStroke }) => ({ activeStroke: [...activeStroke, point] })),
    finishStroke: () =>
      set(({ strokes, activeStroke }) => ({
        strokes: activeStroke.length > 0 ? [...strokes, activeStroke] : strokes,
        activeStroke: [],
      })),
    undoStroke: () => set(({ strokes }) => ({ strokes: strokes.slice(0, -1) })),
    clearStrokes: () => set({ strokes: [] }),
  }));
}
