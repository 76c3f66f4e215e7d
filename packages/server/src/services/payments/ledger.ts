// A ride's payment operations, and the pure queries that settlement asks of them.
import type { InferAttributes } from 'sequelize';
import type { PaymentOperationRow } from '../../db/models/payments/paymentOperation.ts';
import type { RideAttributes } from '../../db/models/rides/ride.ts';

export type PaymentOperation = InferAttributes<PaymentOperationRow>;

export type PlannedOperation = Pick<
  PaymentOperation,
  'kind' | 'amountCents' | 'paymentMethodId'
> &
  Partial<Pick<PaymentOperation, 'parentId' | 'refundId'>>;

export interface Ledger {
  /** In `sequence` order. */
  operations: PaymentOperation[];
  /** The ride's method, or the rider's default once that is deleted. */
  activeMethodId: string | null;
  retryMethodId: string | null;
  writtenOffAt: Date | null;
  /** null before the payment row exists. */
  paymentId: string | null;
  storedOwingCents: number;
  storedOperationCount: number;
}

export type SettlementRide = Pick<
  RideAttributes,
  | 'quotedFareCents'
  | 'finalFareCents'
  | 'scheduledFor'
  | 'durationS'
  | 'endedAt'
>;

export function sumAmountCents(items: { amountCents: number }[]): number {
  return items.reduce((total, item) => total + item.amountCents, 0);
}

/** Whether the operation takes money from the rider. */
export function isCollection({
  kind,
}: Pick<PaymentOperation, 'kind'>): boolean {
  return kind === 'capture' || kind === 'charge';
}

export function hasSucceeded({
  status,
}: Pick<PaymentOperation, 'status'>): boolean {
  return status === 'succeeded';
}

export function isPending({ status }: PaymentOperation): boolean {
  return status === 'pending';
}

export function isExpiredAt(hold: PaymentOperation, instant: Date): boolean {
  return hold.expiresAt !== null && hold.expiresAt <= instant;
}

export function getOperationTime(operation: PaymentOperation): Date {
  return operation.resolvedAt ?? operation.createdAt;
}

export function findParent<
  Operation extends Pick<PaymentOperation, 'id' | 'parentId'>,
>(operations: Operation[], child: Operation): Operation | undefined {
  return operations.find(operation => operation.id === child.parentId);
}

export function listChildren(
  operations: PaymentOperation[],
  parent: PaymentOperation
): PaymentOperation[] {
  return operations.filter(operation => operation.parentId === parent.id);
}

export function listAuthorizations(
  operations: PaymentOperation[]
): PaymentOperation[] {
  return operations.filter(operation => operation.kind === 'authorize');
}

/** Holds that were neither captured nor released, oldest first. */
export function listOpenHolds(
  operations: PaymentOperation[]
): PaymentOperation[] {
  return listAuthorizations(operations).filter(
    hold =>
      hasSucceeded(hold) && !listChildren(operations, hold).some(hasSucceeded)
  );
}

export function computeCollectedCents(
  operations: Pick<PaymentOperation, 'kind' | 'status' | 'amountCents'>[]
): number {
  return sumAmountCents(operations.filter(isCollection).filter(hasSucceeded));
}

export function computeUnpaidCents(
  ride: SettlementRide,
  ledger: Ledger
): number {
  if (ride.endedAt === null || ledger.writtenOffAt !== null) {
    return 0;
  }
  return (ride.finalFareCents ?? 0) - computeCollectedCents(ledger.operations);
}

/** A capture declined because its hold had expired says nothing of the method. */
export function hasDeclinedCollection(operations: PaymentOperation[]): boolean {
  return operations.filter(isCollection).some(collection => {
    const hold = findParent(operations, collection);
    const hadHoldExpired =
      hold !== undefined && isExpiredAt(hold, getOperationTime(collection));
    return collection.status === 'declined' && !hadHoldExpired;
  });
}
