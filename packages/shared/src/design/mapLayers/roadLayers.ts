import type {
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../mapPalette.ts';
import {
  interpolateByZoom,
  matchClass,
  selectTileLayer,
} from './expressions.ts';

const WIDTHS_BY_ROAD_CLASS = {
  street: { 10: 0.4, 13: 1.8, 15: 6, 18: 24 },
  main: { 8: 0.5, 13: 3, 15: 8, 18: 30 },
  motorway: { 8: 1, 13: 4, 15: 9, 18: 32 },
  service: { 13: 0.3, 15: 1.8, 18: 10 },
};

type RoadClass = keyof typeof WIDTHS_BY_ROAD_CLASS;

function buildSurfaceLayer(
  roadClass: RoadClass,
  color: string
): LineLayerSpecification {
  return {
    id: `road-${roadClass}`,
    type: 'line',
    ...selectTileLayer('road'),
    filter: matchClass(roadClass),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom(WIDTHS_BY_ROAD_CLASS[roadClass]),
    },
  };
}

function buildCasingLayer(
  roadClass: RoadClass,
  color: string
): LineLayerSpecification {
  return {
    id: `road-${roadClass}-casing`,
    type: 'line',
    ...selectTileLayer('road'),
    minzoom: roadClass === 'street' ? 13 : 10,
    filter: matchClass(roadClass),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-gap-width': interpolateByZoom(WIDTHS_BY_ROAD_CLASS[roadClass]),
      'line-width': interpolateByZoom({ 10: 0.4, 13: 0.7, 16: 1 }),
    },
  };
}

/** All casings lie beneath all surfaces, so that junctions merge. */
export function buildRoadLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'rail',
      type: 'line',
      ...selectTileLayer('road'),
      minzoom: 11,
      filter: matchClass('rail'),
      paint: {
        'line-color': palette.rail,
        'line-width': interpolateByZoom({ 11: 0.6, 17: 2 }),
        'line-dasharray': [4, 2],
      },
    },
    buildCasingLayer('street', palette.streetCasing),
    buildCasingLayer('main', palette.mainRoadCasing),
    buildCasingLayer('motorway', palette.motorwayCasing),
    buildSurfaceLayer('service', palette.street),
    buildSurfaceLayer('street', palette.street),
    buildSurfaceLayer('main', palette.mainRoad),
    buildSurfaceLayer('motorway', palette.motorway),
  ];
}
