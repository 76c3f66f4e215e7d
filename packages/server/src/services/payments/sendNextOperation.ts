// Sends a ride's oldest pending operation to the provider, outside any transaction.
import type {
  MoneyRequest,
  PaymentOutcome,
  PaymentProvider,
} from '../../ports/payments.ts';
import type { ServiceContext } from '../context.ts';
import { callProvider } from './callProvider.ts';
import type { PaymentOperation } from './ledger.ts';

const OPERATION_TIMEOUT_MS = 30_000;

export type OperationOutcome = PaymentOutcome<{
  providerRef?: string;
  expiresAt?: Date;
}>;

interface PendingRequest extends MoneyRequest {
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
    greatest(($2::timestamptz - operation.created_at) / 2, interval '2 seconds'),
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

function sendRequest(
  provider: PaymentProvider,
  { kind, targetRef, ...request }: PendingRequest
): Promise<OperationOutcome> {
  switch (kind) {
    case 'authorize':
    case 'charge':
      return provider[kind]({ ...request, methodRef: targetRef });
    case 'capture':
    case 'release':
      return provider[kind]({ ...request, holdRef: targetRef });
    case 'refund':
      return provider.refund({ ...request, chargeRef: targetRef });
  }
}

/** Returns null if the ride has no pending operation. */
export async function sendNextOperation(
  context: ServiceContext,
  rideId: string
): Promise<{ operationId: string; outcome: OperationOutcome } | null> {
  const [request] = await context.db.selectRows<PendingRequest>(CLAIM_SQL, [
    rideId,
    context.clock.now(),
  ]);
  if (!request) {
    return null;
  }
  const outcome = await callProvider(context, OPERATION_TIMEOUT_MS, provider =>
    sendRequest(provider, request)
  );
  return { operationId: request.key, outcome };
}
