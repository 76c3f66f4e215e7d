// MapLibre expressions common to the layers.
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const TILE_SOURCE_ID = 'city';

/** The keys must be integers, so that they enumerate in ascending order. */
type ValuesByZoom = Record<number, number>;

export function interpolateByZoom(
  valuesByZoom: ValuesByZoom
): ExpressionSpecification {
  const stops = Object.entries(valuesByZoom).flat().map(Number);
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}

export function matchClass(...classes: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

export function selectTileLayer(name: string) {
  return { source: TILE_SOURCE_ID, 'source-layer': name };
}
