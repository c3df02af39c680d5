import { clampValue } from '../../../core/clampValue';
import { drawSamples } from './colorMixture';
import type { Scene } from './describeScene';

/** Keeps the logarithm of a flat boundary's step finite. */
const MIN_STEP = 0.01;
const SAMPLE_COUNT = 1000;
/** Even one surface varies this much in log roughness. */
const MIN_SIGMA = 0.25;
/** Roughness is evidence when the part's exceeds the background's by this many standard deviations. */
const MIN_SEPARATION = 1.5;
/** Texture alone can outweigh a colour that fits the background only loosely. */
const MAX_LOG_RATIO = 5;

interface NormalDistribution {
  readonly mean: number;
  readonly sigma: number;
}

/** Returns the mean log step around each superpixel, which a single strong edge raises little. */
function measureRoughness({ graph }: Scene): Float32Array {
  const sums = new Float32Array(graph.nodeCount);
  const lengths = new Float32Array(graph.nodeCount).fill(Number.EPSILON);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    const length = graph.lengths[edge];
    const sum = length * Math.log(1 + graph.getMeanStep(edge) / MIN_STEP);
    sums[graph.firstNodes[edge]] += sum;
    sums[graph.secondNodes[edge]] += sum;
    lengths[graph.firstNodes[edge]] += length;
    lengths[graph.secondNodes[edge]] += length;
  }
  return sums.map((sum, index) => sum / lengths[index]);
}

function fitNormal(values: Float32Array, weights: Float32Array): NormalDistribution {
  const samples = drawSamples(weights, SAMPLE_COUNT).map((index) => values[index]);
  const mean = samples.reduce((sum, value) => sum + value, 0) / samples.length;
  const variance = samples.reduce((sum, value) => sum + (value - mean) ** 2, 0) / samples.length;
  return { mean, sigma: Math.max(MIN_SIGMA, Math.sqrt(variance)) };
}

/**
 * Returns the log-likelihood ratio by which each superpixel's texture favours a rough part, such as
 * rusty steel, over a smoother background (linear discriminant). Returns null for a smooth part.
 */
export function scoreRoughness(scene: Scene, partWeights: Float32Array): Float32Array | null {
  const roughness = measureRoughness(scene);
  const part = fitNormal(roughness, partWeights);
  const background = fitNormal(roughness, scene.backgroundWeights);
  const sigma = (part.sigma + background.sigma) / 2;
  const separation = (part.mean - background.mean) / sigma;
  const middle = (part.mean + background.mean) / 2;
  return separation > MIN_SEPARATION
    ? roughness.map((value) =>
        clampValue((separation * (value - middle)) / sigma, 0, MAX_LOG_RATIO),
      )
    : null;
}
