import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import type { ClaimedOperation } from '../payments/claimNextOperation.ts';
import { settleRideWithin } from '../payments/settleRide.ts';
import { getOwnRide, type OwnRideKey } from './findRides.ts';

// Well below the app's 10 s request timeout.
const SETTLEMENT_TIMEOUT_MS = 4000;

/** Call after commit, so that the response normally shows the settled payment. */
export async function settleAndReloadRide(
  context: ServiceContext,
  ride: OwnRideKey,
  claimedOperation?: ClaimedOperation
): Promise<RideAttributes> {
  const settledRide = await settleRideWithin(
    context,
    ride.id,
    SETTLEMENT_TIMEOUT_MS,
    claimedOperation
  );
  return settledRide ?? getOwnRide(context, ride);
}
