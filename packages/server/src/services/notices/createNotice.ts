import type { Notice } from '@evenfare/shared/contract/notices';
import type { Transaction } from 'sequelize';
import { publishChange } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';
import { queueMessage } from './queueMessage.ts';

type NewNotice = Pick<Notice, 'rideId' | 'kind' | 'title' | 'message'> & {
  userId: string;
};

const ALERT_KINDS: Notice['kind'][] = [
  'late',
  'no_driver',
  'no_driver_yet',
  'cancelled',
  'hold_failed',
];

async function isScheduledRideAlert(
  { db }: ServiceContext,
  { kind, rideId }: NewNotice,
  transaction: Transaction
): Promise<boolean> {
  if (rideId === null || !ALERT_KINDS.includes(kind)) {
    return false;
  }
  const ride = await db.Ride.findByPk(rideId, {
    attributes: ['scheduledFor'],
    transaction,
    rejectOnEmpty: true,
  });
  return ride.scheduledFor !== null;
}

/**
 * Stores a notice, announces it to the rider's sockets and queues a push
 * message. Trouble with a scheduled ride is also queued for mail or SMS.
 */
export async function createNotice(
  context: ServiceContext,
  notice: NewNotice,
  transaction: Transaction
): Promise<void> {
  const { db, clock } = context;
  const { userId, rideId, title, message } = notice;
  const { id } = await db.Notice.create(
    { ...notice, at: clock.now() },
    { transaction }
  );
  await publishChange(
    db,
    { kind: 'notice', userId, noticeId: id },
    transaction
  );

  const content = { id, title, text: message, rideId, ticketId: null };
  await queueMessage(
    context,
    { userId, channel: 'push', toggle: 'rideUpdates', content },
    transaction
  );
  if (await isScheduledRideAlert(context, notice, transaction)) {
    await queueMessage(
      context,
      { userId, channel: 'contact', toggle: 'scheduledRideAlerts', content },
      transaction
    );
  }
}
