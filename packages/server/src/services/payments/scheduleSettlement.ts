import assert from 'node:assert/strict';
import type { Transaction } from 'sequelize';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { advanceLedger, type LedgerRide } from './advanceLedger.ts';
import {
  MIN_RETRY_DELAY_S,
  type ClaimedOperation,
} from './claimNextOperation.ts';
import type { Ledger } from './ledger.ts';
import { loadLedger } from './loadLedger.ts';
import type { BookingPaymentMethod } from './resolveBookingPaymentMethod.ts';

/**
 * Stores and claims the first hold of a ride inserted in `transaction`. The
 * caller sends it after the commit.
 */
export async function scheduleAuthorization(
  context: ServiceContext,
  ride: LedgerRide,
  method: BookingPaymentMethod,
  transaction: Transaction
): Promise<ClaimedOperation> {
  const ledger: Ledger = {
    operations: [],
    activeMethodId: method.id,
    retryMethodId: null,
    writtenOffAt: null,
    paymentId: null,
    storedOwingCents: 0,
    storedOperationCount: 0,
  };
  await advanceLedger(context, ride, ledger, transaction, {
    leaseS: MIN_RETRY_DELAY_S,
  });
  const [operation] = ledger.operations;
  assert(operation, `No authorization was planned for ride ${ride.id}`);
  return {
    key: operation.id,
    kind: operation.kind,
    amountCents: operation.amountCents,
    currency: ride.currency,
    rideId: ride.id,
    customerId: ride.userId,
    targetRef: method.providerRef,
  };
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
