import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createRoundedRectangle, rotateContour } from '../../../../test/support/fitFixtures';
import { createRandomSource, measureContour } from '../../../../test/support/measureContour';
import { computeSignedArea } from '../../../core/geometry/area';
import { recognizeCircle } from '../../../core/geometry/circle';
import {
  createCircle,
  createPolygon,
  getSegments,
  type Contour,
} from '../../../core/geometry/contour';
import { findCrossings } from '../../../core/geometry/findCrossings';
import { computeDistance, createPolarPoint, type Point } from '../../../core/geometry/point';
import {
  computeArc,
  computeSegmentDistance,
  computeTangentAngle,
} from '../../../core/geometry/segment';
import { createPolyline, getPoints, type Polyline } from '../Polyline';
import { wrapAngle } from './curve';
import { fitContours } from './fitContours';

const PIXEL_SIZE_MM = 0.1;
const ORIGIN = { x: 0, y: 0 };
const RUNS = { numRuns: 25 };

const seeds = fc.integer({ min: 1, max: 1e6 });
const anglesRad = fc.integer({ min: 0, max: 359 }).map((degrees) => (degrees * Math.PI) / 180);
const sidesMm = fc.integer({ min: 20, max: 80 });

function fitMeasured(contours: readonly Contour[], seed = 1, smoothing = 4): Contour[] {
  const polylines = contours.map((contour, index) =>
    measureContour(contour, { pixelSize: PIXEL_SIZE_MM, seed: seed + index }),
  );
  return fitContours(polylines, { smoothing, pixelSize: PIXEL_SIZE_MM });
}

/** Returns the absolute change of direction at the end of each segment, in degrees. */
function computeTurnsDeg(contour: Contour): number[] {
  return getSegments(contour).map((segment, index, segments) => {
    const next = segments[(index + 1) % segments.length];
    const turnRad = wrapAngle(computeTangentAngle(next, 0) - computeTangentAngle(segment, 1));
    return (Math.abs(turnRad) * 180) / Math.PI;
  });
}

function computeVertexDistance({ vertices }: Contour, point: Point): number {
  return Math.min(...vertices.map((vertex) => computeDistance(vertex, point)));
}

function getDiameter(contour: Contour): number {
  return 2 * (recognizeCircle(contour)?.radius ?? NaN);
}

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

/** Returns a star-shaped outline whose radius is a random walk, with spikes and small loops. */
function createRaggedPolyline(seed: number, roughnessPx: number): Polyline {
  const getRandom = createRandomSource(seed);
  const pointCount = 20 + Math.floor(600 * getRandom());
  let deviationPx = 0;
  const points = Array.from({ length: pointCount }, (_, index) => {
    deviationPx = 0.9 * deviationPx + roughnessPx * (getRandom() - 0.5);
    const angleRad = (2 * Math.PI * (index + roughnessPx * (getRandom() - 0.5))) / pointCount;
    return createPolarPoint(ORIGIN, pointCount / 3 + deviationPx, angleRad);
  });
  return createPolyline(points, true);
}

describe('primitives', () => {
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
});

describe('smoothing', () => {
  const smoothingValues = [0, 2, 4, 7, 10];

  test.each(smoothingValues)('%d keeps the corners of a square', (smoothing) => {
    const square = createRoundedRectangle(10, 10, 0);

    const [fitted] = fitMeasured([square], 1, smoothing);

    for (const corner of square.vertices) {
      expect(computeVertexDistance(fitted, corner)).toBeLessThan(0.05);
    }
  });

  test.each(smoothingValues)('%d keeps the area of a rounded plate', (smoothing) => {
    const plate = createRoundedRectangle(30, 20, 4);

    const [fitted] = fitMeasured([plate], 1, smoothing);

    expect(computeSignedArea(fitted) / computeSignedArea(plate)).toBeCloseTo(1, 3);
  });

  test('a higher value gives a ragged outline fewer segments', () => {
    const polyline = createRaggedPolyline(3, 2);

    const [low, high] = [1, 10].map(
      (smoothing) => fitContours([polyline], { smoothing, pixelSize: 1 })[0],
    );

    expect(high.vertices.length).toBeLessThan(low.vertices.length / 2);
  });
});

describe('regular geometry', () => {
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
});

describe('bad input', () => {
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
});
