import { computeQuantile } from '../../../core/statistics';
import { countPoints, resamplePolyline, type Polyline } from '../Polyline';
import { RangeMoments } from './RangeMoments';

/** Longer than the correlation of edge noise, and shorter than most features. */
const NOISE_WINDOW_PX = 24;
/** A quantile below the median ignores the windows that contain a corner, even on a gear. */
const NOISE_QUANTILE = 0.25;
/** Peak error for each unit of the window RMS, which misses the noise's long wavelengths. */
const UNCERTAINTY_PER_NOISE = 6;
/** Even a clean edge is displaced this far by lighting and lens distortion. */
const MIN_UNCERTAINTY_PX = 0.6;
/** Rougher edges than this are taken to be the part's shape. */
const MAX_UNCERTAINTY_PX = 2.5;
/** Relative to the length. On a short polyline, noise cannot be told from shape. */
const MAX_UNCERTAINTY_FRACTION = 0.005;
/** The smoothing value at which the fit's tolerance equals the measurement's uncertainty. */
const NEUTRAL_SMOOTHING = 4;
const SMOOTHING_STEPS_PER_DOUBLING = 3;
/** The tolerance without smoothing, at which serrations that resemble noise are kept. */
const MIN_TOLERANCE_PX = 0.3;
/** How far blur moves the tip of a right angle. A larger value sharpens small real fillets. */
const EDGE_CORNER_BLUR_PX = 2.2;
/** A pen rounds corners more than a lens does, and a hand adds tremor. */
const SKETCH_CORNER_BLUR_PX = 3.5;
const MIN_SKETCH_UNCERTAINTY_PX = 0.9;

export interface FitOptions {
  /** 0–10. Sets the tolerance from 0.3 px up to 4 times the measurement's uncertainty. */
  readonly smoothing: number;
  /** The size of one photo pixel in the polylines' unit. */
  readonly pixelSize: number;
  /** True for the centrelines of pen strokes. */
  readonly isSketch?: boolean;
}

/** One polyline prepared for fitting. All lengths are in photo pixels. */
export interface Boundary {
  /** One pixel apart, so a difference of indices is a length. */
  readonly samples: Polyline;
  readonly moments: RangeMoments;
  /** Peak error of the samples. It does not depend on the smoothing. */
  readonly uncertaintyPx: number;
  /** How far the fit may deviate from the samples. */
  readonly tolerancePx: number;
  readonly cornerBlurPx: number;
}

/** Estimates the RMS noise from the residuals of circles fitted to short windows. */
function estimateNoise(moments: RangeMoments, sampleCount: number): number {
  const variances: number[] = [];
  for (let start = 0; start + NOISE_WINDOW_PX <= sampleCount; start += NOISE_WINDOW_PX / 2) {
    variances.push(
      moments.computeErrors(start, start + NOISE_WINDOW_PX).arcError / NOISE_WINDOW_PX,
    );
  }
  return Math.sqrt(computeQuantile(variances, NOISE_QUANTILE));
}

function computeTolerance(smoothing: number, uncertaintyPx: number): number {
  return smoothing < NEUTRAL_SMOOTHING
    ? MIN_TOLERANCE_PX * (uncertaintyPx / MIN_TOLERANCE_PX) ** (smoothing / NEUTRAL_SMOOTHING)
    : uncertaintyPx * 2 ** ((smoothing - NEUTRAL_SMOOTHING) / SMOOTHING_STEPS_PER_DOUBLING);
}

export function createBoundary(
  polyline: Polyline,
  { smoothing, pixelSize, isSketch = false }: FitOptions,
): Boundary {
  const samples = resamplePolyline(polyline, pixelSize);
  for (let offset = 0; offset < samples.coordinates.length; offset++) {
    samples.coordinates[offset] /= pixelSize;
  }
  const moments = new RangeMoments(samples);
  const sampleCount = countPoints(samples);
  const noisePx = estimateNoise(moments, sampleCount);
  const uncertaintyPx = Math.max(
    isSketch ? MIN_SKETCH_UNCERTAINTY_PX : MIN_UNCERTAINTY_PX,
    Math.min(
      MAX_UNCERTAINTY_PX,
      MAX_UNCERTAINTY_FRACTION * sampleCount,
      UNCERTAINTY_PER_NOISE * noisePx,
    ),
  );

  return {
    samples,
    moments,
    uncertaintyPx,
    tolerancePx: computeTolerance(smoothing, uncertaintyPx),
    cornerBlurPx: isSketch ? SKETCH_CORNER_BLUR_PX : EDGE_CORNER_BLUR_PX,
  };
}
