// The fare formula, in integer arithmetic with a single rounding.
import type { FareLine } from '../contract/quotes.ts';
import type { Rates } from '../contract/vehicles.ts';

// The least common multiple of 1,000 m/km and 60 s/min, so that the distance
// and time charges are both whole numbers of units.
const UNITS_PER_CENT = 3000;

export interface FareInput {
  distanceM: number;
  durationS: number;
  stopCount: number;
}

export interface Fare {
  fareCents: number;
  fareLines: FareLine[];
}

function roundToCents(units: number): number {
  return Math.floor((units + UNITS_PER_CENT / 2) / UNITS_PER_CENT);
}

/** The returned lines always add up to `fareCents`. */
export function computeFare(
  rates: Rates,
  { distanceM, durationS, stopCount }: FareInput
): Fare {
  const distanceUnits = rates.perKm * distanceM * (UNITS_PER_CENT / 1000);
  const timeUnits = rates.perMin * durationS * (UNITS_PER_CENT / 60);
  const meteredCents = roundToCents(distanceUnits + timeUnits);
  const distanceCents = roundToCents(distanceUnits);
  const topUpCents = rates.minFare - rates.baseFare - meteredCents;

  const fareLines: FareLine[] = [
    { kind: 'base', amountCents: rates.baseFare },
    { kind: 'distance', amountCents: distanceCents },
    // The remainder, because rounding both lines could add a cent.
    { kind: 'time', amountCents: meteredCents - distanceCents },
  ];
  if (topUpCents > 0) {
    fareLines.push({ kind: 'minimum', amountCents: topUpCents });
  }
  if (stopCount > 0) {
    fareLines.push({ kind: 'stops', amountCents: rates.stopFee * stopCount });
  }
  return {
    fareCents: fareLines.reduce((sum, line) => sum + line.amountCents, 0),
    fareLines,
  };
}
