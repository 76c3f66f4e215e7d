import type { Sequelize, Transaction } from 'sequelize';

/**
 * Sends a transaction's concurrent queries one at a time, in call order. They
 * share a connection, and pg has deprecated its own queue.
 */
export function queueTransactionQueries(sequelize: Sequelize): void {
  const queueTails = new WeakMap<Transaction, Promise<void>>();
  const completionCallbacks = new WeakMap<object, () => void>();

  sequelize.addHook('beforeQuery', async ({ transaction }, query) => {
    if (transaction) {
      const previousCompletion = queueTails.get(transaction);
      queueTails.set(
        transaction,
        new Promise(resolve => completionCallbacks.set(query, resolve))
      );
      await previousCompletion;
    }
  });
  sequelize.addHook('afterQuery', (_options, query) =>
    completionCallbacks.get(query)?.()
  );
}
