// The MapLibre style of our own map, used by the follower page and the browser
// preview. `map.setStyle` applies only the difference between two styles, so
// callers rebuild the style to change the scheme or the route.
import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Coordinate } from '../contract/places.ts';
import type { ColorScheme } from './colors.ts';
import { TILE_SOURCE_ID } from './mapLayers/expressions.ts';
import { buildGroundLayers } from './mapLayers/groundLayers.ts';
import { buildLabelLayers, MAP_FONT_FAMILY } from './mapLayers/labelLayers.ts';
import { buildRoadLayers } from './mapLayers/roadLayers.ts';
import {
  getMapPalette,
  ROUTE_CASING_WIDTH,
  ROUTE_WIDTH,
} from './mapPalette.ts';

interface MapStyleOptions {
  scheme: ColorScheme;
  /** An absolute address with {z}, {x} and {y}. `null` draws only the land. */
  tileUrlTemplate: string | null;
  route?: readonly Coordinate[];
  /** Drawn muted, beneath `route`. */
  secondaryRoute?: readonly Coordinate[];
}

function buildTileSource(tileUrlTemplate: string): SourceSpecification {
  return {
    type: 'vector',
    tiles: [tileUrlTemplate],
    minzoom: 8,
    maxzoom: 14,
    attribution: '© OpenStreetMap contributors',
  };
}

function buildRouteSource(route: readonly Coordinate[]): SourceSpecification {
  const line = route.map(({ lat, lon }) => [lon, lat]);
  return {
    type: 'geojson',
    data: {
      type: 'MultiLineString',
      coordinates: line.length > 1 ? [line] : [],
    },
  };
}

function buildRouteLayer(
  id: string,
  source: string,
  color: string,
  width: number
): LayerSpecification {
  return {
    id,
    type: 'line',
    source,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

/** Invisible symbols along a route, which displace the labels it would cut. */
function buildLabelExclusionLayer(source: string): LayerSpecification {
  return {
    id: `${source}-label-exclusion`,
    type: 'symbol',
    source,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 10,
      'text-field': 'o',
      'text-font': [MAP_FONT_FAMILY],
      'text-size': ROUTE_CASING_WIDTH,
      'text-allow-overlap': true,
    },
    paint: { 'text-opacity': 0 },
  };
}

export function buildMapStyle({
  scheme,
  tileUrlTemplate,
  route = [],
  secondaryRoute = [],
}: MapStyleOptions): StyleSpecification {
  const palette = getMapPalette(scheme);
  const sources: StyleSpecification['sources'] = {
    route: buildRouteSource(route),
    secondaryRoute: buildRouteSource(secondaryRoute),
  };
  if (tileUrlTemplate !== null) {
    sources[TILE_SOURCE_ID] = buildTileSource(tileUrlTemplate);
  }

  const routeLayers = (['secondaryRoute', 'route'] as const).flatMap(source => [
    buildRouteLayer(
      `${source}-casing`,
      source,
      palette.routeCasing,
      ROUTE_CASING_WIDTH
    ),
    buildRouteLayer(source, source, palette[source], ROUTE_WIDTH),
    buildLabelExclusionLayer(source),
  ]);
  const layers = [
    ...buildGroundLayers(palette),
    ...buildRoadLayers(palette),
    ...buildLabelLayers(palette),
    ...routeLayers,
  ].filter(layer => layer.type === 'background' || layer.source in sources);

  return { version: 8, sources, layers };
}
