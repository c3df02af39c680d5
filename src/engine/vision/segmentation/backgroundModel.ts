import {
  computeLogDensity,
  createCluster,
  drawSamples,
  fitColorMixture,
  type ColorCluster,
} from './colorMixture';
import type { Scene } from './describeScene';
import { dimColor, type Color } from './logColor';

/** Enough for a base colour, its grain, and the lines or chips of a pattern. */
const CLUSTER_COUNT = 4;
const SAMPLE_COUNT = 3000;
/** Factors on the sRGB levels, and how common each is. The deepest leaves about 8% of the light. */
const SHADOW_LEVELS = [
  { factor: 0.88, weight: 0.35 },
  { factor: 0.7, weight: 0.3 },
  { factor: 0.54, weight: 0.2 },
  { factor: 0.42, weight: 0.1 },
  { factor: 0.32, weight: 0.02 },
];
/** Half the spacing of the depths, so that they blend into one range. */
const SHADOW_DEPTH_SIGMA = 0.1;
/** Chroma shift for each unit of depth: the light that fills a shadow has its own colour. */
const SHADOW_TINT_SIGMA = 0.05;
/** The same, as a fraction of the surface's chroma: tone curves change saturation with lightness. */
const SHADOW_SATURATION_SIGMA = 0.25;

/**
 * Log density of the colours of an unknown object. A colour that is less probable than this as
 * background is foreign to it. A higher value finds fainter parts, and more grain.
 */
export const UNKNOWN_LOG_DENSITY = -2.5;
/** Log of the share of the background near a part that lies in shadow. */
const SHADOW_LOG_PRIOR = -1.5;
/** No shadow cluster reaches this log density, so a lit colour above it needs no comparison. */
const MAX_SHADOW_LOG_DENSITY = 4;

export const ColorClass = { lit: 0, shadow: 1, foreign: 2 } as const;

/** How well the background explains the colour of each superpixel. */
export interface BackgroundModel {
  /** Every colour that the background can have, lit or in shadow, relative to the illumination. */
  readonly clusters: readonly ColorCluster[];
  readonly logDensities: Float32Array;
  /** A `ColorClass` for each superpixel. */
  readonly colorClasses: Uint8Array;
}

function createShadowClusters(
  { weight, mean, covariance }: ColorCluster,
  backgroundColor: readonly number[],
): ColorCluster[] {
  const [lightness, redness, yellowness] = backgroundColor;
  const litColor: Color = [lightness + mean[0], redness + mean[1], yellowness + mean[2]];
  return SHADOW_LEVELS.map(({ factor, weight: depthWeight }) => {
    const color = dimColor(litColor, factor);
    const depth = -Math.log(factor);
    const tintVariance = (SHADOW_TINT_SIGMA * depth) ** 2;
    const redShift = SHADOW_SATURATION_SIGMA * depth * color[1];
    const yellowShift = SHADOW_SATURATION_SIGMA * depth * color[2];
    return createCluster(
      weight * depthWeight * Math.exp(SHADOW_LOG_PRIOR),
      [color[0] - lightness, color[1] - redness, color[2] - yellowness],
      [
        covariance[0] + SHADOW_DEPTH_SIGMA ** 2,
        covariance[1] + tintVariance + redShift ** 2,
        covariance[2] + tintVariance + yellowShift ** 2,
        covariance[3],
        covariance[4],
        covariance[5] + redShift * yellowShift,
      ],
    );
  });
}

/** Learns the background's colours, and predicts how they look in shadow. */
export function fitBackgroundModel(scene: Scene): BackgroundModel {
  const { relativeColors, backgroundWeights, backgroundColor } = scene;
  const samples = drawSamples(backgroundWeights, SAMPLE_COUNT);
  const litClusters = fitColorMixture(relativeColors, samples, CLUSTER_COUNT);
  const shadowClusters = litClusters.flatMap((cluster) =>
    createShadowClusters(cluster, backgroundColor),
  );
  const logDensities = new Float32Array(backgroundWeights.length);
  const colorClasses = new Uint8Array(backgroundWeights.length);
  for (let index = 0; index < logDensities.length; index++) {
    const lit = computeLogDensity(litClusters, relativeColors, index);
    const shadow =
      lit > MAX_SHADOW_LOG_DENSITY
        ? -Infinity
        : computeLogDensity(shadowClusters, relativeColors, index);
    logDensities[index] = Math.max(lit, shadow);
    if (logDensities[index] < UNKNOWN_LOG_DENSITY) {
      colorClasses[index] = ColorClass.foreign;
    } else if (shadow > lit) {
      colorClasses[index] = ColorClass.shadow;
    }
  }
  return { clusters: [...litClusters, ...shadowClusters], logDensities, colorClasses };
}
