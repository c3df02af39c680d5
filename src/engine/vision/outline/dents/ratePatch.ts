import { transformPoint } from '../../../../core/geometry/matrix3';
import { computeDotProduct, subtractVectors, type Point } from '../../../../core/geometry/point';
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
/** Points on each side of a distinct stretch that give its direction and cancel its grain. */
const CONTEXT_POINT_COUNT = 3;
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
/** A patch across a deep notch turns less than this. Otherwise it follows the background's pattern. */
const MAX_DEEP_NOTCH_TURN_RAD = 2;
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
  return points.map(({ x, y }) => {
    let minSquaredGap = Infinity;
    for (const other of others) {
      minSquaredGap = Math.min(minSquaredGap, (x - other.x) ** 2 + (y - other.y) ** 2);
    }
    return Math.sqrt(minSquaredGap);
  });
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
  const indices = [...gapsPx.keys()].filter((index) => gapsPx[index] >= minGapPx);
  const start = Math.max(0, indices[0] - CONTEXT_POINT_COUNT);
  const end = indices[indices.length - 1] + CONTEXT_POINT_COUNT + 1;
  const supports = measureEdgeSupport(view, points.slice(start, end));
  return computeMean(indices.map((index) => supports[index - start]));
}

/** The deepest point of a dent, and the wall below the nearest point of its patch. */
interface Apex {
  /** Along the patch's normal. Positive for a bump of material, and negative for a notch. */
  readonly heightPx: number;
  readonly wallLengthPx: number;
  /** Negative where the part hides its wall. */
  readonly wallWidthPx: number;
}

function measureApex({ topToBottom }: PartView, patch: readonly Point[], apex: Point): Apex {
  const gapsPx = measureGaps(patch, [apex]);
  const index = gapsPx.indexOf(Math.min(...gapsPx));
  const normal = computeNormals(patch)[index];
  const wall = subtractVectors(transformPoint(topToBottom, patch[index]), patch[index]);
  return {
    heightPx: computeDotProduct(subtractVectors(apex, patch[index]), normal),
    wallLengthPx: Math.hypot(wall.x, wall.y),
    wallWidthPx: computeDotProduct(wall, normal),
  };
}

/**
 * Returns whether a dent lies on a wall, where that tapers out of view. The wall's two edges blur
 * into one there, so the photo cannot confirm the patch.
 */
function isOnWallTip({ heightPx, wallLengthPx, wallWidthPx }: Apex): boolean {
  const maxHeightPx = Math.min(MAX_TIP_DEPTH_PX, wallLengthPx, wallWidthPx + MAX_TIP_OVERHANG_PX);
  return heightPx > 0 && heightPx < maxHeightPx;
}

/** Returns how much more probable `patch` is than `dent`. It is positive when it should replace it. */
export function ratePatch(view: PartView, { dent, patch }: Alternatives): number {
  const patchGapsPx = measureGaps(patch, dent);
  const dentGapsPx = measureGaps(dent, patch);
  const depthPx = Math.max(...patchGapsPx, ...dentGapsPx);
  if (depthPx < MIN_DEPTH_PX || dent.some(({ x, y }) => isPainted(view, x, y))) {
    return 0;
  }
  const apex = measureApex(view, patch, dent[dentGapsPx.indexOf(Math.max(...dentGapsPx))]);
  const maxDepthPx = MAX_EXTRA_DEPTH_PX + apex.wallLengthPx;
  const patchTurnRad = measureTurning(patch);
  const savedTurnRad = measureTurning(dent) - patchTurnRad;
  const addsBump = apex.heightPx < -MAX_EXTRA_DEPTH_PX && patchTurnRad > MAX_DEEP_NOTCH_TURN_RAD;
  if (depthPx > maxDepthPx || savedTurnRad < -MAX_ADDED_TURN_RAD || addsBump) {
    return 0;
  }
  const bonus = SUPPORT_PER_SAVED_RAD * Math.min(MAX_SAVED_TURN_RAD, savedTurnRad);
  const surplus = measureDistinctSupport(view, patch, patchGapsPx) + bonus - BASE_SUPPORT;
  const rating =
    surplus > 0
      ? surplus - DENT_SUPPORT_WEIGHT * measureDistinctSupport(view, dent, dentGapsPx)
      : 0;
  const isWallTip = savedTurnRad > MIN_TIP_TURN_RAD && isOnWallTip(apex);
  return dent.length * (isWallTip ? Math.max(TIP_RATING, rating) : rating);
}
