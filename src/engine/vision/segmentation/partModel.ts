import { clampValue } from '../../../core/clampValue';
import { ColorClass, UNKNOWN_LOG_DENSITY } from './backgroundModel';
import { computeLogDensity, drawSamples, fitColorMixture, type ColorCluster } from './colorMixture';
import { computeContrast, getColor, type Color } from './logColor';
import type { Regions } from './Regions';
import { scoreRoughness } from './roughness';

/** A log-likelihood ratio of this size counts as certain. */
export const CERTAIN_LOG_RATIO = 3;
const CLUSTER_COUNT = 6;
const SAMPLE_COUNT = 2000;
/** Log odds of part against background near a part. A lower value keeps similar grain out. */
const PART_LOG_PRIOR = -1;
/** A colour that the part has not shown yet is this improbable for it. */
const UNSEEN_LOG_DENSITY = UNKNOWN_LOG_DENSITY - 2;
/** Log density of walls and colour bleeding, which have no model of their own. */
const MARGIN_LOG_DENSITY = UNKNOWN_LOG_DENSITY + 1;
/** Lighting and patina vary the colour of one material by this much. */
const MAX_MATERIAL_LIGHTNESS_RANGE = 0.4;
const MAX_MATERIAL_CHROMA_RANGE = 0.55;
/** Other colours on a plain part: walls and shadows are darker, so only they may be this common. */
const MAX_OTHER_SHARE = 0.3;
const MAX_LIGHTER_SHARE = 0.08;
/** A smaller cluster may be a wall or a shadow that the previous selection included. */
const MAX_MINOR_SHARE = 0.12;
/** Above this share, a minor cluster as light as the main one is part of the top face's pattern. */
const MAX_STRAY_SHARE = 0.02;
/** Reflected light, flare and JPEG chroma tint the background by up to this share of the part's contrast. */
export const MAX_BLEEDING_SHARE = 0.25;
/** A wall is at least this much darker than the top face. */
const MIN_WALL_DARKENING = 0.25;

/** The colours of the part, relative to the illumination. */
export interface PartModel {
  readonly clusters: readonly ColorCluster[];
  readonly mainColor: Color;
  /** True for one material, such as a cut sheet. False for an assembled or printed object. */
  readonly isPlain: boolean;
  /** Colours below this lightness are walls of a plain part. */
  readonly maxWallLightness: number;
  /** The log-likelihood ratio of each superpixel's texture, or null when texture tells nothing. */
  readonly textureLogRatios: Float32Array | null;
}

export function isSameMaterial(first: Color, second: Color): boolean {
  return (
    Math.abs(first[0] - second[0]) < MAX_MATERIAL_LIGHTNESS_RANGE &&
    Math.hypot(first[1] - second[1], first[2] - second[2]) < MAX_MATERIAL_CHROMA_RANGE
  );
}

function sumWeights(clusters: readonly ColorCluster[]): number {
  return clusters.reduce((sum, { weight }) => sum + weight, 0);
}

/** Learns the colours of the regions in `selection`. Returns null when it is empty. */
export function fitPartModel(regions: Regions, selection: Uint8Array): PartModel | null {
  const { relativeColors, superpixels } = regions.scene;
  const weights = superpixels.cellCounts.map(
    (count, index) => count * selection[regions.labels[index]],
  );
  const allClusters = fitColorMixture(
    relativeColors,
    drawSamples(weights, SAMPLE_COUNT),
    CLUSTER_COUNT,
  ).sort((first, second) => second.weight - first.weight);
  if (allClusters.length === 0) {
    return null;
  }
  const mainColor = allClusters[0].mean;
  const isBackgroundLike = ({ mean }: ColorCluster): boolean =>
    computeContrast(mean) < MAX_BLEEDING_SHARE * computeContrast(mainColor) ||
    computeLogDensity(regions.background.clusters, Float32Array.from(mean), 0) >
      UNKNOWN_LOG_DENSITY;
  const otherClusters = allClusters.filter(({ mean }) => !isSameMaterial(mean, mainColor));
  const lighterMaterials = otherClusters.filter(
    (cluster) => cluster.mean[0] > mainColor[0] && !isBackgroundLike(cluster),
  );
  const isPlain =
    sumWeights(otherClusters) < MAX_OTHER_SHARE && sumWeights(lighterMaterials) < MAX_LIGHTER_SHARE;
  const isMargin = (cluster: ColorCluster): boolean =>
    (isPlain && cluster.mean[0] < mainColor[0]) || isBackgroundLike(cluster);
  const textureLogRatios = scoreRoughness(regions.scene, weights);
  // A rough face has darker patches too. They share its hue, which a tinted shadow does not.
  const isPattern = (color: Color): boolean =>
    Math.abs(color[0] - mainColor[0]) < MIN_WALL_DARKENING ||
    (textureLogRatios !== null && isSameMaterial(color, mainColor));
  const isTopFace = ({ weight, mean }: ColorCluster): boolean =>
    weight > MAX_MINOR_SHARE || (weight > MAX_STRAY_SHARE && isPattern(mean));
  const clusters = allClusters.filter((cluster) => isTopFace(cluster) || !isMargin(cluster));
  const minLightness = Math.min(
    ...clusters.filter(({ weight }) => weight > MAX_MINOR_SHARE).map(({ mean }) => mean[0]),
  );
  return {
    clusters,
    mainColor,
    isPlain,
    maxWallLightness: isPlain ? minLightness - MIN_WALL_DARKENING : -Infinity,
    textureLogRatios,
  };
}

/** Returns the evidence, from −1 to 1, that each superpixel has the part's colour and texture. */
export function scoreColors({ scene, background }: Regions, model: PartModel): Float32Array {
  const { relativeColors: colors } = scene;
  const maxBleeding = MAX_BLEEDING_SHARE * computeContrast(model.mainColor);
  return background.logDensities.map((backgroundDensity, index) => {
    const partDensity = computeLogDensity(model.clusters, colors, index) + PART_LOG_PRIOR;
    const isMargin =
      colors[index * 3] < model.maxWallLightness ||
      computeContrast(getColor(colors, index)) < maxBleeding;
    const otherDensity = isMargin
      ? Math.max(backgroundDensity, MARGIN_LOG_DENSITY)
      : backgroundDensity;
    // Walls and contact shadows are narrow, so they look rough too.
    const isLit = background.colorClasses[index] === ColorClass.lit;
    const textureLogRatio = isLit ? (model.textureLogRatios?.[index] ?? 0) : 0;
    return clampValue(
      (Math.max(partDensity, UNSEEN_LOG_DENSITY) - otherDensity + textureLogRatio) /
        CERTAIN_LOG_RATIO,
      -1,
      1,
    );
  });
}
