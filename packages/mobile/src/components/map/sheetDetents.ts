// The heights at which the sheet over the map rests.

/** Room for the handle and a heading, at the default text size. */
const MIN_SHEET_HEIGHT = 104;

export interface SheetDetents {
  /** Fractions of the height above the footer, in ascending order. */
  fractions: readonly [number, number, number];
  /** The detent that the sheet moves to when these detents take effect. */
  initialIndex: 0 | 1 | 2;
  /** Limits of the middle detent, in points at the default text size. */
  minMiddleHeight?: number;
  maxMiddleHeight?: number;
}

export const SEARCH_DETENTS: SheetDetents = {
  fractions: [0.15, 0.45, 0.85],
  initialIndex: 1,
};
export const ROUTE_DETENTS: SheetDetents = {
  fractions: [0.2, 0.5, 0.75],
  initialIndex: 1,
  // A heading and one card.
  minMiddleHeight: 170,
};
export const RIDE_SUMMARY_DETENTS: SheetDetents = {
  ...ROUTE_DETENTS,
  maxMiddleHeight: 340,
};
export const PICKUP_PIN_DETENTS: SheetDetents = {
  ...ROUTE_DETENTS,
  minMiddleHeight: 284,
};
export const RIDE_EDIT_DETENTS: SheetDetents = {
  ...ROUTE_DETENTS,
  maxMiddleHeight: 240,
};
export const SEARCH_RESULTS_DETENTS: SheetDetents = {
  ...SEARCH_DETENTS,
  initialIndex: 2,
};
export const ROUTE_REVIEW_DETENTS: SheetDetents = {
  fractions: [0.2, 0.3, 0.75],
  initialIndex: 1,
  maxMiddleHeight: 190,
};
export const PIN_PICKER_DETENTS: SheetDetents = {
  ...SEARCH_DETENTS,
  initialIndex: 0,
};

interface SheetBounds {
  containerHeight: number;
  maxHeight: number;
  fontScale: number;
}

/** `minimum` takes precedence when it exceeds `maximum`. */
function clampHeight(height: number, minimum: number, maximum: number) {
  return Math.max(minimum, Math.min(height, maximum));
}

/** Converts `detents` to points. The library needs the heights to be distinct. */
export function computeSheetHeights(
  { fractions, minMiddleHeight = 0, maxMiddleHeight = Infinity }: SheetDetents,
  { containerHeight, maxHeight, fontScale }: SheetBounds
): number[] {
  const lowHeight = fractions[0] * containerHeight;
  const highHeight = fractions[2] * containerHeight;
  const middleHeight = clampHeight(
    fractions[1] * containerHeight,
    minMiddleHeight * fontScale,
    maxMiddleHeight * fontScale
  );
  const minHeight = MIN_SHEET_HEIGHT * Math.min(fontScale, 1.5);
  return [
    lowHeight,
    clampHeight(middleHeight, lowHeight, highHeight),
    highHeight,
  ].map(
    (height, index) =>
      Math.round(clampHeight(height, minHeight, maxHeight)) + index
  );
}
