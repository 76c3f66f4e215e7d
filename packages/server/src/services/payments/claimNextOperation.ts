import type { MoneyRequest } from '../../ports/payments.ts';
import type { ServiceContext } from '../context.ts';
import type { PaymentOperation } from './ledger.ts';

export const MIN_RETRY_DELAY_S = 2;

/** A pending operation whose retry is already scheduled. `key` is its id. */
export interface ClaimedOperation extends MoneyRequest {
  kind: PaymentOperation['kind'];
  /** The provider's reference for the parent operation, or else for the method. */
  targetRef: string;
}

// The retry is scheduled before the call, so a crash and a lost response recover
// in the same way. Waiting half the operation's age is an exponential backoff.
const CLAIM_SQL = `
  WITH next_operation AS (
    SELECT * FROM payment_operations
    WHERE ride_id = $1 AND status = 'pending' ORDER BY sequence LIMIT 1
  )
  UPDATE payments SET due_at = $2::timestamptz + least(
    greatest(($2::timestamptz - operation.created_at) / 2, interval '${MIN_RETRY_DELAY_S} seconds'),
    interval '5 minutes'
  )
  FROM next_operation operation
  WHERE payments.ride_id = $1
  RETURNING operation.id AS key, operation.kind,
    operation.amount_cents AS "amountCents", payments.currency,
    payments.ride_id AS "rideId", payments.user_id AS "customerId",
    coalesce(
      (SELECT provider_ref FROM payment_operations WHERE id = operation.parent_id),
      (SELECT provider_ref FROM payment_methods WHERE id = operation.payment_method_id)
    ) AS "targetRef"`;

/** Claims the ride's oldest pending operation, if it has one. */
export async function claimNextOperation(
  { db, clock }: ServiceContext,
  rideId: string
): Promise<ClaimedOperation | undefined> {
  const [operation] = await db.selectRows<ClaimedOperation>(CLAIM_SQL, [
    rideId,
    clock.now(),
  ]);
  return operation;
}
