// Cuts an extract into vector tiles.
import { mkdir } from 'node:fs/promises';
import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import pMap from 'p-map';
import type { MapData } from '../cities/mapData.ts';
import { listMapFeatures, type MapFeature } from './listMapFeatures.ts';
import { writeMapTile, type TileAddress } from './tileFiles.ts';

const MAX_ZOOM = 14;
// Twice the usual resolution, because street-level views magnify zoom 14.
const TILE_EXTENT = 8192;
const WRITE_CONCURRENCY = 8;

type TileLayers = Record<string, GeoJSONVTTile>;

function groupByLayer(tile: GeoJSONVTTile, zoom: number): TileLayers {
  const layers: TileLayers = {};
  for (const feature of tile.features) {
    const { rule, name } = feature.tags as Omit<MapFeature, 'geometry'>;
    if (zoom >= rule.minZoom) {
      const layer = (layers[rule.layer] ??= { features: [] });
      const tags = name ? { ...rule.properties, name } : rule.properties;
      layer.features.push({ ...feature, tags });
    }
  }
  return layers;
}

/** Yields every non-empty tile at or below `address`. */
function* walkTiles(
  index: GeoJSONVT,
  address: TileAddress
): Generator<{ address: TileAddress; layers: TileLayers }> {
  const { z, x, y } = address;
  const tile = index.getTile(z, x, y);
  if (!tile) {
    return;
  }
  const layers = groupByLayer(tile, z);
  if (Object.keys(layers).length > 0) {
    yield { address, layers };
  }
  if (z < MAX_ZOOM) {
    for (const childX of [2 * x, 2 * x + 1]) {
      for (const childY of [2 * y, 2 * y + 1]) {
        yield* walkTiles(index, { z: z + 1, x: childX, y: childY });
      }
    }
  }
}

/** Returns the number of tiles written to `outputDirectory`. */
export async function buildMapTiles(
  mapData: MapData,
  outputDirectory: string
): Promise<number> {
  const features = listMapFeatures(mapData).map(
    ({ geometry, ...properties }) => ({
      type: 'Feature' as const,
      geometry,
      properties,
    })
  );
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_ZOOM, extent: TILE_EXTENT, buffer: 128, tolerance: 6 }
  );
  await mkdir(outputDirectory, { recursive: true });
  const writes = await pMap(
    walkTiles(index, { z: 0, x: 0, y: 0 }),
    ({ address, layers }) =>
      writeMapTile(
        outputDirectory,
        address,
        fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT })
      ),
    { concurrency: WRITE_CONCURRENCY }
  );
  return writes.length;
}
