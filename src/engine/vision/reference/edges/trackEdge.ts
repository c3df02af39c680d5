import type { RgbaImage } from '../../../photos/RgbaImage';
import { shiftCurve, type CurveShift, type EdgeCurve } from './edgeCurve';
import { computeStepHeights, interpolatePeak, sampleStrip, type EdgeProfile } from './edgeStrip';
import { fitCurveShift, type EdgePoint } from './fitCurveShift';

const PROFILE_COUNT = 32;
const LINES_PER_PROFILE = 4;
const PROFILE_RADIUS = 6;
/** Standard deviation, in samples, of the window that prefers the step nearest to the curve. */
const WINDOW_SIGMA = 2.5;
/** A point further from the fitted curve, in samples, does not support it. */
const MAX_INLIER_RESIDUAL = 0.8;
const MIN_STEP_LEVELS = 1;

export interface TrackedEdge {
  readonly curve: EdgeCurve;
  readonly sigmas: CurveShift;
  /** The fraction of the side along which an edge follows `curve`. */
  readonly support: number;
}

function findEdgePoint(profile: EdgeProfile, stepPx: number): EdgePoint[] {
  const heights = computeStepHeights(profile, 1);
  let best = { index: -1, score: 0 };
  for (let index = 2; index < heights.length - 2; index++) {
    if (heights[index] >= Math.max(MIN_STEP_LEVELS, heights[index - 1], heights[index + 1])) {
      const score =
        heights[index] * Math.exp(-0.5 * ((index - PROFILE_RADIUS) / WINDOW_SIGMA) ** 2);
      best = score > best.score ? { index, score } : best;
    }
  }
  if (best.index < 0) {
    return [];
  }
  const offsetPx = (interpolatePeak(heights, best.index) - PROFILE_RADIUS) * stepPx;
  return [{ position: profile.position, offsetPx }];
}

/** Fits `curve` to the steepest colour steps within about three times `stepPx` of it. */
export function trackEdge(image: RgbaImage, curve: EdgeCurve, stepPx: number): TrackedEdge {
  const points = sampleStrip(image, curve, {
    profileCount: PROFILE_COUNT,
    linesPerProfile: LINES_PER_PROFILE,
    radius: PROFILE_RADIUS,
    stepPx,
  }).flatMap((profile) => findEdgePoint(profile, stepPx));
  if (points.length < PROFILE_COUNT / 4) {
    return { curve, sigmas: [stepPx, stepPx, stepPx], support: 0 };
  }
  const { shift, sigmas, residualsPx } = fitCurveShift(points);
  const inliers = residualsPx.filter(
    (residual) => Math.abs(residual) < MAX_INLIER_RESIDUAL * stepPx,
  );
  return { curve: shiftCurve(curve, shift), sigmas, support: inliers.length / PROFILE_COUNT };
}
