import type { Device } from '@evenfare/shared/contract/account';
import type { RiderSession } from '../auth/sessions.ts';
import type { ServiceContext } from '../context.ts';

/** A session has one push token, and a token belongs to its latest session. */
export function registerDevice(
  { db }: ServiceContext,
  { userId, sessionId }: RiderSession,
  device: Device
): Promise<void> {
  return db.sequelize.transaction(async transaction => {
    await db.Device.destroy({ where: { sessionId }, transaction });
    await db.Device.upsert({ ...device, userId, sessionId }, { transaction });
  });
}
