// Pages through tickets, for a rider and for the agents' queue.
import type { Ticket } from '@evenfare/shared/contract/support';
import { Op, type WhereOptions } from 'sequelize';
import type { TicketRow } from '../../db/models/support/ticket.ts';
import type { ServiceContext } from '../context.ts';
import { createInvalidFieldError } from '../errors.ts';

const PAGE_SIZE = 100;

interface PageQuery {
  where: WhereOptions;
  sortKey: 'activityOrder' | 'queueOrder';
  direction: 'ASC' | 'DESC';
  cursor?: string;
}

interface TicketPage {
  tickets: TicketRow[];
  nextCursor: string | null;
}

async function findTicketPage(
  { db }: ServiceContext,
  { where, sortKey, direction, cursor }: PageQuery
): Promise<TicketPage> {
  if (cursor && !/^\d{1,18}$/.test(cursor)) {
    throw createInvalidFieldError('cursor', 'That page doesn’t exist.');
  }
  const operator = direction === 'ASC' ? Op.gte : Op.lte;
  const rows = await db.Ticket.findAll({
    where: { ...where, ...(cursor && { [sortKey]: { [operator]: cursor } }) },
    order: [[sortKey, direction]],
    limit: PAGE_SIZE + 1,
    raw: true,
  });
  return {
    tickets: rows.slice(0, PAGE_SIZE),
    nextCursor: rows[PAGE_SIZE]?.[sortKey] ?? null,
  };
}

export function listRiderTickets(
  context: ServiceContext,
  userId: string,
  cursor?: string
): Promise<TicketPage> {
  return findTicketPage(context, {
    where: { userId },
    sortKey: 'activityOrder',
    direction: 'DESC',
    cursor,
  });
}

export function listQueuedTickets(
  context: ServiceContext,
  { status, cursor }: { status?: Ticket['status']; cursor?: string }
): Promise<TicketPage> {
  return findTicketPage(context, {
    where: status ? { status } : {},
    sortKey: 'queueOrder',
    direction: 'ASC',
    cursor,
  });
}
