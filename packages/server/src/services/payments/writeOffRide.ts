import { ApiError } from '@evenfare/shared/contract/errors';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { lockRide } from '../rides/lockRide.ts';
import { saveRideChange } from '../rides/saveRideChange.ts';
import { advanceLedger } from './advanceLedger.ts';
import { loadLedger } from './loadLedger.ts';

/** Cancels a ride's debt. Repeating it changes nothing. */
export function writeOffRide(
  context: ServiceContext,
  rideId: string
): Promise<RideRow> {
  return context.db.sequelize.transaction(async transaction => {
    const ride = await lockRide(context, { id: rideId }, transaction);
    const ledger = await loadLedger(context, ride, transaction);
    if (ledger.writtenOffAt) {
      return ride;
    }
    if (!ledger.storedOwingCents) {
      throw new ApiError('invalid_state', 'Nothing is owed on this ride.');
    }
    const writtenOffAt = context.clock.now();
    await advanceLedger(
      context,
      ride,
      { ...ledger, writtenOffAt },
      transaction
    );
    await saveRideChange(context, ride, {}, transaction);
    return ride;
  });
}
