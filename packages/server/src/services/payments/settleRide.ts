// Drives a ride's pending operations to their outcomes. Concurrent runs are safe:
// they send the same keys, and only the first records each outcome.
import pTimeout from 'p-timeout';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { REQUEST_PAYMENT_TIMEOUT_MS } from './callProvider.ts';
import {
  claimNextOperation,
  type ClaimedOperation,
} from './claimNextOperation.ts';
import { recordOutcome } from './recordOutcome.ts';
import { sendOperation } from './sendOperation.ts';

async function settleRide(
  context: ServiceContext,
  rideId: string,
  claimedOperation?: ClaimedOperation
): Promise<RideRow | undefined> {
  const operation =
    claimedOperation ?? (await claimNextOperation(context, rideId));
  if (!operation) {
    return undefined;
  }
  const outcome = await sendOperation(context, operation);
  if (outcome.status === 'unknown') {
    return undefined;
  }
  const { ride, hasPendingOperation } = await recordOutcome(context, {
    rideId,
    operationId: operation.key,
    outcome,
  });
  return hasPendingOperation ? settleRide(context, rideId) : ride;
}

/**
 * Waits up to `timeoutMs` for settlement, which then continues in the background.
 * Call it outside any transaction. It never rejects: the settlement job retries.
 * Resolves to the updated ride if this call recorded the last pending outcome.
 */
export async function settleRideWithin(
  context: ServiceContext,
  rideId: string,
  timeoutMs: number,
  claimedOperation?: ClaimedOperation
): Promise<RideRow | undefined> {
  const settlement = settleRide(context, rideId, claimedOperation).catch(
    (error: unknown) => {
      context.logger.error({ err: error, rideId }, 'Settlement failed');
      return undefined;
    }
  );
  return pTimeout(settlement, { milliseconds: timeoutMs, message: false });
}

/** Settles rides for as long as a request handler can wait. */
export async function settleRidesInRequest(
  context: ServiceContext,
  rideIds: string[]
): Promise<void> {
  await Promise.all(
    rideIds.map(rideId =>
      settleRideWithin(context, rideId, REQUEST_PAYMENT_TIMEOUT_MS)
    )
  );
}
