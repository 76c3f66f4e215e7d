// Names of streets, landmarks and districts. A later layer wins a collision.
import type {
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../mapPalette.ts';
import {
  interpolateByZoom,
  matchClass,
  selectTileLayer,
} from './expressions.ts';

/** The CSS font family of the labels. Load it before creating the map. */
export const MAP_FONT_FAMILY = 'Inter-Medium';

type LabelLayer = Omit<SymbolLayerSpecification, 'type'>;

function buildRoadLabel(roadClass: string, minzoom: number): LabelLayer {
  return {
    id: `road-${roadClass}-label`,
    ...selectTileLayer('road'),
    minzoom,
    filter: matchClass(roadClass),
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 360,
      'text-size': interpolateByZoom({ 13: 10, 18: 13 }),
      'text-max-angle': 20,
      'text-padding': 6,
    },
  };
}

export function buildLabelLayers(palette: MapPalette): LayerSpecification[] {
  const layers: LabelLayer[] = [
    buildRoadLabel('street', 14),
    {
      id: 'poi-label',
      ...selectTileLayer('poi'),
      minzoom: 13,
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        // The bullet marks the landmark's position.
        'text-field': [
          'format',
          '•',
          { 'font-scale': 1.7 },
          '\n',
          ['get', 'name'],
        ],
        'text-anchor': 'top',
        'text-offset': [0, -1],
        'text-line-height': 1.1,
        'text-size': 11,
        'text-max-width': 7,
        'text-padding': 22,
      },
      paint: { 'text-color': palette.landmarkLabel },
    },
    buildRoadLabel('main', 12.5),
    buildRoadLabel('motorway', 12),
    {
      id: 'district-label',
      ...selectTileLayer('place'),
      minzoom: 10,
      maxzoom: 13.9,
      filter: ['!', matchClass('city', 'town')],
      layout: {
        'text-size': interpolateByZoom({ 11: 9.5, 15: 12 }),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
        'text-max-width': 7,
        'text-padding': 14,
      },
    },
    {
      id: 'city-label',
      ...selectTileLayer('place'),
      maxzoom: 12,
      filter: matchClass('city', 'town'),
      layout: { 'text-size': interpolateByZoom({ 8: 13, 12: 17 }) },
      paint: { 'text-color': palette.strongLabel },
    },
  ];

  return layers.map(layer => ({
    ...layer,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONT_FAMILY],
      ...layer.layout,
    },
    paint: {
      'text-color': palette.label,
      'text-halo-color': palette.land,
      'text-halo-width': 1.4,
      ...layer.paint,
    },
  }));
}
