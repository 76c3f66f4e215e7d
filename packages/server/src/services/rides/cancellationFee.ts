// Enforces the shared cancellation rule.
import { ApiError } from '@evenfare/shared/contract/errors';
import { formatMoney } from '@evenfare/shared/format/money';
import { getCancellationTerms } from '@evenfare/shared/rules/cancellation';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import { createRideStateError } from './rideErrors.ts';

/** Throws `invalid_state` if the trip has started or the ride is finished. */
export function getCancellationFeeCents(
  ride: RideAttributes,
  now: Date
): number {
  const terms = getCancellationTerms(ride, now);
  if (!terms) {
    throw createRideStateError(ride);
  }
  return terms.feeCents;
}

/** Without `maxFeeCents`, any fee is accepted. */
export function assertFeeAccepted(
  fee: { feeCents: number; currency: string },
  maxFeeCents: number | null | undefined
): void {
  if (fee.feeCents > (maxFeeCents ?? Infinity)) {
    throw new ApiError(
      'fee_changed',
      `Cancelling now costs ${formatMoney(fee.feeCents, fee.currency)}.`,
      fee
    );
  }
}
