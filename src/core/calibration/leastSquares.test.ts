import { expect, test } from 'vitest';

import { solveLeastSquares } from './leastSquares';

test('finds the minimum of the Rosenbrock function', () => {
  const { parameters } = solveLeastSquares(([x, y]) => [10 * (y - x * x), 1 - x], [-1.2, 1]);

  expect(parameters).toEqual([expect.closeTo(1, 3), expect.closeTo(1, 3)]);
});

test('the mean of four measurements has half their standard deviation', () => {
  const sigma = 3;

  const { errorVectors } = solveLeastSquares(
    ([mean]) => [1, 2, 3, 4].map((value) => (mean - value) / sigma),
    [0],
  );

  expect(errorVectors).toEqual([[expect.closeTo(sigma / 2, 4)]]);
});
