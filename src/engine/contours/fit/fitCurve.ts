import { getPoint, type Polyline } from '../Polyline';
import {
  computeLocalOffset,
  createCurveThrough,
  moveAnchorNear,
  perturbCurve,
  type Curve,
  type CurveVector,
} from './curve';

/** Neighbouring samples have correlated errors, so more than this many add time but no accuracy. */
const MAX_FIT_SAMPLE_COUNT = 96;
const GAUSS_NEWTON_STEP_COUNT = 3;
/** Keeps the normal equations regular for a range of very few samples. */
const DAMPING = 1e-6;

/** Sample indices, both inclusive. On a closed polyline they may exceed the sample count. */
export interface SampleRange {
  readonly start: number;
  readonly end: number;
}

/** The inverse of a fit's normal matrix: its covariance for samples of unit variance. */
export type Covariance = readonly [CurveVector, CurveVector, CurveVector];

interface FitStep {
  /** The parameter change that minimises the linearised error. */
  readonly change: CurveVector;
  readonly covariance: Covariance;
}

export function computeVectorProduct(first: CurveVector, second: CurveVector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function applyCovariance(covariance: Covariance, vector: CurveVector): CurveVector {
  return [
    computeVectorProduct(covariance[0], vector),
    computeVectorProduct(covariance[1], vector),
    computeVectorProduct(covariance[2], vector),
  ];
}

export function getMiddleIndex({ start, end }: SampleRange): number {
  return Math.round((start + end) / 2);
}

/** Inverts the symmetric matrix with rows (a, b, c), (b, d, e) and (c, e, f). */
function invertSymmetric([a, b, c, d, e, f]: readonly number[]): Covariance {
  const scale = 1 / (a * (d * f - e * e) + b * (c * e - b * f) + c * (b * e - c * d));
  const entry01 = (c * e - b * f) * scale;
  const entry02 = (b * e - c * d) * scale;
  const entry12 = (b * c - a * e) * scale;
  return [
    [(d * f - e * e) * scale, entry01, entry02],
    [entry01, (a * f - c * c) * scale, entry12],
    [entry02, entry12, (a * d - b * b) * scale],
  ];
}

/**
 * Returns one Gauss–Newton step of the orthogonal-distance fit of `curve` to `range`, with Cauchy
 * weights of scale `outlierScalePx`. A line stays a line.
 */
export function computeFitStep(
  { coordinates }: Polyline,
  { start, end }: SampleRange,
  curve: Curve,
  outlierScalePx: number,
): FitStep {
  const { curvature } = curve;
  const cosine = Math.cos(curve.headingRad);
  const sine = Math.sin(curve.headingRad);
  const stride = Math.ceil((end - start + 1) / MAX_FIT_SAMPLE_COUNT);
  const normal = [DAMPING, 0, 0, DAMPING, 0, DAMPING];
  const gradient: [number, number, number] = [0, 0, 0];
  for (let index = start + (((end - start) % stride) >> 1); index <= end; index += stride) {
    const offset = (2 * index) % coordinates.length;
    const x = coordinates[offset] - curve.x;
    const y = coordinates[offset + 1] - curve.y;
    const along = x * cosine + y * sine;
    const left = y * cosine - x * sine;
    const residual = computeLocalOffset(curvature, along, left);
    const weight = stride / (1 + (residual / outlierScalePx) ** 2);
    const shift = 1 - curvature * left;
    const bend = curvature === 0 ? 0 : (along * along + left * left) / 2;
    normal[0] += weight * shift * shift;
    normal[1] += weight * shift * along;
    normal[2] += weight * shift * bend;
    normal[3] += weight * along * along;
    normal[4] += weight * along * bend;
    normal[5] += weight * bend * bend;
    gradient[0] += weight * residual * shift;
    gradient[1] += weight * residual * along;
    gradient[2] += weight * residual * bend;
  }
  const inverse = invertSymmetric(normal);
  const covariance: Covariance = curvature === 0 ? [inverse[0], inverse[1], [0, 0, 0]] : inverse;
  return { change: applyCovariance(covariance, gradient), covariance };
}

/** Fits a line or a circle to `range` robustly. The result is anchored at the middle of the range. */
export function fitCurve(
  samples: Polyline,
  range: SampleRange,
  shape: 'line' | 'arc',
  outlierScalePx: number,
): Curve {
  // Points at 1/6, 1/2 and 5/6 of the range are distinct for a full circle too.
  const inset = Math.floor((range.end - range.start) / 6);
  const first = getPoint(samples, range.start + inset);
  const middle = getPoint(samples, getMiddleIndex(range));
  const last = getPoint(samples, range.end - inset);
  let curve: Curve =
    shape === 'arc' && range.end - range.start > 2
      ? createCurveThrough(first, middle, last)
      : { ...middle, headingRad: Math.atan2(last.y - first.y, last.x - first.x), curvature: 0 };
  for (let step = 0; step < GAUSS_NEWTON_STEP_COUNT; step++) {
    const scalePx = step === 0 ? Infinity : outlierScalePx;
    curve = perturbCurve(curve, computeFitStep(samples, range, curve, scalePx).change);
  }
  return moveAnchorNear(curve, middle);
}

/** Returns the distance of each sample of `range` from `curve`. */
export function computeDeviations(
  { coordinates }: Polyline,
  { start, end }: SampleRange,
  curve: Curve,
): Float64Array {
  const cosine = Math.cos(curve.headingRad);
  const sine = Math.sin(curve.headingRad);
  const deviations = new Float64Array(end - start + 1);
  for (let index = start; index <= end; index++) {
    const offset = (2 * index) % coordinates.length;
    const x = coordinates[offset] - curve.x;
    const y = coordinates[offset + 1] - curve.y;
    deviations[index - start] = Math.abs(
      computeLocalOffset(curve.curvature, x * cosine + y * sine, y * cosine - x * sine),
    );
  }
  return deviations;
}
