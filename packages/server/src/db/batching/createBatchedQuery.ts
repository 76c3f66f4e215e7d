import type { Transaction } from 'sequelize';
import type { Database } from '../database.ts';
import { batchTransactionCalls } from './batchTransactionCalls.ts';

/**
 * A query whose concurrent calls in a transaction share one statement. In `sql`,
 * each parameter is an array with an element for each call. A row goes to the
 * call that its `ordinality` column names, from `unnest(...) WITH ORDINALITY`.
 */
export function createBatchedQuery<Row extends object>(sql: string) {
  const addCall = batchTransactionCalls(
    async (db, calls: unknown[][], transaction) => {
      const arrays = calls[0]?.map((_, index) =>
        calls.map(bind => bind[index])
      );
      const rows = await db.selectRows<Row & { ordinality: string }>(
        sql,
        arrays,
        transaction
      );
      return { calls, rows };
    }
  );

  return async (
    db: Database,
    bind: unknown[],
    transaction: Transaction
  ): Promise<Row[]> => {
    const { calls, rows } = await addCall(db, bind, transaction);
    const ordinality = String(calls.indexOf(bind) + 1);
    return rows.filter(row => row.ordinality === ordinality);
  };
}
