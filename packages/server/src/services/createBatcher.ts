// Group commit: one batch is processed at a time, and the items that arrive
// meanwhile form the next. An idle batcher adds no delay.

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
