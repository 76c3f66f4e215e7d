// Delivers queued messages at least once, outside any transaction.
import { addSeconds } from '@evenfare/shared/rules/instant';
import pMap from 'p-map';
import pTimeout from 'p-timeout';
import { literal, Op } from 'sequelize';
import type { OutboxMessageRow } from '../../db/models/rides/outboxMessage.ts';
import { sendToContact } from '../auth/sendToContact.ts';
import type { ServiceContext } from '../context.ts';

const BATCH_SIZE = 50;
const PUSH_TIMEOUT_MS = 8000;
// Longer than a delivery can take, so no two servers send one message at once.
const RETRY_DELAY_S = 30;
const MAX_ATTEMPT_COUNT = 20;

type Channel = OutboxMessageRow['channel'];
type MessageSender = (message: OutboxMessageRow) => Promise<unknown>;

/** Postpones the due messages first, so that a crash leads to a retry. */
function claimDueMessages(
  { db, clock }: ServiceContext,
  channel: Channel
): Promise<OutboxMessageRow[]> {
  const now = clock.now();
  return db.sequelize.transaction(async transaction => {
    const messages = await db.OutboxMessage.findAll({
      where: { channel, nextAttemptAt: { [Op.lte]: now } },
      order: ['nextAttemptAt', 'id'],
      limit: BATCH_SIZE,
      lock: true,
      skipLocked: true,
      transaction,
    });
    if (messages.length > 0) {
      await db.OutboxMessage.update(
        {
          attemptCount: literal('attempt_count + 1'),
          nextAttemptAt: addSeconds(now, RETRY_DELAY_S),
        },
        { where: { id: messages.map(({ id }) => id) }, transaction }
      );
    }
    return messages;
  });
}

/** Loads the recipients of a whole batch, and returns a function that sends to them. */
async function createSender(
  context: ServiceContext,
  userIds: string[]
): Promise<MessageSender> {
  const { db, providers } = context;
  const users = await db.User.findAll({ where: { id: userIds } });
  const devices = await db.Device.findAll({ where: { userId: userIds } });

  return async ({ userId, channel, toggle, content }) => {
    const user = users.find(({ id }) => id === userId);
    if (!user?.authSubject || !user.notifications[toggle]) {
      return;
    }
    if (channel === 'contact') {
      await sendToContact(context, user.authSubject, {
        subject: content.title,
        text: `Evenfare: ${content.text}`,
      });
      return;
    }
    const deliveries = devices
      .filter(device => device.userId === userId)
      .map(({ token, platform }) =>
        providers.push.sendPush({ token, platform }, content)
      );
    await pTimeout(Promise.all(deliveries), { milliseconds: PUSH_TIMEOUT_MS });
  };
}

async function deliverBatch(
  context: ServiceContext,
  messages: OutboxMessageRow[]
): Promise<void> {
  const sendMessage = await createSender(
    context,
    messages.map(({ userId }) => userId)
  );
  const finishedIds: string[] = [];
  await pMap(messages, async message => {
    try {
      await sendMessage(message);
      finishedIds.push(message.id);
    } catch (error) {
      const isLastAttempt = message.attemptCount + 1 >= MAX_ATTEMPT_COUNT;
      context.logger.warn(
        { err: error, channel: message.channel, isLastAttempt },
        'Message delivery failed'
      );
      if (isLastAttempt) {
        finishedIds.push(message.id);
      }
    }
  });
  await context.db.OutboxMessage.destroy({ where: { id: finishedIds } });
}

export async function deliverOutbox(
  context: ServiceContext,
  channel: Channel
): Promise<void> {
  let messages = await claimDueMessages(context, channel);
  while (messages.length > 0) {
    await deliverBatch(context, messages);
    messages = await claimDueMessages(context, channel);
  }
}
