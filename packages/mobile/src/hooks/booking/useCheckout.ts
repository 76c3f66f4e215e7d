// Everything that Vehicle choice needs to turn the draft into a booking.
import { formatMoney } from '@evenfare/shared/format/money';
import { normalizePickupDetails } from '../../helpers/pickupDetails.ts';
import { hasErrorCode } from '../../services/api/apiErrors.ts';
import { bookRide } from '../../services/bookings.ts';
import {
  acceptQuote,
  findFareCents,
  type QuoteResult,
} from '../../services/quotes.ts';
import { useBookingDraftStore } from '../../stores/bookingDraftStore.ts';
import { useCurrentUser } from '../useCurrentUser.ts';
import { useIsOffline } from '../useIsOffline.ts';
import { usePaymentMethods } from '../usePaymentMethods.ts';
import type { BookingFlow } from './useBookingFlow.ts';
import { useBookingSubmission } from './useBookingSubmission.ts';
import { useQuote } from './useQuote.ts';
import { useVehicleOffers, type VehicleOffer } from './useVehicleOffers.ts';

export type Checkout = ReturnType<typeof useCheckout>;

function describeFareChange(
  { quote, previousQuote }: QuoteResult,
  offer: VehicleOffer
): string | null {
  const previousCents = findFareCents(previousQuote, offer.vehicleClassId);
  if (previousCents === undefined || previousCents === offer.fareCents) {
    return null;
  }
  const previousFare = formatMoney(previousCents, quote.currency);
  const fare = formatMoney(offer.fareCents, quote.currency);
  return `The fare has changed from ${previousFare} to ${fare}. Confirm to book at the new fare.`;
}

export function useCheckout({ step, trip, schedule }: BookingFlow) {
  const draft = useBookingDraftStore();
  const { owing } = useCurrentUser();
  const isOffline = useIsOffline();
  const { methods, defaultMethod } = usePaymentMethods();
  const submission = useBookingSubmission();

  const isActive = step === 'vehicles';
  const { isScheduling, scheduledFor } = schedule;
  const quoteState = useQuote(
    isActive && trip ? { ...trip, scheduledFor } : null
  );
  const { result } = quoteState;
  const vehicles = useVehicleOffers(result?.quote, isActive);
  const { selectedOffer } = vehicles;
  const paymentMethod =
    methods?.find(({ id }) => id === draft.paymentMethodId) ?? defaultMethod;

  const needsPickupTime =
    (isScheduling && scheduledFor === null && !quoteState.problem) ||
    hasErrorCode(quoteState.error, 'schedule_window');
  const canConfirm =
    result !== undefined &&
    selectedOffer !== undefined &&
    paymentMethod !== undefined &&
    owing.length === 0 &&
    !isOffline;

  function confirmBooking() {
    if (!canConfirm) return;
    const choices = {
      vehicleClassId: selectedOffer.vehicleClassId,
      paymentMethodId: paymentMethod.id,
      ...normalizePickupDetails(draft),
    };
    submission.submitBooking(() =>
      acceptQuote(result, choices.vehicleClassId, quoteId =>
        bookRide({ quoteId, ...choices })
      )
    );
  }

  return {
    quoteState,
    quote: result?.quote,
    vehicles,
    paymentMethod,
    fareChangeMessage:
      result && selectedOffer
        ? describeFareChange(result, selectedOffer)
        : null,
    errorMessage: submission.errorMessage,
    isSubmitting: submission.isSubmitting,
    isOutcomeUnknown: submission.isOutcomeUnknown,
    needsPickupTime,
    canConfirm,
    confirmBooking,
  };
}
