import type { PhotoInfo, Quadrilateral } from '../../src/core/calibration/calibration';
import { createQuadrilateral } from '../../src/core/calibration/quadrilateral';
import type { ImagePoint, Point } from '../../src/core/geometry/point';

/** A camera that looks at the table's origin. It shares no code with the camera under test. */
export interface SceneCamera extends PhotoInfo {
  readonly focalLength35Mm: number;
  readonly distanceMm: number;
  readonly tiltDeg: number;
  readonly radialDistortion: number;
}

/** A rectangle on the table. Its width runs along x before the rotation. */
export interface SceneRectangle {
  readonly widthMm: number;
  readonly heightMm: number;
  readonly thicknessMm: number;
  readonly center: Point;
  readonly angleDeg: number;
}

export const SCENE_CAMERA: SceneCamera = {
  widthPx: 1000,
  heightPx: 750,
  focalLength35Mm: 26,
  distanceMm: 220,
  tiltDeg: 12,
  radialDistortion: 0,
};

function computeFocalLengthPx({ widthPx, heightPx, focalLength35Mm }: SceneCamera): number {
  return (focalLength35Mm * Math.hypot(widthPx, heightPx)) / Math.hypot(36, 24);
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function projectPoint(camera: SceneCamera, { x, y }: Point, zMm: number): ImagePoint {
  const tiltRad = convertToRadians(camera.tiltDeg);
  const depthMm = camera.distanceMm + y * Math.sin(tiltRad) - zMm * Math.cos(tiltRad);
  const right = x / depthMm;
  const up = (y * Math.cos(tiltRad) + zMm * Math.sin(tiltRad)) / depthMm;
  const gain =
    computeFocalLengthPx(camera) * (1 + camera.radialDistortion * (right ** 2 + up ** 2));
  return { xPx: camera.widthPx / 2 + right * gain, yPx: camera.heightPx / 2 - up * gain };
}

/** Returns the inverse of `projectPoint`, to first order in the distortion. */
export function createBackProjection(
  camera: SceneCamera,
): (xPx: number, yPx: number, zMm: number) => Point {
  const focalLengthPx = computeFocalLengthPx(camera);
  const sine = Math.sin(convertToRadians(camera.tiltDeg));
  const cosine = Math.cos(convertToRadians(camera.tiltDeg));
  return (xPx, yPx, zMm) => {
    const right = (xPx - camera.widthPx / 2) / focalLengthPx;
    const up = (camera.heightPx / 2 - yPx) / focalLengthPx;
    const gain = 1 - camera.radialDistortion * (right * right + up * up);
    const depthMm = (camera.distanceMm * cosine - zMm) / (cosine - up * gain * sine);
    return {
      x: right * gain * depthMm,
      y: up * gain * depthMm * cosine + (depthMm - camera.distanceMm) * sine,
    };
  };
}

/** Returns the corners of the top face, clockwise on screen, starting with a side of `widthMm`. */
export function projectCorners(camera: SceneCamera, rectangle: SceneRectangle): Quadrilateral {
  const { widthMm, heightMm, thicknessMm, center } = rectangle;
  const angleRad = convertToRadians(rectangle.angleDeg);
  return createQuadrilateral((index) => {
    const u = ([-1, 1, 1, -1][index] * widthMm) / 2;
    const v = ([1, 1, -1, -1][index] * heightMm) / 2;
    const x = center.x + u * Math.cos(angleRad) - v * Math.sin(angleRad);
    const y = center.y + u * Math.sin(angleRad) + v * Math.cos(angleRad);
    return projectPoint(camera, { x, y }, thicknessMm);
  });
}

/** Returns the largest distance from a corner of `actual` to the nearest one of `expected`. */
export function measureCornerErrorPx(actual: Quadrilateral, expected: Quadrilateral): number {
  return Math.max(
    ...actual.map(({ xPx, yPx }) =>
      Math.min(...expected.map((other) => Math.hypot(other.xPx - xPx, other.yPx - yPx))),
    ),
  );
}
