import { addSeconds } from '@evenfare/shared/rules/instant';
import {
  classifyArrivalEstimate,
  type ArrivalEstimate,
} from '@evenfare/shared/rules/lateness';
import type { ServiceContext } from '../context.ts';
import { lockRide } from './lockRide.ts';
import { markRideLate } from './markRideLate.ts';
import { saveRideChange } from './saveRideChange.ts';

/**
 * Stores a driver's first promised arrival, or sends the late notice. It costs
 * a transaction, so call it only when `classifyArrivalEstimate` is not null.
 */
export function recordArrivalEstimate(
  context: ServiceContext,
  estimate: ArrivalEstimate & { rideId: string; driverId: string }
): Promise<void> {
  return context.db.sequelize.transaction(async transaction => {
    const ride = await lockRide(context, { id: estimate.rideId }, transaction);
    if (ride.driverId !== estimate.driverId) {
      return;
    }
    const classification = classifyArrivalEstimate(ride, estimate);
    if (classification === 'first_promise') {
      const promisedArrivalAt = addSeconds(estimate.at, estimate.etaS);
      await saveRideChange(context, ride, { promisedArrivalAt }, transaction);
    } else if (classification === 'late') {
      await markRideLate(context, ride, transaction);
    }
  });
}
