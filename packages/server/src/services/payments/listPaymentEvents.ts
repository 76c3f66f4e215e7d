// Converts a ride's operations into the money timeline that its rider sees.
import assert from 'node:assert/strict';
import type {
  PaymentEvent,
  PaymentMethodSummary,
} from '@evenfare/shared/contract/payments';
import { getUtcOffsetMin } from '../areas/utcOffsets.ts';
import { findParent, hasSucceeded, type PaymentOperation } from './ledger.ts';

export type OperationWithMethod = Pick<
  PaymentOperation,
  'id' | 'parentId' | 'kind' | 'status' | 'amountCents' | 'resolvedAt'
> & {
  paymentMethod: PaymentMethodSummary | null;
};

export const EVENT_KIND_BY_OPERATION_KIND = {
  authorize: 'held',
  capture: 'charged',
  release: 'released',
  charge: 'charged',
  refund: 'refunded',
} as const;

export function listPaymentEvents(
  operations: OperationWithMethod[],
  timeZone: string
): PaymentEvent[] {
  return operations.filter(hasSucceeded).flatMap(operation => {
    const { resolvedAt } = operation;
    assert(resolvedAt, 'A succeeded operation has no resolvedAt');
    const event: PaymentEvent = {
      kind: EVENT_KIND_BY_OPERATION_KIND[operation.kind],
      amountCents: operation.amountCents,
      at: resolvedAt.toISOString(),
      utcOffsetMin: getUtcOffsetMin(timeZone, resolvedAt),
      paymentMethod: operation.paymentMethod,
      isFromHold: operation.kind === 'capture',
    };
    const hold = event.isFromHold && findParent(operations, operation);
    const remainderCents = hold ? hold.amountCents - event.amountCents : 0;
    if (remainderCents === 0) {
      return [event];
    }
    return [
      event,
      {
        ...event,
        kind: 'released' as const,
        amountCents: remainderCents,
        isFromHold: false,
      },
    ];
  });
}
