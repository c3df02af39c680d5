import { computeMean } from '../../../../core/statistics';
import { DISPLAY_GAMMA } from '../../../photos/RgbaImage';
import type { EdgeProfile } from './edgeStrip';

/** Samples at each end of a profile that give the colours of the card and the table. */
const END_SAMPLE_COUNT = 6;
/** JPEG stores chroma at half resolution. Luma is blurred this much, in px, to match it. */
const CHROMA_BLUR_PX = 0.9;
/** A Gaussian is negligible beyond this many standard deviations. */
const BLUR_REACH_SIGMAS = 2.5;
/** The card's hue is usable when this much of its light, relative to the brighter surface, is unlike the table's. */
const MIN_HUE_CONTRAST = 0.12;
/** A card's punched edge is rounded and shaded, so its colour ends about this far inside it. */
const EDGE_ROUNDING_MM = 0.06;
/** A dark band is a shadow, and no sharpening halo, when it is darkest this many blur widths before the step. */
const MIN_SHADOW_BLUR_WIDTHS = 1.6;
/** A band that is darker than the card by a smaller fraction is print, or the card's own shading. */
const MIN_RELATIVE_SHADOW_DEPTH = 0.2;
/** The top face ends where the luma has fallen this far into the shadow. */
const SHADOW_ONSET_FRACTION = 0.8;
/** A second step of this relative height beyond the steepest one is the wall's lower edge. */
const MIN_WALL_STEP_RATIO = 0.3;
/** Error of a clean step, and of an edge that was read inside a shadow. */
const CLEAN_STEP_SIGMA_PX = 0.15;
const SHADOWED_EDGE_SIGMA_PX = 0.7;
/** The share of a visible wall's width that is uncertain. */
const UNCERTAIN_WIDTH_FRACTION = 0.4;
const MAX_WALL_SIGMA_PX = 0.8;
/** Shading shifts a step of this height, in levels, by a pixel. */
const SHADING_LEVELS = 8;

interface CardEdgeGeometry {
  /** Spacing of the profile's samples. Its middle sample lies on the steepest step. */
  readonly stepPx: number;
  readonly pxPerMm: number;
  /** Apparent width of the side wall; 0 when it faces away from the camera. */
  readonly wallWidthPx: number;
  /** `measureStepWidthPx` of the card's sharpest side, which shows the camera's blur alone. */
  readonly blurWidthPx: number;
}

export interface EdgeLocation {
  readonly offsetPx: number;
  readonly sigmaPx: number;
}

function convertToLight(level: number): number {
  return (Math.max(0, level) / 255) ** DISPLAY_GAMMA;
}

/** Returns the fractional index at which `values` first fall below `limit`, walking from `start` by `step`. */
function findCrossing(
  values: readonly number[],
  limit: number,
  start: number,
  step: number,
): number {
  for (let index = start + step; index >= 0 && index < values.length; index += step) {
    if (values[index] < limit) {
      const drop = values[index - step] - values[index];
      return drop > 0 ? index - step * Math.min(1, (limit - values[index]) / drop) : index;
    }
  }
  return step > 0 ? values.length - 1 : 0;
}

function computeLightSlopes({ luma }: EdgeProfile): number[] {
  const light = Array.from(luma, convertToLight);
  return light.map((value, index) => (light[index + 1] ?? value) - (light[index - 1] ?? value));
}

/** Returns the full width at half maximum of the luma step in the middle of `profile`. */
export function measureStepWidthPx(profile: EdgeProfile, stepPx: number): number {
  const slopes = computeLightSlopes(profile);
  const middle = (slopes.length - 1) / 2;
  const relativeSlopes = slopes.map((slope) => slope / slopes[middle]);
  return (
    (findCrossing(relativeSlopes, 0.5, middle, 1) - findCrossing(relativeSlopes, 0.5, middle, -1)) *
    stepPx
  );
}

/** Returns the linear RGB colour of each sample, with luma at the chroma's resolution. */
function computeLinearColors(
  { luma, blueChroma, redChroma }: EdgeProfile,
  stepPx: number,
): number[][] {
  const light = Array.from(luma, convertToLight);
  const reach = Math.ceil((BLUR_REACH_SIGMAS * CHROMA_BLUR_PX) / stepPx);
  return light.map((_, index) => {
    let sum = 0;
    let weightSum = 0;
    for (
      let other = Math.max(0, index - reach);
      other <= Math.min(light.length - 1, index + reach);
      other++
    ) {
      const weight = Math.exp(-0.5 * (((other - index) * stepPx) / CHROMA_BLUR_PX) ** 2);
      sum += weight * light[other];
      weightSum += weight;
    }
    const level = 255 * (sum / weightSum) ** (1 / DISPLAY_GAMMA);
    const red = level + 1.402 * redChroma[index];
    const green = level - 0.344 * blueChroma[index] - 0.714 * redChroma[index];
    return [red, green, level + 1.772 * blueChroma[index]].map(convertToLight);
  });
}

/**
 * Returns the index at which the card's hue ends, or null when the table has much the same hue.
 * A shadow only scales the table's colour, so the component orthogonal to that colour ignores it.
 */
