import { clampValue, computeQuantile } from '../image/statistics';
import { UnionFind } from '../image/UnionFind';
import { fitBackgroundModel } from './backgroundModel';
import { computeLogDensity, drawSamples, fitColorMixture } from './colorMixture';
import type { Scene } from './describeScene';
import { solveMinimumCut } from './minimumCut';
import { mergeRegions } from './RegionGraph';

export const P = {
  unknown: -2.5,
  shadowPrior: -1.5,
  scale: 3,
  lambda: 20,
  sigma: 0.04,
  sk: 1,
  eps: 0.2,
  shadeGain: -0.1,
  iters: 2,
  k: 6,
  merge: [0.008, 0.014, 0.021, 0.03],
  hullGain: 0.4,
  minor: 0.12,
  dbg: 0,
  border: 15,
  fgPrior: -1,
  ...(globalThis as { P?: object }).P,
};

export function classifyRegions(scene: Scene) {
  const {
    relativeColors,
    superpixels: { cellCounts, count, centers, borderLengths },
    backgroundWeights,
  } = scene;
  const model = fitBackgroundModel(scene);
  const bgSteps: number[] = [];
  for (let e = 0; e < scene.graph.edgeCount; e += 3)
    if (backgroundWeights[scene.graph.firstNodes[e]] > 0) bgSteps.push(scene.graph.getMeanStep(e));
  const texture = computeQuantile(bgSteps, 0.5),
    maxTexture = computeQuantile(bgSteps, 0.9);
  const T = 0.04 + maxTexture;
  const regions = mergeRegions(scene.graph, P.merge);
  const { graph, labels } = regions;
  const N = graph.nodeCount;
  const lit = new Float32Array(count);
  const shade = new Float32Array(count);
  const scores = new Float32Array(count);
  const sum = (f: (i: number) => number) => {
    const sums = new Float64Array(N);
    for (let i = 0; i < count; i++) sums[labels[i]] += f(i) * cellCounts[i];
    return sums;
  };
  const isLit = new Uint8Array(count);
  for (let i = 0; i < count; i++) {
    lit[i] = computeLogDensity(model.litClusters, relativeColors, i);
    shade[i] =
      lit[i] > 4
        ? -Infinity
        : computeLogDensity(model.shadowClusters, relativeColors, i) + P.shadowPrior;
    isLit[i] = +(lit[i] > Math.max(shade[i], P.unknown));
    scores[i] = clampValue(
      (P.unknown - Math.max(lit[i], shade[i])) / P.scale,
      isLit[i] ? -1 : P.shadeGain,
      1,
    );
  }
  const areas = sum(() => 1),
    litAreas = sum((i) => isLit[i]),
    seeds = sum((i) => +(backgroundWeights[i] > 0));
  const shadeAreas = sum((i) => +(!isLit[i] && shade[i] > P.unknown));
  const borders = sum((i) => borderLengths[i] / cellCounts[i]);
  const brightAreas = sum((i) => +(relativeColors[i * 3] > 0.06 && lit[i] < 0));
  const sigma = P.sigma + P.sk * texture;
  const costs = new Float64Array(graph.edgeCount).map(
    (_, e) =>
      graph.lengths[e] * (P.eps + P.lambda / (1 + (graph.getMeanStep(e) / sigma) ** 2) ** 2),
  );
  const perimeters = new Float64Array(N),
    sharps = new Float64Array(N);
  for (let e = 0; e < graph.edgeCount; e++) {
    const s = graph.getMeanStep(e) > T ? graph.lengths[e] : 0;
    perimeters[graph.firstNodes[e]] += graph.lengths[e];
    perimeters[graph.secondNodes[e]] += graph.lengths[e];
    sharps[graph.firstNodes[e]] += s;
    sharps[graph.secondNodes[e]] += s;
  }
  const isRough = (n: number) => areas[n] < 60 && sharps[n] > 0.4 * perimeters[n];
  const isOpen = (n: number) => seeds[n] > 200 && seeds[n] > 0.05 * areas[n];
  const hullGains = sum((i) =>
    isOpen(labels[i])
      ? -5
      : isLit[i]
        ? isRough(labels[i])
          ? 0
          : -1
        : Math.max(P.hullGain, scores[i]),
  );
  const solve = (gains: Float64Array) =>
    solveMinimumCut(
      graph,
      gains.map((g, n) => g - P.border * borders[n]),
      costs,
    );
  const hull = solve(hullGains);
  const group = (classes: Uint8Array) => {
    const sets = new UnionFind(N);
    for (let e = 0; e < graph.edgeCount; e++)
      if (classes[graph.firstNodes[e]] === classes[graph.secondNodes[e]])
        sets.mergeSets(graph.firstNodes[e], graph.secondNodes[e]);
    const { labels: ids, labelCount } = sets.computeLabels();
    const groups = Array.from({ length: labelCount }, () => ({
      cls: 0,
      area: 0,
      lit: 0,
      smoothLit: 0,
      shade: 0,
      seeds: 0,
      bright: 0,
      strong: 0,
      A: 0,
      B: 0,
      L: 0,
      x: 0,
      y: 0,
      contact: [0, 0, 0],
      sharp: [0, 0, 0],
      neighborArea: 0,
      perimeter: 0,
    }));
    for (let n = 0; n < N; n++) {
      const g = groups[ids[n]];
      g.cls = classes[n];
      g.area += areas[n];
      g.lit += litAreas[n];
      g.smoothLit += isRough(n) ? 0 : litAreas[n];
      g.shade += shadeAreas[n];
      g.seeds += seeds[n] + borders[n];
      g.bright += brightAreas[n];
    }
    for (let i = 0; i < count; i++) {
      const g = groups[ids[labels[i]]];
      g.L += (relativeColors[i * 3] * cellCounts[i]) / g.area;
      g.A += (relativeColors[i * 3 + 1] * cellCounts[i]) / g.area;
      g.B += (relativeColors[i * 3 + 2] * cellCounts[i]) / g.area;
      g.x = centers[2 * i];
      g.y = centers[2 * i + 1];
    }
    for (let e = 0; e < graph.edgeCount; e++) {
      const a = groups[ids[graph.firstNodes[e]]],
        b = groups[ids[graph.secondNodes[e]]];
      if (a !== b)
        for (const [p, q] of [
          [a, b],
          [b, a],
        ]) {
          p.perimeter += graph.lengths[e];
          p.contact[q.cls] += graph.lengths[e];
          if (graph.getMeanStep(e) > 0.04 + 1.5 * texture) p.sharp[q.cls] += graph.lengths[e];
          if (!q.cls && graph.getMeanStep(e) > T) p.strong += graph.lengths[e];
          if (q.cls === 1) p.neighborArea = Math.max(p.neighborArea, q.area);
        }
    }
    return { ids, groups };
  };
  const hg = group(hull);
  const isFace = (n: number) =>
    hull[n] &&
    areas[n] > 500 &&
    areas[n] > 0.4 * hg.groups[hg.ids[n]].area &&
    sharps[n] > 0.7 * perimeters[n];
  for (let i = 0; i < count; i++) if (isFace(labels[i])) scores[i] = 1;
  const cut = () => solve(sum((i) => (isOpen(labels[i]) ? -5 : scores[i])));
  let core = cut();
  const first = { scores: scores.slice(), selection: hull };
  const context = fitColorMixture(
    relativeColors,
    drawSamples(
      cellCounts.map((c, i) => (isOpen(labels[i]) && !isLit[i] && shade[i] < P.unknown ? c : 0)),
      500,
    ),
    3,
  );
  let uniform = false,
    mainColor: readonly number[] = [0, 0, 0];
  for (let it = 0; it < P.iters; it++) {
    const weights = cellCounts.map((c, i) => c * core[labels[i]]);
    let clusters = fitColorMixture(relativeColors, drawSamples(weights, 2000), P.k).sort(
      (a, b) => b.weight - a.weight,
    );
    const main = clusters[0];
    if (!main) break;
    const isMain = (c: typeof main) =>
      Math.abs(c.mean[0] - main.mean[0]) < 0.3 &&
      Math.hypot(c.mean[1] - main.mean[1], c.mean[2] - main.mean[2]) < 0.55;
    uniform = clusters.reduce((s, c) => s + (isMain(c) ? c.weight : 0), 0) > 0.7;
    if (P.dbg)
      console.log(
        uniform,
        clusters.map((c) => c.weight.toFixed(2) + ':' + c.mean.map((v) => v.toFixed(2))).join(' '),
      );
    clusters = clusters.filter(
      (c) =>
        c.weight > P.minor ||
        isMain(c) ||
        !(
          computeLogDensity(
            [...model.shadowClusters, ...model.litClusters],
            Float32Array.from(c.mean),
            0,
          ) +
            P.shadowPrior >
            P.unknown ||
          Math.hypot(...c.mean) < 0.25 * Math.hypot(...main.mean) ||
          (uniform && c.mean[0] < main.mean[0])
        ),
    );
    mainColor = main.mean;
    for (let i = 0; i < count; i++) {
      const fg = computeLogDensity(clusters, relativeColors, i) + P.fgPrior;
      const wall =
        uniform && relativeColors[i * 3] < main.mean[0] - 0.25 ? P.unknown + 1 : -Infinity;
      const bleed =
        Math.hypot(relativeColors[i * 3], relativeColors[i * 3 + 1], relativeColors[i * 3 + 2]) <
        0.25 * Math.hypot(...mainColor)
          ? P.unknown + 1
          : -Infinity;
      scores[i] = clampValue(
        (Math.max(P.unknown - 2, fg) - Math.max(lit[i], shade[i], wall, bleed)) / P.scale,
        -1,
        1,
      );
    }
    core = cut();
  }
  // 0 open, 1 core, 2 residual
  const rg = group(core.map((c, n) => (c ? 1 : hull[n] ? 2 : 0)));
  const body = core.map((c, n) => {
    const g = rg.groups[rg.ids[n]];
    if (g.cls !== 2 || g.contact[0] < 0.1 * g.perimeter) return c;
    const isFringe =
      g.contact[1] > 0.25 * g.perimeter &&
      g.area < 1.5 * g.neighborArea &&
      (uniform || (g.shade > 0.9 * g.area && g.area < 12 * g.contact[1]));
    return +(g.strong > 0.6 * g.contact[0] && !isFringe);
  });
  const bg = group(body);
  const isHole = bg.groups.map((g) => {
    if (g.cls || g.seeds > 0) return true;
    const sharp = g.sharp[1] / g.perimeter,
      compact = (16 * 1.27 * g.area) / g.perimeter ** 2;
    const plausible =
      g.L < 0.15 &&
      Math.hypot(g.A, g.B) < 0.08 + 0.2 * Math.abs(g.L) + 0.3 * Math.hypot(...mainColor);
    const r =
      texture > 0.025 && g.area > 400 && g.lit + g.shade > 0.8 * g.area
        ? true
        : uniform
          ? sharp > 0.4 &&
            (g.lit + g.shade > 0.4 * g.area ||
              (g.L > -1.3 && plausible) ||
              (g.area < 400 && compact > 0.5 && g.L < mainColor[0]))
          : sharp > 0.5 &&
            g.bright < 0.05 * g.area &&
            (g.smoothLit > 0.25 * g.area ||
              (g.shade + g.lit > 0.5 * g.area &&
                g.L > -0.5 &&
                g.L < 0.03 &&
                compact > 0.5 &&
                g.area > 40));
    if (P.dbg && g.area > 11)
      console.log(
        r,
        g.x | 0,
        g.y | 0,
        'A',
        g.area,
        [
          g.lit / g.area,
          g.smoothLit / g.area,
          g.shade / g.area,
          g.bright / g.area,
          g.L,
          sharp,
          compact,
        ]
          .map((v) => v.toFixed(2))
          .join(' '),
      );
    return r;
  });
  const filled = body.map((c, n) => c || +!isHole[bg.ids[n]]);
  const fg = group(filled);
  const contrasts = new Float64Array(fg.groups.length);
  for (let i = 0; i < count; i++)
    contrasts[fg.ids[labels[i]]] +=
      cellCounts[i] *
      Math.hypot(relativeColors[i * 3], relativeColors[i * 3 + 1], relativeColors[i * 3 + 2]);
  const best = fg.groups.reduce(
    (b, g, k) => (g.cls && (b < 0 || contrasts[k] > contrasts[b]) ? k : b),
    -1,
  );
  const keep = fg.groups.map((g, k) => {
    if (!g.cls) return 0;
    const ratio = contrasts[k] / g.area / (contrasts[best] / fg.groups[best].area);
    if (P.dbg && g.area > 11)
      console.log(
        'part',
        g.x | 0,
        g.y | 0,
        g.area,
        ratio.toFixed(2),
        (g.sharp[0] / g.perimeter).toFixed(2),
      );
    return +(
      g.area > 60 &&
      (k === best ||
        (g.sharp[0] > 0.6 * g.perimeter && (ratio > 0.5 || g.area > 0.2 * fg.groups[best].area)))
    );
  });
  const selection = filled.map((_, n) => keep[fg.ids[n]]);
  return {
    selection,
    scores,
    first,
    regions,
    isTextured: texture > 0.025,
    info: `${texture.toFixed(3)} ${uniform ? 'U' : ''}`,
  };
}
