// Appends a message to a ticket, once for each client id.
import { ApiError } from '@evenfare/shared/contract/errors';
import type { Message } from '@evenfare/shared/contract/support';
import { fn } from 'sequelize';
import type { MessageRow } from '../../db/models/support/message.ts';
import { publishChange } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';
import { queueSupportPush } from '../notices/queueSupportPush.ts';
import { getTicket, type TicketSelector } from './getTicket.ts';

const MAX_MESSAGES_PER_TICKET = 2000;

export function addMessage(
  context: ServiceContext,
  selector: TicketSelector,
  { id: clientId, from: sender, body }: Pick<Message, 'id' | 'from' | 'body'>
): Promise<MessageRow> {
  const { db, clock } = context;
  return db.sequelize.transaction(async transaction => {
    const ticket = await getTicket(context, selector, {
      lock: true,
      transaction,
    });
    const { id: ticketId, userId } = ticket;
    const replayedMessage = await db.Message.findOne({
      where: { ticketId, sender, clientId },
      transaction,
    });
    if (replayedMessage) {
      return replayedMessage;
    }
    if (ticket.messageCount >= MAX_MESSAGES_PER_TICKET) {
      throw new ApiError(
        'invalid_state',
        'This conversation is full. Please start a new one.'
      );
    }

    const at = clock.now();
    const sequence = ticket.messageCount + 1;
    const isFromAgent = sender === 'agent';
    const message = await db.Message.create(
      { ticketId, sequence, clientId, sender, body, at },
      { transaction }
    );
    await ticket.update(
      {
        messageCount: sequence,
        lastMessageBody: body,
        lastActivityAt: at,
        activityOrder: fn('nextval', 'support_ticket_activity'),
        status: isFromAgent ? ticket.status : 'open',
        unreadCount: ticket.unreadCount + (isFromAgent ? 1 : 0),
      },
      { transaction }
    );
    await publishChange(
      db,
      { kind: 'message', userId, ticketId, sequence },
      transaction
    );
    await publishChange(db, { kind: 'ticket', ticketId }, transaction);
    if (isFromAgent) {
      await queueSupportPush(
        context,
        { userId, ticketId, messageId: clientId, text: body },
        transaction
      );
    }
    return message;
  });
}
