import { expect, test } from 'vitest';

import { renderScene, SCENE_CARD } from '../../../../test/support/renderScene';
import { projectCorners, SCENE_CAMERA } from '../../../../test/support/sceneCamera';
import type { Reference } from '../../../core/calibration/calibration';
import { solveCamera } from '../../../core/calibration/solveCamera';
import { measureCamera } from './measureCamera';

test.each([-0.006, 0.006])(
  'measures a radial distortion of %f from the bow of a card',
  (radialDistortion) => {
    const camera = {
      ...SCENE_CAMERA,
      widthPx: 2000,
      heightPx: 1500,
      distanceMm: 180,
      radialDistortion,
    };
    const card = { ...SCENE_CARD, angleDeg: 80 };
    const image = renderScene({ camera, table: () => [215, 215, 210], objects: [card] });

    const model = measureCamera(
      image,
      { method: 'card', corners: projectCorners(camera, card) },
      camera,
    );

    expect(Math.abs((model?.radialDistortion ?? NaN) - radialDistortion)).toBeLessThan(0.002);
  },
);

test('keeps corners that the user placed 3 px away from the edges', () => {
  const image = renderScene({
    camera: SCENE_CAMERA,
    table: () => [215, 215, 210],
    objects: [SCENE_CARD],
  });
  const corners = projectCorners(SCENE_CAMERA, { ...SCENE_CARD, widthMm: 87.2, heightMm: 55 });
  const reference: Reference = { method: 'card', corners };

  expect(measureCamera(image, reference, SCENE_CAMERA)).toEqual(
    solveCamera(reference, SCENE_CAMERA),
  );
});
