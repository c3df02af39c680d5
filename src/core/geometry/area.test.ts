import { expect, test } from 'vitest';

import { createSquare, HALF_DISC } from '../../../test/support/contourFixtures';
import { computeSignedArea, orientCounterClockwise } from './area';
import { reverseContour } from './contour';

test('the area of a half disc includes its arc', () => {
  expect(computeSignedArea(HALF_DISC)).toBeCloseTo(50 * Math.PI, 9);
});

test('a clockwise contour has a negative area', () => {
  expect(computeSignedArea(reverseContour(HALF_DISC))).toBeCloseTo(-50 * Math.PI, 9);
});

test('orientCounterClockwise reverses a clockwise contour', () => {
  expect(computeSignedArea(orientCounterClockwise(reverseContour(createSquare(10))))).toBe(100);
});
