import { expect, test } from 'vitest';

import { enlargeCoverage } from './enlargeCoverage';

const STEP = new Uint8ClampedArray([0, 200]);

test('a step along a row becomes a ramp between the pixel centres', () => {
  const coverage = enlargeCoverage(STEP, { width: 2, height: 1 }, { width: 4, height: 1 });

  expect([...coverage]).toEqual([0, 50, 150, 200]);
});

test('a step along a column does too', () => {
  const coverage = enlargeCoverage(STEP, { width: 1, height: 2 }, { width: 1, height: 4 });

  expect([...coverage]).toEqual([0, 50, 150, 200]);
});
