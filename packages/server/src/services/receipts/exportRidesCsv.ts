// Exports a rider's completed trips and cancellation fees for an expense claim.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { CHARGE_STATUS_LABELS } from '@evenfare/shared/format/charges';
import { formatIsoDate } from '@evenfare/shared/format/dates';
import { RIDE_STATUS_LABELS } from '@evenfare/shared/format/labels';
import { formatDecimalAmount } from '@evenfare/shared/format/money';
import { formatClockTime } from '@evenfare/shared/format/time';
import { summarizeRideCharges } from '@evenfare/shared/rules/rideCharges';
import { stringify, type Options } from 'csv-stringify/sync';
import { getUtcOffsetMin } from '../areas/utcOffsets.ts';
import type { ServiceContext } from '../context.ts';
import { createInvalidFieldError } from '../errors.ts';
import { computeCollectedCents, hasSucceeded } from '../payments/ledger.ts';
import { EVENT_KIND_BY_OPERATION_KIND } from '../payments/listPaymentEvents.ts';
import { findChargedRides, type ChargedRide } from './findChargedRides.ts';
import { buildReceiptNumber } from './receiptNumber.ts';

const DAY_S = 86_400;
// Other requests run between batches, so a long history does not delay them.
const BATCH_SIZE = 200;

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

const CSV_OPTIONS: Options = {
  columns: COLUMNS,
  escape_formulas: true,
  record_delimiter: 'windows',
  // Spreadsheets also split on these, depending on their locale.
  quoted_match: /[\r\n\t;]/,
};

type ExportRecord = Record<(typeof COLUMNS)[number], string>;

interface DateRange {
  from: string;
  to: string;
}

function buildRecord(ride: ChargedRide): ExportRecord {
  const instantMs = ride.tripInstant.getTime();
  const utcOffsetMin = getUtcOffsetMin(ride.timeZone, ride.tripInstant);
  const date = formatIsoDate(instantMs, utcOffsetMin);
  const charges = summarizeRideCharges({
    payment: ride.payment,
    finalFareCents: ride.finalFareCents,
    paymentEvents: ride.operations
      .filter(hasSucceeded)
      .map(({ kind, amountCents }) => ({
        kind: EVENT_KIND_BY_OPERATION_KIND[kind],
        amountCents,
      })),
  });
  const hasReceipt = computeCollectedCents(ride.operations) > 0;
  return {
    Date: date,
    Time: formatClockTime(instantMs, utcOffsetMin),
    Pickup: ride.pickupLabel,
    Stops: ride.stops.map(stop => stop.label).join(' → '),
    Destination: ride.destinationLabel,
    Memo: ride.memo ?? '',
    Currency: ride.currency,
    Total: formatDecimalAmount(charges.totalCents, ride.currency),
    Status: RIDE_STATUS_LABELS[ride.status],
    Payment: CHARGE_STATUS_LABELS[charges.status],
    'Receipt number': hasReceipt ? buildReceiptNumber(ride.id, date) : '',
  };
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
  // A day's margin on each side covers every UTC offset.
  const rides = await findChargedRides(context, userId, {
    fromS: Date.parse(from) / 1000 - DAY_S,
    toS: Date.parse(to) / 1000 + 2 * DAY_S,
  });

  let csv = stringify([], { ...CSV_OPTIONS, header: true, bom: true });
  for (let offset = 0; offset < rides.length; offset += BATCH_SIZE) {
    const records = rides
      .slice(offset, offset + BATCH_SIZE)
      .map(buildRecord)
      .filter(record => record.Date >= from && record.Date <= to);
    csv += stringify(records, CSV_OPTIONS);
    await yieldToEventLoop();
  }
  return csv;
}
