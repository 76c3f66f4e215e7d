import {
  hasSucceeded,
  isCollection,
  listChildren,
  sumAmountCents,
  type PaymentOperation,
  type PlannedOperation,
} from './ledger.ts';

/**
 * Splits a refund over a ride's captures and charges, newest first. Returns null
 * if it exceeds what remains paid. A pending refund counts as spent.
 */
export function planRefund(
  operations: PaymentOperation[],
  refund: { id: string; amountCents: number }
): PlannedOperation[] | null {
  const collections = operations.filter(isCollection).filter(hasSucceeded);
  const parts: PlannedOperation[] = [];
  let remainingCents = refund.amountCents;

  for (const collection of collections.toReversed()) {
    const earlierRefunds = listChildren(operations, collection).filter(
      ({ status }) => status !== 'declined'
    );
    const amountCents = Math.min(
      remainingCents,
      collection.amountCents - sumAmountCents(earlierRefunds)
    );
    if (amountCents > 0) {
      remainingCents -= amountCents;
      parts.push({
        kind: 'refund',
        amountCents,
        paymentMethodId: collection.paymentMethodId,
        parentId: collection.id,
        refundId: refund.id,
      });
    }
  }
  return remainingCents === 0 ? parts : null;
}
