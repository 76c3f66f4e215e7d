import type { CancellationCause } from '@evenfare/shared/contract/ride';
import type { Transaction } from 'sequelize';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { notifyRider } from './notifyRider.ts';
import { transitionRide } from './transitionRide.ts';

const DEFAULT_REASON_BY_CAUSE: Record<CancellationCause, string | null> = {
  rider: null,
  operator: null,
  no_show: 'Your driver waited at the pickup and couldn’t find you.',
  payment_failed: 'We couldn’t confirm your payment.',
  area_closed: 'Evenfare has stopped serving this area.',
  account_blocked: 'Your account can’t book rides. Please contact support.',
  driver_silent: 'We lost contact with your driver.',
};

interface Cancellation {
  cause: CancellationCause;
  feeCents?: number;
  reason?: string | null;
}

/** Cancels a locked ride, and tells the rider unless their own request did it. */
export async function applyCancellation(
  context: ServiceContext,
  ride: RideRow,
  { cause, feeCents = 0, reason }: Cancellation,
  transaction: Transaction
): Promise<void> {
  await transitionRide(
    context,
    ride,
    {
      status: 'cancelled',
      cancellationCause: cause,
      cancelReason: reason || DEFAULT_REASON_BY_CAUSE[cause],
      finalFareCents: feeCents,
      fareLines:
        feeCents > 0
          ? [{ kind: 'cancellation_fee', amountCents: feeCents }]
          : [],
    },
    transaction
  );
  if (cause !== 'rider' && !ride.isDiscarded) {
    await notifyRider(context, ride, 'cancelled', transaction);
  }
}
