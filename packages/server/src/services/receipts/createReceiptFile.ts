import { ApiError } from '@evenfare/shared/contract/errors';
import type { Ride } from '@evenfare/shared/contract/ride';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { buildReceipt } from './buildReceipt.ts';
import { renderReceiptPdf } from './renderReceiptPdf.ts';

/** `ride` is the rider's view of `row`, so the receipt matches the app. */
export async function createReceiptFile(
  { db, settings }: ServiceContext,
  row: RideAttributes,
  ride: Ride
): Promise<{ fileName: string; body: Buffer }> {
  if (!ride.hasReceipt) {
    throw new ApiError(
      'invalid_state',
      'There is no receipt, because nothing has been charged for this ride.'
    );
  }
  const { userId, rates, timeZone } = row;
  const rider = await db.User.findByPk(userId, { rejectOnEmpty: true });
  const receipt = buildReceipt({ ride, rates, timeZone, rider, settings });
  return {
    fileName: `evenfare-receipt-${receipt.isoDate}.pdf`,
    body: await renderReceiptPdf(receipt),
  };
}
