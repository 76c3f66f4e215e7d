// The optional pickup note and flight number of a booking.
import { rideEndpoints } from '@evenfare/shared/contract/rideRequests';
import { getValidationMessage } from './getValidationMessage.ts';

export interface PickupDetails {
  pickupNote: string | null;
  flightNumber: string | null;
}

/** Blank text becomes null. */
export function normalizePickupDetails(details: PickupDetails): PickupDetails {
  return {
    pickupNote: details.pickupNote?.trim() || null,
    flightNumber: details.flightNumber?.trim() || null,
  };
}

/** Returns the message for each field that the server would reject. */
export function validatePickupDetails(details: PickupDetails) {
  const { shape } = rideEndpoints.bookRide.body;
  const values = normalizePickupDetails(details);
  const pickupNote = getValidationMessage(shape.pickupNote, values.pickupNote);
  const flightNumber = getValidationMessage(
    shape.flightNumber,
    values.flightNumber
  );
  return { pickupNote, flightNumber, isValid: !pickupNote && !flightNumber };
}
