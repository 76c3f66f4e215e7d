// Builds a receipt's content from a ride. All times are in the pickup's zone.
import type { Place } from '@evenfare/shared/contract/places';
import type { Ride } from '@evenfare/shared/contract/ride';
import type { Rates } from '@evenfare/shared/contract/vehicles';
import {
  CHARGE_STATUS_LABELS,
  describeCo2Method,
} from '@evenfare/shared/format/charges';
import {
  formatCalendarDate,
  formatIsoDate,
} from '@evenfare/shared/format/dates';
import {
  formatCo2Mass,
  formatDistance,
} from '@evenfare/shared/format/measures';
import { formatClockTime } from '@evenfare/shared/format/time';
import { parseRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import {
  getTripInstant,
  summarizeRideCharges,
} from '@evenfare/shared/rules/rideCharges';
import { listTripVisits } from '@evenfare/shared/rules/tripVisits';
import { formatWaypointRole } from '@evenfare/shared/rules/waypointRoles';
import type { Settings } from '../../config/settings.ts';
import type { UserRow } from '../../db/models/accounts/user.ts';
import { getUtcOffsetMin } from '../areas/utcOffsets.ts';
import { buildFareTable, buildPaymentTable } from './buildReceiptTables.ts';
import type { Receipt, ReceiptParty, ReceiptWaypoint } from './receipt.ts';
import { convertToPrintable } from './receiptFonts.ts';
import { buildReceiptNumber } from './receiptNumber.ts';

interface ReceiptSource {
  ride: Ride;
  rates: Rates;
  timeZone: string;
  rider: Pick<UserRow, 'name' | 'authSubject'>;
  settings: Pick<Settings, 'seller' | 'emissionFactors'>;
}

const UNPRINTABLE_MEMO_TEXT =
  'This memo can’t be printed here. It is in the app and the trip export.';

function listPrintable(texts: (string | null | undefined)[]): string[] {
  return texts
    .map(text => convertToPrintable(text ?? ''))
    .filter(text => text !== null);
}

/** The first printable text is the name; the others are details. */
function buildParty(
  heading: string,
  texts: (string | null | undefined)[]
): ReceiptParty {
  const [name = '', ...details] = listPrintable(texts);
  return { heading, name, details };
}

function buildParties({ ride, rider, settings }: ReceiptSource) {
  const { seller } = settings;
  const { driver } = ride;
  return [
    buildParty('Issued by', [
      seller.name,
      seller.address,
      seller.taxId && `Tax ID ${seller.taxId}`,
    ]),
    buildParty('Rider', [rider.name, rider.authSubject]),
    buildParty('Vehicle', [
      ride.vehicleClassName,
      driver && `Driven by ${driver.firstName}`,
      driver && `Plate ${driver.plate}`,
    ]),
  ];
}

function formatAddress({ label, lat, lon }: Place): string {
  const position = `Position ${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  return (
    convertToPrintable(label) ??
    listPrintable([position, ...label.split(',')]).join(', ')
  );
}

function buildWaypoints({ ride, timeZone }: ReceiptSource): ReceiptWaypoint[] {
  return listTripVisits(ride).map(({ pin, at }) => {
    const name = formatWaypointRole(pin);
    const time =
      at && formatClockTime(at, getUtcOffsetMin(timeZone, new Date(at)));
    return {
      kind: pin.kind,
      caption: time ? `${name} · ${time}` : name,
      address: formatAddress(pin),
      coordinate: pin,
    };
  });
}

function buildFootnotes({ ride, timeZone, settings }: ReceiptSource): string[] {
  const timeNote = `Times are local to the pickup (${timeZone.replaceAll('_', ' ')}).`;
  if (ride.co2AvoidedG === null) {
    return [timeNote];
  }
  return [
    `This all-electric trip avoided about ${formatCo2Mass(ride.co2AvoidedG)} of CO₂. ` +
      describeCo2Method(settings.emissionFactors),
    'The fare is priced from the route’s planned distance and time, which are added and then rounded once. ' +
      `Traffic and demand never change it. ${timeNote}`,
  ];
}

export function buildReceipt(source: ReceiptSource): Receipt {
  const { ride, rates, timeZone } = source;
  const charges = summarizeRideCharges(ride);
  const paymentTable = buildPaymentTable(ride, charges);
  const instant = getTripInstant(ride);
  const utcOffsetMin = getUtcOffsetMin(timeZone, new Date(instant));
  const isoDate = formatIsoDate(instant, utcOffsetMin);
  return {
    number: buildReceiptNumber(ride.id, isoDate),
    isoDate,
    date: formatCalendarDate(instant, utcOffsetMin),
    description:
      ride.status === 'completed'
        ? `Passenger ride · ${formatDistance(ride.distanceM, ride.distanceUnit)}`
        : 'Cancelled ride',
    amountPaid: paymentTable.total.amount,
    status:
      charges.unpaidCents > 0
        ? 'Partly paid'
        : CHARGE_STATUS_LABELS[charges.status],
    parties: buildParties(source),
    memo: ride.memo && (convertToPrintable(ride.memo) ?? UNPRINTABLE_MEMO_TEXT),
    waypoints: buildWaypoints(source),
    route: parseRoutePolyline(ride.routePolyline),
    tables: [buildFareTable(ride, rates), paymentTable],
    footnotes: buildFootnotes(source),
  };
}
