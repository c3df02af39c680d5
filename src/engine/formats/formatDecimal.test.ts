import { expect, test } from 'vitest';

import { formatDecimal } from './formatDecimal';

test.each([
  [100, 6, '100'],
  [100, 0, '100'],
  [0.1 + 0.2, 6, '0.3'],
  [-1e-9, 6, '0'],
  [1e-7, 8, '0.0000001'],
  [-1234567.5, 6, '-1234567.5'],
])('%d with at most %d decimals is %s', (value, maxDecimalCount, expectedText) => {
  expect(formatDecimal(value, maxDecimalCount)).toBe(expectedText);
});

test.each([NaN, Infinity])('%d is never written to a file', (value) => {
  expect(() => formatDecimal(value)).toThrow(RangeError);
});
