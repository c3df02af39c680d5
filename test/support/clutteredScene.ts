import type { Calibration } from '../../src/core/calibration/calibration';
import { renderScene, SCENE_CARD, type Color, type Paint, type SceneObject } from './renderScene';
import { projectCorners, SCENE_CAMERA } from './sceneCamera';

const PATCH_COLORS: readonly Color[] = [
  [205, 195, 170],
  [150, 175, 150],
  [190, 140, 130],
  [140, 160, 200],
  [225, 220, 215],
  [200, 180, 100],
  [165, 150, 180],
];
const HOLE_CENTER = { x: -50, y: 0 };
const HOLE_RADIUS_MM = 9;

/** Slanted patches of about 20 mm. */
const paintPatchwork: Paint = (x, y) => {
  const column = Math.floor((x + 0.3 * y) / 23);
  const row = Math.floor((y - 0.2 * x) / 17);
  return PATCH_COLORS[Math.abs(column * column + 3 * row * row + row) % PATCH_COLORS.length];
};

/** A 50 × 70 mm plate with an 18 mm hole, through which the table shows. */
export const CLUTTERED_PLATE: SceneObject = {
  widthMm: 50,
  heightMm: 70,
  thicknessMm: 0,
  cornerRadiusMm: 4,
  center: HOLE_CENTER,
  angleDeg: 0,
  paint: (x, y) =>
    Math.hypot(x, y) < HOLE_RADIUS_MM
      ? paintPatchwork(x + HOLE_CENTER.x, y + HOLE_CENTER.y)
      : [40, 42, 48],
};

export const CLUTTERED_CALIBRATION: Calibration = {
  reference: { method: 'card', corners: projectCorners(SCENE_CAMERA, SCENE_CARD) },
  thicknessMm: 0,
};

export function renderClutteredScene() {
  return renderScene({
    camera: SCENE_CAMERA,
    table: paintPatchwork,
    objects: [SCENE_CARD, CLUTTERED_PLATE],
  });
}
