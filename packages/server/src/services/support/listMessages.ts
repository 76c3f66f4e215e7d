import type { MessageRow } from '../../db/models/support/message.ts';
import type { ServiceContext } from '../context.ts';
import { getTicket, type TicketSelector } from './getTicket.ts';

export async function listMessages(
  context: ServiceContext,
  selector: TicketSelector
): Promise<MessageRow[]> {
  const ticket = await getTicket(context, selector);
  return context.db.Message.findAll({
    where: { ticketId: ticket.id },
    order: ['sequence'],
    raw: true,
  });
}