function findHueEdge(profile: EdgeProfile, stepPx: number): number | null {
  const colors = computeLinearColors(profile, stepPx);
  const [card, table] = [colors.slice(0, END_SAMPLE_COUNT), colors.slice(-END_SAMPLE_COUNT)].map(
    (samples) => [0, 1, 2].map((channel) => computeMean(samples.map((color) => color[channel]))),
  );
  const computeColorDotProduct = (first: number[], second: number[]): number =>
    first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
  const hue = card.map(
    (value, channel) =>
      value -
      (table[channel] * computeColorDotProduct(card, table)) / computeColorDotProduct(table, table),
  );
  if (
    !(Math.hypot(...hue) > MIN_HUE_CONTRAST * Math.max(Math.hypot(...card), Math.hypot(...table)))
  ) {
    return null;
  }
  const coverage = colors.map(
    (color) => computeColorDotProduct(color, hue) / computeColorDotProduct(hue, hue),
  );
  // Walking inward finds the outermost end of the hue, past any print near the edge.
  return findCrossing(
    coverage.map((value) => 1 - value),
    0.5,
    coverage.length - 1,
    -1,
  );
}

/** Returns the index at which a wide dark band before the middle step starts, or null without one. */
function findShadowOnset(
  profile: EdgeProfile,
  { stepPx, blurWidthPx, wallWidthPx }: CardEdgeGeometry,
): number | null {
  const { luma } = profile;
  const middle = (luma.length - 1) / 2;
  const levels = Array.from(luma.subarray(0, middle));
  const cardLevel = computeMean(levels.slice(0, END_SAMPLE_COUNT));
  let darkest = levels.length - 1;
  while (darkest > 0 && levels[darkest - 1] < levels[darkest]) {
    darkest--;
  }
  const depth = cardLevel - levels[darkest];
  const bandWidthPx = (middle - darkest) * stepPx - wallWidthPx;
  // A soft shadow has no flat band, but rises over a longer distance than a blurred step.
  const riseWidthPx = darkest < levels.length - 1 ? measureStepWidthPx(profile, stepPx) : 0;
  const isWide = Math.max(bandWidthPx, riseWidthPx) > MIN_SHADOW_BLUR_WIDTHS * blurWidthPx;
  if (!isWide || depth < MIN_RELATIVE_SHADOW_DEPTH * cardLevel) {
    return null;
  }
  const depths = levels.map((level) => cardLevel - level);
  return findCrossing(depths, SHADOW_ONSET_FRACTION * depth, darkest, -1);
}

/** Reads the steepest step as the top edge, or as the lower edge of a wall that is dark like the card. */
function locateByStep(profile: EdgeProfile, geometry: CardEdgeGeometry): EdgeLocation {
  const { stepPx, wallWidthPx, blurWidthPx } = geometry;
  const slopes = computeLightSlopes(profile);
  const middle = (slopes.length - 1) / 2;
  const wallEnd = middle + Math.round(Math.max(wallWidthPx, blurWidthPx) / stepPx);
  const hasStepAtWallEnd = slopes
    .slice(wallEnd, wallEnd + Math.round(blurWidthPx / stepPx))
    .some((slope) => Math.abs(slope) > MIN_WALL_STEP_RATIO * Math.abs(slopes[middle]));
  const isLowerEdge = slopes[middle] > 0 && !hasStepAtWallEnd;
  const reach = Math.min(middle, Math.round(blurWidthPx / stepPx));
  const stepHeight = Math.abs(profile.luma[middle + reach] - profile.luma[middle - reach]);
  return {
    offsetPx: isLowerEdge ? -wallWidthPx : 0,
    sigmaPx: Math.hypot(
      CLEAN_STEP_SIGMA_PX,
      Math.min(MAX_WALL_SIGMA_PX, UNCERTAIN_WIDTH_FRACTION * wallWidthPx),
      measureStepWidthPx(profile, stepPx) - blurWidthPx,
      SHADING_LEVELS / (SHADING_LEVELS + stepHeight),
    ),
  };
}

/**
 * Finds where a card's top face ends, relative to the steepest step of the side's mean profile.
 * From inside to outside, the profile can show the face, the side wall, a shadow and the table.
 */
export function locateCardEdge(profile: EdgeProfile, geometry: CardEdgeGeometry): EdgeLocation {
  const { stepPx, pxPerMm } = geometry;
  const byStep = locateByStep(profile, geometry);
  const innerIndex = findHueEdge(profile, stepPx) ?? findShadowOnset(profile, geometry);
  if (innerIndex === null) {
    return byStep;
  }
  const offsetPx =
    (innerIndex - (profile.luma.length - 1) / 2) * stepPx + EDGE_ROUNDING_MM * pxPerMm;
  // A wall or a shadow can only move the steepest step outward.
  const disagreementPx = byStep.offsetPx - offsetPx;
  return disagreementPx > 0
    ? { offsetPx, sigmaPx: Math.min(SHADOWED_EDGE_SIGMA_PX, byStep.sigmaPx + disagreementPx) }
    : byStep;
}
