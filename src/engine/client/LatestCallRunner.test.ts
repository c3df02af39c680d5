import { expect, test } from 'vitest';

import { LatestCallRunner } from './LatestCallRunner';

test('only the running and the newest call complete', async () => {
  const runner = new LatestCallRunner();

  const outcomes = await Promise.allSettled(
    [1, 2, 3].map((value) => runner.runLatest(async () => value)),
  );

  expect(outcomes).toMatchObject([{ value: 1 }, { reason: { code: 'cancelled' } }, { value: 3 }]);
});

test('a failed call does not block the next one', async () => {
  const runner = new LatestCallRunner();
  runner.runLatest(() => Promise.reject(new Error('failure'))).catch(() => {});

  await expect(runner.runLatest(async () => 2)).resolves.toBe(2);
});

test('a runner with room for two calls starts no third', () => {
  const runner = new LatestCallRunner(2);
  const startedIndices: number[] = [];

  for (const index of [0, 1, 2]) {
    void runner.runLatest(() => new Promise(() => startedIndices.push(index)));
  }

  expect(startedIndices).toEqual([0, 1]);
});
