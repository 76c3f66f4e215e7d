import { randomUUID } from 'node:crypto';
import type { Notice } from '@evenfare/shared/contract/notices';
import type { Transaction } from 'sequelize';
import { insertRow } from '../../db/batching/batchedWrites.ts';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import { publishChange } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';
import { queueMessage } from './queueMessage.ts';

const ALERT_KINDS: Notice['kind'][] = [
  'late',
  'no_driver',
  'no_driver_yet',
  'cancelled',
  'hold_failed',
];

/**
 * Stores a notice, announces it to the rider's sockets and queues a push
 * message. Trouble with a scheduled ride is also queued for mail or SMS.
 */
export async function createNotice(
  context: ServiceContext,
  { id: rideId, userId, scheduledFor }: RideAttributes,
  { kind, title, message }: Pick<Notice, 'kind' | 'title' | 'message'>,
  transaction: Transaction
): Promise<void> {
  const { db, clock } = context;
  const id = randomUUID();
  const content = { id, title, text: message, rideId, ticketId: null };
  await Promise.all([
    insertRow(
      db,
      db.Notice,
      { id, userId, rideId, kind, title, message, at: clock.now() },
      transaction
    ),
    publishChange(db, { kind: 'notice', userId, noticeId: id }, transaction),
    queueMessage(
      context,
      { userId, channel: 'push', toggle: 'rideUpdates', content },
      transaction
    ),
  ]);
  if (scheduledFor && ALERT_KINDS.includes(kind)) {
    await queueMessage(
      context,
      { userId, channel: 'contact', toggle: 'scheduledRideAlerts', content },
      transaction
    );
  }
}
