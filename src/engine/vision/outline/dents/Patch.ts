import type { Point } from '../../../../core/geometry/point';
import {
  advanceAnchor,
  computeArcPosition,
  moveAnchorNear,
  type Curve,
} from '../../../contours/fit/curve';
import type { SampleRange } from '../../../contours/fit/fitCurve';

/** Distance between the points of a patch. */
export const PATCH_SPACING_PX = 2;

/** A possible replacement for the samples of a boundary between `start` and `end`. */
export interface Patch extends SampleRange {
  readonly points: readonly Point[];
}

/** Returns the length of `curve` from `start` to `end`. On a circle it is never negative. */
export function measureArc(curve: Curve, start: Point, end: Point): number {
  const lengthPx = computeArcPosition(moveAnchorNear(curve, start), end);
  return lengthPx < 0 && curve.curvature !== 0
    ? lengthPx + (2 * Math.PI) / Math.abs(curve.curvature)
    : lengthPx;
}

/** Returns points along `lengthPx` of `curve`, from beside `start`. The end itself is left out. */
export function sampleArc(curve: Curve, start: Point, lengthPx: number): Point[] {
  const origin = moveAnchorNear(curve, start);
  const count = Math.ceil(lengthPx / PATCH_SPACING_PX);
  return Array.from({ length: count }, (_, index) =>
    advanceAnchor(origin, (index * lengthPx) / count),
  );
}
