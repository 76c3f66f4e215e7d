// Reads a rider's completed trips and cancellation fees, with their payments.
import type { RidePaymentState } from '@evenfare/shared/contract/payments';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import type { PaymentOperation } from '../payments/ledger.ts';
import { TRIP_INSTANT_SQL } from '../rides/tripInstantSql.ts';

export interface ChargedRide
  extends
    Pick<
      RideAttributes,
      | 'id'
      | 'status'
      | 'timeZone'
      | 'stops'
      | 'memo'
      | 'currency'
      | 'finalFareCents'
    >,
    Pick<RidePaymentState, 'payment'> {
  tripInstant: Date;
  pickupLabel: string;
  destinationLabel: string;
  operations: Pick<PaymentOperation, 'kind' | 'status' | 'amountCents'>[];
}

const CHARGED_RIDES_SQL = `
  SELECT id, status, time_zone AS "timeZone", stops, memo, currency,
    final_fare_cents AS "finalFareCents", ${TRIP_INSTANT_SQL} AS "tripInstant",
    pickup->>'label' AS "pickupLabel", destination->>'label' AS "destinationLabel",
    (
      SELECT json_build_object('status', status, 'amountCents', amount_cents)
      FROM payments WHERE ride_id = rides.id AND status IS NOT NULL
    ) AS payment,
    (
      SELECT json_agg(json_build_object('kind', kind, 'status', status, 'amountCents', amount_cents))
      FROM payment_operations WHERE ride_id = rides.id
    ) AS operations
  FROM rides
  WHERE user_id = $1 AND (status = 'completed' OR final_fare_cents > 0)
    AND ${TRIP_INSTANT_SQL} BETWEEN to_timestamp($2) AND to_timestamp($3)
  ORDER BY "tripInstant", sequence`;

/** Oldest first. Both limits are inclusive Unix times. */
export function findChargedRides(
  { db }: ServiceContext,
  userId: string,
  { fromS, toS }: { fromS: number; toS: number }
): Promise<ChargedRide[]> {
  return db.selectRows(CHARGED_RIDES_SQL, [userId, fromS, toS]);
}
