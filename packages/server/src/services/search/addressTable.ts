// Reads house numbers, which are too many to hold in memory.
import type { Coordinate } from '@evenfare/shared/contract/places';
import type { Database } from '../../db/database.ts';
import { getLongitudeScale, METERS_PER_DEGREE } from './geometry.ts';
import type { SearchAddress } from './searchEntry.ts';

const COLUMNS = 'street_id AS "streetId", number, suffix, lat, lon';
const SELECT_ON_STREET = `SELECT ${COLUMNS} FROM search_addresses WHERE dataset_id = $1 AND street_id = street.id`;
const MAX_SUFFIX_COUNT = 100;

interface HouseNumberQuery {
  datasetId: string;
  number: number;
  /** The streets on which to look for `number`. */
  streetIds: number[];
  /** The streets for which to also return its neighbors and both ends. */
  estimatedStreetIds: number[];
}

export function selectAddressesByNumber(
  db: Database,
  { datasetId, number, streetIds, estimatedStreetIds }: HouseNumberQuery
): Promise<SearchAddress[]> {
  return db.selectRows<SearchAddress>(
    `SELECT address.* FROM unnest($3::integer[]) AS street (id), LATERAL (
       ${SELECT_ON_STREET} AND number = $2 LIMIT ${MAX_SUFFIX_COUNT}
     ) AS address
     UNION
     SELECT address.* FROM unnest($4::integer[]) AS street (id), LATERAL (
       (${SELECT_ON_STREET} AND number < $2 ORDER BY number DESC LIMIT 1)
       UNION ALL (${SELECT_ON_STREET} AND number > $2 ORDER BY number LIMIT 1)
       UNION ALL (${SELECT_ON_STREET} ORDER BY number LIMIT 1)
       UNION ALL (${SELECT_ON_STREET} ORDER BY number DESC LIMIT 1)
     ) AS address
     ORDER BY number, suffix`,
    [datasetId, number, streetIds, estimatedStreetIds]
  );
}

/** Searches the square that extends `radiusM` from `point`. */
export async function selectNearestAddress(
  db: Database,
  datasetId: string,
  point: Coordinate,
  radiusM: number
): Promise<SearchAddress | undefined> {
  const [address] = await db.selectRows<SearchAddress>(
    `SELECT ${COLUMNS} FROM search_addresses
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
