import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createNodeContext } from '../../../scripts/engine/createNodeContext';
import { createCircle, createPolygon, type Contour } from '../../core/geometry/contour';
import type { SolidMetrics } from '../protocol/solidApi';
import { loadManifold } from './manifoldModule';
import { resolveProfile } from './resolveProfile';
import { createSolidHandlers } from './solidHandlers';

function createSquare(x: number, y: number, side: number): Contour {
  return createPolygon([
    { x, y },
    { x: x + side, y },
    { x: x + side, y: y + side },
    { x, y: y + side },
  ]);
}

async function measureExtrusion(contours: readonly Contour[], depthMm = 1): Promise<SolidMetrics> {
  const source = { kind: 'extrusion', contours, depthMm } as const;
  return (await createSolidHandlers().checkMesh({ source }, createNodeContext())).metrics;
}

const BOW_TIE = createPolygon([
  { x: 0, y: 0 },
  { x: 10, y: 10 },
  { x: 10, y: 0 },
  { x: 0, y: 10 },
]);

test('a plate keeps its hole and its exact size', async () => {
  const metrics = await measureExtrusion([createSquare(0, 0, 10), createSquare(2, 2, 5)], 3);

  expect(metrics).toMatchObject({ isManifold: true, volumeMm3: expect.closeTo(225, 6) });
});

test.each([
  ['two squares that touch at a corner', [createSquare(0, 0, 10), createSquare(10, 10, 10)], 200],
  ['a contour that crosses itself', [BOW_TIE], 50],
  ['two squares that overlap', [createSquare(0, 0, 10), createSquare(5, 5, 10)], 175],
  [
    'two holes that touch',
    [createSquare(0, 0, 10), createSquare(3, 3, 2), createSquare(5, 5, 2)],
    92,
  ],
  ['a hole across the outline', [createSquare(0, 0, 10), createSquare(7, 3, 4)], 88],
])('the extrusion of %s is manifold', async (_, contours, areaMm2) => {
  const metrics = await measureExtrusion(contours);

  expect(metrics).toMatchObject({ isManifold: true, volumeMm3: expect.closeTo(areaMm2, 0) });
});

test('polygons on a coarse grid always extrude to a manifold mesh', async () => {
  const point = fc.record({ x: fc.nat(5), y: fc.nat(5) });
  const polygon = fc.array(point, { minLength: 3, maxLength: 8 }).map(createPolygon);

  await fc.assert(
    fc.asyncProperty(fc.array(polygon, { maxLength: 3 }), async (contours) => {
      const metrics = await measureExtrusion([createSquare(-1, -1, 2), ...contours]);

      expect(metrics.isManifold).toBe(true);
    }),
    { numRuns: 300 },
  );
});

test('a hole stays a circle beside contours that touch', async () => {
  const hole = createCircle({ x: 5, y: 5 }, 2);

  const profile = resolveProfile(
    [createSquare(0, 0, 10), createSquare(10, 10, 10), hole],
    await loadManifold(),
  );

  expect(profile).toContainEqual(hole);
});

test('holes that touch merge, without a thin wall between them', async () => {
  const contours = [createSquare(0, 0, 10), createSquare(3, 3, 2), createSquare(5, 5, 2)];

  expect(resolveProfile(contours, await loadManifold())).toHaveLength(2);
});

test('many holes on a coarse grid always extrude to a manifold mesh', async () => {
  const point = fc.record({ x: fc.nat(4), y: fc.nat(4) });
  const shape = fc.array(point, { minLength: 3, maxLength: 5 });
  // The cells share their borders, so a shape can also touch those of its neighbours.
  const translateToCell = (points: { x: number; y: number }[], index: number): Contour =>
    createPolygon(
      points.map(({ x, y }) => ({ x: x + 4 * (index % 8), y: y + 4 * Math.floor(index / 8) })),
    );

  await fc.assert(
    fc.asyncProperty(fc.array(shape, { minLength: 48, maxLength: 64 }), async (shapes) => {
      const metrics = await measureExtrusion([
        createSquare(-1, -1, 34),
        ...shapes.map(translateToCell),
      ]);

      expect(metrics.isManifold).toBe(true);
    }),
    { numRuns: 60 },
  );
});

test('open paths alone have no solid', async () => {
  await expect(measureExtrusion([{ ...BOW_TIE, closed: false }])).rejects.toMatchObject({
    code: 'solidEmpty',
  });
});

test('a depth below 0.2 mm is invalid', async () => {
  await expect(measureExtrusion([BOW_TIE], 0.1)).rejects.toMatchObject({ code: 'solidInvalid' });
});
