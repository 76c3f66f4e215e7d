import type { TicketRequest } from '@evenfare/shared/contract/support';
import type { TicketRow } from '../../db/models/support/ticket.ts';
import { publishChange } from '../../db/publishChange.ts';
import { assertNotErased } from '../accounts/assertNotErased.ts';
import { lockUser } from '../accounts/lockUser.ts';
import type { ServiceContext } from '../context.ts';
import { createNotFoundError } from '../errors.ts';

export function createTicket(
  context: ServiceContext,
  userId: string,
  request: TicketRequest
): Promise<TicketRow> {
  const { db, clock } = context;
  const { kind, category, description, rideId, idempotencyKey } = request;

  return db.sequelize.transaction(async transaction => {
    assertNotErased(await lockUser(context, userId, transaction));
    const replayedTicket =
      idempotencyKey &&
      (await db.Ticket.findOne({
        where: { userId, idempotencyKey },
        transaction,
      }));
    if (replayedTicket) {
      return replayedTicket;
    }
    if (rideId) {
      await db.Ride.findOne({
        attributes: ['id'],
        where: { id: rideId, userId },
        rejectOnEmpty: createNotFoundError('trip'),
        transaction,
      });
    }

    const now = clock.now();
    const ticket = await db.Ticket.create(
      {
        userId,
        kind,
        rideId,
        idempotencyKey,
        category: category ?? 'other',
        description: description || null,
        createdAt: now,
        lastActivityAt: now,
      },
      { transaction }
    );
    await publishChange(
      db,
      { kind: 'ticket', ticketId: ticket.id },
      transaction
    );
    return ticket;
  });
}
