import { expect, test } from 'vitest';

import { createSquare, HALF_DISC, OPEN_CORNER } from '../../../test/support/contourFixtures';
import { getSegments, reverseContour } from './contour';

test('a closed contour has a segment back to its first vertex', () => {
  expect(getSegments(createSquare(2))[3].end).toMatchObject({ x: -1, y: -1 });
});

test('an open contour has one segment fewer than vertices', () => {
  expect(getSegments(OPEN_CORNER)).toHaveLength(2);
});

test('reversing moves each bulge to the other end of its segment and negates it', () => {
  expect(reverseContour(HALF_DISC).vertices).toEqual([
    { x: 10, y: 0, bulge: 0 },
    { x: -10, y: 0, bulge: -1 },
  ]);
});
