import type { PaymentMethodSummary } from '../contract/payments.ts';

/** For example "Visa •••• 4242" or "Phone wallet •••• 4444". */
export function formatPaymentMethod({
  kind,
  brand,
  last4,
}: PaymentMethodSummary): string {
  return `${kind === 'wallet' ? 'Phone wallet' : brand} ••••\u00A0${last4}`;
}

/** Why the only method cannot be deleted: a debt, or else an open ride. */
export function describeLastMethodRule(isOwing: boolean): string {
  const reason = isOwing ? 'a trip is unpaid' : 'a ride is active or scheduled';
  return `You can’t delete your only payment method while ${reason}. Add another first.`;
}
