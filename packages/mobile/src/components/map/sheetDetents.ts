// The heights at which the sheet over the map rests.

export interface SheetDetents {
  /** Fractions of the height above the footer, in ascending order. */
  fractions: readonly [number, number, number];
  /** The detent that the sheet moves to when these detents take effect. */
  initialIndex: 0 | 1 | 2;
}

export const SEARCH_DETENTS: SheetDetents = {
  fractions: [0.15, 0.45, 0.85],
  initialIndex: 1,
};
export const ROUTE_DETENTS: SheetDetents = {
  fractions: [0.2, 0.5, 0.75],
  initialIndex: 1,
};
export const SEARCH_RESULTS_DETENTS: SheetDetents = {
  ...SEARCH_DETENTS,
  initialIndex: 2,
};
export const ROUTE_REVIEW_DETENTS: SheetDetents = {
  fractions: [0.2, 0.3, 0.75],
  initialIndex: 1,
};
export const PIN_DETENTS: SheetDetents = { ...SEARCH_DETENTS, initialIndex: 0 };

interface SheetBounds {
  containerHeight: number;
  minHeight: number;
  maxHeight: number;
}

/** Converts `detents` to points. The library needs the heights to be distinct. */
export function computeSheetHeights(
  { fractions }: SheetDetents,
  { containerHeight, minHeight, maxHeight }: SheetBounds
): number[] {
  return fractions.map((fraction, index) => {
    const height = Math.min(fraction * containerHeight, maxHeight);
    return Math.round(Math.max(height, minHeight)) + index;
  });
}
