import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRoundedRectangle, rotateContour } from '../../../../test/support/fitFixtures';
import {
  computeVertexDistance,
  fitMeasured,
  getDiameter,
  ORIGIN,
  RUNS,
  seeds,
} from '../../../../test/support/fitMeasured';
import { createRandomSource } from '../../../../test/support/measureContour';
import { computeSignedArea } from '../../../core/geometry/area';
import {
  createCircle,
  createPolygon,
  getSegments,
  type Contour,
} from '../../../core/geometry/contour';
import { computeDistance, createPolarPoint } from '../../../core/geometry/point';
import { computeArc } from '../../../core/geometry/segment';

const anglesRad = fc.integer({ min: 0, max: 359 }).map((degrees) => (degrees * Math.PI) / 180);
const sidesMm = fc.integer({ min: 20, max: 80 });

/** Returns a 40 × 20 mm rectangle whose lower side has a triangular bump. */
function createBumpedRectangle(widthMm: number, depthMm: number): Contour {
  const [first, ...others] = createRoundedRectangle(40, 20, 0).vertices;
  const bump = [
    { x: 20 - widthMm / 2, y: 0 },
    { x: 20, y: -depthMm },
    { x: 20 + widthMm / 2, y: 0 },
  ];
  return createPolygon([first, ...bump, ...others]);
}

test('a blurred rectangle becomes four lines that meet at its true corners', () => {
  fc.assert(
    fc.property(sidesMm, sidesMm, anglesRad, seeds, (widthMm, heightMm, angleRad, seed) => {
      const rectangle = rotateContour(createRoundedRectangle(widthMm, heightMm, 0), angleRad);

      const [fitted] = fitMeasured([rectangle], seed);

      expect(fitted.vertices.map(({ bulge }) => bulge)).toEqual([0, 0, 0, 0]);
      for (const corner of rectangle.vertices) {
        expect(computeVertexDistance(fitted, corner)).toBeLessThan(0.02);
      }
    }),
    RUNS,
  );
});

test('a round hole becomes a circle of its true diameter', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 60 }), seeds, (diameterMm, seed) => {
      const [fitted] = fitMeasured([createCircle(ORIGIN, diameterMm / 2)], seed);

      expect(getDiameter(fitted)).toBeCloseTo(diameterMm, 1);
    }),
    RUNS,
  );
});

test('fillets stay arcs of their true radius', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 8 }), anglesRad, seeds, (radiusMm, angleRad, seed) => {
      const plate = rotateContour(createRoundedRectangle(50, 30, radiusMm), angleRad);

      const [fitted] = fitMeasured([plate], seed);

      const radiiMm = getSegments(fitted).flatMap((segment) => computeArc(segment)?.radius ?? []);
      expect(radiiMm).toHaveLength(4);
      radiiMm.forEach((actualMm) => expect(Math.abs(actualMm - radiusMm)).toBeLessThan(0.15));
    }),
    RUNS,
  );
});

test('a small hexagon does not become a circle', () => {
  const corners = [0, 1, 2, 3, 4, 5].map((index) =>
    createPolarPoint(ORIGIN, 3, (index * Math.PI) / 3),
  );

  expect(fitMeasured([createPolygon(corners)])[0].vertices).toHaveLength(6);
});

test('a bore with a narrow keyway keeps the keyway', () => {
  const halfChordRad = Math.asin(1 / 8);
  const rimX = 8 * Math.cos(halfChordRad);
  const vertices = [
    { x: rimX, y: 1, bulge: Math.tan((Math.PI - halfChordRad) / 2) },
    { x: rimX, y: -1, bulge: 0 },
    { x: 9.5, y: -1, bulge: 0 },
    { x: 9.5, y: 1, bulge: 0 },
  ];

  const [fitted] = fitMeasured([{ vertices, closed: true }]);

  expect(fitted.vertices.filter(({ bulge }) => bulge === 0)).toHaveLength(3);
  expect(computeSignedArea(fitted)).toBeCloseTo(computeSignedArea({ vertices, closed: true }), 0);
});

test('a hole with a 0.5 mm flat keeps the flat', () => {
  const vertices = [
    { x: 2, y: 1.5, bulge: 3 },
    { x: 2, y: -1.5, bulge: 0 },
  ];

  const [fitted] = fitMeasured([{ vertices, closed: true }]);

  expect(fitted.vertices.filter(({ bulge }) => bulge === 0)).toHaveLength(1);
});

test('one rough side of a rectangle is still one line', () => {
  const getRandom = createRandomSource(1);
  const roughSide = Array.from({ length: 78 }, (_, index) => ({
    x: 0.5 * (index + 1),
    y: 0.3 * (getRandom() - 0.5),
  }));
  const [first, ...others] = createRoundedRectangle(40, 20, 0).vertices;

  expect(fitMeasured([createPolygon([first, ...roughSide, ...others])])[0].vertices).toHaveLength(
    4,
  );
});

test('an open polyline stays open and keeps its ends', () => {
  const bracket = { ...createRoundedRectangle(40, 20, 0), closed: false };

  const [fitted] = fitMeasured([bracket]);

  expect(fitted.closed).toBe(false);
  expect(fitted.vertices).toHaveLength(4);
  fitted.vertices.forEach((vertex, index) =>
    expect(computeDistance(vertex, bracket.vertices[index])).toBeLessThan(0.05),
  );
});

test('a speck on an edge is ignored', () => {
  expect(fitMeasured([createBumpedRectangle(1, 0.3)])[0].vertices).toHaveLength(4);
});

test('a 1 mm tooth on an edge is kept', () => {
  const [fitted] = fitMeasured([createBumpedRectangle(3, 1)]);

  expect(computeVertexDistance(fitted, { x: 20, y: -1 })).toBeLessThan(0.1);
});
