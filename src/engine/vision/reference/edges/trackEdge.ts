import { computeMedian, computeQuantile } from '../../../../core/statistics';
import { DISPLAY_GAMMA, type RgbaImage } from '../../../photos/RgbaImage';
import { computeCurveLengthPx, shiftCurve, type CurveShift, type EdgeCurve } from './edgeCurve';
import {
  computeStepHeights,
  interpolatePeak,
  sampleStrip,
  selectTypicalProfiles,
  type EdgeProfile,
} from './edgeStrip';
import { fitCurveShift, type EdgePoint } from './fitCurveShift';

const PROFILE_COUNT = 32;
const PROFILE_RADIUS = 5;
/** Standard deviation, in samples, of the window that prefers the step nearest to the curve. */
const WINDOW_SIGMA = 2.5;
/** A point further from the fitted curve, in samples, does not support it. */
const MAX_INLIER_RESIDUAL = 0.8;
const MIN_STEP_LEVELS = 1;
/** A step below this fraction of the side's median step is texture. */
const MIN_RELATIVE_STEP = 0.1;

interface TrackOptions {
  /** Sample spacing across the edge. The edge is found within three times this distance. */
  readonly stepPx: number;
  /** The most scan lines to read along the edge. More lines average out more noise. */
  readonly maxLineCount: number;
}

export interface TrackedEdge {
  readonly curve: EdgeCurve;
  readonly sigmas: CurveShift;
  /** Standard deviation of the luma step along the side, relative to the typical colour step. */
  readonly contrastVariation: number;
  /** The fraction of the side along which an edge follows `curve`. */
  readonly support: number;
}

interface EdgeStep extends EdgePoint {
  readonly height: number;
  /** The luma's signed share of `height`. */
  readonly lumaHeight: number;
}

/**
 * Makes the luma proportional to light, in place, and keeps its slope at the middle level.
 * A lens blurs in linear light, so in encoded levels an edge seems to lie on its darker side.
 */
function linearizeLuma({ luma }: EdgeProfile): void {
  const middleLevel = (luma[0] + luma[luma.length - 1]) / 2 + 1;
  for (let index = 0; index < luma.length; index++) {
    luma[index] = ((luma[index] / middleLevel) ** DISPLAY_GAMMA * middleLevel) / DISPLAY_GAMMA;
  }
}

function findEdgeStep(profile: EdgeProfile, stepPx: number): EdgeStep[] {
  linearizeLuma(profile);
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
  const lumaHeight = profile.luma[best.index + 1] - profile.luma[best.index - 1];
  return [{ position: profile.position, offsetPx, height: heights[best.index], lumaHeight }];
}

/** Fits `curve` to the steepest colour steps near it. */
export function trackEdge(
  image: RgbaImage,
  curve: EdgeCurve,
  { stepPx, maxLineCount }: TrackOptions,
): TrackedEdge {
  const lineCount = Math.min(maxLineCount, computeCurveLengthPx(curve));
  const profiles = sampleStrip(image, curve, {
    profileCount: PROFILE_COUNT,
    linesPerProfile: Math.ceil(lineCount / PROFILE_COUNT),
    radius: PROFILE_RADIUS,
    stepPx,
  });
  const typicalProfiles = selectTypicalProfiles(profiles);
  const steps = typicalProfiles.flatMap((profile) => findEdgeStep(profile, stepPx));
  const medianHeight = computeMedian(steps.map(({ height }) => height));
  const points = steps.filter(({ height }) => height > MIN_RELATIVE_STEP * medianHeight);
  if (points.length < PROFILE_COUNT / 4) {
    return { curve, sigmas: [stepPx, stepPx, stepPx], contrastVariation: 1, support: 0 };
  }
  const { shift, sigmas, residualsPx } = fitCurveShift(points);
  const inliers = residualsPx.filter(
    (residual) => Math.abs(residual) < MAX_INLIER_RESIDUAL * stepPx,
  );
  const lumaHeights = points.map(({ lumaHeight }) => lumaHeight);
  // These quantiles lie one standard deviation from the median of a normal distribution.
  const lumaSpread = (computeQuantile(lumaHeights, 0.84) - computeQuantile(lumaHeights, 0.16)) / 2;
  return {
    curve: shiftCurve(curve, shift),
    sigmas,
    contrastVariation: lumaSpread / medianHeight,
    support: inliers.length / typicalProfiles.length,
  };
}
