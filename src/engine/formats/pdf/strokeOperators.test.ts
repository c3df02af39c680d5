import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  computeDistance,
  createPolarPoint,
  interpolatePoints,
  type Point,
} from '../../../core/geometry/point';
import { approximateArc } from './strokeOperators';

const CENTER = { x: 3, y: -2 };
const ARC = fc.record({
  center: fc.constant(CENTER),
  radius: fc.double({ min: 0.01, max: 2000, noNaN: true }),
  startAngleRad: fc.double({ min: -Math.PI, max: Math.PI, noNaN: true }),
  sweepRad: fc.integer({ min: -628, max: 628 }).map((hundredths) => hundredths / 100),
});

/** De Casteljau's algorithm. */
function evaluateBezier(points: readonly Point[], fraction: number): Point {
  return points.length === 1
    ? points[0]
    : evaluateBezier(
        points.slice(1).map((point, index) => interpolatePoints(points[index], point, fraction)),
        fraction,
      );
}

test('the curves stay within 0.001 mm of the arc', () => {
  fc.assert(
    fc.property(ARC, fc.nat(100), (arc, percentage) => {
      const start = createPolarPoint(CENTER, arc.radius, arc.startAngleRad);

      const point = evaluateBezier([start, ...approximateArc(arc)[0]], percentage / 100);

      expect(Math.abs(computeDistance(point, CENTER) - arc.radius)).toBeLessThan(0.00101);
    }),
  );
});

test('the last curve ends where the arc does', () => {
  fc.assert(
    fc.property(ARC, (arc) => {
      const expected = createPolarPoint(CENTER, arc.radius, arc.startAngleRad + arc.sweepRad);

      expect(computeDistance(approximateArc(arc).at(-1)[2], expected)).toBeLessThan(1e-9);
    }),
  );
});
