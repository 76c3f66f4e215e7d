import type { Model, ModelStatic, Transaction } from 'sequelize';
import type { Database } from './database.ts';

// Above a slow commit, and below PostgreSQL's deadlock_timeout, which could abort
// the other transaction.
const LOCK_TIMEOUT_MS = 750;

/**
 * Locks and returns the rows in `ids` that no other transaction has locked.
 * From then on, `transaction` fails instead of waiting long for any other lock.
 */
export function lockAvailableRows<Row extends Model>(
  db: Database,
  model: ModelStatic<Row>,
  ids: string[],
  transaction: Transaction
): Promise<Row[]> {
  const columnsSql = Object.entries(model.getAttributes())
    .map(([name, { field }]) => `${field} AS "${name}"`)
    .join();
  return db.sequelize.query(
    `SELECT ${columnsSql}
     FROM ${model.tableName}, set_config('lock_timeout', '${LOCK_TIMEOUT_MS}', true)
     WHERE id = ANY($1) FOR NO KEY UPDATE SKIP LOCKED`,
    { bind: [ids], model, transaction }
  );
}
