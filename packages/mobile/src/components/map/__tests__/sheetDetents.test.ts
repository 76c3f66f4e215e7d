import {
  computeSheetHeights,
  PICKUP_PIN_DETENTS,
  RIDE_SUMMARY_DETENTS,
  ROUTE_DETENTS,
} from '../sheetDetents.ts';

const SMALL_PHONE = { containerHeight: 440, maxHeight: 376, fontScale: 1 };
const LARGE_PHONE = { containerHeight: 860, maxHeight: 750, fontScale: 1 };

test('the sheet rises on a small phone to show the pickup PIN', () => {
  expect(computeSheetHeights(PICKUP_PIN_DETENTS, SMALL_PHONE)).toEqual([
    104, 285, 332,
  ]);
});

test('short content leaves more map on a large phone', () => {
  expect(computeSheetHeights(RIDE_SUMMARY_DETENTS, LARGE_PHONE)).toEqual([
    172, 341, 647,
  ]);
});

test('large text raises the middle detent, but not past the top one', () => {
  const bounds = { ...SMALL_PHONE, fontScale: 2 };
  expect(computeSheetHeights(ROUTE_DETENTS, bounds)).toEqual([156, 331, 332]);
});
