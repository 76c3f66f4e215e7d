// Text about a ride's cost that the app, the receipt and the export have in common.
import type { PaymentEvent } from '../contract/payments.ts';
import type { EmissionFactors } from '../rules/emissions.ts';
import type { ChargeStatus } from '../rules/rideCharges.ts';
import { formatCalendarDate } from './dates.ts';
import { formatClockTime } from './time.ts';

export const CHARGE_STATUS_LABELS: Record<ChargeStatus, string> = {
  not_charged: 'Not charged',
  processing: 'Processing payment',
  failed: 'Payment failed',
  paid: 'Paid',
  partly_refunded: 'Partly refunded',
  refunded: 'Refunded',
};

/** For example "Mar 14, 2027, 5:00 PM". */
export function formatEventTime({ at, utcOffsetMin }: PaymentEvent): string {
  return `${formatCalendarDate(at, utcOffsetMin)}, ${formatClockTime(at, utcOffsetMin)}`;
}

export function describeCo2Method(factors: EmissionFactors): string {
  return (
    `This is an estimate: a petrol car’s ${factors.petrolGPerKm} g per km, ` +
    `less the electricity used (${factors.vehicleKwhPerKm} kWh per km at ${factors.gridGPerKwh} g per kWh).`
  );
}
