// Merges a transaction's concurrent calls into one statement, so that code written
// for one ride costs no more round trips when many rides share the transaction.
import type { Transaction } from 'sequelize';
import type { Database } from '../database.ts';

/** Each caller receives the result of the whole batch that held its item. */
export function batchTransactionCalls<Item, Result>(
  processBatch: (
    db: Database,
    items: Item[],
    transaction: Transaction
  ) => Promise<Result>
) {
  const openBatches = new WeakMap<
    Transaction,
    { items: Item[]; result: Promise<Result> }
  >();

  function startBatch(db: Database, transaction: Transaction) {
    const items: Item[] = [];
    // The next tick follows all promise callbacks, so every caller that needs no I/O joins.
    const result = new Promise(resolve => process.nextTick(resolve)).then(
      () => {
        openBatches.delete(transaction);
        return processBatch(db, items, transaction);
      }
    );
    return { items, result };
  }

  return (
    db: Database,
    item: Item,
    transaction: Transaction
  ): Promise<Result> => {
    const batch = openBatches.get(transaction) ?? startBatch(db, transaction);
    openBatches.set(transaction, batch);
    batch.items.push(item);
    return batch.result;
  };
}
