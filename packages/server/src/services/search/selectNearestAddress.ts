import type { Coordinate } from '@evenfare/shared/contract/places';
import {
  getLongitudeScale,
  METERS_PER_DEGREE,
} from '@evenfare/shared/geo/distance';
import type { Database } from '../../db/database.ts';
import type { SearchAddress } from './searchEntry.ts';

/** Searches the square that extends `radiusM` from `point`. */
export async function selectNearestAddress(
  db: Database,
  datasetId: string,
  point: Coordinate,
  radiusM: number
): Promise<SearchAddress | undefined> {
  const [address] = await db.selectRows<SearchAddress>(
    `SELECT street_id AS "streetId", number, suffix, lat, lon
     FROM search_addresses
     WHERE dataset_id = $1
       AND lat_band = ANY (ARRAY(SELECT generate_series(
         floor(($2::float8 - $4::float8) * 1000)::integer,
         floor(($2 + $4) * 1000)::integer
       )))
       AND lon BETWEEN $3::float8 - $4 / $5::float8 AND $3 + $4 / $5
     ORDER BY (lat - $2) ^ 2 + ((lon - $3) * $5) ^ 2, number, suffix
     LIMIT 1`,
    [
      datasetId,
      point.lat,
      point.lon,
      radiusM / METERS_PER_DEGREE,
      getLongitudeScale(point.lat),
    ]
  );
  return address;
}
