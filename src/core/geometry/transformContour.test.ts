import { expect, test } from 'vitest';

import { HALF_DISC } from '../../../test/support/contourFixtures';
import { computeSignedArea } from './area';
import { recognizeCircle } from './circle';
import { createCircle } from './contour';
import { createScaling } from './matrix3';
import { transformContour } from './transformContour';

test('doubling the size quadruples the area', () => {
  expect(computeSignedArea(transformContour(HALF_DISC, createScaling(2)))).toBeCloseTo(
    200 * Math.PI,
  );
});

test('a mirror reverses the direction of an arc', () => {
  expect(transformContour(HALF_DISC, createScaling(1, -1)).vertices[1].bulge).toBeCloseTo(-1);
});

test('a circle stays a circle of the mean radius under an uneven scaling', () => {
  const contour = transformContour(createCircle({ x: 0, y: 0 }, 10), createScaling(1, 1.2));

  expect(recognizeCircle(contour)?.radius).toBeCloseTo(11);
});
