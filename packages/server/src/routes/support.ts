// Tickets and messages, for riders and for agents.
import { supportEndpoints } from '@evenfare/shared/contract/support';
import {
  presentMessage,
  presentOpsTicket,
  presentOpsTickets,
  presentTicket,
} from '../presenters/support.ts';
import { addMessage } from '../services/support/addMessage.ts';
import { createTicket } from '../services/support/createTicket.ts';
import { getTicket } from '../services/support/getTicket.ts';
import { listMessages } from '../services/support/listMessages.ts';
import {
  listQueuedTickets,
  listRiderTickets,
} from '../services/support/listTickets.ts';
import { markTicketRead } from '../services/support/markTicketRead.ts';
import { setTicketStatus } from '../services/support/setTicketStatus.ts';
import { defineRoute } from './defineRoute.ts';

export const supportRoutes = [
  defineRoute(
    supportEndpoints.listTickets,
    async (context, { userId, query }) => {
      const { tickets, nextCursor } = await listRiderTickets(
        context,
        userId,
        query.cursor
      );
      return { items: tickets.map(presentTicket), nextCursor };
    }
  ),

  defineRoute(
    supportEndpoints.createTicket,
    async (context, { userId, body }) =>
      presentTicket(await createTicket(context, userId, body))
  ),

  defineRoute(supportEndpoints.getTicket, async (context, { userId, params }) =>
    presentTicket(await getTicket(context, { id: params.id, userId }))
  ),

  defineRoute(
    supportEndpoints.listMessages,
    async (context, { userId, params }) => {
      const messages = await listMessages(context, { id: params.id, userId });
      return { items: messages.map(presentMessage) };
    }
  ),

  defineRoute(
    supportEndpoints.sendMessage,
    async (context, { userId, params, body }) =>
      presentMessage(
        await addMessage(
          context,
          { id: params.id, userId },
          { ...body, from: 'rider' }
        )
      )
  ),

  defineRoute(supportEndpoints.markTicketRead, (context, { userId, params }) =>
    markTicketRead(context, userId, params.id)
  ),

  defineRoute(supportEndpoints.listOpsTickets, async (context, { query }) => {
    const { tickets, nextCursor } = await listQueuedTickets(context, query);
    return { items: await presentOpsTickets(context, tickets), nextCursor };
  }),

  defineRoute(
    supportEndpoints.updateOpsTicket,
    async (context, { params, body }) =>
      presentOpsTicket(
        context,
        await setTicketStatus(context, params.id, body.status)
      )
  ),

  defineRoute(supportEndpoints.listOpsMessages, async (context, { params }) => {
    const messages = await listMessages(context, params);
    return { items: messages.map(presentMessage) };
  }),

  defineRoute(
    supportEndpoints.sendOpsMessage,
    async (context, { params, body }) =>
      presentMessage(
        await addMessage(context, params, { ...body, from: 'agent' })
      )
  ),
];
