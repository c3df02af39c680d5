import { clampValue } from '../../core/clampValue';
import { createPhotoRaster, type PhotoRaster } from '../vision/image/Raster';
import {
  computeLogDensity,
  drawSamples,
  fitColorMixture,
  type ColorCluster,
} from '../vision/segmentation/colorMixture';
import { computeEdgeMaps } from '../vision/segmentation/edgeMaps';
import type { LogColorImage } from '../vision/segmentation/logColor';
import { solveMinimumCut } from '../vision/segmentation/minimumCut';
import { CERTAIN_LOG_RATIO, isSameMaterial } from '../vision/segmentation/partModel';
import { buildRegionGraph, type RegionGraph } from '../vision/segmentation/RegionGraph';
import { findSuperpixels, type Superpixels } from '../vision/segmentation/superpixels';

const PART_CLUSTER_COUNT = 6;
/** Clutter has more colours than a part. */
const BACKGROUND_CLUSTER_COUNT = 12;
const COLOR_SAMPLE_COUNT = 2500;
const ITERATION_COUNT = 3;
/** Log density of a colour that only a hole shows. A higher value opens more holes, also false ones. */
const UNSEEN_LOG_DENSITY = -3;
/** A smaller share of the part's colours is taken for clutter. A higher value loses a tool's blade. */
const MIN_MATERIAL_SHARE = 0.2;
/** Evidence for a cell inside the guide, and against one outside it. Colour evidence spans ±1. */
const INSIDE_GAIN = 0.15;
const OUTSIDE_COST = 0.45;
/** Keeps the context out of the selection. */
const CONTEXT_COST = 10;
/** Cost of one cell of outline through flat colour and along an edge, and the step between them. */
const FLAT_CUT_COST = 6;
const EDGE_CUT_COST = 0.3;
const EDGE_STEP = 0.05;

/** The masks around one part. */
export interface GuideZones {
  /** The guide's own outline, filled. */
  readonly guide: PhotoRaster;
  /** A band along that outline. Its inner half is material even when the part has holes. */
  readonly rim: PhotoRaster;
  /** Every cell that can belong to the part. */
  readonly reach: PhotoRaster;
  /** Also holds the surroundings, which teach the background's colours. */
  readonly context: PhotoRaster;
}

/** Returns the number of cells of each superpixel that `mask` covers. */
function countCoveredCells({ count, labels }: Superpixels, mask: PhotoRaster): Float32Array {
  const cellCounts = new Float32Array(count);
  labels.forEach((label, cell) => {
    if (label >= 0) {
      cellCounts[label] += mask.values[cell];
    }
  });
  return cellCounts;
}

function computeCutCosts(graph: RegionGraph): Float64Array {
  return new Float64Array(graph.edgeCount).map((_, edge) => {
    const attenuation = 1 + (graph.getMeanStep(edge) / EDGE_STEP) ** 2;
    return graph.lengths[edge] * (EDGE_CUT_COST + FLAT_CUT_COST / attenuation);
  });
}

function fitMixture(
  colors: Float32Array,
  weights: Float32Array,
  clusterCount: number,
): ColorCluster[] {
  return fitColorMixture(colors, drawSamples(weights, COLOR_SAMPLE_COUNT), clusterCount);
}

/** Drops the colours of clutter that the guide touches: those of no substantial material. */
function selectMaterials(clusters: readonly ColorCluster[]): ColorCluster[] {
  return clusters.filter(({ mean }) => {
    const material = clusters.filter((other) => isSameMaterial(mean, other.mean));
    return material.reduce((share, { weight }) => share + weight, 0) >= MIN_MATERIAL_SHARE;
  });
}

/** Returns the evidence, from −1 to 1, that each superpixel has a colour of the part. */
function scoreColors(
  { colors, cellCounts }: Superpixels,
  partWeights: Float32Array,
  backgroundWeights: Float32Array,
): Float32Array {
  const partClusters = selectMaterials(fitMixture(colors, partWeights, PART_CLUSTER_COUNT));
  const backgroundClusters = fitMixture(colors, backgroundWeights, BACKGROUND_CLUSTER_COUNT);
  return cellCounts.map((_, index) => {
    const logRatio =
      computeLogDensity(partClusters, colors, index) -
      Math.max(UNSEEN_LOG_DENSITY, computeLogDensity(backgroundClusters, colors, index));
    return clampValue(logRatio / CERTAIN_LOG_RATIO, -1, 1);
  });
}

/**
 * Returns the mask of the part in `zones` (GrabCut on superpixels). The guide only seeds the colour
 * models and biases the cut, so the outline follows edges, and holes open where the background shows.
 */
export function segmentGuidedPart(image: LogColorImage, zones: GuideZones): PhotoRaster {
  const edgeMaps = computeEdgeMaps(image, zones.context);
  const superpixels = findSuperpixels(image, edgeMaps.gradients, zones.context);
  const { cellCounts, labels } = superpixels;
  const graph = buildRegionGraph(superpixels, edgeMaps, image.width);
  const cutCosts = computeCutCosts(graph);
  const guideCellCounts = countCoveredCells(superpixels, zones.guide);
  const reachCellCounts = countCoveredCells(superpixels, zones.reach);
  const positionGains = Float64Array.from(
    cellCounts,
    (cellCount, index) =>
      INSIDE_GAIN * guideCellCounts[index] -
      OUTSIDE_COST * (reachCellCounts[index] - guideCellCounts[index]) -
      CONTEXT_COST * (cellCount - reachCellCounts[index]),
  );
  const rimCellCounts = countCoveredCells(superpixels, zones.rim);
  let selection: Uint8Array = Uint8Array.from(cellCounts, (cellCount, index) =>
    Number(2 * guideCellCounts[index] > cellCount),
  );
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    // The inside of the guide may be a hole, so the first colours come from its rim alone.
    const partWeights = (iteration === 0 ? rimCellCounts : cellCounts).map(
      (cellCount, index) => cellCount * selection[index],
    );
    const backgroundWeights = cellCounts.map(
      (cellCount, index) => cellCount * (1 - selection[index]),
    );
    const scores = scoreColors(superpixels, partWeights, backgroundWeights);
    const gains = positionGains.map((gain, index) => gain + scores[index] * cellCounts[index]);
    selection = solveMinimumCut(graph, gains, cutCosts);
  }
  const mask = createPhotoRaster(zones.guide);
  labels.forEach((label, cell) => {
    mask.values[cell] = Number(label >= 0 && selection[label] === 1);
  });
  return mask;
}
