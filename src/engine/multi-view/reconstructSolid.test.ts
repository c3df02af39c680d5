import type { Manifold } from 'manifold-3d';
import { describe, expect, test } from 'vitest';

import {
  computeVisualHull,
  createSampleSolids,
  createTracedViews,
} from '../../../test/support/multiViewFixtures';
import { createRotation } from '../../core/geometry/matrix3';
import { transformContour } from '../../core/geometry/transformContour';
import { UNMEASURED_SIZE, type MeasuredSize, type ViewLabel } from '../../core/mesh/views';
import { memoizeInitializer } from '../memoizeInitializer';
import { evaluateSolid } from '../solids/evaluateCsg';
import { loadManifold } from '../solids/manifoldModule';
import { EXPORT_TESSELLATION } from '../solids/tessellation';
import { reconstructSolid, type TracedView } from './reconstructSolid';

const manifold = await loadManifold();
const SOLIDS = createSampleSolids(manifold);
const POST = SOLIDS['corner post'];
const THREE_LABELS = ['front', 'right', 'top'] as const;

async function buildManifold(
  views: readonly TracedView[],
  measuredSize: Partial<MeasuredSize> = {},
): Promise<Manifold> {
  const result = await reconstructSolid(views, { ...UNMEASURED_SIZE, ...measuredSize });
  if (result.status !== 'built') {
    throw new Error(`Expected a solid, received ${result.status}`);
  }
  const { positions, indices } = await evaluateSolid(result.bodies, EXPORT_TESSELLATION);
  return new manifold.Manifold(
    new manifold.Mesh({ numProp: 3, vertProperties: positions, triVerts: indices }),
  );
}

/** Returns the volume that lies in only one of the solids, relative to that of `expected`. */
function measureDifference(actual: Manifold, expected: Manifold): number {
  return (
    (actual.subtract(expected).volume() + expected.subtract(actual).volume()) / expected.volume()
  );
}

/** Turns the photo of `label` counter-clockwise. */
function rotatePhoto(
  views: readonly TracedView[],
  label: ViewLabel,
  quarterTurnCount: number,
): TracedView[] {
  const rotation = createRotation((quarterTurnCount * Math.PI) / 2);
  return views.map(({ trace, ...view }) => ({
    ...view,
    trace:
      view.label === label && typeof trace !== 'string'
        ? {
            ...trace,
            contours: trace.contours.map((contour) => transformContour(contour, rotation)),
          }
        : trace,
  }));
}

describe.each(Object.entries(SOLIDS))('a %s', (_, solid) => {
  describe.each([
    ['five views with a card', {}],
    ['three views with one card', { labels: THREE_LABELS, hasCards: false }],
  ])('from %s', (__, options) => {
    const getBuilt = memoizeInitializer(() => buildManifold(createTracedViews(solid, options)));

    test('has its size within 1%', async () => {
      const expectedSize = solid.boundingBox().max;

      const { max } = (await getBuilt()).boundingBox();

      expect(
        Math.max(...max.map((length, axis) => Math.abs(length / expectedSize[axis] - 1))),
      ).toBeLessThan(0.01);
    });

    test('differs from its visual hull, in the same handedness, by under 7% of the volume', async () => {
      expect(measureDifference(await getBuilt(), computeVisualHull(solid))).toBeLessThan(0.07);
    });

    test('has its through hole', async () => {
      expect((await getBuilt()).genus()).toBe(1);
    });
  });
});

test('a typed size replaces the estimate of its axis alone', async () => {
  const built = await buildManifold(createTracedViews(POST, { labels: THREE_LABELS }), {
    widthMm: 65,
  });

  expect(built.boundingBox().max).toEqual([65, expect.closeTo(44, 0), expect.closeTo(38, 0)]);
});

test('a typed width keeps a turned part round', async () => {
  const views = createTracedViews(SOLIDS['flanged bush'], { labels: THREE_LABELS });

  const [width, depth] = (await buildManifold(views, { widthMm: 45 })).boundingBox().max;

  expect([width, depth]).toEqual([expect.closeTo(45, 2), expect.closeTo(45, 2)]);
});

test('front and back alone need a depth', async () => {
  const views = createTracedViews(POST, { labels: ['front', 'back'] });

  expect(await reconstructSolid(views, UNMEASURED_SIZE)).toMatchObject({
    status: 'depthNeeded',
    viewStatuses: { back: { kind: 'used' }, top: { kind: 'missing' } },
  });
});

test('front and back with a typed depth give a prism', async () => {
  const prism = SOLIDS['pillow block'];

  const built = await buildManifold(createTracedViews(prism, { labels: ['front', 'back'] }), {
    depthMm: 26,
  });

  expect(measureDifference(built, prism)).toBeLessThan(0.04);
});

test('a front photo without an outline needs a retake', async () => {
  const front: TracedView = { label: 'front', quarterTurnCount: 0, trace: 'noOutline' };

  const result = await reconstructSolid(
    [front, ...createTracedViews(POST, { labels: ['top'] })],
    UNMEASURED_SIZE,
  );

  expect(result).toMatchObject({
    status: 'frontNeeded',
    viewStatuses: { front: { kind: 'retake', reason: 'noOutline' } },
  });
});

test('an upside-down view is reported, and the others are used', async () => {
  const result = await reconstructSolid(
    rotatePhoto(createTracedViews(POST), 'left', 2),
    UNMEASURED_SIZE,
  );

  expect(result).toMatchObject({
    status: 'built',
    viewStatuses: { left: { kind: 'retake', reason: 'mismatch' }, right: { kind: 'used' } },
  });
});

test('quarterTurnCount turns a sideways photo upright', async () => {
  const views = rotatePhoto(createTracedViews(POST, { labels: THREE_LABELS }), 'top', 1).map(
    (view): TracedView => (view.label === 'top' ? { ...view, quarterTurnCount: 1 } : view),
  );

  expect(measureDifference(await buildManifold(views), computeVisualHull(POST))).toBeLessThan(0.02);
});

test('views of two different parts do not overlap', async () => {
  const views = [
    ...createTracedViews(POST, { labels: ['front'] }),
    ...createTracedViews(SOLIDS['flanged bush'], { labels: ['top'] }),
  ];

  expect((await reconstructSolid(views, UNMEASURED_SIZE)).status).toBe('noOverlap');
});

test('a typed size of 0 is invalid', async () => {
  await expect(reconstructSolid([], { ...UNMEASURED_SIZE, depthMm: 0 })).rejects.toMatchObject({
    code: 'solidInvalid',
  });
});
