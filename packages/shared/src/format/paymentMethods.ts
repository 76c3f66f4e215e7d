import type { PaymentMethodSummary } from '../contract/payments.ts';

/** For example "Visa •••• 4242" or "Phone wallet •••• 4444". */
export function formatPaymentMethod({
  kind,
  brand,
  last4,
}: PaymentMethodSummary): string {
  return `${kind === 'wallet' ? 'Phone wallet' : brand} ••••\u00A0${last4}`;
}
