import { clampValue } from '../image/statistics';
import type { BackgroundModel } from './backgroundModel';
import { computeLogDensity, drawSamples, fitColorMixture } from './colorMixture';
import { solveMinimumCut } from './minimumCut';
import type { Regions } from './RegionGraph';

export const P = {
  unknown: -2.5,
  shadowPrior: -1.5,
  scale: 3,
  lambda: 4,
  sigma: 0.08,
  eps: 0.15,
  shadeGain: -0.1,
  reward: 6,
  iters: 2,
  k: 5,
  ...(globalThis as { P?: object }).P,
};

export interface Evidence {
  readonly regions: Regions;
  readonly cellCounts: Float32Array;
  readonly relativeColors: Float32Array;
  readonly model: BackgroundModel;
}

export function classifyRegions({ regions, cellCounts, relativeColors, model }: Evidence) {
  const { graph, labels } = regions;
  const count = labels.length;
  const lit = new Float32Array(count);
  const shade = new Float32Array(count);
  const scores = new Float32Array(count);
  const areas = new Float64Array(graph.nodeCount);
  const litAreas = new Float64Array(graph.nodeCount);
  for (let i = 0; i < count; i++) {
    lit[i] = computeLogDensity(model.litClusters, relativeColors, i);
    shade[i] =
      lit[i] > 4
        ? -Infinity
        : computeLogDensity(model.shadowClusters, relativeColors, i) + P.shadowPrior;
    const isLit = lit[i] > Math.max(shade[i], P.unknown);
    scores[i] = clampValue(
      (P.unknown - Math.max(lit[i], shade[i])) / P.scale,
      isLit ? -1 : P.shadeGain,
      1,
    );
    areas[labels[i]] += cellCounts[i];
    if (isLit) litAreas[labels[i]] += cellCounts[i];
  }
  const costs = new Float64Array(graph.edgeCount).map(
    (_, e) => graph.lengths[e] * (P.eps + P.lambda / (1 + (graph.getMeanStep(e) / P.sigma) ** 2)),
  );
  const sumGains = () => {
    const gains = new Float64Array(graph.nodeCount);
    for (let i = 0; i < count; i++) gains[labels[i]] += scores[i] * cellCounts[i];
    return gains;
  };
  const gains = sumGains();
  // enclosure
  const perimeters = new Float64Array(graph.nodeCount);
  const sharp = new Float64Array(graph.nodeCount);
  for (let e = 0; e < graph.edgeCount; e++) {
    for (const [a, b] of [
      [graph.firstNodes[e], graph.secondNodes[e]],
      [graph.secondNodes[e], graph.firstNodes[e]],
    ]) {
      perimeters[a] += graph.lengths[e];
      if (
        litAreas[b] > 0.3 * areas[b] &&
        areas[b] > 1000 &&
        litAreas[a] < 0.1 * areas[a] &&
        areas[a] > 300
      )
        sharp[a] += graph.lengths[e] * clampValue(graph.getMeanStep(e) / 0.1 - 0.5, 0, 1);
    }
  }
  for (let n = 0; n < graph.nodeCount; n++) gains[n] += (areas[n] * sharp[n]) / (perimeters[n] + 1);
  let selection = solveMinimumCut(graph, gains, costs);
  const first = { scores: scores.slice(), selection };
  for (let it = 0; it < P.iters; it++) {
    const weights = cellCounts.map((c, i) => c * selection[labels[i]]);
    const clusters = fitColorMixture(relativeColors, drawSamples(weights, 2000), P.k);
    for (let i = 0; i < count; i++) {
      const fg = Math.max(P.unknown - 2, computeLogDensity(clusters, relativeColors, i) - 1);
      scores[i] = clampValue((fg - Math.max(lit[i], shade[i])) / P.scale, -1, 1);
    }
    selection = solveMinimumCut(graph, sumGains(), costs);
  }
  return { selection, scores, first, lit, shade };
}
