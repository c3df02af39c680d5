import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRoundedRectangle, rotateContour } from '../../../../test/support/fitFixtures';
import { measureContour } from '../../../../test/support/measureContour';
import { createCircle, getSegments, type Contour } from '../../../core/geometry/contour';
import { createPolarPoint } from '../../../core/geometry/point';
import { computeUprightRotation } from './computeUprightRotation';
import { fitContours } from './fitContours';

const ORIGIN = { x: 0, y: 0 };
const LENS: Contour = {
  vertices: [
    { x: -20, y: 0, bulge: 0.3 },
    { x: 20, y: 0, bulge: 0.3 },
  ],
  closed: true,
};

function fitPlate(angleRad: number, seed: number, smoothing: number): Contour {
  const plate = rotateContour(createRoundedRectangle(50, 30, 4), angleRad);
  const polyline = measureContour(plate, { pixelSize: 0.1, seed });
  return fitContours([polyline], { smoothing, pixelSize: 0.1 })[0];
}

test('the lines of a measured plate end up on the axes', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 628 }), fc.nat(1e6), (angleCentirad, seed) => {
      const plate = fitPlate(angleCentirad / 100, seed, 4);

      const upright = rotateContour(plate, computeUprightRotation([plate]));

      for (const { start, end } of getSegments(upright).filter(({ bulge }) => bulge === 0)) {
        expect(Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y))).toBeLessThan(1e-6);
      }
    }),
    { numRuns: 20 },
  );
});

test('the smallest of the four upright rotations is chosen', () => {
  const plate = rotateContour(createRoundedRectangle(50, 30, 0), Math.PI / 2 + 0.2);

  expect(computeUprightRotation([plate])).toBeCloseTo(-0.2, 9);
});

test('the smoothing does not change the rotation', () => {
  for (const smoothing of [0, 3, 6, 10]) {
    expect(computeUprightRotation([fitPlate(0.3, 1, smoothing)])).toBeCloseTo(-0.3, 3);
  }
});

test('a flange is aligned to its bolt pattern', () => {
  const bolts = [0, 1, 2, 3].map((index) =>
    createCircle(createPolarPoint(ORIGIN, 20, 0.1 + Math.PI / 4 + (index * Math.PI) / 2), 2),
  );

  expect(computeUprightRotation([createCircle(ORIGIN, 30), ...bolts])).toBeCloseTo(-0.1, 9);
});

test('a shape without lines or holes is aligned to its smallest bounding box', () => {
  expect(computeUprightRotation([rotateContour(LENS, 0.4)])).toBeCloseTo(-0.4, 1);
});

test('a washer is not rotated', () => {
  expect(
    computeUprightRotation([createCircle(ORIGIN, 15), createCircle({ x: 0.2, y: 0.1 }, 6)]),
  ).toBe(0);
});

test('an empty drawing is not rotated', () => {
  expect(computeUprightRotation([])).toBe(0);
});
