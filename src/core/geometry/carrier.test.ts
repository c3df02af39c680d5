import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createUniformArbitrary } from '../../../test/support/contourFixtures';
import { computeCarrierFraction, intersectCarriers, sliceSegment } from './carrier';
import { computeSegmentDistance, computeSegmentPoint } from './segment';

const segmentArbitrary = fc
  .oneof(fc.constant(0), createUniformArbitrary(-2, 2))
  .map((bulge) => ({ start: { x: 1, y: 2 }, end: { x: 9, y: -3 }, bulge }));
const fractionArbitrary = createUniformArbitrary(0, 1);

test('two circles meet at the points that lie on both', () => {
  const points = intersectCarriers(
    { center: { x: 0, y: 0 }, radius: 3 },
    { center: { x: 5, y: 0 }, radius: 4 },
  );

  expect(points).toEqual(
    [-2.4, 2.4].map((y) => ({ x: expect.closeTo(1.8, 9), y: expect.closeTo(y, 9) })),
  );
});

test('parallel lines do not meet', () => {
  const [first, second] = [0, 1].map((y) => ({ origin: { x: 0, y }, angleRad: 0.3 }));

  expect(intersectCarriers(first, second)).toEqual([]);
});

test('the fraction of a point of a segment is the one that gave it', () => {
  fc.assert(
    fc.property(segmentArbitrary, fractionArbitrary, (segment, fraction) => {
      const point = computeSegmentPoint(segment, fraction);

      expect(computeCarrierFraction(segment, point)).toBeCloseTo(fraction, 7);
    }),
  );
});

test('a slice lies on its segment', () => {
  fc.assert(
    fc.property(segmentArbitrary, fractionArbitrary, (segment, fraction) => {
      const point = computeSegmentPoint(sliceSegment(segment, 0.2, 0.9), fraction);

      expect(computeSegmentDistance(segment, point)).toBeCloseTo(0, 7);
    }),
  );
});
