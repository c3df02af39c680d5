import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createSquare,
  HALF_DISC,
  OPEN_CORNER,
  starContourArbitrary,
} from '../../../test/support/contourFixtures';
import { createCircle, reverseContour, type Contour } from './contour';
import { createScaling } from './matrix3';
import { computeNesting, containsPoint } from './nesting';
import { parseSvgPathData } from './svgPathData';
import { transformContour } from './transformContour';

const ORIGIN = { x: 0, y: 0 };

function computeDepths(contours: readonly Contour[]): number[] {
  return computeNesting(contours).map(({ depth }) => depth);
}

test.each([createCircle(ORIGIN, 5), reverseContour(createCircle(ORIGIN, 5))])(
  'a circle contains its centre, which lies on both chords (winding %#)',
  (circle) => {
    expect(containsPoint(circle, ORIGIN)).toBe(true);
  },
);

test.each([
  [{ x: 0, y: 9.99 }, true],
  [{ x: 0, y: 10.01 }, false],
  [{ x: 0, y: -1 }, false],
  [{ x: -11, y: 0 }, false],
])('containment of %o in a half disc is %s', (point, isExpectedInside) => {
  expect(containsPoint(HALF_DISC, point)).toBe(isExpectedInside);
});

test('a point in a concave arc is outside', () => {
  const [notchedSquare] = parseSvgPathData('M0 0H10V10A5 5 0 0 0 0 10Z');

  expect(containsPoint(notchedSquare, { x: 5, y: 8 })).toBe(false);
});

test('each contour gets its nearest parent, in any order and winding', () => {
  const contours = [createSquare(10), reverseContour(createSquare(50)), createSquare(30)];

  expect(computeNesting(contours)).toEqual([
    { parentIndex: 2, depth: 2 },
    { parentIndex: null, depth: 0 },
    { parentIndex: 1, depth: 1 },
  ]);
});

test('a part within the bounds of an L shape is not its hole', () => {
  expect(computeDepths(parseSvgPathData('M0 0H50V10H10V50H0Z M20 20H30V30H20Z'))).toEqual([0, 0]);
});

test('a hole that touches its outline at one vertex is still a hole', () => {
  expect(computeDepths(parseSvgPathData('M0 0H50V50H0Z M50 25L30 30V20Z'))).toEqual([0, 1]);
});

test('an open contour has a parent but is never one', () => {
  const contours = [createSquare(50), OPEN_CORNER, createCircle({ x: 8, y: 1 }, 0.5)];

  expect(computeDepths(contours)).toEqual([0, 1, 1]);
});

test('a reduced copy of a star is its hole', () => {
  fc.assert(
    fc.property(starContourArbitrary, (star) => {
      expect(computeDepths([transformContour(star, createScaling(0.9)), star])).toEqual([1, 0]);
    }),
  );
});

test('5,000 holes in one plate all have it as their parent', () => {
  const holes = Array.from({ length: 5000 }, (_, index) =>
    createCircle({ x: (index % 100) - 50, y: Math.floor(index / 100) - 25 }, 0.4),
  );

  const [, ...holeNestings] = computeNesting([createSquare(110), ...holes]);

  expect(new Set(holeNestings.map(({ parentIndex }) => parentIndex))).toEqual(new Set([0]));
});
