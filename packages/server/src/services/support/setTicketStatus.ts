import type { Ticket } from '@evenfare/shared/contract/support';
import type { TicketRow } from '../../db/models/support/ticket.ts';
import { publishChange } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';
import { getTicket } from './getTicket.ts';

export function setTicketStatus(
  context: ServiceContext,
  id: string,
  status: Ticket['status']
): Promise<TicketRow> {
  const { db } = context;
  return db.sequelize.transaction(async transaction => {
    const ticket = await getTicket(
      context,
      { id },
      { lock: true, transaction }
    );
    await publishChange(db, { kind: 'ticket', ticketId: id }, transaction);
    return ticket.update({ status }, { transaction });
  });
}
