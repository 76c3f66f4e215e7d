// Group commit: one batch is processed at a time, and the items that arrive
// meanwhile form the next. An idle batcher adds no delay.
import pTimeout from 'p-timeout';
import type { ServiceContext } from './context.ts';
import { createUnavailableError } from './errors.ts';

export type Batcher<Item, Result> = (items: Item[]) => Promise<Result>;

/** Each caller receives the result of the whole batch that held its items. */
export function createBatcher<Item, Result>(
  processBatch: (items: Item[]) => Promise<Result>,
  maxBatchSize: number
): Batcher<Item, Result> {
  let openBatch: { items: Item[]; result: Promise<Result> } | null = null;
  let previousBatchSettled: Promise<unknown> = Promise.resolve();

  function startBatch() {
    const items: Item[] = [];
    const result = previousBatchSettled.then(() => {
      if (openBatch?.items === items) {
        openBatch = null;
      }
      return processBatch(items);
    });
    previousBatchSettled = Promise.allSettled([result]);
    return { items, result };
  }

  return items => {
    if (!openBatch || openBatch.items.length + items.length > maxBatchSize) {
      openBatch = startBatch();
    }
    openBatch.items.push(...items);
    return openBatch.result;
  };
}

const MAX_BACKLOG_ITEM_COUNT = 50_000;

/**
 * Wraps a service function so that each server's concurrent calls share a batch.
 * An overloaded process rejects further calls instead of queuing without bound.
 */
export function batchServiceCalls<Item, Result>(
  processBatch: (context: ServiceContext, items: Item[]) => Promise<Result>,
  maxBatchSize: number
): (context: ServiceContext, items: Item[]) => Promise<Result> {
  const batchersByContext = new WeakMap<
    ServiceContext,
    Batcher<Item, Result>
  >();
  let backlogItemCount = 0;

  return async (context, items) => {
    if (backlogItemCount >= MAX_BACKLOG_ITEM_COUNT) {
      throw createUnavailableError();
    }
    const addToBatch =
      batchersByContext.get(context) ??
      createBatcher(
        (batch: Item[]) => processBatch(context, batch),
        maxBatchSize
      );
    batchersByContext.set(context, addToBatch);

    backlogItemCount += items.length;
    try {
      return await addToBatch(items);
    } finally {
      backlogItemCount -= items.length;
    }
  };
}

// After this, the next batch starts on another connection.
const PREVIOUS_BATCH_TIMEOUT_MS = 250;

/** Like `batchServiceCalls`, for batches that may overlap: a stalled one blocks no other. */
export function batchIndependentCalls<Item, Result>(
  processBatch: (context: ServiceContext, items: Item[]) => Promise<Result>,
  maxBatchSize: number
): (context: ServiceContext, items: Item[]) => Promise<Result> {
  const joinBatch = batchServiceCalls(async (context, items: Item[]) => {
    const result = processBatch(context, items);
    await pTimeout(result, {
      milliseconds: PREVIOUS_BATCH_TIMEOUT_MS,
      message: false,
    });
    return { result };
  }, maxBatchSize);

  return async (context, items) => (await joinBatch(context, items)).result;
}
