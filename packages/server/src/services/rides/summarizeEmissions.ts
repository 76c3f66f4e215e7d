import { estimateCo2AvoidedG } from '@evenfare/shared/rules/emissions';
import type { ServiceContext } from '../context.ts';

/** Totals a rider's completed trips, with the factors behind the estimate. */
export async function summarizeEmissions(
  { db, settings: { emissionFactors } }: ServiceContext,
  userId: string
) {
  const where = { userId, status: 'completed' as const };
  const tripCount = await db.Ride.count({ where });
  const distanceM =
    tripCount > 0 ? await db.Ride.sum('distanceM', { where }) : 0;
  return {
    co2AvoidedG: estimateCo2AvoidedG(distanceM, emissionFactors),
    tripCount,
    distanceM,
    ...emissionFactors,
  };
}
