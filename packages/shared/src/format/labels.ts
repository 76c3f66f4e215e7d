// The words that riders see for the contract's enum values.
import type { FareLine } from '../contract/quotes.ts';
import type { RideStatus } from '../contract/ride.ts';

export const FARE_LINE_LABELS: Record<FareLine['kind'], string> = {
  base: 'Base fare',
  distance: 'Distance',
  time: 'Time',
  minimum: 'Minimum fare top-up',
  stops: 'Extra stops',
  cancellation_fee: 'Cancellation fee',
};

export const RIDE_STATUS_LABELS: Record<RideStatus, string> = {
  requested: 'Confirming payment',
  scheduled: 'Scheduled',
  matching: 'Finding your driver',
  driver_assigned: 'Driver en route',
  arrived: 'Driver arrived',
  in_trip: 'In trip',
  completed: 'Completed',
  cancelled: 'Cancelled',
  no_driver: 'No driver found',
};
