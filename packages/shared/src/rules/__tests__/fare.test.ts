import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeFare } from '../fare.ts';

const RATES = {
  baseFare: 500,
  perKm: 185,
  perMin: 45,
  minFare: 800,
  stopFee: 150,
};

const rateArbitrary = fc.oneof(fc.nat(2000), fc.nat(100_000_000));
const ratesArbitrary = fc.record({
  baseFare: rateArbitrary,
  perKm: rateArbitrary,
  perMin: rateArbitrary,
  minFare: rateArbitrary,
  stopFee: rateArbitrary,
});
const tripArbitrary = fc.record({
  distanceM: fc.nat(2_000_000),
  durationS: fc.nat(200_000),
  stopCount: fc.nat(2),
});

function checkProperty(predicate) {
  fc.assert(fc.property(ratesArbitrary, tripArbitrary, predicate), {
    seed: 20270314,
    numRuns: 10_000,
  });
}

/** The formula as one exact fraction over 60,000, rounded by its remainder. */
function computeExactFare(rates, { distanceM, durationS, stopCount }) {
  const denominator = 60_000n;
  const metered =
    BigInt(rates.baseFare) * denominator +
    BigInt(rates.perKm) * BigInt(distanceM) * 60n +
    BigInt(rates.perMin) * BigInt(durationS) * 1000n;
  const minimum = BigInt(rates.minFare) * denominator;
  const numerator =
    (metered > minimum ? metered : minimum) +
    BigInt(rates.stopFee * stopCount) * denominator;
  const roundsUp = 2n * (numerator % denominator) >= denominator;
  return Number(numerator / denominator) + (roundsUp ? 1 : 0);
}

test.each([
  { distanceM: 16_400, durationS: 610, expectedCents: 3992 },
  { distanceM: 10_100, durationS: 1210, expectedCents: 3276 },
])(
  'prices $distanceM m and $durationS s at $expectedCents',
  ({ expectedCents, ...route }) => {
    const { fareCents } = computeFare(RATES, { ...route, stopCount: 0 });
    expect(fareCents).toBe(expectedCents);
  }
);

test('adds stop fees after the top-up to the minimum fare', () => {
  const fare = computeFare(RATES, {
    distanceM: 1000,
    durationS: 60,
    stopCount: 2,
  });
  expect(fare).toEqual({
    fareCents: 1100,
    fareLines: [
      { kind: 'base', amountCents: 500 },
      { kind: 'distance', amountCents: 185 },
      { kind: 'time', amountCents: 45 },
      { kind: 'minimum', amountCents: 70 },
      { kind: 'stops', amountCents: 300 },
    ],
  });
});

test('equals an exact calculation for any rates and trip', () => {
  checkProperty((rates, trip) => {
    expect(computeFare(rates, trip).fareCents).toBe(
      computeExactFare(rates, trip)
    );
  });
});

test('has whole, non-negative lines that add up to the exact fare', () => {
  checkProperty((rates, trip) => {
    const amounts = computeFare(rates, trip).fareLines.map(
      line => line.amountCents
    );
    expect(amounts.every(cents => Number.isInteger(cents) && cents >= 0)).toBe(
      true
    );
    expect(amounts.reduce((sum, cents) => sum + cents)).toBe(
      computeExactFare(rates, trip)
    );
  });
});

test('keeps the distance and time lines within a cent of their exact values', () => {
  checkProperty((rates, trip) => {
    const [, distanceLine, timeLine] = computeFare(rates, trip).fareLines;
    const distanceError =
      distanceLine.amountCents - (rates.perKm * trip.distanceM) / 1000;
    const timeError =
      timeLine.amountCents - (rates.perMin * trip.durationS) / 60;
    expect(Math.max(Math.abs(distanceError), Math.abs(timeError))).toBeLessThan(
      1
    );
  });
});
