import { describe, expect, it } from 'vitest';
import { formatDayAndTime } from '../dates.ts';
import { formatCo2Mass, formatDistance } from '../measures.ts';
import {
  formatDecimalAmount,
  formatMoney,
  formatMoneyTotal,
} from '../money.ts';
import {
  formatClockTime,
  formatCountdown,
  formatRelativeTime,
  formatTimeSpan,
} from '../time.ts';

describe('money', () => {
  it.each([
    [3992, 'USD', '$39.92', '39.92'],
    [5, 'CAD', 'CA$0.05', '0.05'],
    [123450, 'EUR', '€1,234.50', '1234.50'],
    [3992, 'JPY', '¥3,992', '3992'],
    [3992, 'KWD', 'KWD\u00a03.992', '3.992'],
    [3992, 'HUF', 'HUF\u00a039.92', '39.92'],
  ])(
    'formats %i minor units of %s',
    (amountCents, currency, expectedText, expectedDecimal) => {
      expect(formatMoney(amountCents, currency)).toBe(expectedText);
      expect(formatDecimalAmount(amountCents, currency)).toBe(expectedDecimal);
    }
  );

  it('totals each currency separately', () => {
    const amounts = [
      { amountCents: 500, currency: 'USD' },
      { amountCents: 700, currency: 'CAD' },
      { amountCents: 1234, currency: 'USD' },
    ];
    expect(formatMoneyTotal(amounts)).toBe('$17.34 and CA$7.00');
  });
});

describe('measures', () => {
  it.each([
    [16_400, 'km', '16.4 km'],
    [16_400, 'mi', '10.2 mi'],
    [60, 'mi', '0.1 mi'],
    [212_400, 'km', '212 km'],
  ])('formats %i m in %s', (distanceM, unit, expected) => {
    expect(formatDistance(distanceM, unit)).toBe(expected);
  });

  it.each([
    [999, '999 g'],
    [3449, '3.4 kg'],
  ])('formats %i g', (massG, expected) => {
    expect(formatCo2Mass(massG)).toBe(expected);
  });
});

describe('time', () => {
  const NOW_MS = Date.parse('2027-03-14T03:00:00Z');

  it.each([
    [0, '1 min'],
    [3569, '59 min'],
    [3570, '1 hr'],
    [3900, '1 hr 5 min'],
    [183_900, '2 days 3 hr'],
  ])('formats a span of %i s', (durationS, expected) => {
    expect(formatTimeSpan(durationS)).toBe(expected);
  });

  it.each([
    [-3, '0:00'],
    [0.2, '0:01'],
    [72, '1:12'],
    [3900, '1:05:00'],
  ])('formats a countdown of %d s', (remainingS, expected) => {
    expect(formatCountdown(remainingS)).toBe(expected);
  });

  it.each([
    [-10_000, 'just now'],
    [-300_000, '5 min ago'],
    [9_000_000, 'in 2 hr 30 min'],
  ])('formats an instant %i ms from now', (offsetMs, expected) => {
    expect(formatRelativeTime(NOW_MS + offsetMs, NOW_MS)).toBe(expected);
  });

  it.each([
    [-540, '12:00 AM'],
    [-240, '5:00 AM'],
    [180, '12:00 PM'],
    [345, '2:45 PM'],
  ])('formats 09:00Z at an offset of %i min', (utcOffsetMin, expected) => {
    expect(formatClockTime('2027-03-14T09:00:00Z', utcOffsetMin)).toBe(
      expected
    );
  });

  it.each([
    ['2027-03-14T09:00:00Z', -240, 'Tomorrow at 5:00 AM'],
    ['2027-03-14T09:00:00Z', 540, 'Today at 6:00 PM'],
    ['2027-03-17T09:00:00Z', -240, 'Wed, Mar 17 at 5:00 AM'],
    ['2027-01-01T02:00:00Z', -300, 'Dec 31, 2026 at 9:00 PM'],
  ])(
    'names the day of %s at an offset of %i min',
    (instant, utcOffsetMin, expected) => {
      expect(formatDayAndTime(instant, utcOffsetMin, NOW_MS)).toBe(expected);
    }
  );
});
