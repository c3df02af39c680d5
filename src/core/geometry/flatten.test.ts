import { expect, test } from 'vitest';

import { OPEN_CORNER } from '../../../test/support/contourFixtures';
import { createCircle, createPolygon, getSegments } from './contour';
import { flattenContour } from './flatten';
import { computeSegmentDistance } from './segment';

const ORIGIN = { x: 0, y: 0 };

test('every chord stays within the tolerance of its arc', () => {
  const polygon = createPolygon(flattenContour(createCircle(ORIGIN, 50), { tolerance: 0.01 }));

  const distances = getSegments(polygon).map((chord) => computeSegmentDistance(chord, ORIGIN));

  expect(Math.min(...distances)).toBeGreaterThanOrEqual(49.99);
});

test('a small circle gets the minimum number of chords', () => {
  const options = { tolerance: 1, minCircleSegmentCount: 12 };

  expect(flattenContour(createCircle(ORIGIN, 0.1), options)).toHaveLength(12);
});

test('an open contour keeps its last point', () => {
  expect(flattenContour(OPEN_CORNER, { tolerance: 1 }).at(-1)).toEqual({ x: 10, y: 5 });
});
