import type { Model, ModelStatic, Transaction } from 'sequelize';
import type { Database } from './database.ts';
import { LOCK_TIMEOUT_SQL } from './lockTimeoutSql.ts';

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
     FROM ${model.tableName}, ${LOCK_TIMEOUT_SQL}
     WHERE id = ANY($1) FOR NO KEY UPDATE SKIP LOCKED`,
    { bind: [ids], model, transaction }
  );
}
