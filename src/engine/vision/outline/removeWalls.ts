import { paintStroke } from '../image/paintRaster';
import type { PhotoRaster } from '../image/Raster';
import type { EdgePath } from './EdgePath';
import { measureIncludedFractions } from './wallEvidence';
import { computeWalls, getWallVector, isPainted, type PartView } from './wallGeometry';

/** Radius of the stroke that erases a wall, in cells. Neighbouring strokes overlap. */
const ERASER_RADIUS_CELLS = 0.6;

/**
 * Returns the mask of the top face. The camera sees the walls that face it, so there a silhouette
 * follows the bottom edge: on the near side of an outline, and on the far side of a hole.
 */
export function removeWalls(view: PartView, paths: readonly EdgePath[]): PhotoRaster {
  const topMask = { ...view.mask, values: view.mask.values.slice() };
  const radiusPx = ERASER_RADIUS_CELLS * topMask.cellSizePx;
  for (const path of paths) {
    const { coordinates, normals } = path;
    const walls = computeWalls(view.topToBottom, path);
    measureIncludedFractions(view, path, walls).forEach((fraction, index) => {
      const xPx = coordinates[index * 2];
      const yPx = coordinates[index * 2 + 1];
      const wall = getWallVector(walls, index);
      const reach = fraction - radiusPx / Math.sqrt(wall.x * wall.x + wall.y * wall.y);
      if (reach > 0 && !isPainted(view, xPx, yPx)) {
        const start = {
          xPx: xPx + (normals[index * 2] * radiusPx) / 2,
          yPx: yPx + (normals[index * 2 + 1] * radiusPx) / 2,
        };
        paintStroke(
          topMask,
          [start, { xPx: xPx - reach * wall.x, yPx: yPx - reach * wall.y }],
          radiusPx,
          0,
        );
      }
    });
  }
  return topMask;
}
