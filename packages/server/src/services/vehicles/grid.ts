// A fixed grid over the globe, whose cells index the cars' positions.
import type { Coordinate } from '@evenfare/shared/contract/places';
import {
  getLongitudeScale,
  METERS_PER_DEGREE,
} from '@evenfare/shared/geo/distance';

const CELLS_PER_DEGREE = 100;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE + 1;
// Bounds the number of cells in a search near a pole.
const MIN_LONGITUDE_SCALE = 0.1;

function getRowIndex(lat: number): number {
  return Math.floor((lat + 90) * CELLS_PER_DEGREE);
}

function getColumnIndex(lon: number): number {
  return Math.floor((lon + 180) * CELLS_PER_DEGREE);
}

export function getBoundedLongitudeScale(lat: number): number {
  return Math.max(MIN_LONGITUDE_SCALE, getLongitudeScale(lat));
}

export function getGridCell({ lat, lon }: Coordinate): number {
  return getRowIndex(lat) * COLUMN_COUNT + getColumnIndex(lon);
}

export function listGridCellsWithin(
  { lat, lon }: Coordinate,
  radiusM: number
): number[] {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lonRadius = latRadius / getBoundedLongitudeScale(lat);
  const firstRow = getRowIndex(lat - latRadius);
  const lastRow = getRowIndex(lat + latRadius);
  const firstColumn = getColumnIndex(lon - lonRadius);
  const lastColumn = getColumnIndex(lon + lonRadius);
  const cells: number[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      cells.push(row * COLUMN_COUNT + column);
    }
  }
  return cells;
}
