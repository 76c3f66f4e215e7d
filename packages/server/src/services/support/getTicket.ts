import type { FindOptions } from 'sequelize';
import type { TicketRow } from '../../db/models/support/ticket.ts';
import type { ServiceContext } from '../context.ts';
import { createNotFoundError } from '../errors.ts';

/** A rider's selector includes their `userId`; an agent's does not. */
export type TicketSelector = { id: string; userId: string } | { id: string };

export function getTicket(
  { db }: ServiceContext,
  selector: TicketSelector,
  options: Pick<FindOptions, 'lock' | 'transaction'> = {}
): Promise<TicketRow> {
  return db.Ticket.findOne({
    ...options,
    where: selector,
    rejectOnEmpty: createNotFoundError('conversation'),
  });
}
