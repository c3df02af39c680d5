import { computeDistance, type Point } from '../../../core/geometry/point';

/**
 * An unbounded, directed line or circle through the anchor (`x`, `y`), in photo pixels. This is
 * Karimäki's parametrisation, which stays well conditioned as the curvature approaches 0.
 */
export interface Curve extends Point {
  readonly headingRad: number;
  /** 1 / radius; positive for a counter-clockwise circle and 0 for a line. */
  readonly curvature: number;
}

/** One value for each parameter of a curve: leftward offset, heading and curvature. */
export type CurveVector = readonly [number, number, number];

const MAX_INTERSECTION_STEPS = 12;
const INTERSECTION_PRECISION_PX = 1e-9;

/** Returns the equivalent of `angleRad` within half of `periodRad` from 0. */
export function wrapAngle(angleRad: number, periodRad: number = 2 * Math.PI): number {
  return angleRad - periodRad * Math.round(angleRad / periodRad);
}

/** Returns `point` in the anchor's frame: x along the heading, y to its left. */
function convertToLocal(curve: Curve, point: Point): Point {
  const cosine = Math.cos(curve.headingRad);
  const sine = Math.sin(curve.headingRad);
  const x = point.x - curve.x;
  const y = point.y - curve.y;
  return { x: x * cosine + y * sine, y: y * cosine - x * sine };
}

/** Returns the signed distance of the local point (`along`, `left`) from a curve; positive on its left. */
export function computeLocalOffset(curvature: number, along: number, left: number): number {
  const algebraicOffset = left - (curvature * (along * along + left * left)) / 2;
  return (2 * algebraicOffset) / (1 + Math.sqrt(Math.abs(1 - 2 * curvature * algebraicOffset)));
}

/** Returns the signed distance of `point` from `curve`; positive on its left. */
export function computeOffset(curve: Curve, point: Point): number {
  const { x, y } = convertToLocal(curve, point);
  return computeLocalOffset(curve.curvature, x, y);
}

/** Returns how far `curve` moves to its left at `point` for a unit change of each parameter. */
export function computeDisplacementGradient(curve: Curve, point: Point): CurveVector {
  const { x, y } = convertToLocal(curve, point);
  return [1 - curve.curvature * y, x, (x * x + y * y) / 2];
}

/** Returns the signed arc length from the anchor to the point of `curve` nearest to `point`. */
export function computeArcPosition(curve: Curve, point: Point): number {
  const { x, y } = convertToLocal(curve, point);
  const { curvature } = curve;
  return curvature === 0 ? x : Math.atan2(curvature * x, 1 - curvature * y) / curvature;
}

/** Returns the same curve with its anchor moved forward by `arcLength`. */
export function advanceAnchor({ x, y, headingRad, curvature }: Curve, arcLength: number): Curve {
  const halfTurnRad = (curvature * arcLength) / 2;
  const chordLength = curvature === 0 ? arcLength : (2 * Math.sin(halfTurnRad)) / curvature;
  return {
    x: x + chordLength * Math.cos(headingRad + halfTurnRad),
    y: y + chordLength * Math.sin(headingRad + halfTurnRad),
    headingRad: headingRad + 2 * halfTurnRad,
    curvature,
  };
}

/** Returns the same curve, anchored at its point nearest to `point`. */
export function moveAnchorNear(curve: Curve, point: Point): Curve {
  return advanceAnchor(curve, computeArcPosition(curve, point));
}

/** Returns the change of heading from `first` to `second` where they pass `point`. */
export function computeTurnAngle(first: Curve, second: Curve, point: Point): number {
  return wrapAngle(
    moveAnchorNear(second, point).headingRad - moveAnchorNear(first, point).headingRad,
  );
}

export function perturbCurve(curve: Curve, [offset, turnRad, curvature]: CurveVector): Curve {
  return {
    x: curve.x - offset * Math.sin(curve.headingRad),
    y: curve.y + offset * Math.cos(curve.headingRad),
    headingRad: curve.headingRad + turnRad,
    curvature: curve.curvature + curvature,
  };
}

/** Returns the centre of `curve`, whose curvature must not be 0. */
export function computeCenter({ x, y, headingRad, curvature }: Curve): Point {
  return { x: x - Math.sin(headingRad) / curvature, y: y + Math.cos(headingRad) / curvature };
}

/** Returns the curve from `start` through `middle` to `end`, anchored at `middle`. */
export function createCurveThrough(start: Point, middle: Point, end: Point): Curve {
  const incomingRad = Math.atan2(middle.y - start.y, middle.x - start.x);
  const turnRad = wrapAngle(Math.atan2(end.y - middle.y, end.x - middle.x) - incomingRad);
  const curvature = (2 * Math.sin(turnRad)) / (computeDistance(start, end) || 1);
  return { x: middle.x, y: middle.y, headingRad: incomingRad + turnRad / 2, curvature };
}

/** Finds the crossing of two curves near `guess` by Newton's method; null when there is none. */
export function intersectCurves(first: Curve, second: Curve, guess: Point): Point | null {
  let current = moveAnchorNear(first, guess);
  for (let step = 0; step < MAX_INTERSECTION_STEPS; step++) {
    const offset = computeOffset(second, current);
    if (Math.abs(offset) < INTERSECTION_PRECISION_PX) {
      return { x: current.x, y: current.y };
    }
    const turnRad = moveAnchorNear(second, current).headingRad - current.headingRad;
    current = advanceAnchor(current, offset / Math.sin(turnRad));
  }
  return null;
}
