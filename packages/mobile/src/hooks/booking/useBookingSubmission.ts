// Submits a booking and opens its ride. One whose outcome is unknown is resent
// with the same key, after a restart too, until the server gives an answer.
import type { Ride } from '@evenfare/shared/contract/ride';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getRideRouteName } from '../../helpers/getRideRouteName.ts';
import { refreshCurrentUser } from '../../services/account.ts';
import {
  getErrorMessage,
  hasErrorCode,
  isRetryableWriteError,
} from '../../services/api/apiErrors.ts';
import { sendPendingBooking } from '../../services/bookings.ts';
import { showErrorBanner } from '../../services/errorBanner.ts';
import { queryClient } from '../../services/queryClient.ts';
import {
  resetBookingDraft,
  useBookingDraftStore,
} from '../../stores/bookingDraftStore.ts';
import { usePendingBookingStore } from '../../stores/pendingBookingStore.ts';
import { useAreas } from '../useAreas.ts';
import { useIsOffline } from '../useIsOffline.ts';

const RESEND_DELAY_MS = 3000;
const MUTATION_KEY = ['booking'];

type SendBooking = () => Promise<Ride | null>;

export function useBookingSubmission() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { refetch: refetchAreas } = useAreas();
  const { pendingBooking } = usePendingBookingStore();
  const [unansweredBooking, setUnansweredBooking] = useState(pendingBooking);

  function handleSuccess(ride: Ride | null) {
    if (!ride) return;
    resetBookingDraft();
    if (navigation.isFocused()) {
      navigation.navigate(getRideRouteName(ride), { rideId: ride.id });
    }
  }

  function handleError(error: Error) {
    setUnansweredBooking(usePendingBookingStore.getState().pendingBooking);
    if (hasErrorCode(error, 'payment_owing')) void refreshCurrentUser();
    if (hasErrorCode(error, 'outside_area')) void refetchAreas();
    const isShownInline = useBookingDraftStore.getState().step === 'vehicles';
    if (!isRetryableWriteError(error) && !isShownInline) {
      showErrorBanner('Your ride wasn’t booked', error);
    }
  }

  const { mutate, reset, isPending, error } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (send: SendBooking) => send(),
    onSuccess: handleSuccess,
    onError: handleError,
  });

  useEffect(() => {
    if (!pendingBooking || isPending || isOffline) return;
    const timer = setTimeout(
      () => mutate(() => sendPendingBooking(pendingBooking)),
      RESEND_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [pendingBooking, isPending, isOffline, mutate]);

  // A refusal describes the draft that was sent, so any edit dismisses it.
  useEffect(
    () => (error ? useBookingDraftStore.subscribe(reset) : undefined),
    [error, reset]
  );

  function submitBooking(send: SendBooking) {
    // A second tap can arrive before the button has rendered as busy.
    if (!queryClient.isMutating({ mutationKey: MUTATION_KEY })) mutate(send);
  }

  return {
    submitBooking,
    isSubmitting: isPending || pendingBooking !== null,
    isOutcomeUnknown:
      pendingBooking !== null && pendingBooking === unansweredBooking,
    errorMessage: error && !pendingBooking ? getErrorMessage(error) : null,
  };
}
