// The input of the tracking functions, which the app builds from a Ride and
// the follower page from a SharedTrip.
import type { Coordinate } from '../contract/places.ts';
import type { SharedTrip } from '../contract/sharing.ts';

export interface TrackedTrip extends Pick<
  SharedTrip,
  | 'status'
  | 'scheduledFor'
  | 'startedAt'
  | 'utcOffsetMin'
  | 'pickup'
  | 'destination'
  | 'reachedStopCount'
  | 'driverDropCount'
  | 'driverFirstName'
  | 'location'
> {
  /** The result of `splitRouteIntoLegs`. */
  legs: Coordinate[][];
}
