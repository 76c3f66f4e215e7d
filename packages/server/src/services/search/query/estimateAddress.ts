// Estimates where on its street an unmapped house number lies.
import type { Coordinate } from '@evenfare/shared/contract/places';
import {
  computeDistanceM,
  interpolateCoordinate,
} from '@evenfare/shared/geo/distance';
import { projectOntoLines } from '../geometry.ts';
import { COSTS } from '../matching/costs.ts';
import {
  decodeLines,
  type SearchAddress,
  type SearchEntry,
} from '../searchEntry.ts';

/** Addresses that are closer together do not show which way the numbers run. */
const MIN_EXTRAPOLATION_BASE_M = 60;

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

/** `knownAddresses` are on `street`, in ascending order, and do not include `number`. */
export function estimateAddress(
  street: SearchEntry,
  knownAddresses: SearchAddress[],
  number: number
): { point: Coordinate; cost: number } {
  const snapToStreet = (point: Coordinate) =>
    projectOntoLines(point, decodeLines(street));
  const lower = knownAddresses.findLast(address => address.number < number);
  const higher = knownAddresses.find(address => address.number > number);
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
