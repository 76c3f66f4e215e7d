// The booking that the rider is putting together on Home.
import type { Trip } from '@evenfare/shared/contract/places';
import { listTripPlaces } from '@evenfare/shared/rules/stops';
import { EMPTY_WAYPOINTS, type Waypoints } from '../helpers/waypoints.ts';
import { createRiderStore } from './createRiderStore.ts';

export interface BookingDraft {
  step: 'home' | 'route' | 'vehicles';
  /** A null pickup means the phone's current position. */
  waypoints: Waypoints;
  isScheduling: boolean;
  /** Applies only while the pickup is in the `timeZone` it was chosen in. */
  pickupTime: { scheduledFor: string; timeZone: string } | null;
  /** The class to list first. null means the last booked one. */
  preferredVehicleClassId: string | null;
  /** null selects the first class listed. */
  vehicleClassId: string | null;
  /** null selects the default method. */
  paymentMethodId: string | null;
  pickupNote: string | null;
  flightNumber: string | null;
}

export type BookingPrefill = { trip: Trip } & Partial<
  Pick<
    BookingDraft,
    'vehicleClassId' | 'isScheduling' | 'pickupNote' | 'flightNumber'
  >
>;

const EMPTY_DRAFT: BookingDraft = {
  step: 'home',
  waypoints: EMPTY_WAYPOINTS,
  isScheduling: false,
  pickupTime: null,
  preferredVehicleClassId: null,
  vehicleClassId: null,
  paymentMethodId: null,
  pickupNote: null,
  flightNumber: null,
};

export const useBookingDraftStore = createRiderStore(EMPTY_DRAFT);

export function updateBookingDraft(changes: Partial<BookingDraft>): void {
  useBookingDraftStore.setState(changes);
}

export function resetBookingDraft(initialValues?: Partial<BookingDraft>): void {
  updateBookingDraft({ ...EMPTY_DRAFT, ...initialValues });
}

/** Replaces the draft with a complete route, ready for Vehicle choice. */
export function prefillBookingDraft({
  trip,
  isScheduling = false,
  vehicleClassId = null,
  pickupNote = null,
  flightNumber = null,
}: BookingPrefill): void {
  resetBookingDraft({
    step: 'vehicles',
    waypoints: listTripPlaces(trip),
    isScheduling,
    preferredVehicleClassId: vehicleClassId,
    pickupNote,
    flightNumber,
  });
}
