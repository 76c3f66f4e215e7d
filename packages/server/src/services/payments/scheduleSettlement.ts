import type { Transaction } from 'sequelize';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { advanceLedger } from './advanceLedger.ts';
import { loadLedger } from './loadLedger.ts';

/** Stores the first hold of a ride inserted in `transaction`, whose ledger is empty. */
export async function scheduleAuthorization(
  context: ServiceContext,
  ride: RideAttributes,
  transaction: Transaction
): Promise<void> {
  const ledger = {
    operations: [],
    activeMethodId: ride.paymentMethodId,
    retryMethodId: null,
    writtenOffAt: null,
    storedOwingCents: null,
  };
  await advanceLedger(context, ride, ledger, transaction);
}

/**
 * Stores the payment work that the ride's state requires. Call it under the
 * ride's row lock on a change of fare or time, and at every ending.
 */
export async function scheduleSettlement(
  context: ServiceContext,
  ride: RideAttributes,
  transaction: Transaction
): Promise<void> {
  const ledger = await loadLedger(context, ride, transaction);
  await advanceLedger(context, ride, ledger, transaction);
}
