import { Op } from 'sequelize';
import type { ServiceContext } from '../context.ts';
import { endSessions, SESSION_LIFETIME_MS } from './sessions.ts';

export async function deleteExpiredCredentials(
  context: ServiceContext
): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  await db.SignInChallenge.destroy({ where: { expiresAt: { [Op.lt]: now } } });
  await db.RateLimitEvent.destroy({ where: { expiresAt: { [Op.lt]: now } } });

  const lastUsedAt = { [Op.lt]: new Date(now.getTime() - SESSION_LIFETIME_MS) };
  await db.sequelize.transaction(transaction =>
    endSessions(context, { lastUsedAt }, transaction)
  );
}
