import { describe, expect, test } from 'vitest';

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

describe('a fit clearance of 0.3 mm with a 0.2 mm kerf', () => {
  test('shrinks the outline and leaves the hole', async () => {
    const paths = createVectorPaths([50, 30].map(createSquare));

    const { cutPaths } = await computeCutPlan({ paths, kerfMm: 0.2, fitClearanceMm: 0.3 });

    expect(cutPaths.map(({ contour }) => computeBounds([contour]).width)).toEqual(
      [29.8, 49.6].map((widthMm) => expect.closeTo(widthMm, 9)),
    );
  });
});

describe('a 6.35 mm bit in a 20 mm square hole', () => {
  function planRouterCut(hasDogbones: boolean) {
    const paths = createVectorPaths([60, 20].map(createSquare));
    return computeCutPlan({ paths, kerfMm: 6.35, router: { bitDiameterMm: 6.35, hasDogbones } });
  }

  test('misses the four corners', async () => {
    expect((await planRouterCut(false)).unreachableEdges).toHaveLength(4);
  });

  test('reaches every edge with dogbones', async () => {
    expect((await planRouterCut(true)).unreachableEdges).toEqual([]);
  });

  test('cuts the hole and its dogbones on one path', async () => {
    expect((await planRouterCut(true)).cutPaths.map(({ role }) => role)).toEqual([
      'hole',
      'outline',
    ]);
  });
});

test('both edges of a gap that is narrower than the kerf are reported', async () => {
  const contours = parseSvgPathData('M0 0 H10 V10 H0 Z M10.1 0 H20 V10 H10.1 Z');

  const plan = await computeCutPlan({ paths: createVectorPaths(contours), kerfMm: 0.3 });

  expect(plan.unreachableEdges).toHaveLength(2);
});

test.each([
  ['a figure of eight', 'M0 0 L10 10 L10 0 L0 10 Z', 1],
  [
    'a hole that is centred on an edge',
    'M0 0 H20 V20 H0 Z M12 0 A2 2 0 0 1 8 0 A2 2 0 0 1 12 0 Z',
    2,
  ],
  ['open lines', 'M0 0 L10 10 M10 0 L0 10', 0],
])('the crossings of %s are counted', async (_, pathData, expectedCount) => {
  const paths = createVectorPaths(parseSvgPathData(pathData));

  expect((await computeCutPlan({ paths, kerfMm: 0 })).crossings).toHaveLength(expectedCount);
});
