import type { CrossSection, Vec2 } from 'manifold-3d';

import type { Point } from '../../core/geometry/point';

/** A smaller area is the rounding error of collinear points. */
export const MIN_AREA_MM2 = 1e-6;

/** A closed ring that does not repeat its first point. */
export type Polygon = readonly Point[];

export function convertToVectors(polygon: Polygon): Vec2[] {
  return polygon.map(({ x, y }) => [x, y]);
}

/** Outlines and islands are counter-clockwise, and holes are clockwise. */
export function readPolygons(crossSection: CrossSection): Polygon[] {
  return crossSection.toPolygons().map((vectors) => vectors.map(([x, y]) => ({ x, y })));
}
