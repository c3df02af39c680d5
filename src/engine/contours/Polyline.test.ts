import { expect, test } from 'vitest';

import { createPolyline, findSalientIndices, getPoints, resamplePolyline } from './Polyline';

const CORNER_POINTS = [
  { x: 0, y: 0 },
  { x: 2, y: 0 },
  { x: 2, y: 2 },
];

test('resampling an open polyline keeps both ends and spaces the points evenly', () => {
  const resampled = resamplePolyline(createPolyline(CORNER_POINTS, false), 1);

  expect([...resampled.coordinates]).toEqual([0, 0, 1, 0, 2, 0, 2, 1, 2, 2]);
});

test('resampling a closed polyline covers the closing edge without repeating the first point', () => {
  const square = createPolyline([...CORNER_POINTS, { x: 0, y: 2 }], true);

  expect(getPoints(resamplePolyline(square, 1)).slice(-2)).toEqual([
    { x: 0, y: 2 },
    { x: 0, y: 1 },
  ]);
});

test('the salient points of two straight runs are their ends', () => {
  const resampled = resamplePolyline(createPolyline(CORNER_POINTS, false), 0.5);

  expect(findSalientIndices(resampled, 0.1)).toEqual([0, 4, 8]);
});
