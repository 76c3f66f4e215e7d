import { ApiError } from '@evenfare/shared/contract/errors';
import type { PaymentMethodRow } from '../../db/models/payments/paymentMethod.ts';
import { createNotFoundError } from '../errors.ts';

export type BookingPaymentMethod = Pick<PaymentMethodRow, 'id' | 'providerRef'>;

export interface BookingPaymentState {
  isOwing: boolean;
  /** The requested method, or else the rider's default. */
  paymentMethodId: string | null;
  /** null unless that is one of the rider's saved methods. */
  providerRef: string | null;
}

/** Returns the method to book with, or throws the reason that the rider can't pay. */
export function resolveBookingPaymentMethod({
  isOwing,
  paymentMethodId,
  providerRef,
}: BookingPaymentState): BookingPaymentMethod {
  if (isOwing) {
    throw new ApiError(
      'payment_owing',
      'Payment failed for an earlier trip. Update your payment method to book again.'
    );
  }
  if (!paymentMethodId) {
    throw new ApiError(
      'payment_method_required',
      'Add a payment method to book.'
    );
  }
  if (!providerRef) {
    throw createNotFoundError('payment method');
  }
  return { id: paymentMethodId, providerRef };
}
