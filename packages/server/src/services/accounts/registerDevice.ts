import type { Device } from '@evenfare/shared/contract/account';
import type { RiderSession } from '../auth/sessions.ts';
import type { ServiceContext } from '../context.ts';
import { createSessionEndedError } from '../errors.ts';

/** A session has one push token, and a token belongs to its latest session. */
export function registerDevice(
  { db }: ServiceContext,
  { userId, sessionId }: RiderSession,
  device: Device
): Promise<void> {
  return db.sequelize.transaction(async transaction => {
    // The lock keeps a concurrent sign-out from deleting the session first.
    await db.Session.findByPk(sessionId, {
      lock: true,
      transaction,
      rejectOnEmpty: createSessionEndedError(),
    });
    await db.Device.destroy({ where: { sessionId }, transaction });
    await db.Device.upsert({ ...device, userId, sessionId }, { transaction });
  });
}
