// Land, water, parks, airfields and buildings.
import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../mapPalette.ts';
import { interpolateByZoom, selectTileLayer } from './expressions.ts';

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
    filter: ['==', ['geometry-type'], 'LineString'],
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
