import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createSquare,
  OPEN_CORNER,
  starContourArbitrary,
} from '../../../../test/support/contourFixtures';
import { computeSignedArea } from '../area';
import { createCircle, getSegment } from '../contour';
import { computeArc } from '../segment';
import { roundCorner } from './roundCorner';
import { computeTurnAngle } from './tangency';

test.each([0, 1, 3])('a radius of 2 at node %i of a square removes 4 − π of area', (nodeIndex) => {
  const rounded = roundCorner(createSquare(10), nodeIndex, 2);

  expect(rounded && computeSignedArea(rounded)).toBeCloseTo(100 - (4 - Math.PI), 9);
});

test('between any lines and arcs, the fillet has the radius and is tangent at both ends', () => {
  fc.assert(
    fc.property(starContourArbitrary, (contour) => {
      const rounded = roundCorner(contour, 1, 0.3);
      fc.pre(rounded !== null);

      expect(computeArc(getSegment(rounded, 1))?.radius).toBeCloseTo(0.3, 6);
      expect(computeTurnAngle(rounded, 1)).toBeCloseTo(0, 6);
      expect(computeTurnAngle(rounded, 2)).toBeCloseTo(0, 6);
    }),
  );
});

test('a fillet may consume a whole edge', () => {
  expect(roundCorner(OPEN_CORNER, 1, 5)?.vertices).toHaveLength(3);
});

test('a radius that does not fit is refused', () => {
  expect(roundCorner(OPEN_CORNER, 1, 5.1)).toBeNull();
});

test('a smooth node is refused', () => {
  expect(roundCorner(createCircle({ x: 0, y: 0 }, 5), 0, 1)).toBeNull();
});
