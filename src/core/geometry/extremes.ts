import { computeContourBounds, listExtremePoints, mergeBounds, type Bounds } from './bounds';
import { countSegments, type Contour } from './contour';
import type { Point } from './point';

/** Points this close to an extreme count as equally extreme, such as both ends of an edge. */
const EXTREME_TOLERANCE_MM = 1e-3;

/** The outermost point of a drawing on each side. */
export interface Extremes {
  readonly left: Point;
  readonly right: Point;
  readonly top: Point;
  readonly bottom: Point;
}

/** Returns the point with the largest `getValue`; among equals, the largest `getTieValue`. */
function findMaximum(
  points: readonly Point[],
  getValue: (point: Point) => number,
  getTieValue: (point: Point) => number,
): Point {
  const maximum = points.reduce((value, point) => Math.max(value, getValue(point)), -Infinity);
  return points
    .filter((point) => getValue(point) >= maximum - EXTREME_TOLERANCE_MM)
    .reduce((best, point) => (getTieValue(point) > getTieValue(best) ? point : best));
}

/** Returns the `contours` that reach a side of their common bounding box. */
function selectOutermostContours(
  contours: readonly Contour[],
  getBounds: (contour: Contour) => Bounds,
): Contour[] {
  const drawnContours = contours.filter((contour) => countSegments(contour) > 0);
  const boxes = drawnContours.map(getBounds);
  const outer = mergeBounds(boxes);
  const computeGap = ({ minX, minY, maxX, maxY }: Bounds): number =>
    Math.min(minX - outer.minX, minY - outer.minY, outer.maxX - maxX, outer.maxY - maxY);
  return drawnContours.filter((_, index) => computeGap(boxes[index]) <= EXTREME_TOLERANCE_MM);
}

/** Returns the extremes nearest to the dimension lines, or null when there is no segment. */
export function findExtremes(
  contours: readonly Contour[],
  getBounds = computeContourBounds,
): Extremes | null {
  const points = listExtremePoints(selectOutermostContours(contours, getBounds));
  if (points.length === 0) {
    return null;
  }
  const getX = ({ x }: Point): number => x;
  const getY = ({ y }: Point): number => y;
  return {
    left: findMaximum(points, ({ x }) => -x, getY),
    right: findMaximum(points, getX, getY),
    top: findMaximum(points, getY, getX),
    bottom: findMaximum(points, ({ y }) => -y, getX),
  };
}
