// Land, water, parks, airfields and buildings.
import type {
  ExpressionSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../mapPalette.ts';
import {
  interpolateByZoom,
  matchClass,
  selectTileLayer,
} from './expressions.ts';

const IS_LINE: ExpressionSpecification = [
  '==',
  ['geometry-type'],
  'LineString',
];

function buildAreaLayer(name: string, color: string): LayerSpecification {
  return {
    id: name,
    type: 'fill',
    ...selectTileLayer(name),
    filter: ['==', ['geometry-type'], 'Polygon'],
    paint: { 'fill-color': color },
  };
}

function buildLineLayer(name: string, color: string): LayerSpecification {
  return {
    id: `${name}-line`,
    type: 'line',
    ...selectTileLayer(name),
    filter: IS_LINE,
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom({ 10: 0.8, 17: 12 }),
    },
  };
}

export function buildGroundLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'land',
      type: 'background',
      paint: { 'background-color': palette.land },
    },
    buildAreaLayer('park', palette.park),
    buildAreaLayer('aeroway', palette.aeroway),
    buildAreaLayer('water', palette.water),
    buildLineLayer('water', palette.water),
    buildLineLayer('aeroway', palette.motorway),
    {
      id: 'runway',
      type: 'line',
      ...selectTileLayer('aeroway'),
      filter: ['all', IS_LINE, matchClass('runway')],
      paint: {
        'line-color': palette.motorway,
        'line-width': interpolateByZoom({ 10: 2, 17: 50 }),
      },
    },
    {
      id: 'building',
      type: 'fill',
      ...selectTileLayer('building'),
      minzoom: 14,
      paint: {
        'fill-color': palette.building,
        'fill-outline-color': palette.buildingOutline,
        'fill-opacity': interpolateByZoom({ 14: 0.3, 15: 1 }),
      },
    },
  ];
}
