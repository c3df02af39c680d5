import { getSegments, type Contour, type Segment } from './contour';
import { createPolarPoint, type Point } from './point';
import { computeArc } from './segment';

export interface FlattenOptions {
  /** Largest distance between an arc and its chords. Must be positive. */
  readonly tolerance: number;
  /** Smallest number of chords that a full circle gets. */
  readonly minCircleSegmentCount?: number;
}

/** Returns the chord end points of `segment`, from its start up to but without its end. */
export function flattenSegment(
  segment: Segment,
  { tolerance, minCircleSegmentCount = 8 }: FlattenOptions,
): Point[] {
  const points: Point[] = [{ x: segment.start.x, y: segment.start.y }];
  const arc = computeArc(segment);
  if (!arc) {
    return points;
  }
  const maxStepRad = Math.min(
    2 * Math.acos(Math.max(0, 1 - tolerance / arc.radius)),
    (2 * Math.PI) / minCircleSegmentCount,
  );
  // The epsilon keeps rounding from adding a chord to an exact multiple of the step.
  const stepCount = Math.ceil(Math.abs(arc.sweepRad) / maxStepRad - 1e-9);
  for (let stepIndex = 1; stepIndex < stepCount; stepIndex++) {
    const angleRad = arc.startAngleRad + (arc.sweepRad * stepIndex) / stepCount;
    points.push(createPolarPoint(arc.center, arc.radius, angleRad));
  }
  return points;
}

/** Approximates `contour` by points on it. A closed contour does not repeat its first point. */
export function flattenContour(contour: Contour, options: FlattenOptions): Point[] {
  const points = getSegments(contour).flatMap((segment) => flattenSegment(segment, options));
  const endPoints = contour.closed ? [] : contour.vertices.slice(-1);
  return points.concat(endPoints.map(({ x, y }) => ({ x, y })));
}
