import type { RgbaImage } from '../../../photos/RgbaImage';
import { computeCurveBasis, computeOutwardNormal, type EdgeCurve } from './edgeCurve';

/** The sampled part of a side. It ends before a card's rounded corners, which start at 0.88. */
const MAX_POSITION = 0.86;

export interface StripLayout {
  /** Number of profiles across the edge. */
  readonly profileCount: number;
  /** Number of scan lines that each profile averages. */
  readonly linesPerProfile: number;
  /** A profile has `2 · radius + 1` samples, `stepPx` apart and centred on the curve. */
  readonly radius: number;
  readonly stepPx: number;
}

/** Colours across an edge, from inside to outside, as JPEG's Y′CbCr without the chroma offset. */
export interface EdgeProfile {
  /** Position along the curve. */
  readonly position: number;
  readonly luma: Float32Array;
  readonly blueChroma: Float32Array;
  readonly redChroma: Float32Array;
}

/** Adds the bilinear RGB sample at (`xPx`, `yPx`) to `sums`, from `index` on. Clamps at the border. */
export function accumulateColor(
  { width, height, data }: RgbaImage,
  xPx: number,
  yPx: number,
  sums: Float32Array,
  index: number,
): void {
  const x = Math.max(0, Math.min(width - 1.001, xPx - 0.5));
  const y = Math.max(0, Math.min(height - 1.001, yPx - 0.5));
  const column = x | 0;
  const row = y | 0;
  const weightX = x - column;
  const weightY = y - row;
  const top = (row * width + column) * 4;
  const bottom = top + width * 4;
  for (let channel = 0; channel < 3; channel++) {
    const topLeft = data[top + channel];
    const bottomLeft = data[bottom + channel];
    const upper = topLeft + (data[top + channel + 4] - topLeft) * weightX;
    const lower = bottomLeft + (data[bottom + channel + 4] - bottomLeft) * weightX;
    sums[index + channel] += upper + (lower - upper) * weightY;
  }
}

/** Resamples the photo across `curve`. */
export function sampleStrip(
  image: RgbaImage,
  curve: EdgeCurve,
  layout: StripLayout,
): EdgeProfile[] {
  const { profileCount, linesPerProfile, radius, stepPx } = layout;
  const { start, end, bowPx } = curve;
  const { xPx: normalX, yPx: normalY } = computeOutwardNormal(curve);
  const sampleCount = 2 * radius + 1;
  const sums = new Float32Array(sampleCount * 3);
  const channels = new Float32Array(profileCount * sampleCount * 3);
  const profiles: EdgeProfile[] = [];
  for (let profileIndex = 0; profileIndex < profileCount; profileIndex++) {
    const getPosition = (fraction: number): number =>
      MAX_POSITION * ((2 * (profileIndex + fraction)) / profileCount - 1);
    sums.fill(0);
    for (let line = 0; line < linesPerProfile; line++) {
      const position = getPosition((line + 0.5) / linesPerProfile);
      const firstOffsetPx = bowPx * computeCurveBasis(position)[2] - radius * stepPx;
      const x = start.xPx + ((end.xPx - start.xPx) * (position + 1)) / 2;
      const y = start.yPx + ((end.yPx - start.yPx) * (position + 1)) / 2;
      for (let sample = 0; sample < sampleCount; sample++) {
        const offsetPx = firstOffsetPx + sample * stepPx;
        accumulateColor(image, x + normalX * offsetPx, y + normalY * offsetPx, sums, sample * 3);
      }
    }
    const first = profileIndex * sampleCount * 3;
    const luma = channels.subarray(first, first + sampleCount);
    const blueChroma = channels.subarray(first + sampleCount, first + 2 * sampleCount);
    const redChroma = channels.subarray(first + 2 * sampleCount, first + 3 * sampleCount);
    for (let sample = 0; sample < sampleCount; sample++) {
      const red = sums[sample * 3] / linesPerProfile;
      const green = sums[sample * 3 + 1] / linesPerProfile;
      const blue = sums[sample * 3 + 2] / linesPerProfile;
      luma[sample] = 0.299 * red + 0.587 * green + 0.114 * blue;
      blueChroma[sample] = 0.564 * (blue - luma[sample]);
      redChroma[sample] = 0.713 * (red - luma[sample]);
    }
    profiles.push({ position: getPosition(0.5), luma, blueChroma, redChroma });
  }
  return profiles;
}

/** Returns the colour difference between the samples `reach` before and after each sample; 0 at the ends. */
export function computeStepHeights(profile: EdgeProfile, reach: number): number[] {
  const { luma, blueChroma, redChroma } = profile;
  const heights = new Array<number>(luma.length).fill(0);
  for (let index = reach; index < luma.length - reach; index++) {
    heights[index] = Math.sqrt(
      (luma[index + reach] - luma[index - reach]) ** 2 +
        (blueChroma[index + reach] - blueChroma[index - reach]) ** 2 +
        (redChroma[index + reach] - redChroma[index - reach]) ** 2,
    );
  }
  return heights;
}

/** Returns the sub-sample index of the local maximum at `index`, by parabolic interpolation. */
export function interpolatePeak(values: readonly number[], index: number): number {
  const curvature = 2 * values[index] - values[index - 1] - values[index + 1];
  return curvature > 0 ? index + (values[index + 1] - values[index - 1]) / (2 * curvature) : index;
}
