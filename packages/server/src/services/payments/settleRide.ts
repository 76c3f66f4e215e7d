// Drives a ride's pending operations to their outcomes. Concurrent runs are safe:
// they send the same keys, and only the first records each outcome.
import pTimeout from 'p-timeout';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { REQUEST_PAYMENT_TIMEOUT_MS } from './callProvider.ts';
import { recordOutcome } from './recordOutcome.ts';
import { sendNextOperation } from './sendNextOperation.ts';

async function settleRide(
  context: ServiceContext,
  rideId: string
): Promise<RideRow | undefined> {
  const attempt = await sendNextOperation(context, rideId);
  if (!attempt || attempt.outcome.status === 'unknown') {
    return undefined;
  }
  const { ride, hasPendingOperation } = await recordOutcome(
    context,
    rideId,
    attempt.operationId,
    attempt.outcome
  );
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
  timeoutMs: number
): Promise<RideRow | undefined> {
  const settlement = settleRide(context, rideId).catch((error: unknown) => {
    context.logger.error({ err: error, rideId }, 'Settlement failed');
    return undefined;
  });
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
