// Reads the towns, states and postcodes that the addresses of a map name.
import type { MapData } from '../../cities/mapData.ts';
import type { RegionPosition } from '../searchEntry.ts';
import type { IndexingContext } from './indexingContext.ts';
import { iterateFeatures } from './mapFeatures.ts';
import { cleanName } from './readNames.ts';

const REGION_KEYS = [
  'addr:city',
  'addr:postcode',
  'addr:state',
  'addr:province',
];
/** One position is kept for each cell of about 500 m. */
const CELLS_PER_DEGREE = 200;
// The part that names a district: "NP20" of "NP20 2BY", "3511" of "3511AB".
const POSTCODE_DISTRICT = /^\d+|\b[A-Z]*\d\w*/;

export function collectRegionNames({ nodes, ways }: MapData): string[] {
  const names = new Set<string | undefined>();
  for (const { tags } of [...nodes, ...ways]) {
    for (const key of REGION_KEYS) names.add(tags[key]);
  }
  return [...names].map(name => cleanName(name)).filter(name => name !== '');
}

export function collectRegionPositions({
  mapData,
  curbLocator,
}: IndexingContext): RegionPosition[] {
  const positionsByCell = new Map<string, RegionPosition>();
  for (const { tags, center } of iterateFeatures(
    mapData,
    tags => 'addr:city' in tags || 'addr:postcode' in tags
  )) {
    const cell = [center.lat, center.lon]
      .map(degrees => Math.floor(degrees * CELLS_PER_DEGREE))
      .join();
    const postcode = cleanName(tags['addr:postcode']).toUpperCase();
    const district = POSTCODE_DISTRICT.exec(postcode)?.[0];
    for (const label of [
      cleanName(tags['addr:city']),
      district && postcode,
      district,
    ]) {
      if (!label || positionsByCell.has(`${cell} ${label}`)) continue;
      const point = curbLocator.findReachablePoint(center, tags['addr:street']);
      positionsByCell.set(`${cell} ${label}`, { label, ...point });
    }
  }
  return [...positionsByCell.values()];
}
