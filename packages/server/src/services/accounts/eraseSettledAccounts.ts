// Erases the accounts whose deletion no longer waits on a ride or a payment.
import { addSeconds } from '@evenfare/shared/rules/instant';
import type { ServiceContext } from '../context.ts';
import { eraseAccount } from './eraseAccount.ts';

const MAX_DEBT_DELAY_S = 30 * 24 * 3600;

// One statement, so its snapshot sees a ride as open, settling or owing, and
// accounts that wait for weeks cost no query each.
const SETTLED_ACCOUNTS_SQL = `
  SELECT id, auth_subject AS contact FROM users
  WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL
    AND NOT EXISTS (
      SELECT FROM rides WHERE user_id = users.id AND ended_at IS NULL
    )
    AND NOT EXISTS (
      SELECT FROM payments WHERE user_id = users.id
        AND (due_at IS NOT NULL OR (owing_cents > 0 AND deletion_requested_at > $1))
    )`;

export async function eraseSettledAccounts(
  context: ServiceContext
): Promise<void> {
  const { db, clock, logger } = context;
  const users = await db.selectRows<{ id: string; contact: string }>(
    SETTLED_ACCOUNTS_SQL,
    [addSeconds(clock.now(), -MAX_DEBT_DELAY_S)]
  );
  for (const { id: userId, contact } of users) {
    try {
      await eraseAccount(context, userId, contact);
    } catch (error) {
      logger.error({ err: error, userId }, 'Account erasure failed');
    }
  }
}
