// Debts, refunds, receipts and the expense export.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { opsRideSchema } from './opsRides.ts';
import {
  centsSchema,
  clientIdSchema,
  createOptionalQuerySchema,
  idParamsSchema,
  uuidSchema,
} from './primitives.ts';
import { rideSchema } from './ride.ts';

export const billingEndpoints = {
  payRide: {
    method: 'post',
    path: '/rides/:id/pay',
    access: 'rider',
    summary: 'Settle what is owed on a ride',
    params: idParamsSchema,
    body: z.object({ paymentMethodId: uuidSchema }),
    status: 200,
    response: rideSchema,
  },
  getReceipt: {
    method: 'get',
    path: '/rides/:id/receipt.pdf',
    access: 'rider',
    summary: 'Download the receipt for a charged ride',
    params: idParamsSchema,
    status: 200,
    contentType: 'application/pdf',
  },
  exportRides: {
    method: 'get',
    path: '/rides/export.csv',
    access: 'rider',
    summary: 'Export trips between two local dates, both included',
    query: z.object({
      from: createOptionalQuerySchema(z.iso.date()),
      to: createOptionalQuerySchema(z.iso.date()),
    }),
    status: 200,
    contentType: 'text/csv',
  },
  refundRide: {
    method: 'post',
    path: '/ops/rides/:id/refunds',
    access: 'ops',
    summary: 'Refund part or all of what was paid, once for each id',
    params: idParamsSchema,
    body: z.object({ id: clientIdSchema, amountCents: centsSchema.min(1) }),
    status: 200,
    response: opsRideSchema,
  },
  writeOffRide: {
    method: 'post',
    path: '/ops/rides/:id/write-off',
    access: 'ops',
    summary: 'Write off what is owed on a ride',
    params: idParamsSchema,
    status: 200,
    response: opsRideSchema,
  },
} as const satisfies EndpointTable;
