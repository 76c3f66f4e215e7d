import type { ServiceContext } from '../context.ts';
import { getTicket } from './getTicket.ts';

export async function markTicketRead(
  context: ServiceContext,
  userId: string,
  id: string
): Promise<void> {
  const ticket = await getTicket(context, { id, userId });
  await ticket.update({ unreadCount: 0 });
}
