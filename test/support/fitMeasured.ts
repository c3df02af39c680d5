import fc from 'fast-check';

import { recognizeCircle } from '../../src/core/geometry/circle';
import type { Contour } from '../../src/core/geometry/contour';
import { computeDistance, createPolarPoint, type Point } from '../../src/core/geometry/point';
import { fitContours } from '../../src/engine/contours/fit/fitContours';
import { createPolyline, type Polyline } from '../../src/engine/contours/Polyline';
import { createRandomSource, measureContour } from './measureContour';

const PIXEL_SIZE_MM = 0.1;
export const ORIGIN = { x: 0, y: 0 };
export const RUNS = { numRuns: 25 };

export const seeds = fc.integer({ min: 1, max: 1e6 });

/** Fits `contours` as a photo of 10 px/mm would measure them: blurred, and with seeded noise. */
export function fitMeasured(contours: readonly Contour[], seed = 1, smoothing = 4): Contour[] {
  const polylines = contours.map((contour, index) =>
    measureContour(contour, { pixelSize: PIXEL_SIZE_MM, seed: seed + index }),
  );
  return fitContours(polylines, { smoothing, pixelSize: PIXEL_SIZE_MM });
}

export function computeVertexDistance({ vertices }: Contour, point: Point): number {
  return Math.min(...vertices.map((vertex) => computeDistance(vertex, point)));
}

export function getDiameter(contour: Contour): number {
  return 2 * (recognizeCircle(contour)?.radius ?? NaN);
}

/** Returns a star-shaped outline whose radius is a random walk, with spikes and small loops. */
export function createRaggedPolyline(seed: number, roughnessPx: number): Polyline {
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
