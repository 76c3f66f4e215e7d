// Tells the rider before a debt is charged to a method, and how the charge ended.
import type { User } from '@evenfare/shared/contract/account';
import type { PaymentMethod } from '@evenfare/shared/contract/payments';
import { formatMoneyTotal } from '@evenfare/shared/format/money';
import { formatPaymentMethod } from '@evenfare/shared/format/paymentMethods';
import type { BannerContent } from '../stores/bannerStore.ts';
import { requestConfirmation } from '../stores/confirmationStore.ts';
import { useSessionStore } from '../stores/sessionStore.ts';
import { showPaymentBanner } from './paymentBanner.ts';
import { refreshRide } from './rides.ts';

type CollectionResult = 'paid' | 'declined' | 'processing';

export function getDebts(): User['owing'] {
  return useSessionStore.getState().user?.owing ?? [];
}

/** Resolves true without asking if nothing is owed. */
export async function confirmDebtCharge(
  methodName: string,
  confirmLabel: string
): Promise<boolean> {
  const debts = getDebts();
  if (debts.length === 0) return true;
  return requestConfirmation({
    title: `Pay ${formatMoneyTotal(debts)} now?`,
    message: `We’ll charge what you owe to ${methodName}, and use it for your next rides.`,
    confirmLabel,
    cancelLabel: 'Not now',
  });
}

async function fetchCollectionResult(
  debts: User['owing']
): Promise<CollectionResult> {
  const rides = await Promise.all(debts.map(debt => refreshRide(debt.rideId)));
  if (rides.some(ride => ride.payment?.status === 'failed')) return 'declined';
  return rides.some(ride => ride.owingCents > 0) ? 'processing' : 'paid';
}

/** Shows a banner with the result of charging `debts` to `method`. */
export async function reportCollection(
  debts: User['owing'],
  method: PaymentMethod
): Promise<CollectionResult> {
  const amount = formatMoneyTotal(debts);
  const methodName = formatPaymentMethod(method);
  const bannersByResult: Record<CollectionResult, BannerContent> = {
    paid: {
      title: 'Payment received',
      detail: `We charged ${amount} to ${methodName}. Nothing is owed.`,
      tone: 'positive',
    },
    declined: {
      title: `${methodName} was declined`,
      detail: 'Please try another payment method.',
      tone: 'danger',
    },
    processing: {
      title: 'Processing payment',
      detail: 'You can book again as soon as your bank confirms it.',
    },
  };
  // If the rides cannot be read, the charge has started and its result is unknown.
  const result = await fetchCollectionResult(debts).catch(
    () => 'processing' as const
  );
  showPaymentBanner(bannersByResult[result]);
  return result;
}
