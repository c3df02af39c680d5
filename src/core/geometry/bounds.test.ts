import { expect, test } from 'vitest';

import { HALF_DISC, OPEN_CORNER } from '../../../test/support/contourFixtures';
import { computeBounds, getBoundsCenter } from './bounds';
import { reverseContour } from './contour';

test.each([HALF_DISC, reverseContour(HALF_DISC)])(
  'bounds reach the apex of an arc, but not the rest of its circle (winding %#)',
  (contour) => {
    expect(computeBounds([contour])).toMatchObject({
      minY: expect.closeTo(0),
      maxY: 10,
      width: 20,
    });
  },
);

test('the bounds of no contours are empty', () => {
  expect(computeBounds([])).toMatchObject({ width: 0, height: 0 });
});

test('the centre lies midway between the extremes', () => {
  expect(getBoundsCenter(computeBounds([OPEN_CORNER]))).toEqual({ x: 5, y: 2.5 });
});
