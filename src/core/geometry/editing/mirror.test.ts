import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BROKEN_BRACKET, INTACT_BRACKET } from '../../../../test/support/bracketShape';
import {
  createSquare,
  createUniformArbitrary,
  starContourArbitrary,
} from '../../../../test/support/contourFixtures';
import { computeSignedArea } from '../area';
import type { Line } from '../carrier';
import { recognizeCircle } from '../circle';
import { createCircle, type Contour } from '../contour';
import { findCrossings } from '../findCrossings';
import { createReflection, transformPoint } from '../matrix3';
import { containsPoint } from '../nesting';
import { parseSvgPathData } from '../svgPathData';
import { mirrorContour } from './mirror';

/** Keeps negative x. */
const Y_AXIS: Line = { origin: { x: 0, y: 0 }, angleRad: Math.PI / 2 };
const axisArbitrary = fc
  .tuple(createUniformArbitrary(-8, 8), createUniformArbitrary(0, 6.28))
  .map(([x, angleRad]): Line => ({ origin: { x, y: 0.37 }, angleRad }));

function isInside(contours: readonly Contour[], point: { x: number; y: number }): boolean {
  return contours.filter((contour) => containsPoint(contour, point)).length % 2 === 1;
}

test('the broken bracket becomes the intact one', () => {
  const [outline] = mirrorContour(BROKEN_BRACKET[0], Y_AXIS);

  expect(computeSignedArea(outline)).toBeCloseTo(computeSignedArea(INTACT_BRACKET[0]), 6);
});

test('a line and an arc that cross the axis get no node there', () => {
  const [outline] = mirrorContour(BROKEN_BRACKET[0], Y_AXIS);

  expect(outline.vertices).toHaveLength(INTACT_BRACKET[0].vertices.length);
});

test('the result covers the points of the kept side and their images', () => {
  const offsetArbitrary = createUniformArbitrary(0.51, 14.3);
  fc.assert(
    fc.property(starContourArbitrary, axisArbitrary, offsetArbitrary, (contour, axis, offset) => {
      const { origin, angleRad } = axis;
      const point = {
        x: origin.x - offset * Math.sin(angleRad),
        y: origin.y + offset * Math.cos(angleRad),
      };
      const image = transformPoint(createReflection(origin, angleRad), point);

      const result = mirrorContour(contour, axis);

      const expected = containsPoint(contour, point);
      expect([isInside(result, point), isInside(result, image)]).toEqual([expected, expected]);
    }),
  );
});

test('the result never crosses itself', () => {
  fc.assert(
    fc.property(starContourArbitrary, axisArbitrary, (contour, axis) => {
      const crossings = mirrorContour(contour, axis).flatMap((loop) => findCrossings(loop, 0.001));

      expect(crossings).toEqual([]);
    }),
  );
});

test('a hole beside the axis is centred on it', () => {
  const [hole] = mirrorContour(createCircle({ x: 0.1, y: 3 }, 4), Y_AXIS);

  expect(recognizeCircle(hole)?.center.x).toBeCloseTo(0, 9);
});

test.each([
  ['kept', -10, 2],
  ['replaced', 10, 0],
])('a hole on the %s side at x = %i gives %i holes', (_, x, expectedCount) => {
  expect(mirrorContour(createCircle({ x, y: 0 }, 2), Y_AXIS)).toHaveLength(expectedCount);
});

test('an axis along an edge doubles the part', () => {
  const [doubled] = mirrorContour(createSquare(10), { ...Y_AXIS, origin: { x: 5, y: 0 } });

  expect(computeSignedArea(doubled)).toBeCloseTo(200, 9);
});

test('a notch that the axis crosses closes into a hole', () => {
  const [channel] = parseSvgPathData('M-5 -5 L5 -5 L5 -2 L-2 -2 L-2 2 L5 2 L5 5 L-5 5 Z');

  const areas = mirrorContour(channel, Y_AXIS).map((loop) => Math.abs(computeSignedArea(loop)));

  expect(areas).toEqual([expect.closeTo(16, 9), expect.closeTo(100, 9)]);
});
