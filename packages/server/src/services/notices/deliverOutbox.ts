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
// Several delivery timeouts long, so that a slow send is not claimed again.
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
    if (deliveries.length > 0) {
      // Retrying for one invalid token would repeat the message on other devices.
      await pTimeout(Promise.any(deliveries), {
        milliseconds: PUSH_TIMEOUT_MS,
      });
    }
  };
}

/** Returns false if the message should be tried again. */
async function attemptDelivery(
  { logger }: ServiceContext,
  sendMessage: MessageSender,
  message: OutboxMessageRow
): Promise<boolean> {
  try {
    await sendMessage(message);
    return true;
  } catch (error) {
    const isLastAttempt = message.attemptCount + 1 >= MAX_ATTEMPT_COUNT;
    logger.warn(
      { err: error, channel: message.channel, isLastAttempt },
      'Message delivery failed'
    );
    return isLastAttempt;
  }
}

/** Serves riders concurrently, and each rider's messages in order. */
async function deliverBatch(
  context: ServiceContext,
  messages: OutboxMessageRow[]
): Promise<void> {
  const userIds = [...new Set(messages.map(({ userId }) => userId))];
  const sendMessage = await createSender(context, userIds);
  const finishedIds: string[] = [];
  await pMap(userIds, async userId => {
    const ownMessages = messages.filter(message => message.userId === userId);
    for (const message of ownMessages) {
      if (await attemptDelivery(context, sendMessage, message)) {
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
