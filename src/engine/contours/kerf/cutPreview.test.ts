import { expect, test } from 'vitest';

import { createCircle } from '../../../core/geometry/contour';
import { createVectorPaths } from '../../../core/vector/createVectorPaths';
import type { CutPreviewRequest } from '../../protocol/vectorApi';
import { computeCutPlan } from './cutPlan';
import { createCutPreviewHandler } from './cutPreview';

const [DISC, PINHOLE] = createVectorPaths([
  createCircle({ x: 0, y: 0 }, 20),
  createCircle({ x: 0, y: 0 }, 0.4),
]);
const UNCHANGED: CutPreviewRequest = {
  baseRevision: 'first',
  revision: 'second',
  changedPaths: [],
  removedPathIds: [],
  settings: { kerfMm: 1 },
  includesPaths: true,
};

async function createLoadedHandler() {
  const updateCutPreview = createCutPreviewHandler();
  const changedPaths = [DISC, PINHOLE];
  await updateCutPreview({ ...UNCHANGED, baseRevision: null, revision: 'first', changedPaths });
  return updateCutPreview;
}

test('a new kerf applies to the held paths', async () => {
  const updateCutPreview = await createLoadedHandler();

  const preview = await updateCutPreview({ ...UNCHANGED, settings: { kerfMm: 0.2 } });

  const { cutPaths } = await computeCutPlan({ paths: [DISC, PINHOLE], kerfMm: 0.2 });
  expect(preview?.paths?.cutPaths).toEqual(cutPaths);
});

test('a changed path replaces the held one', async () => {
  const updateCutPreview = await createLoadedHandler();
  const changedPaths = [{ ...PINHOLE, contour: createCircle({ x: 0, y: 20 }, 3) }];

  const preview = await updateCutPreview({ ...UNCHANGED, changedPaths });

  expect(preview?.crossings).toHaveLength(2);
});

test('a hole becomes an outline when the path around it is removed', async () => {
  const updateCutPreview = await createLoadedHandler();
  const settings = { kerfMm: 0 };
  await updateCutPreview({ ...UNCHANGED, revision: 'first', settings });

  const preview = await updateCutPreview({ ...UNCHANGED, settings, removedPathIds: [DISC.id] });

  expect(preview?.paths?.cutPaths).toMatchObject([{ pathId: PINHOLE.id, role: 'outline' }]);
});

test('without includesPaths only the faults are returned', async () => {
  const updateCutPreview = await createLoadedHandler();

  const preview = await updateCutPreview({ ...UNCHANGED, includesPaths: false });

  expect(preview).toEqual({ collapsedPathIds: [PINHOLE.id], crossings: [], paths: null });
});

test('a difference from a revision that is not held returns null', async () => {
  expect(await createCutPreviewHandler()(UNCHANGED)).toBeNull();
});
