import type { Transaction } from 'sequelize';
import { insertRow } from '../../db/batching/batchedWrites.ts';
import type { OutboxMessageRow } from '../../db/models/rides/outboxMessage.ts';
import type { ServiceContext } from '../context.ts';

/** Adds a message to the outbox. A job delivers it after `transaction` commits. */
export async function queueMessage(
  { db, clock }: ServiceContext,
  message: Pick<OutboxMessageRow, 'userId' | 'channel' | 'toggle' | 'content'>,
  transaction: Transaction
): Promise<void> {
  await insertRow(
    db,
    db.OutboxMessage,
    { ...message, nextAttemptAt: clock.now() },
    transaction
  );
}
