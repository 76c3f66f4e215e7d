import type { User } from '@evenfare/shared/contract/account';
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatMoney } from '@evenfare/shared/format/money';

/** The total for each currency, for example "$12.34 and CA$5.00". */
export function formatDebts(debts: User['owing']): string {
  const totalsByCurrency = new Map<string, number>();
  for (const { currency, amountCents } of debts) {
    const subtotalCents = totalsByCurrency.get(currency) ?? 0;
    totalsByCurrency.set(currency, subtotalCents + amountCents);
  }
  return Array.from(totalsByCurrency, ([currency, totalCents]) =>
    formatMoney(totalCents, currency)
  ).join(' and ');
}

/** The ride's debt, unless a new charge for it is being processed. */
export function listFailedDebts(ride: Ride): User['owing'] {
  const { id: rideId, owingCents: amountCents, currency } = ride;
  return ride.payment?.status === 'failed'
    ? [{ rideId, amountCents, currency }]
    : [];
}
