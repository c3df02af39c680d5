import { expect, test } from 'vitest';

import { findClearanceSizes } from './clearanceSizes';

test('a hole traced at 6.43 mm is offered the sizes for M6 and 1/4 inch', () => {
  expect(findClearanceSizes(6.43)).toEqual([
    { screwName: 'M6', diameterMm: 6.6 },
    { screwName: '1/4″', diameterMm: expect.closeTo(6.756, 3) },
  ]);
});

test('a bore is offered none', () => {
  expect(findClearanceSizes(57)).toEqual([]);
});
