// Presents a scheduled ride as an iCalendar file.
import { formatMoney } from '@evenfare/shared/format/money';
import { addSeconds } from '@evenfare/shared/rules/instant';
import ical, { ICalAlarmType, ICalEventStatus } from 'ical-generator';
import type { RideAttributes } from '../db/models/rides/ride.ts';
import { createRideStateError } from '../services/rides/rideErrors.ts';

const ALARM_LEAD_S = 30 * 60;

function describeBooking(ride: RideAttributes): string {
  return [
    `Pickup: ${ride.pickup.label}`,
    ...ride.stops.map(stop => `Stop: ${stop.label}`),
    `Destination: ${ride.destination.label}`,
    `Car: ${ride.vehicleClassName}`,
    `Fixed fare: ${formatMoney(ride.quotedFareCents, ride.currency)}`,
    ...(ride.flightNumber ? [`Flight: ${ride.flightNumber}`] : []),
  ].join('\n');
}

export function presentCalendarEvent(ride: RideAttributes, now: Date): string {
  if (!ride.scheduledFor) {
    throw createRideStateError(
      ride,
      'Only a scheduled ride can be added to a calendar.'
    );
  }
  const isCancelled = ['cancelled', 'no_driver'].includes(ride.status);
  const calendar = ical({ prodId: { company: 'Evenfare', product: 'Rides' } });
  calendar.createEvent({
    // With the same id and a higher sequence, a calendar updates its entry.
    id: ride.id,
    sequence: ride.version,
    stamp: now,
    start: ride.scheduledFor,
    end: addSeconds(ride.scheduledFor, ride.durationS),
    summary: `Evenfare ride to ${ride.destination.label}`,
    location: ride.pickup.label,
    description: describeBooking(ride),
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    alarms: isCancelled
      ? []
      : [{ type: ICalAlarmType.display, triggerBefore: ALARM_LEAD_S }],
  });
  return calendar.toString();
}
