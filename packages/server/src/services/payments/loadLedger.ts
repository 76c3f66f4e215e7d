// Reads everything that planning needs in one statement.
import type { Transaction } from 'sequelize';
import { createBatchedQuery } from '../../db/batching/createBatchedQuery.ts';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import type { Ledger, PaymentOperation } from './ledger.ts';

// LIMIT and ORDER BY force index lookups for each input, where a join could scan the table.
const selectLedgerRows = createBatchedQuery<
  Omit<Ledger, 'operations'> & PaymentOperation
>(`
  SELECT input.ordinality,
    operation.id, operation.ride_id AS "rideId", operation.sequence,
    operation.kind, operation.status, operation.amount_cents AS "amountCents",
    operation.payment_method_id AS "paymentMethodId",
    operation.parent_id AS "parentId", operation.refund_id AS "refundId",
    operation.provider_ref AS "providerRef", operation.expires_at AS "expiresAt",
    operation.created_at AS "createdAt", operation.resolved_at AS "resolvedAt",
    coalesce(
      (SELECT id FROM payment_methods WHERE id = input.method_id AND deleted_at IS NULL),
      (SELECT default_payment_method_id FROM users WHERE id = payment.user_id)
    ) AS "activeMethodId",
    (
      SELECT id FROM payment_methods WHERE id = payment.retry_method_id AND deleted_at IS NULL
    ) AS "retryMethodId",
    payment.id AS "paymentId", payment.written_off_at AS "writtenOffAt",
    payment.owing_cents AS "storedOwingCents"
  FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS input (ride_id, method_id),
    LATERAL (SELECT * FROM payments WHERE ride_id = input.ride_id LIMIT 1) payment,
    LATERAL (
      SELECT * FROM payment_operations WHERE ride_id = input.ride_id ORDER BY sequence
    ) operation
  ORDER BY operation.sequence`);

/** The caller must hold the ride's row lock. */
export async function loadLedger(
  { db }: ServiceContext,
  ride: RideAttributes,
  transaction: Transaction
): Promise<Ledger> {
  const rows = await selectLedgerRows(
    db,
    [ride.id, ride.paymentMethodId],
    transaction
  );
  const [firstRow] = rows;
  if (!firstRow) {
    throw new Error(`Ride ${ride.id} has no payment operation`);
  }
  return {
    operations: rows,
    activeMethodId: firstRow.activeMethodId,
    retryMethodId: firstRow.retryMethodId,
    writtenOffAt: firstRow.writtenOffAt,
    paymentId: firstRow.paymentId,
    storedOwingCents: firstRow.storedOwingCents,
    storedOperationCount: rows.length,
  };
}
