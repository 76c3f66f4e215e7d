import type { PaymentMethod } from '@evenfare/shared/contract/payments';
import type { PaymentMethodRow } from '../db/models/payments/paymentMethod.ts';

export function presentPaymentMethod(method: PaymentMethodRow): PaymentMethod {
  const { id, userId, kind, brand, last4 } = method;
  return { id, userId, kind, brand, last4 };
}
