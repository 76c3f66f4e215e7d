// The booking whose outcome is not known yet. It is saved on the device, so a
// restart resends it with the same key instead of booking a second ride.
import type { BookingRequest } from '@evenfare/shared/contract/rideRequests';
import { createRiderStore } from './createRiderStore.ts';

export interface PendingBooking {
  idempotencyKey: string;
  request: BookingRequest;
}

export const usePendingBookingStore = createRiderStore<{
  pendingBooking: PendingBooking | null;
}>({ pendingBooking: null }, { name: 'pending-booking', version: 1 });
