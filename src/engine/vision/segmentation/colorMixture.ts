import type { Color } from './logColor';

/** Noise of a superpixel's mean colour, plus the error of the illumination estimate. */
const MIN_VARIANCES = [0.02 ** 2, 0.01 ** 2, 0.012 ** 2];
const ITERATION_COUNT = 4;

/** The symmetric 3 × 3 matrix with the entries 00, 11, 22, 01, 02, 12. */
type SymmetricMatrix = readonly [number, number, number, number, number, number];

/** One weighted normal distribution of log colours. */
export interface ColorCluster {
  readonly weight: number;
  readonly mean: Color;
  readonly covariance: SymmetricMatrix;
  readonly precision: SymmetricMatrix;
  /** Logarithm of the weighted density at the mean. */
  readonly logPeak: number;
}

export function createCluster(
  weight: number,
  mean: Color,
  covariance: SymmetricMatrix,
): ColorCluster {
  const [a, b, c, d, e, f] = covariance;
  const determinant = a * (b * c - f * f) - d * (d * c - f * e) + e * (d * f - b * e);
  const precision: SymmetricMatrix = [
    (b * c - f * f) / determinant,
    (a * c - e * e) / determinant,
    (a * b - d * d) / determinant,
    (e * f - d * c) / determinant,
    (d * f - b * e) / determinant,
    (d * e - a * f) / determinant,
  ];
  const logPeak = Math.log(weight / Math.sqrt((2 * Math.PI) ** 3 * determinant));
  return { weight, mean, covariance, precision, logPeak };
}

/** Returns the squared Mahalanobis distance of colour number `index` of `colors`. */
function computeSquaredDistance(
  { mean, precision }: ColorCluster,
  colors: Float32Array,
  index: number,
): number {
  const x = colors[index * 3] - mean[0];
  const y = colors[index * 3 + 1] - mean[1];
  const z = colors[index * 3 + 2] - mean[2];
  return (
    x * (precision[0] * x + 2 * (precision[3] * y + precision[4] * z)) +
    y * (precision[1] * y + 2 * precision[5] * z) +
    z * precision[2] * z
  );
}

/** Returns the log density of colour number `index` under its most probable cluster. */
export function computeLogDensity(
  clusters: readonly ColorCluster[],
  colors: Float32Array,
  index: number,
): number {
  let logDensity = -Infinity;
  for (const cluster of clusters) {
    const candidate = cluster.logPeak - computeSquaredDistance(cluster, colors, index) / 2;
    logDensity = Math.max(logDensity, candidate);
  }
  return logDensity;
}

function fitCluster(colors: Float32Array, members: readonly number[], total: number): ColorCluster {
  const sums = new Float64Array(9);
  for (const index of members) {
    for (let channel = 0; channel < 3; channel++) {
      const value = colors[index * 3 + channel];
      sums[channel] += value;
      sums[3 + channel] += value * value;
      sums[6 + channel] += value * colors[index * 3 + ((channel + 1) % 3)];
    }
  }
  const [x, y, z, xx, yy, zz, xy, yz, zx] = sums.map((sum) => sum / members.length);
  return createCluster(
    members.length / total,
    [x, y, z],
    [
      xx - x * x + MIN_VARIANCES[0],
      yy - y * y + MIN_VARIANCES[1],
      zz - z * z + MIN_VARIANCES[2],
      xy - x * y,
      zx - z * x,
      yz - y * z,
    ],
  );
}

/** Splits the group with the largest variance at its mean, until there are `groupCount` groups. */
function splitSamples(colors: Float32Array, samples: number[], groupCount: number): number[][] {
  const describeGroup = (members: number[]): { members: number[]; cluster: ColorCluster } => ({
    members,
    cluster: fitCluster(colors, members, samples.length),
  });
  const getSpread = ({ covariance }: ColorCluster): number => Math.max(...covariance.slice(0, 3));
  const groups = [describeGroup(samples)];
  for (let count = 1; count < groupCount; count++) {
    groups.sort((first, second) => getSpread(second.cluster) - getSpread(first.cluster));
    const { members, cluster } = groups[0];
    const channel = cluster.covariance.indexOf(getSpread(cluster));
    const isLow = (index: number): boolean => colors[index * 3 + channel] < cluster.mean[channel];
    const halves = [members.filter(isLow), members.filter((index) => !isLow(index))];
    groups.splice(0, 1, ...halves.filter((half) => half.length > 0).map(describeGroup));
  }
  return groups.map(({ members }) => members);
}

/**
 * Fits a Gaussian mixture to the colours numbered `samples`, by expectation–maximisation with
 * hard assignments. Returns no cluster when there is no sample.
 */
export function fitColorMixture(
  colors: Float32Array,
  samples: number[],
  clusterCount: number,
): ColorCluster[] {
  const fitClusters = (groups: number[][]): ColorCluster[] =>
    groups
      .filter((members) => members.length > 0)
      .map((members) => fitCluster(colors, members, samples.length));
  let clusters = samples.length ? fitClusters(splitSamples(colors, samples, clusterCount)) : [];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const groups = clusters.map((): number[] => []);
    for (const index of samples) {
      let bestGroup = 0;
      let bestDensity = -Infinity;
      for (let group = 0; group < clusters.length; group++) {
        const cluster = clusters[group];
        const density = cluster.logPeak - computeSquaredDistance(cluster, colors, index) / 2;
        if (density > bestDensity) {
          bestDensity = density;
          bestGroup = group;
        }
      }
      groups[bestGroup].push(index);
    }
    clusters = fitClusters(groups);
  }
  return clusters;
}

/** Draws about `sampleCount` indices, each as often as its share of `weights` (systematic sampling). */
export function drawSamples(weights: Float32Array, sampleCount: number): number[] {
  const interval = weights.reduce((sum, weight) => sum + weight, 0) / sampleCount;
  const samples: number[] = [];
  let remainder = interval / 2;
  for (let index = 0; index < weights.length && interval > 0; index++) {
    for (remainder -= weights[index]; remainder < 0; remainder += interval) {
      samples.push(index);
    }
  }
  return samples;
}
