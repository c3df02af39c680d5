import { computeSignedArea } from '../../core/geometry/area';
import { computePointBounds } from '../../core/geometry/bounds';
import { createPolygon } from '../../core/geometry/contour';
import { createPolyline, findSalientIndices } from '../contours/Polyline';
import { MIN_AREA_MM2, type Polygon } from './polygon';

/** The first simplification tolerance, relative to the profile's size: invisible on a phone. */
export const INITIAL_SIMPLIFICATION = 1e-4;
/** A larger factor needs fewer attempts and can remove more points than necessary. */
export const SIMPLIFICATION_GROWTH = 1.6;

function hasArea(polygon: Polygon): boolean {
  return polygon.length >= 3 && Math.abs(computeSignedArea(createPolygon(polygon))) > MIN_AREA_MM2;
}

/** Douglas–Peucker. A polygon that it would collapse becomes an inscribed triangle. */
function simplifyPolygon(polygon: Polygon, tolerance: number): Polygon {
  const salientPoints = findSalientIndices(createPolyline(polygon, true), tolerance)
    .slice(0, -1)
    .map((index) => polygon[index]);
  const triangle = [0, 1, 2].map((corner) => polygon[Math.floor((corner * polygon.length) / 3)]);
  return [salientPoints, triangle].find(hasArea) ?? polygon;
}

/** A hole adds as many triangles to a prism as a point does, so each polygon counts as one more. */
function countPrismPoints(polygons: readonly Polygon[]): number {
  return polygons.reduce((sum, { length }) => sum + length + 1, 0);
}

/**
 * Returns all of `polygons`, simplified until they fit `maxPointCount`, or null when triangles would
 * not fit either. The results may cross. Manifold's own simplification drops small holes instead.
 */
export function simplifyPolygons(
  polygons: readonly Polygon[],
  maxPointCount: number,
): readonly Polygon[] | null {
  if (countPrismPoints(polygons) <= maxPointCount) {
    return polygons;
  }
  const { width, height } = computePointBounds(polygons.flat());
  const size = Math.hypot(width, height);
  const canFit = countPrismPoints(polygons.map((polygon) => polygon.slice(0, 3))) <= maxPointCount;
  let tolerance = size * INITIAL_SIMPLIFICATION;
  while (canFit && tolerance < size) {
    const simplified = polygons.map((polygon) => simplifyPolygon(polygon, tolerance));
    if (countPrismPoints(simplified) <= maxPointCount) {
      return simplified;
    }
    tolerance *= SIMPLIFICATION_GROWTH;
  }
  return null;
}
