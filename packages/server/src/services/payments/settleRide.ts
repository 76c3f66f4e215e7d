// Drives a ride's pending operations to their outcomes. Concurrent runs are safe:
// they send the same keys, and only the first records each outcome.
import pTimeout from 'p-timeout';
import type { ServiceContext } from '../context.ts';
import { REQUEST_PAYMENT_TIMEOUT_MS } from './callProvider.ts';
import { recordOutcome } from './recordOutcome.ts';
import { sendNextOperation } from './sendNextOperation.ts';

async function settleRide(
  context: ServiceContext,
  rideId: string
): Promise<void> {
  const attempt = await sendNextOperation(context, rideId);
  if (!attempt || attempt.outcome.status === 'unknown') {
    return;
  }
  const { hasPendingOperation } = await recordOutcome(
    context,
    rideId,
    attempt.operationId,
    attempt.outcome
  );
  if (hasPendingOperation) {
    await settleRide(context, rideId);
  }
}

/**
 * Waits up to `timeoutMs` for settlement, which then continues in the background.
 * Call it outside any transaction. It never rejects: the settlement job retries.
 */
export async function settleRideWithin(
  context: ServiceContext,
  rideId: string,
  timeoutMs: number
): Promise<void> {
  const settlement = settleRide(context, rideId).catch((error: unknown) => {
    context.logger.error({ err: error, rideId }, 'Settlement failed');
  });
  await pTimeout(settlement, { milliseconds: timeoutMs, message: false });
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
