import type { Coordinate } from '@evenfare/shared/contract/places';
import type { NearbyVehicle } from '@evenfare/shared/contract/vehicles';
import { METERS_PER_DEGREE } from '@evenfare/shared/geo/distance';
import type { ServiceContext } from '../context.ts';
import { getBoundedLongitudeScale, listGridCellsWithin } from './grid.ts';
import { getReportCutoff } from './vehicleReports.ts';

/** Tried in order, so that a search in a dense fleet reads few rows. */
export const SEARCH_RADII_M = [600, 5000];

const NEAREST_CARS_SQL = `
  SELECT id, vehicle_class_id AS "vehicleClassId", lat, lon, heading
  FROM (
    SELECT *, row_number() OVER (PARTITION BY vehicle_class_id ORDER BY distance, id) AS class_rank
    FROM vehicles,
      LATERAL (SELECT point((lon - $1) * $3, lat - $2) <-> point(0, 0) AS distance) AS measured
    WHERE available AND grid_cell = ANY($4) AND vehicle_class_id = ANY($5)
      AND reported_at > $6 AND distance <= $7
  ) AS ranked
  WHERE class_rank <= $8
  ORDER BY distance, id
`;

interface CarQuery {
  origin: Coordinate;
  radiusM: number;
  vehicleClassIds: string[];
  maxCountPerClass: number;
}

/** Returns free cars with an unexpired report, nearest in a straight line first. */
export function findFreeCars(
  { db, clock }: ServiceContext,
  { origin, radiusM, vehicleClassIds, maxCountPerClass }: CarQuery
): Promise<NearbyVehicle[]> {
  return db.selectRows<NearbyVehicle>(NEAREST_CARS_SQL, [
    origin.lon,
    origin.lat,
    getBoundedLongitudeScale(origin.lat),
    listGridCellsWithin(origin, radiusM),
    vehicleClassIds,
    getReportCutoff(clock.now()),
    radiusM / METERS_PER_DEGREE,
    maxCountPerClass,
  ]);
}
