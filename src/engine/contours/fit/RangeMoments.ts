import { countPoints, type Polyline } from '../Polyline';

/** x, y, x², xy, y², xz, yz and z², where z = x² + y². */
const MOMENT_COUNT = 8;
const NEWTON_STEP_COUNT = 3;

/** Sums of squared distances from the best line and the best circle, in px². */
interface RangeErrors {
  readonly lineError: number;
  readonly arcError: number;
}

/** Prefix sums of the moments of evenly spaced samples, which fit any range in constant time. */
export class RangeMoments {
  private readonly sums: Float64Array;
  private readonly means = new Float64Array(MOMENT_COUNT);
  private readonly sampleCount: number;

  constructor(samples: Polyline) {
    const { coordinates } = samples;
    this.sampleCount = countPoints(samples);
    const sums = new Float64Array((this.sampleCount + 1) * MOMENT_COUNT);
    // An origin inside the polyline limits cancellation in the fourth-order sums.
    const oppositeOffset = 2 * (this.sampleCount >> 1);
    const originX = (coordinates[0] + coordinates[oppositeOffset]) / 2;
    const originY = (coordinates[1] + coordinates[oppositeOffset + 1]) / 2;
    for (let index = 0; index < this.sampleCount; index++) {
      const x = coordinates[2 * index] - originX;
      const y = coordinates[2 * index + 1] - originY;
      const z = x * x + y * y;
      const previous = index * MOMENT_COUNT;
      const next = previous + MOMENT_COUNT;
      sums[next] = sums[previous] + x;
      sums[next + 1] = sums[previous + 1] + y;
      sums[next + 2] = sums[previous + 2] + x * x;
      sums[next + 3] = sums[previous + 3] + x * y;
      sums[next + 4] = sums[previous + 4] + y * y;
      sums[next + 5] = sums[previous + 5] + x * z;
      sums[next + 6] = sums[previous + 6] + y * z;
      sums[next + 7] = sums[previous + 7] + z * z;
    }
    this.sums = sums;
  }

  /**
   * Returns the errors of the total least squares line and of Taubin's circle for the samples from
   * `start` up to but without `end`. Indices beyond the sample count wrap around.
   */
  computeErrors(start: number, end: number): RangeErrors {
    const count = end - start;
    if (count < 3) {
      return { lineError: 0, arcError: 0 };
    }
    const means = this.computeMeans(start, end);
    const x = means[0];
    const y = means[1];
    const z = means[2] + means[4];
    const xx = means[2] - x * x;
    const xy = means[3] - x * y;
    const yy = means[4] - y * y;
    const spread = xx + yy;
    const lineVariance = spread / 2 - Math.sqrt(((xx - yy) / 2) ** 2 + xy * xy);

    // Covariances of w = (squared distance from the centroid) / (2 √spread) with x, y and itself.
    const xz = means[5] - x * z;
    const yz = means[6] - y * z;
    const scale = 1 / (2 * Math.sqrt(spread));
    const xw = (xz - 2 * (x * xx + y * xy)) * scale;
    const yw = (yz - 2 * (x * xy + y * yy)) * scale;
    const centeringTerm = x * x * xx + 2 * x * y * xy + y * y * yy - x * xz - y * yz;
    const ww = (means[7] - z * z + 4 * centeringTerm) * scale * scale;

    // Taubin's error is the smallest eigenvalue of the covariance matrix of (x, y, w).
    const trace = spread + ww;
    const minorSum = xx * yy - xy * xy + spread * ww - xw * xw - yw * yw;
    const determinant = ww * (xx * yy - xy * xy) - xw * xw * yy - yw * yw * xx + 2 * xw * yw * xy;
    let root = 0;
    for (let step = 0; step < NEWTON_STEP_COUNT; step++) {
      root -=
        (((root - trace) * root + minorSum) * root - determinant) /
        ((3 * root - 2 * trace) * root + minorSum);
    }
    const arcVariance = root < lineVariance ? root : lineVariance;
    return {
      lineError: count * Math.max(0, lineVariance),
      arcError: count * Math.max(0, arcVariance),
    };
  }

  private computeMeans(start: number, end: number): Float64Array {
    const { sums, means, sampleCount } = this;
    const lapCount = Math.floor(end / sampleCount) - Math.floor(start / sampleCount);
    const startOffset = (start % sampleCount) * MOMENT_COUNT;
    const endOffset = (end % sampleCount) * MOMENT_COUNT;
    const totalOffset = sampleCount * MOMENT_COUNT;
    const inverseCount = 1 / (end - start);
    for (let moment = 0; moment < MOMENT_COUNT; moment++) {
      const difference = sums[endOffset + moment] - sums[startOffset + moment];
      means[moment] = (difference + lapCount * sums[totalOffset + moment]) * inverseCount;
    }
    return means;
  }
}
