import { createPolygon, type Contour } from '../geometry/contour';
import { computeDistance } from '../geometry/point';

/** How far a cutting solid extends past the face that it opens, so that no faces coincide. */
export const OVERSHOOT_MM = 1;

/** Corners closer than this are one corner; float32 cannot separate them on a 1000 mm part. */
const MERGE_DISTANCE_MM = 1e-3;

/** Returns the polygon through `corners`, without the edges that a parameter of 0 collapses. */
export function createProfile(corners: readonly (readonly [x: number, y: number])[]): Contour {
  const points = corners.map(([x, y]) => ({ x, y }));
  return createPolygon(
    points.filter(
      (point, index) =>
        computeDistance(point, points[(index + 1) % points.length]) > MERGE_DISTANCE_MM,
    ),
  );
}

/** Returns a rectangle centred on the origin, with 45° corners when `chamferMm` is positive. */
export function createRectangle(widthMm: number, depthMm: number, chamferMm = 0): Contour {
  const x = widthMm / 2;
  const y = depthMm / 2;
  return createProfile([
    [x, chamferMm - y],
    [x, y - chamferMm],
    [x - chamferMm, y],
    [chamferMm - x, y],
    [-x, y - chamferMm],
    [-x, chamferMm - y],
    [chamferMm - x, -y],
    [x - chamferMm, -y],
  ]);
}
