// What deleting the account would cost now, and the request that does it.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatMoneyTotal } from '@evenfare/shared/format/money';
import { getCancellationTerms } from '@evenfare/shared/rules/cancellation';
import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../services/api/apiErrors.ts';
import { deleteAccount } from '../services/session.ts';
import { showBanner } from '../stores/bannerStore.ts';
import { requestConfirmation } from '../stores/confirmationStore.ts';
import { useOpenRides } from './useOpenRides.ts';
import { useServerNow } from './useServerNow.ts';

function listCancellationFees(rides: Ride[], nowMs: number) {
  return rides.flatMap(ride => {
    const terms = getCancellationTerms(ride, nowMs);
    return terms
      ? [{ amountCents: terms.feeCents, currency: ride.currency }]
      : [];
  });
}

export function useAccountDeletion() {
  const openRides = useOpenRides();
  const fees = listCancellationFees(openRides.rides, useServerNow());
  const totalFeeCents = fees.reduce((total, fee) => total + fee.amountCents, 0);
  const feeText =
    totalFeeCents > 0
      ? formatMoneyTotal(fees.filter(fee => fee.amountCents > 0))
      : null;

  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () =>
      showBanner({
        title: 'Your account is being deleted',
        tone: 'positive',
      }),
    onError: error => {
      if (hasErrorCode(error, 'fee_changed')) void openRides.refetch();
    },
  });

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: feeText
        ? `You’ll be charged ${feeText} in cancellation fees. This can’t be undone.`
        : 'This can’t be undone.',
      confirmLabel: feeText ? `Delete and pay ${feeText}` : 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    // The limit is the fee that the dialog showed, even if it has risen since.
    if (isConfirmed) deletion.mutate(totalFeeCents);
  }

  return {
    openRides,
    cancellableRideCount: fees.length,
    hasTripInProgress: openRides.rides.some(ride => ride.status === 'in_trip'),
    feeText,
    error: deletion.error,
    isDeleting: deletion.isPending,
    requestDeletion: () => void confirmAndDelete(),
  };
}
