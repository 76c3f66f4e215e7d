// The four-digit PIN that a driver needs from the rider to start a trip.
import { randomInt } from 'node:crypto';
import { addSeconds } from '@evenfare/shared/rules/instant';
import type { Transaction } from 'sequelize';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { createRateLimitError } from '../errors.ts';

const PIN_LENGTH = 4;
const MAX_FAILURE_COUNT = 5;
const LOCKOUT_S = 15 * 60;

export function generatePin(): string {
  return String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
}

/**
 * Returns whether the locked ride may start, and throws `rate_limited` during a
 * lockout. A failure is counted in `transaction`, so the caller must commit it.
 */
export async function verifyPin(
  { clock }: ServiceContext,
  ride: RideRow,
  typedPin: string | null | undefined,
  transaction: Transaction
): Promise<boolean> {
  if (ride.pin === null) {
    return true;
  }
  const now = clock.now();
  if (ride.pinLockedUntil && ride.pinLockedUntil > now) {
    throw createRateLimitError(ride.pinLockedUntil.getTime() - now.getTime());
  }
  const pin = typedPin?.replace(/[\s-]/g, '');
  if (pin === ride.pin) {
    return true;
  }
  if (pin) {
    const pinFailureCount = ride.pinFailureCount + 1;
    await ride.update(
      pinFailureCount < MAX_FAILURE_COUNT
        ? { pinFailureCount }
        : { pinFailureCount: 0, pinLockedUntil: addSeconds(now, LOCKOUT_S) },
      { transaction }
    );
  }
  return false;
}
