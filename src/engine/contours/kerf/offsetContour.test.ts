import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createSquare,
  createUniformArbitrary,
  HALF_DISC,
  starContourArbitrary,
} from '../../../../test/support/contourFixtures';
import { computeSignedArea } from '../../../core/geometry/area';
import { computeBounds } from '../../../core/geometry/bounds';
import { recognizeCircle } from '../../../core/geometry/circle';
import {
  createCircle,
  getSegments,
  reverseContour,
  type Contour,
} from '../../../core/geometry/contour';
import { flattenContour } from '../../../core/geometry/flatten';
import { computeArc, computeSegmentDistance } from '../../../core/geometry/segment';
import { parseSvgPathData } from '../../../core/geometry/svgPathData';
import { offsetAsPolygon } from './offsetAsPolygon';
import { offsetContour } from './offsetContour';

const distanceArbitrary = fc.oneof(
  createUniformArbitrary(0.005, 6.35),
  createUniformArbitrary(-3, -0.005),
);

function offsetPathData(text: string, distanceMm: number): Promise<Contour[]> {
  return offsetContour(parseSvgPathData(text)[0], distanceMm);
}

function sumSignedAreas(contours: readonly Contour[]): number {
  return contours.reduce((sum, contour) => sum + computeSignedArea(contour), 0);
}

test('a clockwise circle stays a circle', async () => {
  const [result] = await offsetContour(reverseContour(createCircle({ x: 1, y: 2 }, 3)), -0.1);

  expect(recognizeCircle(result)?.radius).toBeCloseTo(2.9, 9);
});

test('an arc stays one concentric arc', async () => {
  const [result] = await offsetContour(HALF_DISC, -1);

  const radii = getSegments(result).flatMap((segment) => computeArc(segment)?.radius ?? []);

  expect(radii).toEqual([expect.closeTo(9, 9)]);
});

test('the tool turns on an arc around an outer corner', async () => {
  expect(sumSignedAreas(await offsetContour(createSquare(10), 1))).toBeCloseTo(140 + Math.PI, 9);
});

test('a repeated vertex does not prevent an exact offset', async () => {
  const results = await offsetPathData('M0 0H10H10V10H0Z', 1);

  expect(sumSignedAreas(results)).toBeCloseTo(140 + Math.PI, 9);
});

test.each([
  ['a circle of the tool diameter', 'M1 0A1 1 0 0 1 -1 0A1 1 0 0 1 1 0Z', -1],
  ['a slot of the tool diameter', 'M0 0H10A1 1 0 0 1 10 2H0A1 1 0 0 1 0 0Z', -1],
  ['a narrow rectangle', 'M0 0H10V1H0Z', -0.6],
  ['a square far smaller than the tool', 'M0 0H1V1H0Z', -2],
])('%s collapses', async (_, text, distanceMm) => {
  expect(await offsetPathData(text, distanceMm)).toEqual([]);
});

test('a neck narrower than the tool divides a hole in two', async () => {
  expect(await offsetPathData('M0 0H5V2H8V0H13V5H8V3H5V5H0Z', -0.6)).toHaveLength(2);
});

test('both loops of a self-intersecting contour are enlarged', async () => {
  const results = await offsetPathData('M0 0L10 10V0L0 10Z', 0.1);

  expect(computeBounds(results).width).toBeCloseTo(10.2, 3);
});

test("the enclosed area equals that of Manifold's offset", async () => {
  await fc.assert(
    fc.asyncProperty(starContourArbitrary, distanceArbitrary, async (star, distanceMm) => {
      const area = sumSignedAreas(await offsetContour(star, distanceMm));
      const expectedArea = sumSignedAreas(await offsetAsPolygon(star, distanceMm));
      // Manifold's chords lie up to 0.004 mm off a perimeter of about 100 mm.
      expect(Math.abs(area - expectedArea)).toBeLessThan(0.4);
    }),
  );
});

test("every vertex of Manifold's offset lies within 0.01 mm of the result", async () => {
  const outwardDistanceArbitrary = createUniformArbitrary(0.005, 1);
  await fc.assert(
    fc.asyncProperty(starContourArbitrary, outwardDistanceArbitrary, async (star, distanceMm) => {
      const segments = (await offsetContour(reverseContour(star), distanceMm)).flatMap(getSegments);
      const distancesMm = (await offsetAsPolygon(star, distanceMm))
        .flatMap((contour) => flattenContour(contour, { tolerance: 1 }))
        .map((point) =>
          Math.min(...segments.map((segment) => computeSegmentDistance(segment, point))),
        );
      expect(Math.max(...distancesMm)).toBeLessThan(0.01);
    }),
  );
});
