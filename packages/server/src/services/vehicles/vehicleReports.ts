// Stores the positions that operations report, and expires them.
import type { VehicleReport } from '@evenfare/shared/contract/vehicles';
import type { ServiceContext } from '../context.ts';
import { getGridCell } from './grid.ts';

const REPORT_LIFETIME_MS = 60_000;

// Sorted by id, so that concurrent batches lock rows in the same order.
const UPSERT_SQL = `
  INSERT INTO vehicles (id, vehicle_class_id, lat, lon, grid_cell, heading, available, reported_at)
  SELECT report.*, $8::timestamptz
  FROM unnest($1::text[], $2::text[], $3::float8[], $4::float8[], $5::int[], $6::int[], $7::boolean[])
    AS report (id)
  ORDER BY id
  ON CONFLICT (id) DO UPDATE SET
    vehicle_class_id = excluded.vehicle_class_id,
    lat = excluded.lat,
    lon = excluded.lon,
    grid_cell = excluded.grid_cell,
    heading = excluded.heading,
    available = excluded.available,
    reported_at = excluded.reported_at
`;

// SKIP LOCKED avoids a deadlock with a concurrent batch.
const DELETE_EXPIRED_SQL = `
  DELETE FROM vehicles WHERE id IN (
    SELECT id FROM vehicles WHERE reported_at <= $1 FOR UPDATE SKIP LOCKED
  )
`;

/** A report made at or before the returned instant has expired. */
export function getReportCutoff(now: Date): Date {
  return new Date(now.getTime() - REPORT_LIFETIME_MS);
}

/** Of several reports for one car, the last applies. */
export async function saveVehicleReports(
  { db, clock }: ServiceContext,
  reports: VehicleReport[]
): Promise<void> {
  const latestReports = [
    ...new Map(reports.map(report => [report.id, report])).values(),
  ];
  await db.selectRows(UPSERT_SQL, [
    latestReports.map(report => report.id),
    latestReports.map(report => report.vehicleClassId),
    latestReports.map(report => report.lat),
    latestReports.map(report => report.lon),
    latestReports.map(getGridCell),
    latestReports.map(report => report.heading),
    latestReports.map(report => report.available),
    clock.now(),
  ]);
}

export async function deleteExpiredVehicleReports({
  db,
  clock,
}: ServiceContext): Promise<void> {
  await db.selectRows(DELETE_EXPIRED_SQL, [getReportCutoff(clock.now())]);
}
