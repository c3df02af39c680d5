import { expect, test } from 'vitest';

import {
  computeArc,
  computeBulgeThrough,
  computeSegmentDistance,
  computeSegmentLength,
  computeSegmentPoint,
  computeTangentAngle,
} from './segment';

const QUARTER_ARC = { start: { x: 10, y: 0 }, end: { x: 0, y: 10 }, bulge: Math.tan(Math.PI / 8) };
const LINE = { start: { x: 0, y: 0 }, end: { x: 10, y: 0 }, bulge: 0 };

test('a positive bulge turns counter-clockwise around its centre', () => {
  expect(computeArc(QUARTER_ARC)).toMatchObject({
    center: { x: expect.closeTo(0), y: expect.closeTo(0) },
    sweepRad: expect.closeTo(Math.PI / 2),
  });
});

test('a segment of zero length has no arc', () => {
  expect(computeArc({ ...QUARTER_ARC, end: QUARTER_ARC.start })).toBeNull();
});

test('the length of an arc is its radius times its sweep', () => {
  expect(computeSegmentLength(QUARTER_ARC)).toBeCloseTo(5 * Math.PI);
});

test('the tangent of an arc is perpendicular to its radius', () => {
  expect(computeTangentAngle(QUARTER_ARC, 0)).toBeCloseTo(Math.PI / 2);
});

test('any inner point of an arc determines its bulge', () => {
  const { start, end, bulge } = QUARTER_ARC;

  expect(computeBulgeThrough(start, computeSegmentPoint(QUARTER_ARC, 0.2), end)).toBeCloseTo(
    bulge,
    9,
  );
});

test.each([
  ['beside an arc', QUARTER_ARC, { x: 3, y: 4 }, 5],
  ['beyond the end of an arc', QUARTER_ARC, { x: 10, y: -2 }, 2],
  ['beside a line', LINE, { x: 5, y: 3 }, 3],
  ['beyond the end of a line', LINE, { x: 13, y: 4 }, 5],
])('the distance of a point %s', (_, segment, point, expectedDistance) => {
  expect(computeSegmentDistance(segment, point)).toBeCloseTo(expectedDistance);
});
