import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRaggedPolyline, ORIGIN, RUNS, seeds } from '../../../../test/support/fitMeasured';
import { computeSignedArea } from '../../../core/geometry/area';
import { createPolygon, getSegments } from '../../../core/geometry/contour';
import { findCrossings } from '../../../core/geometry/findCrossings';
import { computeSegmentDistance } from '../../../core/geometry/segment';
import { createPolyline, getPoints } from '../Polyline';
import { fitContours } from './fitContours';

const raggedCases = fc.record({
  seed: seeds,
  roughnessPx: fc.integer({ min: 1, max: 8 }),
  smoothing: fc.integer({ min: 0, max: 10 }),
});

test('a ragged outline never crosses itself', () => {
  fc.assert(
    fc.property(raggedCases, ({ seed, roughnessPx, smoothing }) => {
      const [fitted] = fitContours([createRaggedPolyline(seed, roughnessPx)], {
        smoothing,
        pixelSize: 1,
      });

      expect(findCrossings(fitted, 0.05)).toEqual([]);
    }),
  );
});

test('an outline whose sides cross at a thin neck keeps both of its halves', () => {
  const bowTie = [ORIGIN, { x: 200, y: 40 }, { x: 200, y: 0 }, { x: 0, y: 40 }];

  const [fitted] = fitContours([createPolyline(bowTie, true)], { smoothing: 4, pixelSize: 1 });

  expect(Math.abs(computeSignedArea(fitted)) / (2 * 2000)).toBeCloseTo(1, 1);
});

test('the fit of a ragged outline stays near its points', () => {
  fc.assert(
    fc.property(raggedCases, ({ seed, roughnessPx }) => {
      const polyline = createRaggedPolyline(seed, roughnessPx);

      const segments = getSegments(fitContours([polyline], { smoothing: 4, pixelSize: 1 })[0]);

      const distancesPx = getPoints(polyline).map((point) =>
        Math.min(...segments.map((segment) => computeSegmentDistance(segment, point))),
      );
      expect(Math.max(...distancesPx)).toBeLessThan(15);
    }),
    RUNS,
  );
});

test.each([{ points: [] }, { points: [ORIGIN] }, { points: [ORIGIN, ORIGIN, ORIGIN] }])(
  'a polyline of $points.length coincident points is returned as it is',
  ({ points }) => {
    const fitted = fitContours([createPolyline(points, true)], { smoothing: 4, pixelSize: 1 });

    expect(fitted).toEqual([createPolygon(points)]);
  },
);

test('a pixelSize of 0 is rejected', () => {
  expect(() => fitContours([], { smoothing: 4, pixelSize: 0 })).toThrow(RangeError);
});
