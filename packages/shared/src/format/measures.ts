// Formats distances, masses and counts.
import type { DistanceUnit } from '../contract/areas.ts';

const METERS_PER_UNIT: Record<DistanceUnit, number> = {
  km: 1000,
  mi: 1609.344,
};

const decimalFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 1,
});

/** One decimal below 100, none from there on. */
function formatQuantity(quantity: number): string {
  return decimalFormat.format(quantity < 100 ? quantity : Math.round(quantity));
}

/** "16.4 km", "0.3 mi", "212 km". */
export function formatDistance(distanceM: number, unit: DistanceUnit): string {
  const distance = distanceM / METERS_PER_UNIT[unit];
  const displayedDistance = distance > 0 ? Math.max(distance, 0.1) : 0;
  return `${formatQuantity(displayedDistance)} ${unit}`;
}

/** "850 g", "3.4 kg". */
export function formatCo2Mass(massG: number): string {
  return massG < 1000
    ? `${Math.round(massG)} g`
    : `${formatQuantity(massG / 1000)} kg`;
}

/** "1 stop", "2 stops". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${decimalFormat.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}
