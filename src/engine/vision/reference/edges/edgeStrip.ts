import { computeMedian } from '../../../../core/statistics';
import { DISPLAY_GAMMA, type RgbaImage } from '../../../photos/RgbaImage';
import { accumulateColor } from '../colorSamples';
import { computeCurveBasis, computeOutwardNormal, type EdgeCurve } from './edgeCurve';

/** The sampled part of a side. It ends before a card's rounded corners, which start at 0.88. */
const MAX_POSITION = 0.86;
/** An atypical level differs from the median by this much, plus a multiple of the median deviation. */
const MIN_ATYPICAL_LEVELS = 12;
const ATYPICAL_DEVIATION_RATIO = 3;

interface StripLayout {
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

/**
 * Returns the profiles whose end colours are typical of the side. Where a stripe or a grid line
 * meets the edge, the steepest step belongs to another feature, and would bend the fit.
 */
export function selectTypicalProfiles(profiles: readonly EdgeProfile[]): EdgeProfile[] {
  const endLevels = [
    profiles.map(({ luma }) => luma[0]),
    profiles.map(({ luma }) => luma[luma.length - 1]),
  ];
  const areTypical = endLevels.map((levels) => {
    const medianLevel = computeMedian(levels);
    const deviations = levels.map((level) => Math.abs(level - medianLevel));
    const limit = MIN_ATYPICAL_LEVELS + ATYPICAL_DEVIATION_RATIO * computeMedian(deviations);
    return deviations.map((deviation) => deviation < limit);
  });
  return profiles.filter((_, index) => areTypical[0][index] && areTypical[1][index]);
}

/** Returns the sub-sample index of the local maximum at `index`, by parabolic interpolation. */
export function interpolatePeak(values: readonly number[], index: number): number {
  const curvature = 2 * values[index] - values[index - 1] - values[index + 1];
  return curvature > 0 ? index + (values[index + 1] - values[index - 1]) / (2 * curvature) : index;
}

/** Averages at least one profile, with luma in linear light. */
export function averageProfiles(profiles: readonly EdgeProfile[]): EdgeProfile {
  const averageSamples = (
    getSample: (profile: EdgeProfile, index: number) => number,
  ): Float32Array =>
    profiles[0].luma.map(
      (_, index) =>
        profiles.reduce((sum, profile) => sum + getSample(profile, index), 0) / profiles.length,
    );
  const light = averageSamples(({ luma }, index) => luma[index] ** DISPLAY_GAMMA);
  return {
    position: 0,
    luma: light.map((value) => value ** (1 / DISPLAY_GAMMA)),
    blueChroma: averageSamples(({ blueChroma }, index) => blueChroma[index]),
    redChroma: averageSamples(({ redChroma }, index) => redChroma[index]),
  };
}
