import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRoundedRectangle } from '../../../../test/support/fitFixtures';
import {
  fitMeasured,
  getDiameter,
  ORIGIN,
  RUNS,
  seeds,
} from '../../../../test/support/fitMeasured';
import { recognizeCircle } from '../../../core/geometry/circle';
import {
  createCircle,
  createPolygon,
  getSegments,
  type Contour,
} from '../../../core/geometry/contour';
import { computeDistance, createPolarPoint } from '../../../core/geometry/point';
import { computeTangentAngle } from '../../../core/geometry/segment';
import { wrapAngle } from './curve';

/** Returns the absolute change of direction at the end of each segment, in degrees. */
function computeTurnsDeg(contour: Contour): number[] {
  return getSegments(contour).map((segment, index, segments) => {
    const next = segments[(index + 1) % segments.length];
    const turnRad = wrapAngle(computeTangentAngle(next, 0) - computeTangentAngle(segment, 1));
    return (Math.abs(turnRad) * 180) / Math.PI;
  });
}

function createParallelogram(cornerDeg: number): Contour {
  const side = createPolarPoint(ORIGIN, 20, (cornerDeg * Math.PI) / 180);
  return createPolygon([ORIGIN, { x: 40, y: 0 }, { x: 40 + side.x, y: side.y }, side]);
}

test('a corner of 89.9° becomes a right angle', () => {
  const [fitted] = fitMeasured([createParallelogram(89.9)]);

  computeTurnsDeg(fitted).forEach((turnDeg) => expect(turnDeg).toBeCloseTo(90, 6));
});

test('a corner of 88° stays', () => {
  const [fitted] = fitMeasured([createParallelogram(88)]);

  expect(Math.min(...computeTurnsDeg(fitted))).toBeCloseTo(88, 1);
});

test('fillets are exactly tangent to their lines', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 8 }), seeds, (radiusMm, seed) => {
      const [fitted] = fitMeasured([createRoundedRectangle(50, 30, radiusMm)], seed);

      expect(Math.max(...computeTurnsDeg(fitted))).toBeLessThan(1e-3);
    }),
    RUNS,
  );
});

test('holes of 5.00 and 5.04 mm become equal', () => {
  const [first, second] = fitMeasured([
    createCircle(ORIGIN, 2.5),
    createCircle({ x: 20, y: 0 }, 2.52),
  ]);

  expect(getDiameter(first)).toBeCloseTo(getDiameter(second), 6);
});

test('holes of 5.0 and 5.5 mm stay different', () => {
  const [first, second] = fitMeasured([
    createCircle(ORIGIN, 2.5),
    createCircle({ x: 20, y: 0 }, 2.75),
  ]);

  expect(getDiameter(second) - getDiameter(first)).toBeCloseTo(0.5, 1);
});

test.each([
  { offsetMm: 0.05, expectedMm: 0, digitCount: 6 },
  { offsetMm: 0.5, expectedMm: 0.5, digitCount: 1 },
])(
  'a bore that is $offsetMm mm off centre ends $expectedMm mm off centre',
  ({ offsetMm, expectedMm, digitCount }) => {
    const washer = [createCircle(ORIGIN, 15), createCircle({ x: offsetMm, y: 0 }, 6)];

    const [rim, bore] = fitMeasured(washer).flatMap((contour) => recognizeCircle(contour) ?? []);

    expect(computeDistance(rim.center, bore.center)).toBeCloseTo(expectedMm, digitCount);
  },
);
