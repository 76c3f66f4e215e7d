// Reads everything that planning needs in one statement.
import type { Transaction } from 'sequelize';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import type { Ledger, PaymentOperation } from './ledger.ts';

/** Selects a PaymentOperation from a table aliased as `operation`. */
export const OPERATION_COLUMNS_SQL = `
  operation.id, operation.ride_id AS "rideId", operation.sequence,
  operation.kind, operation.status, operation.amount_cents AS "amountCents",
  operation.payment_method_id AS "paymentMethodId",
  operation.parent_id AS "parentId", operation.refund_id AS "refundId",
  operation.provider_ref AS "providerRef", operation.expires_at AS "expiresAt",
  operation.created_at AS "createdAt", operation.resolved_at AS "resolvedAt"`;

const LEDGER_SQL = `
  SELECT ${OPERATION_COLUMNS_SQL},
    coalesce(ride_method.id, users.default_payment_method_id) AS "activeMethodId",
    retry_method.id AS "retryMethodId",
    payment.written_off_at AS "writtenOffAt",
    payment.owing_cents AS "storedOwingCents"
  FROM users
  LEFT JOIN payments payment ON payment.ride_id = $2
  LEFT JOIN payment_operations operation ON operation.ride_id = $2
  LEFT JOIN payment_methods ride_method
    ON ride_method.id = $3 AND ride_method.deleted_at IS NULL
  LEFT JOIN payment_methods retry_method
    ON retry_method.id = payment.retry_method_id AND retry_method.deleted_at IS NULL
  WHERE users.id = $1
  ORDER BY operation.sequence`;

type LedgerRow = Omit<Ledger, 'operations'> & (PaymentOperation | { id: null });

/** The caller must hold the ride's row lock. */
export async function loadLedger(
  { db }: ServiceContext,
  ride: RideAttributes,
  transaction: Transaction
): Promise<Ledger> {
  const rows = await db.selectRows<LedgerRow>(
    LEDGER_SQL,
    [ride.userId, ride.id, ride.paymentMethodId],
    transaction
  );
  const [firstRow] = rows;
  if (!firstRow) {
    throw new Error(`User ${ride.userId} of ride ${ride.id} does not exist`);
  }
  return {
    operations: rows.filter(row => row.id !== null),
    activeMethodId: firstRow.activeMethodId,
    retryMethodId: firstRow.retryMethodId,
    writtenOffAt: firstRow.writtenOffAt,
    storedOwingCents: firstRow.storedOwingCents,
  };
}
