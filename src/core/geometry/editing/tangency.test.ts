import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createSquare,
  OPEN_CORNER,
  starContourArbitrary,
} from '../../../../test/support/contourFixtures';
import { computeSignedArea } from '../area';
import { createCircle } from '../contour';
import { setBulges } from './setBulges';
import { computeTurnAngle, isNodeSmooth, sharpenNode, smoothNode } from './tangency';

const nodeIndexArbitrary = fc.nat(3);

test('smoothNode makes the segments at the node tangent', () => {
  fc.assert(
    fc.property(starContourArbitrary, nodeIndexArbitrary, (contour, index) => {
      const smoothed = smoothNode(contour, index);
      fc.pre(smoothed !== contour);

      expect(computeTurnAngle(smoothed, index)).toBeCloseTo(0, 9);
    }),
  );
});

test('smoothNode turns two sides of a square into arcs of its circumcircle', () => {
  const { vertices } = smoothNode(createSquare(10), 1);

  const quarterBulge = expect.closeTo(Math.tan(Math.PI / 8), 9);
  expect(vertices.map(({ bulge }) => bulge)).toEqual([quarterBulge, quarterBulge, 0, 0]);
});

test('smoothNode keeps a line that meets an arc', () => {
  const contour = setBulges(OPEN_CORNER, { 1: 0.2 });

  expect(smoothNode(contour, 1).vertices[0].bulge).toBe(0);
});

test('smoothNode leaves the end of an open contour', () => {
  expect(smoothNode(OPEN_CORNER, 0)).toBe(OPEN_CORNER);
});

test('sharpenNode turns any smooth node into a corner', () => {
  fc.assert(
    fc.property(starContourArbitrary, nodeIndexArbitrary, (contour, index) => {
      expect(isNodeSmooth(sharpenNode(smoothNode(contour, index), index), index)).toBe(false);
    }),
  );
});

test('sharpenNode leaves a circle with an area', () => {
  expect(computeSignedArea(sharpenNode(createCircle({ x: 0, y: 0 }, 5), 0))).toBeGreaterThan(10);
});
