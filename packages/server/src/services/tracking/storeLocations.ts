// Filters, stores and announces a batch of positions in one SQL statement.
import type { LocationReport } from '@evenfare/shared/contract/tracking';
import { ASSIGNED_STATUSES } from '@evenfare/shared/rules/rideTransitions';
import type { RideRow } from '../../db/models/rides/ride.ts';
import { LOCATIONS_CHANNEL } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';

// A NOTIFY payload holds 7,999 bytes, and one position takes at most 190.
const LOCATIONS_PER_NOTIFICATION = 40;

// The LATERAL ... LIMIT 1 subqueries force index lookups: on a mid-sized table
// the planner would otherwise scan every ride for each batch. Rows are upserted
// in ride_id order, so concurrent batches cannot deadlock. The commit skips
// fsync, because a position is superseded within seconds.
const STORE_LOCATIONS_SQL = `
  WITH accepted AS MATERIALIZED (
    SELECT report.*, ride.*,
      (row_number() OVER (ORDER BY report.at, report.ordinal) - 1) / ${LOCATIONS_PER_NOTIFICATION} AS chunk
    FROM unnest(
      $1::uuid[], $2::uuid[], $3::float8[], $4::float8[],
      $5::int[], $6::int[], $7::text[], $7::text[]::timestamptz[]
    ) WITH ORDINALITY
      AS report (ride_id, driver_id, lat, lon, heading, eta_s, at_text, at, ordinal)
    JOIN LATERAL (
      SELECT status, scheduled_for, promised_arrival_at, late_notice_at
      FROM rides WHERE id = report.ride_id AND driver_id = report.driver_id LIMIT 1
    ) ride ON ride.status = ANY($8)
    LEFT JOIN LATERAL (
      SELECT at FROM ride_locations
      WHERE ride_id = report.ride_id AND driver_id = report.driver_id LIMIT 1
    ) latest ON true
    WHERE latest.at IS NULL OR latest.at <= report.at
  ), stored AS (
    INSERT INTO ride_locations AS stored (ride_id, driver_id, lat, lon, heading, eta_s, at)
    SELECT DISTINCT ON (ride_id) ride_id, driver_id, lat, lon, heading, eta_s, at
    FROM accepted ORDER BY ride_id, at DESC, ordinal DESC
    ON CONFLICT (ride_id) DO UPDATE
    SET driver_id = excluded.driver_id, lat = excluded.lat, lon = excluded.lon,
      heading = excluded.heading, eta_s = excluded.eta_s, at = excluded.at
    WHERE stored.at <= excluded.at OR stored.driver_id <> excluded.driver_id
  ), announced AS (
    SELECT set_config('synchronous_commit', 'off', true),
      pg_notify('${LOCATIONS_CHANNEL}', json_agg(
        json_build_array(ride_id, driver_id, lat, lon, heading, eta_s, at_text)
        ORDER BY at, ordinal
      )::text)
    FROM accepted GROUP BY chunk ORDER BY chunk
  )
  SELECT ordinal::int - 1 AS "reportIndex", status,
    scheduled_for AS "scheduledFor", promised_arrival_at AS "promisedArrivalAt",
    late_notice_at AS "lateNoticeAt"
  FROM accepted, (SELECT count(*) FROM announced) AS announcement_count
`;

export type RideTiming = Pick<
  RideRow,
  'status' | 'scheduledFor' | 'promisedArrivalAt' | 'lateNoticeAt'
>;

type LocationTuple = [string, string, number, number, number, number, string];

/** Returns the accepted reports, each with the timing of its ride. */
export async function storeLocations(
  { db }: ServiceContext,
  reports: LocationReport[]
): Promise<Map<LocationReport | undefined, RideTiming>> {
  const rows = await db.selectRows<RideTiming & { reportIndex: number }>(
    STORE_LOCATIONS_SQL,
    [
      reports.map(report => report.rideId),
      reports.map(report => report.driverId),
      reports.map(report => report.lat),
      reports.map(report => report.lon),
      reports.map(report => report.heading),
      reports.map(report => report.etaS),
      reports.map(report => new Date(report.at).toISOString()),
      ASSIGNED_STATUSES,
    ]
  );
  return new Map(rows.map(row => [reports[row.reportIndex], row]));
}

export function parseLocationsPayload(payload: string): LocationReport[] {
  const tuples = JSON.parse(payload) as LocationTuple[];
  return tuples.map(([rideId, driverId, lat, lon, heading, etaS, at]) => ({
    rideId,
    driverId,
    lat,
    lon,
    heading,
    etaS,
    at,
  }));
}
