import { expect, test } from 'vitest';

import { createSquare, OPEN_CORNER } from '../../../../test/support/contourFixtures';
import { computeBounds } from '../../../core/geometry/bounds';
import { reverseContour } from '../../../core/geometry/contour';
import { parseSvgPathData } from '../../../core/geometry/svgPathData';
import { createVectorPaths } from '../../../core/vector/createVectorPaths';
import { computeCutPlan } from './cutPlan';

const NESTED_SQUARES = [50, 30, 10].map(createSquare);

test.each([
  ['counter-clockwise', NESTED_SQUARES],
  ['clockwise', NESTED_SQUARES.map(reverseContour)],
])('with a 0.2 mm kerf, %s squares are cut at 10.2, 29.8 and 50.2 mm', async (_, contours) => {
  const { cutPaths } = await computeCutPlan({ paths: createVectorPaths(contours), kerfMm: 0.2 });

  expect(cutPaths.map(({ contour }) => computeBounds([contour]).width)).toEqual(
    [10.2, 29.8, 50.2].map((widthMm) => expect.closeTo(widthMm, 9)),
  );
});

test('open paths come first, then an island, its hole and the outline', async () => {
  const paths = createVectorPaths([...NESTED_SQUARES, OPEN_CORNER]);

  const { cutPaths } = await computeCutPlan({ paths, kerfMm: 0.2 });

  expect(cutPaths.map(({ role }) => role)).toEqual(['open', 'outline', 'hole', 'outline']);
});

test('a disabled path is not cut', async () => {
  const [outline, hole] = createVectorPaths(NESTED_SQUARES);

  const plan = await computeCutPlan({ paths: [outline, { ...hole, enabled: false }], kerfMm: 0 });

  expect(plan.cutPaths.map(({ pathId }) => pathId)).toEqual([outline.id]);
});

test('a path with kerf side none is cut on its line', async () => {
  const [path] = createVectorPaths(NESTED_SQUARES);

  const plan = await computeCutPlan({ paths: [{ ...path, kerfMode: 'none' }], kerfMm: 1 });

  expect(plan.cutPaths[0].contour).toEqual(path.contour);
});

test('a hole smaller than the kerf is reported as collapsed', async () => {
  const paths = createVectorPaths([createSquare(50), createSquare(0.8)]);

  expect((await computeCutPlan({ paths, kerfMm: 1 })).collapsedPathIds).toEqual([paths[1].id]);
});

test('a pocket that the kerf closes off is cut first, as a hole', async () => {
  const paths = createVectorPaths(parseSvgPathData('M0 0H30V14.7H22V8H8V22H22V15.3H30V30H0Z'));

  const { cutPaths } = await computeCutPlan({ paths, kerfMm: 1 });

  expect(cutPaths.map(({ role }) => role)).toEqual(['hole', 'outline']);
});

test('a negative kerf is rejected', async () => {
  await expect(computeCutPlan({ paths: [], kerfMm: -1 })).rejects.toThrow(RangeError);
});
