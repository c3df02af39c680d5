import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createSquare, createUniformArbitrary } from '../../../../test/support/contourFixtures';
import {
  createPolygon,
  getSegments,
  reverseContour,
  type Contour,
} from '../../../core/geometry/contour';
import { roundCorner } from '../../../core/geometry/editing/roundCorner';
import { createHoleContour } from '../../../core/geometry/hole';
import { createPolarPoint } from '../../../core/geometry/point';
import { computeArc, computeSegmentDistance } from '../../../core/geometry/segment';
import { parseSvgPathData } from '../../../core/geometry/svgPathData';
import { addDogbones } from './dogbones';
import { offsetContour } from './offsetContour';

const SQUARE_HOLE = createSquare(20);

function listReliefs(contour: Contour) {
  return getSegments(contour).filter(({ bulge }) => bulge !== 0);
}

test('a 20 mm square hole gets four reliefs 0.05 mm larger in radius than a 6.35 mm bit', () => {
  const radii = listReliefs(addDogbones(SQUARE_HOLE, 6.35)).map((arc) => computeArc(arc)?.radius);

  expect(radii).toEqual(Array(4).fill(expect.closeTo(3.225, 9)));
});

test('each relief passes through its corner', () => {
  const distances = listReliefs(addDogbones(SQUARE_HOLE, 6.35)).map((relief, index) =>
    computeSegmentDistance(relief, SQUARE_HOLE.vertices[index]),
  );

  expect(distances).toEqual(Array(4).fill(expect.closeTo(0, 9)));
});

test('one path of the bit comes within 0.05 mm of a corner of any angle', async () => {
  await fc.assert(
    fc.asyncProperty(createUniformArbitrary(0.6, 2.3), async (angleRad) => {
      const corner = { x: 0, y: 0 };
      const rays = [0, angleRad].map((rayRad) => createPolarPoint(corner, 100, rayRad));

      const paths = await offsetContour(addDogbones(createPolygon([corner, ...rays]), 3), -1.5);

      const distances = getSegments(paths[0]).map((path) => computeSegmentDistance(path, corner));
      expect(paths).toHaveLength(1);
      expect(Math.min(...distances)).toBeLessThan(1.55);
    }),
    { numRuns: 25 },
  );
});

test('an outline gets a relief only at its inside corner', () => {
  const [lShape] = parseSvgPathData('M0 0 L40 0 L40 15 L15 15 L15 40 L0 40 Z');

  expect(listReliefs(addDogbones(reverseContour(lShape), 6.35))).toHaveLength(1);
});

test('a corner that the trace rounded gets the relief of the sharp one', () => {
  const rounded = roundCorner(SQUARE_HOLE, 1, 0.5) ?? SQUARE_HOLE;

  const radii = listReliefs(addDogbones(rounded, 6.35)).map((arc) => computeArc(arc)?.radius);

  expect(radii).toEqual(Array(4).fill(expect.closeTo(3.225, 9)));
});

test('a slot stays as it is', () => {
  const slot = createHoleContour({ center: { x: 0, y: 0 }, diameter: 5, length: 20, angleRad: 0 });

  expect(addDogbones(slot, 6.35)).toBe(slot);
});
