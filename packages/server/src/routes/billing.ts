// Debts, refunds, receipts and the expense export.
import { billingEndpoints } from '@evenfare/shared/contract/billing';
import { presentOpsRide } from '../presenters/opsRides.ts';
import { presentRide } from '../presenters/rides.ts';
import { payRide } from '../services/payments/payRide.ts';
import { refundRide } from '../services/payments/refundRide.ts';
import { writeOffRide } from '../services/payments/writeOffRide.ts';
import { createReceiptFile } from '../services/receipts/createReceiptFile.ts';
import { exportRidesCsv } from '../services/receipts/exportRidesCsv.ts';
import { getOwnRide } from '../services/rides/findRides.ts';
import { defineRoute } from './defineRoute.ts';

export const billingRoutes = [
  defineRoute(
    billingEndpoints.payRide,
    async (context, { userId, params, body }) =>
      presentRide(
        context,
        await payRide(context, { id: params.id, userId }, body.paymentMethodId)
      )
  ),

  defineRoute(
    billingEndpoints.getReceipt,
    async (context, { userId, params }) => {
      const row = await getOwnRide(context, { id: params.id, userId });
      return createReceiptFile(context, row, await presentRide(context, row));
    }
  ),

  defineRoute(
    billingEndpoints.exportRides,
    async (context, { userId, query }) => ({
      fileName: 'evenfare-trips.csv',
      body: await exportRidesCsv(context, userId, query),
    })
  ),

  defineRoute(billingEndpoints.refundRide, async (context, { params, body }) =>
    presentOpsRide(context, await refundRide(context, params.id, body))
  ),

  defineRoute(billingEndpoints.writeOffRide, async (context, { params }) =>
    presentOpsRide(context, await writeOffRide(context, params.id))
  ),
];
