import { createCluster, drawSamples, fitColorMixture, type ColorCluster } from './colorMixture';
import type { Illumination } from './illumination';

/** Enough for a base colour, its grain, and the lines or chips of a pattern. */
const CLUSTER_COUNT = 4;
const SAMPLE_COUNT = 3000;
/** Drops of log lightness, and how common each is. A drop of 1 leaves about 7% of the light. */
const SHADOW_DEPTHS = [
  { depth: 0.12, weight: 0.35 },
  { depth: 0.32, weight: 0.3 },
  { depth: 0.55, weight: 0.2 },
  { depth: 0.8, weight: 0.1 },
];
/** Half the spacing of the depths, so that they blend into one range. */
const SHADOW_DEPTH_SIGMA = 0.1;
/** Chroma shift for each unit of depth: the light that fills a shadow has its own colour. */
const SHADOW_TINT_SIGMA = 0.05;
/** The same, as a fraction of the surface's chroma: tone curves change saturation with lightness. */
const SHADOW_SATURATION_SIGMA = 0.25;

/** Distributions of colours relative to the illumination. */
export interface BackgroundModel {
  readonly litClusters: readonly ColorCluster[];
  readonly shadowClusters: readonly ColorCluster[];
}

function createShadowClusters(
  { weight, mean, covariance }: ColorCluster,
  backgroundColor: readonly number[],
): ColorCluster[] {
  return SHADOW_DEPTHS.map(({ depth, weight: depthWeight }) => {
    const tintVariance = (SHADOW_TINT_SIGMA * depth) ** 2;
    const redShift = SHADOW_SATURATION_SIGMA * depth * (backgroundColor[1] + mean[1]);
    const yellowShift = SHADOW_SATURATION_SIGMA * depth * (backgroundColor[2] + mean[2]);
    return createCluster(
      weight * depthWeight,
      [mean[0] - depth, mean[1], mean[2]],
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
export function fitBackgroundModel(illumination: Illumination): BackgroundModel {
  const { relativeColors, backgroundWeights, backgroundColor } = illumination;
  const samples = drawSamples(backgroundWeights, SAMPLE_COUNT);
  const litClusters = fitColorMixture(relativeColors, samples, CLUSTER_COUNT);
  const shadowClusters = litClusters.flatMap((cluster) =>
    createShadowClusters(cluster, backgroundColor),
  );
  return { litClusters, shadowClusters };
}
