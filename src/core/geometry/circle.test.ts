import { expect, test } from 'vitest';

import { HALF_DISC } from '../../../test/support/contourFixtures';
import { recognizeCircle } from './circle';
import { createCircle, reverseContour } from './contour';

const CIRCLE = createCircle({ x: 3, y: 4 }, 2);

test.each([CIRCLE, reverseContour(CIRCLE)])(
  'two semicircles are a circle (winding %#)',
  (contour) => {
    expect(recognizeCircle(contour)).toEqual({ center: { x: 3, y: 4 }, radius: 2 });
  },
);

test('a lens of two arcs is not a circle', () => {
  const vertices = CIRCLE.vertices.map((vertex) => ({ ...vertex, bulge: 0.9 }));

  expect(recognizeCircle({ vertices, closed: true })).toBeNull();
});

test('a contour with a line is not a circle', () => {
  expect(recognizeCircle(HALF_DISC)).toBeNull();
});
