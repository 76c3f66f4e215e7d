// The wording of a ride in progress, for the rider and for followers.
import {
  formatClockTime,
  formatRelativeTime,
  formatTimeSpan,
} from '../format/time.ts';
import { isAfter } from '../rules/instant.ts';
import { isCarAtStop } from './routeProgress.ts';
import type { TrackedTrip } from './trackedTrip.ts';

const STALE_LOCATION_AGE_MS = 45_000;

export interface ArrivalText {
  /** The large figure, such as "4 min". */
  countdown: string;
  clockTime: string | null;
  statusLabel: string;
  tone: 'accent' | 'positive';
}

/** One sentence on what is happening. It mentions no payment or address. */
export function formatTripHeadline(
  trip: Pick<TrackedTrip, 'status' | 'driverFirstName' | 'driverDropCount'>
): string {
  switch (trip.status) {
    case 'requested':
      return 'Ride requested';
    case 'scheduled':
      return 'Ride scheduled';
    case 'matching':
      return trip.driverDropCount > 0
        ? 'Finding a new driver'
        : 'Finding a driver';
    case 'driver_assigned':
      return `${trip.driverFirstName} is on the way`;
    case 'arrived':
      return `${trip.driverFirstName} is at the pickup`;
    case 'in_trip':
      return `Riding with ${trip.driverFirstName}`;
    case 'completed':
    case 'cancelled':
    case 'no_driver':
      return 'Trip ended';
  }
}

function describeEstimate({ location, startedAt, utcOffsetMin }: TrackedTrip) {
  // A position from before the trip started carries the pickup's estimate.
  if (!location || (startedAt !== null && isAfter(startedAt, location.at))) {
    return { countdown: '– min', clockTime: null };
  }
  const arrivalMs = Date.parse(location.at) + location.etaS * 1000;
  return {
    countdown: formatTimeSpan(location.etaS),
    clockTime: formatClockTime(arrivalMs, utcOffsetMin),
  };
}

/** The arrival panel's text, or `null` while the ride has no driver. */
export function describeArrival(trip: TrackedTrip): ArrivalText | null {
  switch (trip.status) {
    case 'driver_assigned':
      return {
        ...describeEstimate(trip),
        statusLabel: 'En route',
        tone: 'accent',
      };
    case 'arrived':
      return {
        countdown: 'Here',
        clockTime: null,
        statusLabel: 'Arrived',
        tone: 'positive',
      };
    case 'in_trip':
      return {
        ...describeEstimate(trip),
        statusLabel: 'In trip',
        tone: 'accent',
      };
    default:
      return null;
  }
}

export interface TripViewer {
  /** The server's time. */
  nowMs: number;
  isOffline: boolean;
}

export interface StillCarExplanation {
  text: string;
  /** `true` if the position and the estimate may be out of date. */
  isStale: boolean;
}

/** Why the car's marker is missing or not moving, if there is a known cause. */
export function explainStillCar(
  trip: TrackedTrip,
  { nowMs, isOffline }: TripViewer
): StillCarExplanation | null {
  const { location, legs, reachedStopCount } = trip;
  if (!location) {
    if (isOffline) {
      return { text: 'Offline. Reconnecting…', isStale: true };
    }
    return trip.driverFirstName === null
      ? null
      : { text: 'Waiting for the car’s position.', isStale: false };
  }

  const reportTime = formatClockTime(location.at, trip.utcOffsetMin);
  if (isOffline) {
    return {
      text: `Offline. Position last updated ${reportTime}.`,
      isStale: true,
    };
  }
  if (nowMs - Date.parse(location.at) > STALE_LOCATION_AGE_MS) {
    return {
      text: `The car hasn’t reported its position since ${reportTime}.`,
      isStale: true,
    };
  }
  if (isCarAtStop(legs, reachedStopCount, location)) {
    return { text: 'The car is at a planned stop.', isStale: false };
  }
  return null;
}

/** "Pickup at 5:00 PM, in 2 hr 30 min". */
export function formatScheduledPickup(
  scheduledFor: string,
  utcOffsetMin: number,
  nowMs: number
): string {
  const clockTime = formatClockTime(scheduledFor, utcOffsetMin);
  return `Pickup at ${clockTime}, ${formatRelativeTime(scheduledFor, nowMs)}`;
}

/** The first code point, so a surrogate pair is not split. */
export function formatInitial(name: string): string {
  const [initial = ''] = name;
  return initial.toUpperCase();
}
