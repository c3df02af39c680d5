import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeContourBounds } from './bounds';
import { createCircle, createPolygon, getSegments, type Contour } from './contour';
import { findSegmentCrossings } from './findCrossings';
import { createIncrementalCrossings } from './incrementalCrossings';
import { computeNesting, createIncrementalNesting } from './nesting';
import type { Point } from './point';

const TOLERANCE = 0.01;
/** The irrational steps keep nodes from falling exactly on another contour. */
const pointArbitrary = fc
  .tuple(fc.nat(40), fc.nat(40))
  .map(([column, row]) => ({ x: column * Math.SQRT2, y: row * Math.LN10 }));

/** Each entry is a subset of the same contours, as after toggles, edits and undo. */
const editSequenceArbitrary = fc
  .uniqueArray(fc.tuple(pointArbitrary, fc.integer({ min: 1, max: 40 })), {
    selector: ([, radius]) => radius,
    maxLength: 10,
    size: 'max',
  })
  .map((circles) => circles.map(([center, radius]) => createCircle(center, radius)))
  .chain((contours) => fc.array(fc.shuffledSubarray(contours), { minLength: 2, maxLength: 5 }));

function formatPoints(points: readonly Point[]): string[] {
  return points.map(({ x, y }) => `${x.toFixed(5)} ${y.toFixed(5)}`).sort();
}

function findAllCrossings(contours: readonly Contour[]): Point[] {
  return findSegmentCrossings(contours.flatMap(getSegments), TOLERANCE).map(({ point }) => point);
}

test('incremental nesting equals the nesting from scratch after every edit', () => {
  fc.assert(
    fc.property(editSequenceArbitrary, (sequence) => {
      expect(sequence.map(createIncrementalNesting())).toEqual(sequence.map(computeNesting));
    }),
  );
});

test('incremental crossings equal the crossings from scratch after every edit', () => {
  fc.assert(
    fc.property(editSequenceArbitrary, (sequence) => {
      const findCrossings = createIncrementalCrossings(TOLERANCE, computeContourBounds);

      expect(sequence.map(findCrossings).map(formatPoints)).toEqual(
        sequence.map(findAllCrossings).map(formatPoints),
      );
    }),
  );
});

test('a contour that crosses itself is reported once when a neighbour is added', () => {
  const findCrossings = createIncrementalCrossings(TOLERANCE, computeContourBounds);
  const bowTie = createPolygon([
    { x: 0, y: 0 },
    { x: 10, y: 10 },
    { x: 10, y: 0 },
    { x: 0, y: 10 },
  ]);
  findCrossings([bowTie]);

  expect(findCrossings([bowTie, createCircle({ x: 2, y: 5 }, 1)])).toEqual([{ x: 5, y: 5 }]);
});
