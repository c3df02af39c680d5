import type { Point } from '../../src/core/geometry/point';
import { renderScene, SCENE_CARD, type SceneObject } from './renderScene';
import { projectCorners, SCENE_CAMERA } from './sceneCamera';
import { createTracer, type Tracer } from './traceImage';

export const PLATE_WIDTH_MM = 60;
const PLATE_HEIGHT_MM = 36;
/** About 6 px/mm, from a position at which the walls of the plate's holes are in view. */
const CAMERA = { ...SCENE_CAMERA, widthPx: 1400, heightPx: 1050, distanceMm: 180, tiltDeg: 8 };
const CARD = { ...SCENE_CARD, center: { x: 45, y: 5 } };

/** Gives the signed distance in mm from an opening's edge; negative inside it. */
export type Opening = (point: Point) => number;

export function createRoundOpening(diameterMm: number): Opening {
  return ({ x, y }) => Math.sqrt(x * x + y * y) - diameterMm / 2;
}

/** Renders an orange plate with `opening` at its centre beside a card, and returns its calibrated tracer. */
export function createPlateTracer(opening: Opening, differences: Partial<SceneObject>): Tracer {
  const plate: SceneObject = {
    widthMm: PLATE_WIDTH_MM,
    heightMm: PLATE_HEIGHT_MM,
    thicknessMm: 3,
    cornerRadiusMm: 0,
    center: { x: -65, y: 0 },
    angleDeg: 25,
    measureShapeDistanceMm: (point) =>
      Math.max(
        Math.abs(point.x) - PLATE_WIDTH_MM / 2,
        Math.abs(point.y) - PLATE_HEIGHT_MM / 2,
        -opening(point),
      ),
    paint: () => [196, 84, 36],
    wallColor: [128, 54, 24],
    ...differences,
  };
  const trace = createTracer(
    renderScene({ camera: CAMERA, table: () => [214, 212, 204], objects: [CARD, plate] }),
  );
  const reference = { method: 'card', corners: projectCorners(CAMERA, CARD) } as const;
  return (options) => trace({ reference, ...options });
}
