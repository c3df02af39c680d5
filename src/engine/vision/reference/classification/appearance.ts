import { computeMedian } from '../../../../core/statistics';
import { computeColorDifference } from '../colorSamples';
import { sampleFace, type Face } from './face';

const GRID_SIZE = 40;
/** A step between neighbouring grid samples above this many levels is print or an object. */
const MIN_DETAIL_LEVELS = 20;
/** Distance of the margin and surround samples from the edge, as a fraction of the side. */
const MARGIN_FRACTION = 0.025;
/** A step across the edge below this fraction of the typical one does not continue it. */
const MIN_RELATIVE_MARGIN_STEP = 0.15;
/** Uneven light changes the margin's colour by up to this fraction. */
const MAX_RELATIVE_MARGIN_DEVIATION = 0.2;
const MARGIN_SAMPLES_PER_SIDE = 64;

export interface MarginAppearance {
  readonly luma: number;
  /** The luma just outside the face. */
  readonly surroundLuma: number;
  /** The fraction of the band that stands out from the surround as the rest of it does. */
  readonly uniformity: number;
  /** The luma along the darkest side, relative to the lightest side. */
  readonly sideLumaRatio: number;
  /** 0 for grey, 1 for a pure hue. */
  readonly saturation: number;
  /** The fraction of neighbouring samples that differ visibly. */
  readonly detail: number;
}

function measureDetail(colors: Float32Array): number {
  const sampleCount = colors.length / 3;
  let stepCount = 0;
  for (let index = 1; index < sampleCount; index++) {
    stepCount += computeColorDifference(colors, index - 1, index) > MIN_DETAIL_LEVELS ? 1 : 0;
  }
  return stepCount / sampleCount;
}

/** Returns the fraction (0–1) of the face's interior that shows print or objects. */
export function measureInteriorDetail(face: Face): number {
  const points: number[] = [];
  for (let row = 2; row < GRID_SIZE - 1; row++) {
    for (let column = 2; column < GRID_SIZE - 1; column++) {
      // Alternate rows run backwards, so that consecutive samples are always neighbours.
      points.push((row % 2 === 0 ? column : GRID_SIZE - column) / GRID_SIZE, row / GRID_SIZE);
    }
  }
  return measureDetail(sampleFace(face, points));
}

function sampleRing(face: Face, inset: number): Float32Array {
  const fractions = Array.from(
    { length: MARGIN_SAMPLES_PER_SIDE },
    (_, index) => inset + ((1 - 2 * inset) * index) / MARGIN_SAMPLES_PER_SIDE,
  );
  return sampleFace(face, [
    ...fractions.flatMap((fraction) => [fraction, inset]),
    ...fractions.flatMap((fraction) => [1 - inset, fraction]),
    ...fractions.flatMap((fraction) => [1 - fraction, 1 - inset]),
    ...fractions.flatMap((fraction) => [inset, 1 - fraction]),
  ]);
}

function computeMedianColor(colors: Float32Array): number[] {
  return [0, 1, 2].map((channel) =>
    computeMedian(colors.filter((_, index) => index % 3 === channel)),
  );
}

/** Describes the band just inside the face's edge, which is blank on a sheet. */
export function measureMargin(face: Face): MarginAppearance {
  const colors = sampleRing(face, MARGIN_FRACTION);
  const surroundColors = sampleRing(face, -MARGIN_FRACTION);
  const color = computeMedianColor(colors);
  const surroundColor = computeMedianColor(surroundColors);
  const computeLuma = ([red, green, blue]: number[]): number => (red + 2 * green + blue) / 4;
  const direction = color.map((level, channel) => level - surroundColor[channel]);
  const typicalStep = Math.hypot(...direction);
  let agreeingCount = 0;
  for (let offset = 0; offset < colors.length; offset += 3) {
    const step = color.map(
      (_, channel) => colors[offset + channel] - surroundColors[offset + channel],
    );
    const projection =
      (step[0] * direction[0] + step[1] * direction[1] + step[2] * direction[2]) / typicalStep;
    const deviation = Math.hypot(
      ...color.map((level, channel) => colors[offset + channel] - level),
    );
    // Beside glare the step reverses, but the margin keeps its colour.
    const evidence =
      deviation < MAX_RELATIVE_MARGIN_DEVIATION * Math.hypot(...color)
        ? Math.abs(projection)
        : projection;
    agreeingCount += evidence > MIN_RELATIVE_MARGIN_STEP * typicalStep ? 1 : 0;
  }
  const sideLength = MARGIN_SAMPLES_PER_SIDE * 3;
  const sideLumas = [0, 1, 2, 3].map((side) =>
    computeLuma(computeMedianColor(colors.subarray(side * sideLength, (side + 1) * sideLength))),
  );
  return {
    sideLumaRatio: Math.min(...sideLumas) / Math.max(1, ...sideLumas),
    luma: computeLuma(color),
    surroundLuma: computeLuma(surroundColor),
    uniformity: agreeingCount / (colors.length / 3),
    saturation: 1 - Math.min(...color) / Math.max(1, ...color),
    detail: measureDetail(colors),
  };
}
