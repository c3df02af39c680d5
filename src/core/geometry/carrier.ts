import type { Circle } from './circle';
import type { Segment } from './contour';
import {
  addVectors,
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  createPolarPoint,
  interpolatePoints,
  scaleVector,
  subtractVectors,
  type Point,
} from './point';
import { computeArc, computeSegmentPoint, computeTangentAngle } from './segment';

/** Sine of the angle below which two lines count as parallel. */
const PARALLEL_TOLERANCE = 1e-9;

/** A directed, unbounded line. */
export interface Line {
  readonly origin: Point;
  readonly angleRad: number;
}

/** The whole line or circle on which a segment lies. */
export type Carrier = Line | Circle;

export function getDirection({ angleRad }: Line): Point {
  return { x: Math.cos(angleRad), y: Math.sin(angleRad) };
}

export function createLineThrough(origin: Point, point: Point): Line {
  return { origin, angleRad: Math.atan2(point.y - origin.y, point.x - origin.x) };
}

/** Returns the distance of `point` from `line`, positive on its left. */
export function computeLineOffset(line: Line, point: Point): number {
  return computeCrossProduct(getDirection(line), subtractVectors(point, line.origin));
}

export function projectOntoLine(line: Line, point: Point): Point {
  const distance = computeDotProduct(getDirection(line), subtractVectors(point, line.origin));
  return createPolarPoint(line.origin, distance, line.angleRad);
}

/** Returns the carrier of `segment`, moved by `leftOffset` to the left of its direction of travel. */
export function getCarrier(segment: Segment, leftOffset = 0): Carrier {
  const arc = computeArc(segment);
  if (arc) {
    return { center: arc.center, radius: arc.radius - Math.sign(arc.sweepRad) * leftOffset };
  }
  const angleRad = computeTangentAngle(segment, 0);
  return { origin: createPolarPoint(segment.start, leftOffset, angleRad + Math.PI / 2), angleRad };
}

function intersectLines(first: Line, second: Line): Point[] {
  const sine = computeCrossProduct(getDirection(first), getDirection(second));
  if (Math.abs(sine) < PARALLEL_TOLERANCE) {
    return [];
  }
  const distance = computeLineOffset(second, first.origin) / sine;
  return [createPolarPoint(first.origin, distance, first.angleRad)];
}

function intersectLineAndCircle(line: Line, { center, radius }: Circle): Point[] {
  const foot = projectOntoLine(line, center);
  const squaredHalfChord = radius ** 2 - computeDistance(foot, center) ** 2;
  if (radius <= 0 || squaredHalfChord < 0) {
    return [];
  }
  const halfChord = scaleVector(getDirection(line), Math.sqrt(squaredHalfChord));
  return [subtractVectors(foot, halfChord), addVectors(foot, halfChord)];
}

/** Intersects `first` with the radical line of the two circles. */
function intersectCircles(first: Circle, second: Circle): Point[] {
  const distance = computeDistance(first.center, second.center);
  if (distance === 0 || second.radius <= 0) {
    return [];
  }
  const fraction = (1 + (first.radius ** 2 - second.radius ** 2) / distance ** 2) / 2;
  const radicalLine = {
    origin: interpolatePoints(first.center, second.center, fraction),
    angleRad: createLineThrough(first.center, second.center).angleRad + Math.PI / 2,
  };
  return intersectLineAndCircle(radicalLine, first);
}

/** Returns the 0–2 common points. Parallel lines and circles without a positive radius have none. */
export function intersectCarriers(first: Carrier, second: Carrier): Point[] {
  if ('origin' in first) {
    return 'origin' in second
      ? intersectLines(first, second)
      : intersectLineAndCircle(first, second);
  }
  return 'origin' in second
    ? intersectLineAndCircle(second, first)
    : intersectCircles(first, second);
}

/** Returns where `point` projects onto the carrier of `segment`: 0 at its start and 1 at its end. */
export function computeCarrierFraction(segment: Segment, point: Point): number {
  const arc = computeArc(segment);
  if (!arc) {
    const chord = subtractVectors(segment.end, segment.start);
    return (
      computeDotProduct(chord, subtractVectors(point, segment.start)) /
      computeDotProduct(chord, chord)
    );
  }
  const middle = subtractVectors(computeSegmentPoint(segment, 0.5), arc.center);
  const radial = subtractVectors(point, arc.center);
  const angleRad = Math.atan2(
    computeCrossProduct(middle, radial),
    computeDotProduct(middle, radial),
  );
  return 0.5 + angleRad / arc.sweepRad;
}

/** Returns the part of `segment` between two fractions. Fractions outside 0–1 extend it. */
export function sliceSegment(
  segment: Segment,
  startFraction: number,
  endFraction: number,
): Segment {
  return {
    start: startFraction === 0 ? segment.start : computeSegmentPoint(segment, startFraction),
    end: endFraction === 1 ? segment.end : computeSegmentPoint(segment, endFraction),
    bulge: Math.tan(Math.atan(segment.bulge) * (endFraction - startFraction)),
  };
}
