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

const paymentStatusSchema = z.enum([
  'pending',
  'captured',
  'failed',
  'refunded',
]);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

const paymentEventSchema = z.object({
  kind: z.enum(['held', 'released', 'charged', 'refunded']),
  amountCents: centsSchema,
  at: instantSchema,
  utcOffsetMin: z
    .number()
    .int()
    .describe('Offset of the pickup’s zone at that instant'),
  paymentMethod: paymentMethodSummarySchema.nullable(),
  isFromHold: z.boolean().describe('Whether a charge was taken from a hold'),
});
export type PaymentEvent = z.infer<typeof paymentEventSchema>;

/** The fields of a ride that describe its payment. */
export const ridePaymentStateSchema = z.object({
  payment: z
    .object({ status: paymentStatusSchema, amountCents: centsSchema })
    .nullable()
    .describe('null once nothing is held or charged'),
  paymentMethod: paymentMethodSummarySchema.nullable(),
  paymentEvents: z.array(paymentEventSchema),
  owingCents: centsSchema,
  isHoldFailed: z
    .boolean()
    .describe('Whether an open ride’s hold could not be renewed'),
  hasReceipt: z.boolean(),
});
export type RidePaymentState = z.infer<typeof ridePaymentStateSchema>;

// The form navigates to this URL, so schemes that run code are rejected.
const returnUrlSchema = createTextSchema(1, 500).pipe(
  z.url({ protocol: /^(?!(javascript|vbscript|data|blob|file)$)/ })
);

export const paymentEndpoints = {
  createPaymentForm: {
    method: 'post',
    path: '/payment-methods/form',
    access: 'rider',
    summary: 'Get the address of the provider’s secure form',
    body: z.object({ returnUrl: returnUrlSchema }),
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
