import type { CancellationRequest } from '@evenfare/shared/contract/rideRequests';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { applyCancellation } from './applyCancellation.ts';
import {
  assertFeeAccepted,
  getCancellationFeeCents,
} from './cancellationFee.ts';
import { changeOwnRide } from './changeOwnRide.ts';
import type { OwnRideKey } from './findRides.ts';
import { settleAndReloadRide } from './settleAndReloadRide.ts';

/** Cancels at the rider's request. A repeat returns the same ride. */
export async function cancelRide(
  context: ServiceContext,
  key: OwnRideKey,
  { maxFeeCents, reason }: CancellationRequest
): Promise<RideAttributes> {
  await changeOwnRide(context, key, async (ride, transaction) => {
    if (ride.cancellationCause === 'rider') {
      return;
    }
    const feeCents = getCancellationFeeCents(ride, context.clock.now());
    assertFeeAccepted({ feeCents, currency: ride.currency }, maxFeeCents);
    await applyCancellation(
      context,
      ride,
      { cause: 'rider', feeCents, reason },
      transaction
    );
  });
  return settleAndReloadRide(context, key);
}
