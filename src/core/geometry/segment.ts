import { clampValue } from '../clampValue';
import type { Segment } from './contour';
import {
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  interpolatePoints,
  subtractVectors,
  type Point,
} from './point';

/** Below this bulge an arc's centre is numerically unstable, and its sagitta is negligible. */
const MIN_ARC_BULGE = 1e-7;

export interface Arc {
  readonly center: Point;
  readonly radius: number;
  readonly startAngleRad: number;
  /** Positive for a counter-clockwise arc. */
  readonly sweepRad: number;
}

/** Returns the arc of `segment`, or null for a line or a segment of zero length. */
export function computeArc({ start, end, bulge }: Segment): Arc | null {
  if (Math.abs(bulge) < MIN_ARC_BULGE || (start.x === end.x && start.y === end.y)) {
    return null;
  }
  const centerOffset = (1 - bulge * bulge) / (4 * bulge);
  const center = {
    x: (start.x + end.x) / 2 - centerOffset * (end.y - start.y),
    y: (start.y + end.y) / 2 + centerOffset * (end.x - start.x),
  };
  return {
    center,
    radius: computeDistance(center, start),
    startAngleRad: Math.atan2(start.y - center.y, start.x - center.x),
    sweepRad: 4 * Math.atan(bulge),
  };
}

/** Returns the point at `fraction` (0–1) of the length of `segment`. */
export function computeSegmentPoint(segment: Segment, fraction: number): Point {
  const arc = computeArc(segment);
  if (!arc) {
    return interpolatePoints(segment.start, segment.end, fraction);
  }
  const angleRad = arc.startAngleRad + arc.sweepRad * fraction;
  return {
    x: arc.center.x + arc.radius * Math.cos(angleRad),
    y: arc.center.y + arc.radius * Math.sin(angleRad),
  };
}

/** Returns the direction of travel in radians at `fraction` (0–1) of the length of `segment`. */
export function computeTangentAngle({ start, end, bulge }: Segment, fraction: number): number {
  return Math.atan2(end.y - start.y, end.x - start.x) + 4 * Math.atan(bulge) * (fraction - 0.5);
}

export function computeSegmentLength(segment: Segment): number {
  const arc = computeArc(segment);
  return arc ? arc.radius * Math.abs(arc.sweepRad) : computeDistance(segment.start, segment.end);
}

/** Returns the bulge of the arc from `start` through `middle` to `end`; 0 when they are collinear. */
export function computeBulgeThrough(start: Point, middle: Point, end: Point): number {
  const incoming = subtractVectors(middle, start);
  const outgoing = subtractVectors(end, middle);
  const crossProduct = computeCrossProduct(incoming, outgoing);
  if (crossProduct === 0) {
    return 0;
  }
  return Math.tan(Math.atan2(crossProduct, computeDotProduct(incoming, outgoing)) / 2);
}

/** Returns the fraction of the sweep of `arc` at which it reaches `angleRad`; above 1 if it ends first. */
export function computeArcFraction({ startAngleRad, sweepRad }: Arc, angleRad: number): number {
  const fullTurnRad = 2 * Math.PI;
  const offsetRad = (Math.sign(sweepRad) * (angleRad - startAngleRad)) % fullTurnRad;
  return (offsetRad < 0 ? offsetRad + fullTurnRad : offsetRad) / Math.abs(sweepRad);
}

/** Returns the fraction (0–1) of the length of `segment` at which it is nearest to `point`. */
export function findNearestFraction(segment: Segment, point: Point): number {
  const { start, end } = segment;
  const arc = computeArc(segment);
  if (!arc) {
    const direction = subtractVectors(end, start);
    const squaredLength = computeDotProduct(direction, direction);
    const projection = computeDotProduct(subtractVectors(point, start), direction);
    return squaredLength === 0 ? 0 : clampValue(projection / squaredLength, 0, 1);
  }
  const fraction = computeArcFraction(
    arc,
    Math.atan2(point.y - arc.center.y, point.x - arc.center.x),
  );
  if (fraction <= 1) {
    return fraction;
  }
  return computeDistance(point, start) <= computeDistance(point, end) ? 0 : 1;
}

export function computeSegmentDistance(segment: Segment, point: Point): number {
  return computeDistance(point, computeSegmentPoint(segment, findNearestFraction(segment, point)));
}
