import { computePointBounds } from '../../core/geometry/bounds';
import type { Point } from '../../core/geometry/point';

/** Relative to a contour's size when it becomes a silhouette: far below one pixel. */
export const RELATIVE_FLATTENING_TOLERANCE = 1e-4;

/** An outline followed by its holes, as closed polygons in either winding. */
export type Silhouette = readonly (readonly Point[])[];

/** The silhouette of a plane that no view shows. */
export const UNIT_SQUARE: Silhouette = [
  [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ],
];

/** Stretches `silhouette` so that its bounds are the unit square. */
export function normalizeSilhouette(silhouette: Silhouette): Silhouette {
  const { minX, minY, width, height } = computePointBounds(silhouette[0]);
  return silhouette.map((points) =>
    points.map(({ x, y }) => ({ x: (x - minX) / width, y: (y - minY) / height })),
  );
}
