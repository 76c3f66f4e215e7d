// The ticket and message fields that may leave the server.
import type {
  Message,
  OpsTicket,
  Ticket,
} from '@evenfare/shared/contract/support';
import type { MessageRow } from '../db/models/support/message.ts';
import type { TicketRow } from '../db/models/support/ticket.ts';
import type { ServiceContext } from '../services/context.ts';

export function presentTicket(ticket: TicketRow): Ticket {
  return {
    id: ticket.id,
    userId: ticket.userId,
    rideId: ticket.rideId,
    kind: ticket.kind,
    category: ticket.category,
    status: ticket.status,
    description: ticket.description,
    createdAt: ticket.createdAt.toISOString(),
    lastActivityAt: ticket.lastActivityAt.toISOString(),
    lastMessageBody: ticket.lastMessageBody,
    unreadCount: ticket.unreadCount,
  };
}

function attachRider(ticket: TicketRow, rider?: OpsTicket['rider']): OpsTicket {
  return {
    ...presentTicket(ticket),
    rider: {
      id: ticket.userId,
      name: rider?.name ?? null,
      phone: rider?.phone ?? null,
    },
  };
}

export async function presentOpsTickets(
  { db }: ServiceContext,
  tickets: TicketRow[]
): Promise<OpsTicket[]> {
  const users = await db.User.findAll({
    where: { id: tickets.map(ticket => ticket.userId) },
    raw: true,
  });
  const usersById = new Map(users.map(user => [user.id, user]));
  return tickets.map(ticket =>
    attachRider(ticket, usersById.get(ticket.userId))
  );
}

export async function presentOpsTicket(
  { db }: ServiceContext,
  ticket: TicketRow
): Promise<OpsTicket> {
  return attachRider(
    ticket,
    await db.User.findByPk(ticket.userId, { rejectOnEmpty: true })
  );
}

export function presentMessage(message: MessageRow): Message {
  return {
    id: message.clientId,
    ticketId: message.ticketId,
    from: message.sender,
    body: message.body,
    at: message.at.toISOString(),
  };
}
