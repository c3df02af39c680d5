import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  createSquare,
  createUniformArbitrary,
  HALF_DISC,
  OPEN_CORNER,
  starContourArbitrary,
} from '../../../../test/support/contourFixtures';
import { computeSignedArea } from '../area';
import { computeBounds } from '../bounds';
import { recognizeCircle } from '../circle';
import { createCircle, createPolygon, getSegment, reverseContour } from '../contour';
import { computeSegmentDistance } from '../segment';
import { bendSegment, computeSagitta, deleteNode, insertNode, moveNode, setSagitta } from './nodes';
import { computeTurnAngle } from './tangency';

const CIRCLE = createCircle({ x: 0, y: 0 }, 5);
const pointArbitrary = fc.record({
  x: createUniformArbitrary(-3, 3),
  y: createUniformArbitrary(-3, 3),
});

describe('moveNode', () => {
  test('moves only the given node', () => {
    fc.assert(
      fc.property(starContourArbitrary, pointArbitrary, (contour, point) => {
        const positions = moveNode(contour, 1, point).vertices.map(({ x, y }) => ({ x, y }));

        expect(positions).toEqual(
          contour.vertices.map(({ x, y }, index) => (index === 1 ? point : { x, y })),
        );
      }),
    );
  });

  test('keeps lines straight', () => {
    const moved = moveNode(insertNode(createSquare(10), 0), 1, { x: 5, y: -3 });

    expect(moved.vertices.map(({ bulge }) => bulge)).toEqual([0, 0, 0, 0, 0]);
  });

  test('keeps a smooth node smooth', () => {
    const moved = moveNode(insertNode(CIRCLE, 0), 1, { x: 1, y: 8 });

    expect(computeTurnAngle(moved, 1)).toBeCloseTo(0, 9);
  });

  test('refuses the position of a neighbouring node', () => {
    const square = createSquare(10);

    expect(moveNode(square, 0, square.vertices[1])).toBe(square);
  });
});

describe('insertNode', () => {
  test('keeps the enclosed area', () => {
    fc.assert(
      fc.property(starContourArbitrary, fc.nat(3), (contour, index) => {
        expect(computeSignedArea(insertNode(contour, index))).toBeCloseTo(
          computeSignedArea(contour),
          7,
        );
      }),
    );
  });

  test('keeps a circle exact', () => {
    expect(recognizeCircle(insertNode(CIRCLE, 1))?.radius).toBeCloseTo(5, 9);
  });
});

describe('deleteNode', () => {
  test('reverses insertNode', () => {
    fc.assert(
      fc.property(starContourArbitrary, fc.nat(3), (contour, index) => {
        const restored = deleteNode(insertNode(contour, index), index + 1);

        expect(restored?.vertices).toEqual(
          contour.vertices.map((vertex) => ({ ...vertex, bulge: expect.closeTo(vertex.bulge, 9) })),
        );
      }),
    );
  });

  test('joins the neighbours of a corner with a line', () => {
    const triangle = deleteNode(createSquare(10), 0);

    expect(triangle && computeSignedArea(triangle)).toBeCloseTo(50);
  });

  test('shortens an open contour at its end', () => {
    expect(deleteNode(OPEN_CORNER, 2)?.vertices).toEqual(OPEN_CORNER.vertices.slice(0, 2));
  });

  test.each([
    ['a triangle', createPolygon(OPEN_CORNER.vertices)],
    ['a circle', CIRCLE],
    ['a single line', { closed: false, vertices: OPEN_CORNER.vertices.slice(0, 2) }],
  ])('returns null for %s', (_name, contour) => {
    expect(deleteNode(contour, 0)).toBeNull();
  });
});

describe('bendSegment', () => {
  test('makes the arc pass through the point', () => {
    const handleArbitrary = fc.record({
      x: createUniformArbitrary(0, 10),
      y: fc.oneof(createUniformArbitrary(-9, -1), createUniformArbitrary(1, 9)),
    });
    fc.assert(
      fc.property(handleArbitrary, (point) => {
        const segment = getSegment(bendSegment(OPEN_CORNER, 0, point, 0), 0);

        expect(computeSegmentDistance(segment, point)).toBeCloseTo(0, 8);
      }),
    );
  });

  test('snaps to a line near the chord', () => {
    const bent = bendSegment(OPEN_CORNER, 0, { x: 5, y: 3 }, 0.5);

    expect(bendSegment(bent, 0, { x: 5, y: 0.4 }, 0.5).vertices[0].bulge).toBe(0);
  });

  test('refuses to flatten the only arc of a closed contour', () => {
    const arcIndex = HALF_DISC.vertices.findIndex(({ bulge }) => bulge !== 0);

    expect(bendSegment(HALF_DISC, arcIndex, HALF_DISC.vertices[0], 0.5)).toBe(HALF_DISC);
  });
});

describe('setSagitta', () => {
  test.each([createSquare(10), reverseContour(createSquare(10))])(
    'bows a positive sagitta outwards (winding %#)',
    (square) => {
      expect(computeBounds([setSagitta(square, 0, 2)]).height).toBeCloseTo(12, 9);
    },
  );

  test('is the inverse of computeSagitta', () => {
    expect(computeSagitta(setSagitta(createSquare(10), 1, -1.5), 1)).toBeCloseTo(-1.5, 9);
  });

  test('refuses to remove the last arc of a closed contour of two nodes', () => {
    expect(setSagitta(HALF_DISC, 1, 0)).toBe(HALF_DISC);
  });
});
