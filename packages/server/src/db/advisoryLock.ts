import type { Transaction } from 'sequelize';
import type { Database } from './database.ts';

/** Waits for an exclusive lock on `key`, held until the transaction ends. */
export async function acquireAdvisoryLock(
  db: Database,
  key: string,
  transaction: Transaction
): Promise<void> {
  await db.selectRows(
    'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
    [key],
    transaction
  );
}
