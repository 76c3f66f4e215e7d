// Payment methods, and the payment state that a ride reports.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import {
  centsSchema,
  createListSchema,
  createTextSchema,
  idParamsSchema,
  instantSchema,
  uuidSchema,
} from './primitives.ts';

const paymentMethodSummarySchema = z.object({
  kind: z.enum(['card', 'wallet']),
  brand: z.string(),
  last4: z.string(),
});
export type PaymentMethodSummary = z.infer<typeof paymentMethodSummarySchema>;

const paymentMethodSchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    ...paymentMethodSummarySchema.shape,
  })
  .meta({ id: 'PaymentMethod' });
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** The fields of a ride that describe its payment. */
export const ridePaymentStateSchema = z.object({
  payment: z
    .object({
      status: z.enum(['pending', 'captured', 'failed', 'refunded']),
      amountCents: centsSchema,
    })
    .nullable()
    .describe('null once nothing is held or charged'),
  paymentMethod: paymentMethodSummarySchema.nullable(),
  paymentEvents: z.array(
    z.object({
      kind: z.enum(['held', 'released', 'charged', 'refunded']),
      amountCents: centsSchema,
      at: instantSchema,
    })
  ),
  owingCents: centsSchema,
  hasReceipt: z.boolean(),
});
export type RidePaymentState = z.infer<typeof ridePaymentStateSchema>;

export const paymentEndpoints = {
  createPaymentForm: {
    method: 'post',
    path: '/payment-methods/form',
    access: 'rider',
    summary: 'Get the address of the provider’s secure form',
    body: z.object({ returnUrl: createTextSchema(1, 500).pipe(z.url()) }),
    status: 200,
    response: z.object({ url: z.string(), state: z.string() }),
  },
  listPaymentMethods: {
    method: 'get',
    path: '/payment-methods',
    access: 'rider',
    summary: 'List saved payment methods',
    status: 200,
    response: createListSchema(paymentMethodSchema),
  },
  addPaymentMethod: {
    method: 'post',
    path: '/payment-methods',
    access: 'rider',
    summary:
      'Save a method from a secure form token, and charge any debt to it',
    body: z.object({ token: createTextSchema(1, 500) }),
    status: 201,
    response: paymentMethodSchema,
  },
  deletePaymentMethod: {
    method: 'delete',
    path: '/payment-methods/:id',
    access: 'rider',
    summary: 'Delete a payment method',
    params: idParamsSchema,
    status: 204,
  },
} as const satisfies EndpointTable;
