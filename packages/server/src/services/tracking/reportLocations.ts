// Accepts driver positions from operations.
import type { LocationReport } from '@evenfare/shared/contract/tracking';
import { classifyArrivalEstimate } from '@evenfare/shared/rules/lateness';
import pMap from 'p-map';
import { acceptedLocationCounter } from '../../metrics.ts';
import { groupBy } from '../collections.ts';
import type { ServiceContext } from '../context.ts';
import { batchServiceCalls } from '../createBatcher.ts';
import { recordArrivalEstimate } from '../rides/recordArrivalEstimate.ts';
import { storeLocations } from './storeLocations.ts';

// A position from the future would make every real one look stale.
const MAX_CLOCK_SKEW_MS = 120_000;
const MAX_BATCH_SIZE = 2000;
const ESTIMATE_CONCURRENCY = 3;

const storeLocationsInBatch = batchServiceCalls(storeLocations, MAX_BATCH_SIZE);

export async function reportLocations(
  context: ServiceContext,
  reports: LocationReport[]
): Promise<{ acceptedCount: number }> {
  const latestAllowedMs = context.clock.now().getTime() + MAX_CLOCK_SKEW_MS;
  const timingByReport = await storeLocationsInBatch(
    context,
    reports.filter(report => Date.parse(report.at) <= latestAllowedMs)
  );

  const significantReports = reports.filter(report => {
    const timing = timingByReport.get(report);
    return timing && classifyArrivalEstimate(timing, report) !== null;
  });
  // In time order within a ride: its first estimate is the one that was promised.
  significantReports.sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at)
  );
  await pMap(
    groupBy(significantReports, report => report.rideId).values(),
    async rideReports => {
      for (const report of rideReports) {
        await recordArrivalEstimate(context, report);
      }
    },
    { concurrency: ESTIMATE_CONCURRENCY }
  );

  const acceptedCount = reports.filter(report =>
    timingByReport.has(report)
  ).length;
  acceptedLocationCounter.inc(acceptedCount);
  return { acceptedCount };
}
