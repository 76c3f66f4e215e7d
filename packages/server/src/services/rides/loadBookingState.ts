// Reads everything that decides a booking in one statement.
import assert from 'node:assert/strict';
import type { Transaction } from 'sequelize';
import { createBatchedQuery } from '../../db/batching/createBatchedQuery.ts';
import type { QuoteAttributes } from '../../db/models/rides/quote.ts';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import type { BookingPaymentState } from '../payments/resolveBookingPaymentMethod.ts';

export interface RelatedRide extends Pick<
  RideAttributes,
  'id' | 'status' | 'idempotencyKey' | 'requestHash' | 'quoteId'
> {
  isScheduled: boolean;
}

interface BookingKeys {
  userId: string;
  idempotencyKey: string;
  quoteId: string;
  paymentMethodId: string | null;
}

interface BookingState {
  /** The rider's open rides, and those with the booking's key or quote. */
  relatedRides: RelatedRide[];
  payment: BookingPaymentState;
  /** null unless the rider has this quote. */
  quote: QuoteAttributes | null;
}

// LIMIT 1 forces an index lookup for each input, where a join could scan the table.
const selectBookingState = createBatchedQuery<
  Omit<BookingState, 'quote'> & (QuoteAttributes | { id: null })
>(`
  SELECT input.ordinality, quote.*,
    (
      SELECT coalesce(json_agg(json_build_object(
        'id', id, 'status', status, 'idempotencyKey', idempotency_key,
        'requestHash', request_hash, 'quoteId', quote_id,
        'isScheduled', scheduled_for IS NOT NULL
      )), '[]')
      FROM rides WHERE user_id = input.user_id AND (
        idempotency_key = input.idempotency_key OR quote_id = input.quote_id OR ended_at IS NULL
      )
    ) AS "relatedRides",
    json_build_object(
      'paymentMethodId', input.method_id,
      'providerRef', (
        SELECT provider_ref FROM payment_methods
        WHERE id = input.method_id AND user_id = input.user_id AND deleted_at IS NULL
      ),
      'isOwing', (
        SELECT count(*) > 0 FROM payments WHERE user_id = input.user_id AND owing_cents > 0
      )
    ) AS payment
  FROM unnest($1::uuid[], $2::text[], $3::uuid[], $4::uuid[])
    WITH ORDINALITY AS input (user_id, idempotency_key, quote_id, method_id)
  LEFT JOIN LATERAL (
    SELECT id, user_id AS "userId", area_id AS "areaId", trip, route, currency, options,
      scheduled_for AS "scheduledFor", ride_id AS "rideId",
      trip_revision AS "tripRevision", expires_at AS "expiresAt"
    FROM quotes WHERE id = input.quote_id AND user_id = input.user_id LIMIT 1
  ) quote ON true`);

/**
 * The caller must already hold the user's row lock: only a later statement than
 * the lock's sees every earlier booking.
 */
export async function loadBookingState(
  { db }: ServiceContext,
  { userId, idempotencyKey, quoteId, paymentMethodId }: BookingKeys,
  transaction: Transaction
): Promise<BookingState> {
  const [row] = await selectBookingState(
    db,
    [userId, idempotencyKey, quoteId, paymentMethodId],
    transaction
  );
  assert(row, `No booking state was loaded for user ${userId}`);
  return {
    relatedRides: row.relatedRides,
    payment: row.payment,
    quote: row.id === null ? null : row,
  };
}
