import { expect, test } from 'vitest';

import { renderScene, SCENE_CARD } from '../../../../test/support/renderScene';
import { projectCorners, SCENE_CAMERA } from '../../../../test/support/sceneCamera';
import type { Quadrilateral } from '../../../core/calibration/calibration';
import { createQuadrilateral, reverseCorners } from '../../../core/calibration/quadrilateral';
import { refineCorners } from './refineCorners';

const IMAGE = renderScene({
  camera: SCENE_CAMERA,
  table: () => [215, 215, 210],
  objects: [SCENE_CARD],
});
const CORNERS = projectCorners(SCENE_CAMERA, SCENE_CARD);

function misplaceCorners(corners: Quadrilateral): Quadrilateral {
  return createQuadrilateral((index) => ({
    xPx: corners[index].xPx + [4, -3, 2, -4][index],
    yPx: corners[index].yPx + [-3, 4, 4, 1][index],
  }));
}

test.each([
  ['clockwise', CORNERS],
  ['counter-clockwise', reverseCorners(CORNERS)],
])('snaps %s corners to the card and keeps their order', (_, corners) => {
  const refined = refineCorners(IMAGE, misplaceCorners(corners), SCENE_CAMERA);

  expect(refined).toEqual(
    corners.map(({ xPx, yPx }) => ({ xPx: expect.closeTo(xPx, 0), yPx: expect.closeTo(yPx, 0) })),
  );
});

test('returns null for corners on the empty table', () => {
  const corners = projectCorners(SCENE_CAMERA, { ...SCENE_CARD, center: { x: -70, y: 0 } });

  expect(refineCorners(IMAGE, corners, SCENE_CAMERA)).toBeNull();
});

test('returns null for crossed corners', () => {
  const corners = createQuadrilateral((index) => CORNERS[[0, 2, 1, 3][index]]);

  expect(refineCorners(IMAGE, corners, SCENE_CAMERA)).toBeNull();
});
