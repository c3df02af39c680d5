import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BROKEN_BRACKET } from '../../../../test/support/bracketShape';
import { createUniformArbitrary } from '../../../../test/support/contourFixtures';
import { computeLineOffset } from '../../../core/geometry/carrier';
import { createRotation, transformPoint } from '../../../core/geometry/matrix3';
import { parseSvgPathData } from '../../../core/geometry/svgPathData';
import { transformContour } from '../../../core/geometry/transformContour';
import { findSymmetryAxes } from './findSymmetryAxes';

test('at any rotation, the first axis of a broken bracket has the intact end 48 mm to its left', () => {
  fc.assert(
    fc.property(createUniformArbitrary(0, 2 * Math.PI), (angleRad) => {
      const rotation = createRotation(angleRad);
      const contours = BROKEN_BRACKET.map((contour) => transformContour(contour, rotation));

      const [axis] = findSymmetryAxes(contours);

      const offsets = [-24, 24].map((y) =>
        computeLineOffset(axis, transformPoint(rotation, { x: -48, y })),
      );
      expect(offsets).toEqual([expect.closeTo(48, 1), expect.closeTo(48, 1)]);
    }),
    { numRuns: 8 },
  );
});

test('a rectangle without a corner has both of its axes first', () => {
  const axes = findSymmetryAxes(parseSvgPathData('M0 0 L80 0 L80 28 L73 33 L66 40 L0 40 Z'));

  expect(axes.slice(0, 2).map((axis) => computeLineOffset(axis, { x: 0, y: 0 }))).toEqual(
    expect.arrayContaining([expect.closeTo(40, 1), expect.closeTo(20, 1)]),
  );
});

test('an empty drawing has no axis', () => {
  expect(findSymmetryAxes([])).toEqual([]);
});
