// The cancel flow. The fee shown in the dialog is the most that can be charged;
// if it rose in the meantime, the dialog asks again with the new fee.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatMoney } from '@evenfare/shared/format/money';
import { getCancellationTerms } from '@evenfare/shared/rules/cancellation';
import { isBeforeTrip } from '@evenfare/shared/rules/rideTransitions';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage, hasErrorCode } from '../services/api/apiErrors.ts';
import { cancelRide } from '../services/rides.ts';
import { getServerNowMs } from '../services/serverClock.ts';

interface CancellationPrompt {
  feeCents: number;
  hasFeeRisen: boolean;
}

function describePrompt(prompt: CancellationPrompt | null, currency: string) {
  if (!prompt?.feeCents) {
    return {
      title: 'Cancel this ride?',
      message: 'Cancelling is free right now.',
      confirmLabel: 'Cancel for free',
    };
  }
  const fee = formatMoney(prompt.feeCents, currency);
  return {
    title: prompt.hasFeeRisen ? 'The free time has ended' : 'Cancel this ride?',
    message: prompt.hasFeeRisen
      ? `Your ride is still booked. Cancelling now costs ${fee}.`
      : `Cancelling now costs ${fee}.`,
    confirmLabel: `Cancel for ${fee}`,
  };
}

/** Spread `dialogProps` on a `ConfirmDialog`. */
export function useCancelRide(ride: Ride) {
  const [prompt, setPrompt] = useState<CancellationPrompt | null>(null);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => cancelRide(ride.id, prompt?.feeCents ?? 0),
    onSuccess: () => setPrompt(null),
    onError: failure => {
      if (hasErrorCode(failure, 'fee_changed')) {
        const feeCents = Number(failure.details?.feeCents);
        setPrompt({ feeCents, hasFeeRisen: true });
      }
    },
  });

  function requestCancellation() {
    const terms = getCancellationTerms(ride, getServerNowMs());
    reset();
    setPrompt(terms && { feeCents: terms.feeCents, hasFeeRisen: false });
  }

  return {
    requestCancellation,
    dialogProps: {
      ...describePrompt(prompt, ride.currency),
      isOpen: prompt !== null && isBeforeTrip(ride.status),
      cancelLabel: 'Keep ride',
      isDestructive: true,
      isBusy: isPending,
      error:
        error && !hasErrorCode(error, 'fee_changed')
          ? getErrorMessage(error)
          : null,
      onConfirm: () => mutate(),
      onCancel: () => setPrompt(null),
    },
  };
}
