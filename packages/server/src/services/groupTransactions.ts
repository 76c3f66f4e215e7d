// Group commit: concurrent calls that each lock one row share a transaction,
// and with it their batched statements. A group skips locked rows and gives up
// on any other lock. A call that it did not commit gets a transaction of its
// own, so no call can fail or stall another.
import type { Model, ModelStatic, Transaction } from 'sequelize';
import type { Database } from '../db/database.ts';
import { isConnectivityError } from '../db/isConnectivityError.ts';
import { lockAvailableRows } from '../db/lockAvailableRows.ts';
import { deduplicateBy } from './collections.ts';
import type { ServiceContext } from './context.ts';
import { batchIndependentCalls } from './createBatcher.ts';

const MAX_GROUP_SIZE = 100;

interface RowAction<Input, Row extends Model, Result> {
  getModel: (db: Database) => ModelStatic<Row>;
  getRowId: (input: Input) => string;
  /** Waits for the lock. */
  lockRow: (
    context: ServiceContext,
    id: string,
    transaction: Transaction
  ) => Promise<Row>;
  /** May run twice, so it must have no effect outside `transaction`. */
  applyInput: (
    context: ServiceContext,
    lockedRow: Row,
    input: Input,
    transaction: Transaction
  ) => Promise<Result>;
}

/** The returned function resolves once its input's transaction has committed. */
export function groupTransactions<
  Input extends object,
  Row extends Model & { id: string },
  Result extends object,
>({ getModel, getRowId, lockRow, applyInput }: RowAction<Input, Row, Result>) {
  async function applyGroup(
    context: ServiceContext,
    inputs: Input[],
    transaction: Transaction
  ): Promise<Map<Input, Result>> {
    const { db } = context;
    const rows = await lockAvailableRows(
      db,
      getModel(db),
      inputs.map(getRowId),
      transaction
    );
    const rowsById = new Map(rows.map(row => [row.id, row]));
    const results = new Map<Input, Result>();
    await Promise.all(
      inputs.map(async input => {
        const row = rowsById.get(getRowId(input));
        if (row) {
          results.set(
            input,
            await applyInput(context, row, input, transaction)
          );
        }
      })
    );
    return results;
  }

  async function commitGroup(
    context: ServiceContext,
    inputs: Input[]
  ): Promise<Map<Input, Result>> {
    try {
      return await context.db.sequelize.transaction(transaction =>
        // A lock does not keep apart two inputs in the same transaction.
        applyGroup(context, deduplicateBy(inputs, getRowId), transaction)
      );
    } catch (error) {
      if (isConnectivityError(error)) {
        throw error;
      }
      context.logger.warn({ err: error }, 'Group commit was rolled back');
      return new Map();
    }
  }

  const joinGroup = batchIndependentCalls(commitGroup, MAX_GROUP_SIZE);

  return async (context: ServiceContext, input: Input): Promise<Result> => {
    const results = await joinGroup(context, [input]);
    return (
      results.get(input) ??
      context.db.sequelize.transaction(async transaction => {
        const row = await lockRow(context, getRowId(input), transaction);
        return applyInput(context, row, input, transaction);
      })
    );
  };
}
