// Estimates where on its street an unmapped house number lies.
import type { Coordinate } from '@evenfare/shared/contract/places';
import {
  computeDistanceM,
  interpolateCoordinate,
} from '@evenfare/shared/geo/distance';
import {
  listSurroundingAddresses,
  type AddressTable,
} from '../addressTable.ts';
import { projectOntoLines } from '../geometry.ts';
import { COSTS } from '../matching/costs.ts';
import {
  decodeLines,
  type SearchAddress,
  type SearchEntry,
} from '../searchEntry.ts';
import { isNumberInRange } from '../text/houseNumber.ts';

/** Addresses that are closer together do not show which way the numbers run. */
const MIN_EXTRAPOLATION_BASE_M = 60;
/** The sides of a street can be out of step, so the opposite one must be closer by this many numbers. */
const OPPOSITE_SIDE_MARGIN = 4;

function interpolateNumber(
  from: SearchAddress,
  to: SearchAddress,
  number: number
): Coordinate {
  return interpolateCoordinate(
    from,
    to,
    (number - from.number) / (to.number - from.number)
  );
}

function measureGap(addresses: SearchAddress[], number: number): number {
  return Math.min(
    ...addresses.map(address => Math.abs(address.number - number))
  );
}

/** Prefers the side of the street that `number` is on, odd or even. */
function chooseKnownAddresses(
  table: AddressTable,
  street: SearchEntry,
  number: number
): SearchAddress[] {
  const ownSide = listSurroundingAddresses(
    table,
    street.id,
    number,
    number % 2
  );
  const oppositeSide = listSurroundingAddresses(
    table,
    street.id,
    number,
    (number + 1) % 2
  );
  return measureGap(ownSide, number) <=
    measureGap(oppositeSide, number) + OPPOSITE_SIDE_MARGIN
    ? ownSide
    : [...ownSide, ...oppositeSide].sort((a, b) => a.number - b.number);
}

/** `number` must not be mapped on `street`. */
export function estimateAddress(
  table: AddressTable,
  street: SearchEntry,
  number: number
): { point: Coordinate; cost: number } {
  const knownAddresses = chooseKnownAddresses(table, street, number);
  const snapToStreet = (point: Coordinate) =>
    projectOntoLines(point, decodeLines(street));
  const lower = knownAddresses.findLast(address => address.number < number);
  const higher = knownAddresses.find(address => address.number > number);
  if (lower && isNumberInRange(number, lower)) {
    return { point: lower, cost: COSTS.otherNumberSuffix };
  }
  if (lower && higher) {
    return {
      point: snapToStreet(interpolateNumber(lower, higher, number)) ?? lower,
      cost: COSTS.interpolatedNumber,
    };
  }

  const nearest = lower ?? higher;
  const farthest = knownAddresses.at(lower ? 0 : -1);
  if (!nearest || !farthest)
    return { point: street, cost: COSTS.unknownNumber };
  const canExtrapolate =
    nearest.number !== farthest.number &&
    computeDistanceM(nearest, farthest) >= MIN_EXTRAPOLATION_BASE_M;
  const estimate = canExtrapolate
    ? interpolateNumber(farthest, nearest, number)
    : nearest;
  return {
    point: snapToStreet(estimate) ?? nearest,
    cost: COSTS.unknownNumber,
  };
}
