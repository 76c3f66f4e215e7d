// The wording of each notice about a ride's progress.
import type { Notice } from '@evenfare/shared/contract/notices';
import { formatLongDay } from '@evenfare/shared/format/dates';
import { formatMoney } from '@evenfare/shared/format/money';
import { formatClockTime } from '@evenfare/shared/format/time';
import { getEditableUntil } from '@evenfare/shared/rules/schedule';
import type { Transaction } from 'sequelize';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import { getUtcOffsetMin } from '../areas/utcOffsets.ts';
import type { ServiceContext } from '../context.ts';
import { createNotice } from '../notices/createNotice.ts';

type NoticeTemplate = (
  ride: RideAttributes
) => Pick<Notice, 'title' | 'message'>;

function formatLocalTime({ timeZone }: RideAttributes, instant: Date): string {
  return formatClockTime(instant.getTime(), getUtcOffsetMin(timeZone, instant));
}

/** "your ride", or "your 5:00 AM ride on Sunday, March 14". */
function describeRide(ride: RideAttributes): string {
  const { scheduledFor, timeZone } = ride;
  if (!scheduledFor) {
    return 'your ride';
  }
  const day = formatLongDay(
    scheduledFor.getTime(),
    getUtcOffsetMin(timeZone, scheduledFor)
  );
  return `your ${formatLocalTime(ride, scheduledFor)} ride on ${day}`;
}

function describeDriver({ driver }: RideAttributes): string {
  return driver
    ? `${driver.firstName} (${driver.vehicleModel}, ${driver.plate})`
    : 'Your driver';
}

function describeFee({ finalFareCents, currency }: RideAttributes): string {
  return finalFareCents
    ? `A ${formatMoney(finalFareCents, currency)} fee applies.`
    : 'You won’t be charged.';
}

function describeFinalFare(ride: RideAttributes): string {
  const { finalFareCents, quotedFareCents, currency } = ride;
  const agreedFare = formatMoney(quotedFareCents, currency);
  return finalFareCents !== null && finalFareCents < quotedFareCents
    ? `Your fare is now ${formatMoney(finalFareCents, currency)} instead of ${agreedFare}.`
    : `Your fare stays at ${agreedFare}.`;
}

const NOTICE_TEMPLATES = {
  driver_assigned: ride => ({
    title: 'Your driver is on the way',
    message: `${describeDriver(ride)} is driving to your pickup.`,
  }),
  driver_arrived: ride => ({
    title: 'Your car is here',
    message: `${describeDriver(ride)} is waiting at your pickup.`,
  }),
  driver_dropped: ride => ({
    title: 'Finding a new driver',
    message: `The driver for ${describeRide(ride)} can no longer come. We’re finding another at the same fare.`,
  }),
  late: ride => ({
    title: 'Your ride is running late',
    message: `We’re sorry, ${describeRide(ride)} is running late. You can keep it, or cancel for free.`,
  }),
  no_driver: ride => ({
    title: 'No drivers available',
    message: `We’re sorry, we couldn’t find a driver for ${describeRide(ride)}. ${describeFee(ride)}`,
  }),
  no_driver_yet: ride => ({
    title: 'Still finding your driver',
    message: `We haven’t found a driver for ${describeRide(ride)} yet. We’ll keep looking until your pickup time, but you may want another way to travel. You can cancel for free.`,
  }),
  reminder: ride => ({
    title: 'Your ride is coming up',
    message: `We’re set for ${describeRide(ride)}. You can change it or cancel for free until ${formatLocalTime(ride, getEditableUntil(ride.scheduledFor ?? ride.createdAt))}.`,
  }),
  cancelled: ride => ({
    title: 'Your ride was cancelled',
    message: `We had to cancel ${describeRide(ride)}. ${describeFee(ride)} Reason: ${ride.cancelReason}`,
  }),
  ended_early: ride => ({
    title: 'Your trip ended early',
    message: `Your trip ended away from the planned destination. ${describeFinalFare(ride)}`,
  }),
} satisfies Partial<Record<Notice['kind'], NoticeTemplate>>;

/** Call after the change is saved, because the text is built from `ride`. */
export async function notifyRider(
  context: ServiceContext,
  ride: RideAttributes,
  kind: keyof typeof NOTICE_TEMPLATES,
  transaction: Transaction
): Promise<void> {
  await createNotice(
    context,
    ride,
    { kind, ...NOTICE_TEMPLATES[kind](ride) },
    transaction
  );
}
