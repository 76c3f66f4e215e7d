import type { User } from '@evenfare/shared/contract/account';
import type { Ride } from '@evenfare/shared/contract/ride';

/** The ride's debt, unless a new charge for it is being processed. */
export function listFailedDebts(ride: Ride): User['owing'] {
  const { id: rideId, owingCents: amountCents, currency } = ride;
  return ride.payment?.status === 'failed'
    ? [{ rideId, amountCents, currency }]
    : [];
}
