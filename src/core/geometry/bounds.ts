import { getSegments, type Contour, type Segment } from './contour';
import { createPolarPoint, type Point } from './point';
import { computeArc, computeArcFraction } from './segment';

export interface Bounds {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
  readonly width: number;
  readonly height: number;
}

const AXIS_ANGLES_RAD = [0, Math.PI / 2, Math.PI, (3 * Math.PI) / 2];

/** Returns the points of `segment` at which x or y can be extreme. */
export function findExtremePoints(segment: Segment): Point[] {
  const arc = computeArc(segment);
  const points = [segment.start, segment.end];
  for (const angleRad of AXIS_ANGLES_RAD) {
    if (arc && computeArcFraction(arc, angleRad) <= 1) {
      points.push(createPolarPoint(arc.center, arc.radius, angleRad));
    }
  }
  return points;
}

/** Returns those points for every segment of `contours`. `flatMap` takes several times as long. */
export function listExtremePoints(contours: readonly Contour[]): Point[] {
  const points: Point[] = [];
  for (const contour of contours) {
    for (const segment of getSegments(contour)) {
      points.push(...findExtremePoints(segment));
    }
  }
  return points;
}

/** Returns the bounding box of `points`, or an empty box at the origin when there are none. */
export function computePointBounds(points: readonly Point[]): Bounds {
  let { x: minX, y: minY } = points[0] ?? { x: 0, y: 0 };
  let maxX = minX;
  let maxY = minY;
  for (const { x, y } of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return { minX, minY, maxX, maxY, width: maxX - minX, height: maxY - minY };
}

/** Returns the exact bounding box of `contours`, arcs included. */
export function computeBounds(contours: readonly Contour[]): Bounds {
  return computePointBounds(listExtremePoints(contours));
}

/** Returns the bounding box of all `boxes`, or an empty box at the origin when there are none. */
export function mergeBounds(boxes: readonly Bounds[]): Bounds {
  const lowerCorners = boxes.map(({ minX, minY }) => ({ x: minX, y: minY }));
  const upperCorners = boxes.map(({ maxX, maxY }) => ({ x: maxX, y: maxY }));
  return computePointBounds(lowerCorners.concat(upperCorners));
}

/** Boxes that only touch count as overlapping. */
export function areBoundsOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}

/** Returns whether `point` is inside `bounds` after they are widened by `margin` on each side. */
export function isWithinBounds(
  { x, y }: Point,
  { minX, minY, maxX, maxY }: Bounds,
  margin = 0,
): boolean {
  return x >= minX - margin && x <= maxX + margin && y >= minY - margin && y <= maxY + margin;
}

export function computeContourBounds(contour: Contour): Bounds {
  return computeBounds([contour]);
}

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}
