import { expect, test, vi } from 'vitest';
import { batchServiceCalls, createBatcher } from '../createBatcher.ts';

test('items that arrive during a batch form the next one', async () => {
  const addItems = createBatcher(async items => items, 10);
  const first = addItems([1]);
  await Promise.resolve();
  expect(await Promise.all([first, addItems([2]), addItems([3])])).toEqual([
    [1],
    [2, 3],
    [2, 3],
  ]);
});

test('a batch never exceeds maxBatchSize', async () => {
  const addItems = createBatcher(async items => items, 3);
  expect(await Promise.all([addItems([1, 2]), addItems([3, 4])])).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test('a failed batch does not fail the next', async () => {
  const processBatch = vi
    .fn()
    .mockRejectedValueOnce(new Error('first'))
    .mockResolvedValue('second');
  const addItems = createBatcher(processBatch, 10);
  await expect(addItems([1])).rejects.toThrow('first');
  expect(await addItems([2])).toBe('second');
});

test('a service call past the backlog limit is unavailable', async () => {
  const context = {};
  const addItems = batchServiceCalls(async () => 'stored', 1000);
  const backlog = Array.from({ length: 50 }, () =>
    addItems(context, Array(1000).fill(0))
  );
  await expect(addItems(context, [0])).rejects.toMatchObject({
    code: 'unavailable',
  });
  await Promise.all(backlog);
  expect(await addItems(context, [0])).toBe('stored');
});
