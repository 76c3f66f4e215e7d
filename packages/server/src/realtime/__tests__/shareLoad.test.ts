import { expect, test, vi } from 'vitest';
import { shareLoad } from '../shareLoad.ts';

test('runs a failed load again', async () => {
  const load = shareLoad(
    vi
      .fn()
      .mockRejectedValueOnce(new Error('Connection terminated'))
      .mockResolvedValue('row')
  );
  await expect(load()).rejects.toThrow('Connection terminated');
  expect(await load()).toBe('row');
});
