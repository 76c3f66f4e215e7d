import type {
  PaymentStatus,
  RidePaymentState,
} from '@evenfare/shared/contract/payments';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import { groupBy } from '../collections.ts';
import type { ServiceContext } from '../context.ts';
import { batchIndependentCalls } from '../createBatcher.ts';
import { computeCollectedCents } from './ledger.ts';
import {
  listPaymentEvents,
  type OperationWithMethod,
} from './listPaymentEvents.ts';

const MAX_BATCH_SIZE = 200;

// The subquery's ORDER BY forces an index lookup for each ride, where a join could scan the table.
const PAYMENT_STATES_SQL = `
  SELECT payment.ride_id AS "rideId", operation.id, operation.parent_id AS "parentId",
    operation.kind, operation.status, operation.amount_cents AS "amountCents",
    operation.resolved_at AS "resolvedAt",
    payment.status AS "paymentStatus", payment.amount_cents AS "paymentCents",
    payment.owing_cents AS "owingCents", payment.is_hold_failed AS "isHoldFailed",
    (
      SELECT json_build_object('kind', kind, 'brand', brand, 'last4', last4)
      FROM payment_methods WHERE id = operation.payment_method_id
    ) AS "paymentMethod"
  FROM payments payment, LATERAL (
    SELECT * FROM payment_operations WHERE ride_id = payment.ride_id ORDER BY sequence
  ) operation
  WHERE payment.ride_id = ANY($1)
  ORDER BY operation.sequence`;

interface PaymentStateRow extends OperationWithMethod {
  rideId: string;
  paymentStatus: PaymentStatus | null;
  paymentCents: number;
  owingCents: number;
  isHoldFailed: boolean;
}

function buildPaymentState(
  rows: PaymentStateRow[],
  timeZone: string
): RidePaymentState {
  const latestRow = rows.findLast(
    ({ kind }) => kind !== 'release' && kind !== 'refund'
  );
  return {
    payment: latestRow?.paymentStatus
      ? { status: latestRow.paymentStatus, amountCents: latestRow.paymentCents }
      : null,
    paymentMethod: latestRow?.paymentMethod ?? null,
    paymentEvents: listPaymentEvents(rows, timeZone),
    owingCents: latestRow?.owingCents ?? 0,
    isHoldFailed: latestRow?.isHoldFailed ?? false,
    hasReceipt: computeCollectedCents(rows) > 0,
  };
}

async function loadRows({ db }: ServiceContext, rideIds: string[]) {
  const rows = await db.selectRows<PaymentStateRow>(PAYMENT_STATES_SQL, [
    rideIds,
  ]);
  return groupBy(rows, row => row.rideId);
}

// The requests of one group commit all respond at once, each with a single ride.
const loadRowsInBatch = batchIndependentCalls(loadRows, MAX_BATCH_SIZE);

/** Returns an entry for every ride, by ride id, from one statement. */
export async function loadRidePaymentStates(
  context: ServiceContext,
  rides: Pick<RideAttributes, 'id' | 'timeZone'>[]
): Promise<Map<string, RidePaymentState>> {
  const rideIds = rides.map(ride => ride.id);
  const rowsByRideId =
    rideIds.length === 1
      ? await loadRowsInBatch(context, rideIds)
      : await loadRows(context, rideIds);
  return new Map(
    rides.map(({ id, timeZone }) => [
      id,
      buildPaymentState(rowsByRideId.get(id) ?? [], timeZone),
    ])
  );
}
