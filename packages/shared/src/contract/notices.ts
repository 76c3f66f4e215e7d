// Stored notices about a rider's rides and payments.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import {
  createListSchema,
  idParamsSchema,
  instantSchema,
  uuidSchema,
} from './primitives.ts';

export const noticeSchema = z
  .object({
    id: uuidSchema,
    kind: z.enum([
      'driver_assigned',
      'driver_arrived',
      'driver_dropped',
      'late',
      'no_driver',
      'no_driver_yet',
      'reminder',
      'cancelled',
      'ended_early',
      'hold_failed',
      'payment_failed',
      'refunded',
    ]),
    rideId: uuidSchema.nullable(),
    title: z.string(),
    message: z.string(),
    at: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .meta({ id: 'Notice' });
export type Notice = z.infer<typeof noticeSchema>;

export const noticeEndpoints = {
  listNotices: {
    method: 'get',
    path: '/notices',
    access: 'rider',
    summary: 'List the latest 100 notices, newest first',
    status: 200,
    response: createListSchema(noticeSchema),
  },
  markNoticeRead: {
    method: 'post',
    path: '/notices/:id/read',
    access: 'rider',
    summary: 'Record that a notice was shown',
    params: idParamsSchema,
    status: 204,
  },
} as const satisfies EndpointTable;
