import type { RideStatus } from '@evenfare/shared/contract/ride';
import {
  canTransition,
  isAssignedStatus,
  isFinishedStatus,
} from '@evenfare/shared/rules/rideTransitions';
import type { Transaction } from 'sequelize';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { scheduleSettlement } from '../payments/scheduleSettlement.ts';
import { createRideStateError } from './rideErrors.ts';
import { saveRideChange, type RideChange } from './saveRideChange.ts';

/** The only function that changes a ride's status. `ride` must be locked. */
export async function transitionRide(
  context: ServiceContext,
  ride: RideRow,
  { status, ...change }: RideChange & { status: RideStatus },
  transaction: Transaction
): Promise<void> {
  if (!canTransition(ride.status, status)) {
    throw createRideStateError(ride);
  }
  if (isAssignedStatus(ride.status) && !isAssignedStatus(status)) {
    await context.db.RideLocation.destroy({
      where: { rideId: ride.id },
      transaction,
    });
  }
  ride.status = status;
  ride.endedAt = isFinishedStatus(status) ? context.clock.now() : null;
  await saveRideChange(context, ride, change, transaction);
  if (ride.endedAt) {
    await scheduleSettlement(context, ride, transaction);
  }
}
