import { expect, test } from 'vitest';

import { createSquare } from '../../../../test/support/contourFixtures';
import { isValidOffset } from './verifyOffset';

const SOURCE = createSquare(10);

test('the exact offset is valid', () => {
  expect(isValidOffset(SOURCE, -1, [createSquare(8)])).toBe(true);
});

test('an empty result is valid when the contour collapses', () => {
  expect(isValidOffset(SOURCE, -6, [])).toBe(true);
});

test.each([
  ['is 0.01 mm too small', [createSquare(7.99)]],
  ['lies on the wrong side', [createSquare(12)]],
  ['is missing', []],
  ['is open', [{ ...createSquare(8), closed: false }]],
  ['has a spurious loop', [createSquare(8), createSquare(1)]],
])('a result that %s is invalid', (_, results) => {
  expect(isValidOffset(SOURCE, -1, results)).toBe(false);
});
