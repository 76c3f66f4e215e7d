// Support tickets and their messages, for riders and agents.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import {
  clientIdSchema,
  createListSchema,
  createOptionalQuerySchema,
  createTextSchema,
  cursorSchema,
  idParamsSchema,
  instantSchema,
  uuidSchema,
} from './primitives.ts';

export const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_MESSAGE_LENGTH = 1000;

export const CATEGORIES_BY_TICKET_KIND = {
  chat: ['other'],
  issue: ['fare', 'driver', 'vehicle', 'route', 'app', 'other'],
  lost_item: ['phone', 'wallet', 'keys', 'bag', 'clothing', 'other'],
  safety: ['driving', 'behavior', 'accident', 'vehicle', 'other'],
} as const;

export const reportDescriptionSchema = createTextSchema(
  10,
  MAX_DESCRIPTION_LENGTH
);
export const messageBodySchema = createTextSchema(1, MAX_MESSAGE_LENGTH);

const ticketStatusSchema = z.enum(['open', 'closed']);

const ticketSchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    rideId: uuidSchema.nullable(),
    kind: z.enum(['chat', 'issue', 'lost_item', 'safety']),
    category: z.string(),
    status: ticketStatusSchema,
    description: z.string().nullable(),
    createdAt: instantSchema,
    lastActivityAt: instantSchema,
    lastMessageBody: z.string().nullable(),
    unreadCount: z
      .number()
      .int()
      .describe('Agent messages that the rider has not read'),
  })
  .meta({ id: 'Ticket' });
export type Ticket = z.infer<typeof ticketSchema>;

export const opsTicketSchema = z
  .object({
    ...ticketSchema.shape,
    rider: z.object({
      id: uuidSchema,
      name: z.string().nullable(),
      phone: z.string().nullable(),
    }),
  })
  .meta({ id: 'OpsTicket' });
export type OpsTicket = z.infer<typeof opsTicketSchema>;

export const messageSchema = z
  .object({
    id: z.string(),
    ticketId: uuidSchema,
    from: z.enum(['rider', 'agent']),
    body: z.string(),
    at: instantSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

function createTicketRequestSchema<
  Kind extends Ticket['kind'],
  Description extends z.ZodType,
>(kind: Kind, description: Description) {
  const categories: readonly string[] = CATEGORIES_BY_TICKET_KIND[kind];
  return z.object({
    kind: z.literal(kind),
    category: z.enum(categories).nullish(),
    description,
    rideId: uuidSchema.nullish(),
    idempotencyKey: clientIdSchema
      .nullish()
      .describe('A replay returns the same ticket'),
  });
}

const ticketRequestSchema = z.discriminatedUnion('kind', [
  createTicketRequestSchema(
    'chat',
    createTextSchema(0, MAX_DESCRIPTION_LENGTH).nullish()
  ),
  createTicketRequestSchema('issue', reportDescriptionSchema),
  createTicketRequestSchema('lost_item', reportDescriptionSchema),
  // A rider in danger may have no time to write a description.
  createTicketRequestSchema('safety', reportDescriptionSchema.nullish()),
]);
export type TicketRequest = z.infer<typeof ticketRequestSchema>;

const messageRequestSchema = z.object({
  id: clientIdSchema,
  body: messageBodySchema,
});
const pageQuerySchema = z.object({ cursor: cursorSchema });

export const supportEndpoints = {
  listTickets: {
    method: 'get',
    path: '/tickets',
    access: 'rider',
    summary: 'List tickets, most recently active first',
    query: pageQuerySchema,
    status: 200,
    response: createListSchema(ticketSchema),
  },
  createTicket: {
    method: 'post',
    path: '/tickets',
    access: 'rider',
    summary: 'Start a chat or file a report',
    body: ticketRequestSchema,
    status: 201,
    response: ticketSchema,
  },
  getTicket: {
    method: 'get',
    path: '/tickets/:id',
    access: 'rider',
    summary: 'Get a ticket',
    params: idParamsSchema,
    status: 200,
    response: ticketSchema,
  },
  listMessages: {
    method: 'get',
    path: '/tickets/:id/messages',
    access: 'rider',
    summary: 'List a ticket’s messages, oldest first',
    params: idParamsSchema,
    status: 200,
    response: createListSchema(messageSchema),
  },
  sendMessage: {
    method: 'post',
    path: '/tickets/:id/messages',
    access: 'rider',
    summary:
      'Send a message, stored once for each id. It reopens a closed ticket.',
    params: idParamsSchema,
    body: messageRequestSchema,
    status: 201,
    response: messageSchema,
  },
  markTicketRead: {
    method: 'post',
    path: '/tickets/:id/read',
    access: 'rider',
    summary: 'Mark a ticket’s messages as read',
    params: idParamsSchema,
    status: 204,
  },
  listOpsTickets: {
    method: 'get',
    path: '/ops/tickets',
    access: 'ops',
    summary: 'List tickets: safety first, then oldest first',
    query: pageQuerySchema.extend({
      status: createOptionalQuerySchema(ticketStatusSchema),
    }),
    status: 200,
    response: createListSchema(opsTicketSchema),
  },
  updateOpsTicket: {
    method: 'patch',
    path: '/ops/tickets/:id',
    access: 'ops',
    summary: 'Close or reopen a ticket',
    params: idParamsSchema,
    body: z.object({ status: ticketStatusSchema }),
    status: 200,
    response: opsTicketSchema,
  },
  listOpsMessages: {
    method: 'get',
    path: '/ops/tickets/:id/messages',
    access: 'ops',
    summary: 'List a ticket’s messages, oldest first',
    params: idParamsSchema,
    status: 200,
    response: createListSchema(messageSchema),
  },
  sendOpsMessage: {
    method: 'post',
    path: '/ops/tickets/:id/messages',
    access: 'ops',
    summary: 'Reply as an agent, stored once for each id',
    params: idParamsSchema,
    body: messageRequestSchema,
    status: 201,
    response: messageSchema,
  },
} as const satisfies EndpointTable;
