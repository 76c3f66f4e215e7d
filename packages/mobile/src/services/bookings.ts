// Sends a booking so that it takes effect at most once.
import type { Ride } from '@evenfare/shared/contract/ride';
import {
  rideEndpoints,
  type BookingRequest,
} from '@evenfare/shared/contract/rideRequests';
import uuid from 'react-native-uuid';
import {
  usePendingBookingStore,
  type PendingBooking,
} from '../stores/pendingBookingStore.ts';
import { cacheRide } from '../stores/rideStore.ts';
import { isRetryableWriteError } from './api/apiErrors.ts';
import { callApi } from './api/callApi.ts';
import { queryClient } from './queryClient.ts';
import { bookingSuggestionsQuery } from './savedPlaces.ts';

/** `pendingBooking` is on disk before the request, and until its outcome is known. */
export async function sendPendingBooking(
  pendingBooking: PendingBooking
): Promise<Ride> {
  await usePendingBookingStore.setState({ pendingBooking });
  try {
    const ride = await callApi(rideEndpoints.bookRide, {
      headers: { 'idempotency-key': pendingBooking.idempotencyKey },
      body: pendingBooking.request,
    });
    cacheRide(ride);
    void queryClient.invalidateQueries(bookingSuggestionsQuery);
    await usePendingBookingStore.setState({ pendingBooking: null });
    return ride;
  } catch (error) {
    if (!isRetryableWriteError(error)) {
      await usePendingBookingStore.setState({ pendingBooking: null });
    }
    throw error;
  }
}

export function bookRide(request: BookingRequest): Promise<Ride> {
  return sendPendingBooking({ idempotencyKey: uuid.v4(), request });
}
