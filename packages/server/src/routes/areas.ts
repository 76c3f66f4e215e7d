// Service areas and their map tiles.
import { gunzipSync } from 'node:zlib';
import { areaEndpoints } from '@evenfare/shared/contract/areas';
import { presentArea } from '../presenters/presentArea.ts';
import { listAreas } from '../services/areas/catalog.ts';
import { setAreaActive } from '../services/areas/setAreaActive.ts';
import { readMapTile } from '../services/tiles/tileFiles.ts';
import {
  defineCityDataRoute,
  defineRoute,
  type RawResponse,
} from './defineRoute.ts';

// A tile's path names its dataset, so its content never changes.
const TILE_HEADERS = {
  'Cache-Control': 'public, max-age=31536000, immutable',
  Vary: 'Accept-Encoding',
};

function createTileResponse(
  gzippedTile: Buffer | null,
  acceptEncoding = ''
): RawResponse {
  if (!gzippedTile) {
    return { status: 204, body: '', headers: TILE_HEADERS };
  }
  return acceptEncoding.includes('gzip')
    ? {
        body: gzippedTile,
        headers: { ...TILE_HEADERS, 'Content-Encoding': 'gzip' },
      }
    : { body: gunzipSync(gzippedTile), headers: TILE_HEADERS };
}

export const areaRoutes = [
  defineCityDataRoute(areaEndpoints.listAreas, async context => {
    const areas = await listAreas(context);
    return {
      items: areas
        .filter(area => area.active)
        .map(area => presentArea(area, context.clock.now())),
    };
  }),

  defineRoute(
    areaEndpoints.getMapTile,
    async (context, { params, headers }) => {
      const { datasetId, ...address } = params;
      const gzippedTile = await readMapTile(context, datasetId, address);
      return createTileResponse(gzippedTile, headers['accept-encoding']);
    }
  ),

  defineRoute(areaEndpoints.listOpsAreas, async context => {
    const areas = await listAreas(context);
    return { items: areas.map(area => presentArea(area, context.clock.now())) };
  }),

  defineRoute(
    areaEndpoints.updateOpsArea,
    async (context, { params, body }) => {
      const area = await setAreaActive(context, params.id, body.active);
      return presentArea(area, context.clock.now());
    }
  ),
];
