import { getSegments, type Contour } from './contour';
import { computeDistance, type Point } from './point';
import { computeArc } from './segment';

/** Largest disagreement between the arcs of one circle, relative to its radius. */
const CIRCLE_TOLERANCE = 1e-4;

export interface Circle {
  readonly center: Point;
  readonly radius: number;
}

/** Returns the circle that the arcs of `contour` form, or null for any other shape. */
export function recognizeCircle(contour: Contour): Circle | null {
  if (!contour.closed || contour.vertices.some(({ bulge }) => bulge === 0)) {
    return null;
  }
  const [firstArc, ...otherArcs] = getSegments(contour).map(computeArc);
  if (!firstArc) {
    return null;
  }
  const { center, radius, sweepRad } = firstArc;
  const isCircle = otherArcs.every(
    (arc) =>
      arc !== null &&
      arc.sweepRad * sweepRad > 0 &&
      computeDistance(arc.center, center) <= radius * CIRCLE_TOLERANCE,
  );
  return isCircle ? { center, radius } : null;
}
