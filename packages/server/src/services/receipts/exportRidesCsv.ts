// Exports a rider's completed trips and cancellation fees for an expense claim.
import assert from 'node:assert/strict';
import { CHARGE_STATUS_LABELS } from '@evenfare/shared/format/charges';
import { formatIsoDate } from '@evenfare/shared/format/dates';
import { RIDE_STATUS_LABELS } from '@evenfare/shared/format/labels';
import { formatDecimalAmount } from '@evenfare/shared/format/money';
import { formatClockTime } from '@evenfare/shared/format/time';
import type { RidePaymentState } from '@evenfare/shared/contract/payments';
import {
  getTripInstant,
  summarizeRideCharges,
} from '@evenfare/shared/rules/rideCharges';
import { stringify } from 'csv-stringify/sync';
import pMap from 'p-map';
import { fn, Op, where } from 'sequelize';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import { getUtcOffsetMin } from '../areas/utcOffsets.ts';
import type { ServiceContext } from '../context.ts';
import { createInvalidFieldError } from '../errors.ts';
import { loadRidePaymentStates } from '../payments/loadRidePaymentStates.ts';
import { TRIP_INSTANT_COLUMN } from '../rides/tripInstantColumn.ts';
import { buildReceiptNumber } from './receiptNumber.ts';

const DAY_S = 86_400;
const BATCH_SIZE = 500;
// PostgreSQL reads the next batch while this process converts the current one.
const BATCH_CONCURRENCY = 2;

const EXPORTED_ATTRIBUTES = [
  'id',
  'status',
  'timeZone',
  'createdAt',
  'scheduledFor',
  'startedAt',
  'pickup',
  'stops',
  'destination',
  'memo',
  'currency',
  'finalFareCents',
] as const;

type ExportedRide = Pick<RideAttributes, (typeof EXPORTED_ATTRIBUTES)[number]>;

const COLUMNS = [
  'Date',
  'Time',
  'Pickup',
  'Stops',
  'Destination',
  'Memo',
  'Currency',
  'Total',
  'Status',
  'Payment',
  'Receipt number',
] as const;

type ExportRecord = Record<(typeof COLUMNS)[number], string>;

interface DateRange {
  from: string;
  to: string;
}

function getLocalStart(ride: ExportedRide) {
  const instant = getTripInstant(ride);
  const utcOffsetMin = getUtcOffsetMin(ride.timeZone, instant);
  return {
    date: formatIsoDate(instant.getTime(), utcOffsetMin),
    time: formatClockTime(instant.getTime(), utcOffsetMin),
  };
}

/** Includes a day's margin on each side, which covers every UTC offset. */
function findRidesNear(
  { db }: ServiceContext,
  userId: string,
  { from, to }: DateRange
): Promise<ExportedRide[]> {
  const epochRange = [
    Date.parse(from) / 1000 - DAY_S,
    Date.parse(to) / 1000 + 2 * DAY_S,
  ];
  return db.Ride.findAll({
    attributes: [...EXPORTED_ATTRIBUTES],
    where: {
      userId,
      [Op.or]: [{ status: 'completed' }, { finalFareCents: { [Op.gt]: 0 } }],
      [Op.and]: where(fn('date_part', 'epoch', TRIP_INSTANT_COLUMN), {
        [Op.between]: epochRange,
      }),
    },
    order: [TRIP_INSTANT_COLUMN, 'sequence'],
    raw: true,
  });
}

function buildRecord(
  ride: ExportedRide,
  paymentState: RidePaymentState
): ExportRecord {
  const { date, time } = getLocalStart(ride);
  const charges = summarizeRideCharges({
    finalFareCents: ride.finalFareCents,
    ...paymentState,
  });
  return {
    Date: date,
    Time: time,
    Pickup: ride.pickup.label,
    Stops: ride.stops.map(stop => stop.label).join(' → '),
    Destination: ride.destination.label,
    Memo: ride.memo ?? '',
    Currency: ride.currency,
    Total: formatDecimalAmount(charges.totalCents, ride.currency),
    Status: RIDE_STATUS_LABELS[ride.status],
    Payment: CHARGE_STATUS_LABELS[charges.status],
    'Receipt number': paymentState.hasReceipt
      ? buildReceiptNumber(ride.id, date)
      : '',
  };
}

async function buildRecords(
  context: ServiceContext,
  rides: ExportedRide[]
): Promise<ExportRecord[]> {
  const paymentStates = await loadRidePaymentStates(context, rides);
  return rides.map(ride => {
    const paymentState = paymentStates.get(ride.id);
    assert(paymentState, `No payment state was loaded for ride ${ride.id}`);
    return buildRecord(ride, paymentState);
  });
}

/** Batches keep a long history from blocking the event loop. */
function splitIntoBatches(rides: ExportedRide[]): ExportedRide[][] {
  return Array.from(
    { length: Math.ceil(rides.length / BATCH_SIZE) },
    (_, index) => rides.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)
  );
}

/** `from` and `to` are inclusive dates in each pickup's zone. */
export async function exportRidesCsv(
  context: ServiceContext,
  userId: string,
  { from = '0000-01-01', to = '9999-12-31' }: Partial<DateRange>
): Promise<string> {
  if (from > to) {
    throw createInvalidFieldError(
      'to',
      'The end date is before the start date.'
    );
  }
  const rides = await findRidesNear(context, userId, { from, to });
  const recordBatches = await pMap(
    splitIntoBatches(rides),
    batch => buildRecords(context, batch),
    { concurrency: BATCH_CONCURRENCY }
  );
  const recordsInRange = recordBatches
    .flat()
    .filter(record => record.Date >= from && record.Date <= to);

  return stringify(recordsInRange, {
    columns: COLUMNS,
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // Spreadsheets also split on these, depending on their locale.
    quoted_match: /[\r\n\t;]/,
  });
}
