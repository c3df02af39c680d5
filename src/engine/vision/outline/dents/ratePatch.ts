import { transformPoint } from '../../../../core/geometry/matrix3';
import {
  computeDistance,
  computeDotProduct,
  subtractVectors,
  type Point,
} from '../../../../core/geometry/point';
import { computeMean } from '../../../../core/statistics';
import { wrapAngle } from '../../../contours/fit/curve';
import { isPainted, type PartView } from '../wallGeometry';
import { computeNormals, measureEdgeSupport } from './measureEdgeSupport';

/** A shallower dent is edge noise, which the contour fit removes. */
const MIN_DEPTH_PX = 1.5;
/** A dent is at most this much deeper than the wall is long. Anything deeper is a feature of the part. */
const MAX_EXTRA_DEPTH_PX = 8;
/** The photo tells two edges apart from this distance on. Closer candidates use this share of their gap. */
const DISTINCT_GAP_PX = 2.5;
const DISTINCT_GAP_SHARE = 0.7;
/**
 * A patch needs this edge support, plus a share of the dent's, less a bonus for the turning that it
 * saves. The largest bonus is below the base, so some support is always needed.
 */
const BASE_SUPPORT = 0.6;
const DENT_SUPPORT_WEIGHT = 0.3;
const SUPPORT_PER_SAVED_RAD = 0.15;
const MAX_SAVED_TURN_RAD = 3.5;
/** A patch that turns more than its dent by this much adds a feature instead of removing one. */
const MAX_ADDED_TURN_RAD = 0.3;
/** Limits of a wall's tip: its depth, its depth beyond the wall's own width, and its least extra turning. */
const MAX_TIP_DEPTH_PX = 6.5;
const MAX_TIP_OVERHANG_PX = 3.5;
const MIN_TIP_TURN_RAD = 1;
/** The rating of a wall's tip that no edge confirms: any confirmed patch precedes it. */
const TIP_RATING = 0.01;

/** Two courses of a boundary in photo pixels, with the same first and last points. */
export interface Alternatives {
  readonly dent: readonly Point[];
  readonly patch: readonly Point[];
}

/** Returns the distance of each of `points` from the nearest of `others`. */
function measureGaps(points: readonly Point[], others: readonly Point[]): number[] {
  return points.map((point) =>
    others.reduce((min, other) => Math.min(min, computeDistance(point, other)), Infinity),
  );
}

/** Returns the sum of the absolute changes of direction along `points`. */
function measureTurning(points: readonly Point[]): number {
  const anglesRad = computeNormals(points).map(({ x, y }) => Math.atan2(y, x));
  return anglesRad
    .slice(1)
    .reduce((sum, angleRad, index) => sum + Math.abs(wrapAngle(angleRad - anglesRad[index])), 0);
}

/** Returns the mean support of those `points` that are `gapsPx` far enough from the other course. */
function measureDistinctSupport(
  view: PartView,
  points: readonly Point[],
  gapsPx: readonly number[],
): number {
  const minGapPx = Math.min(DISTINCT_GAP_PX, DISTINCT_GAP_SHARE * Math.max(...gapsPx));
  return computeMean(
    measureEdgeSupport(view, points).filter((_, index) => gapsPx[index] >= minGapPx),
  );
}

function computeWallVector({ topToBottom }: PartView, point: Point): Point {
  return subtractVectors(transformPoint(topToBottom, point), point);
}

/**
 * Returns whether `apex` lies on the wall below `patch`, where that wall tapers out of view. Its two
 * edges blur into one there, so the photo cannot confirm the patch.
 */
function isOnWallTip(view: PartView, patch: readonly Point[], apex: Point): boolean {
  const gapsPx = measureGaps(patch, [apex]);
  const index = gapsPx.indexOf(Math.min(...gapsPx));
  const normal = computeNormals(patch)[index];
  const wall = computeWallVector(view, patch[index]);
  const depthPx = computeDotProduct(subtractVectors(apex, patch[index]), normal);
  const maxDepthPx = Math.min(
    MAX_TIP_DEPTH_PX,
    Math.hypot(wall.x, wall.y),
    computeDotProduct(wall, normal) + MAX_TIP_OVERHANG_PX,
  );
  return depthPx > 0 && depthPx < maxDepthPx;
}

/** Returns how much more probable `patch` is than `dent`. It is positive when it should replace it. */
export function ratePatch(view: PartView, { dent, patch }: Alternatives): number {
  const savedTurnRad = measureTurning(dent) - measureTurning(patch);
  if (savedTurnRad < -MAX_ADDED_TURN_RAD || dent.some(({ x, y }) => isPainted(view, x, y))) {
    return 0;
  }
  const patchGapsPx = measureGaps(patch, dent);
  const dentGapsPx = measureGaps(dent, patch);
  const depthPx = Math.max(...patchGapsPx, ...dentGapsPx);
  const wall = computeWallVector(view, dent[0]);
  if (depthPx < MIN_DEPTH_PX || depthPx > Math.hypot(wall.x, wall.y) + MAX_EXTRA_DEPTH_PX) {
    return 0;
  }
  const minSupport =
    BASE_SUPPORT +
    DENT_SUPPORT_WEIGHT * measureDistinctSupport(view, dent, dentGapsPx) -
    SUPPORT_PER_SAVED_RAD * Math.min(MAX_SAVED_TURN_RAD, savedTurnRad);
  const rating = measureDistinctSupport(view, patch, patchGapsPx) - minSupport;
  const apex = dent[dentGapsPx.indexOf(Math.max(...dentGapsPx))];
  const isWallTip = savedTurnRad > MIN_TIP_TURN_RAD && isOnWallTip(view, patch, apex);
  return dent.length * (isWallTip ? Math.max(TIP_RATING, rating) : rating);
}
