import type { Transaction } from 'sequelize';
import type { ServiceContext } from '../context.ts';
import { queueMessage } from './queueMessage.ts';

interface SupportReply {
  userId: string;
  ticketId: string;
  messageId: string;
  text: string;
}

export function queueSupportPush(
  context: ServiceContext,
  { userId, ticketId, messageId, text }: SupportReply,
  transaction: Transaction
): Promise<void> {
  const content = {
    id: messageId,
    title: 'Evenfare support',
    text,
    rideId: null,
    ticketId,
  };
  return queueMessage(
    context,
    { userId, channel: 'push', toggle: 'supportReplies', content },
    transaction
  );
}
