import type { PhotoRaster } from '../vision/image/Raster';
import { createPhotoRaster } from '../vision/image/Raster';
import { clampValue } from '../vision/image/statistics';
import {
  computeLogDensity,
  drawSamples,
  fitColorMixture,
  type ColorCluster,
} from '../vision/segmentation/colorMixture';
import { computeEdgeMaps } from '../vision/segmentation/edgeMaps';
import type { LogColorImage } from '../vision/segmentation/logColor';
import { solveMinimumCut } from '../vision/segmentation/minimumCut';
import { buildRegionGraph, type RegionGraph } from '../vision/segmentation/RegionGraph';
import { findSuperpixels, type Superpixels } from '../vision/segmentation/superpixels';

const PART_CLUSTER_COUNT = 5;
/** Clutter has more colours than a part. */
const BACKGROUND_CLUSTER_COUNT = 12;
const COLOR_SAMPLE_COUNT = 2500;
const ITERATION_COUNT = 3;
/** A log-likelihood ratio of this size counts as certain. */
const CERTAIN_LOG_RATIO = 3;
/** A colour below this log density is unknown to a mixture, however far below it lies. */
const MIN_LOG_DENSITY = -6;
/** Evidence for a cell inside the guide, and against one outside it. Colour evidence spans ±1. */
const INSIDE_GAIN = 0.15;
const OUTSIDE_COST = 0.45;
/** Keeps the context out of the selection. */
const CONTEXT_COST = 10;
/** Cost of one cell of outline through flat colour and along an edge, and the step between them. */
const FLAT_CUT_COST = 6;
const EDGE_CUT_COST = 0.3;
const EDGE_STEP = 0.05;

/** Three nested masks around one part. */
export interface GuideZones {
  /** The guide's own outline, filled. */
  readonly guide: PhotoRaster;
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

/** Returns the evidence, from −1 to 1, that each superpixel has the colour of `partCellCounts`. */
function scoreColors(
  { colors, cellCounts }: Superpixels,
  partCellCounts: Float32Array,
): Float32Array {
  const fitMixture = (weights: Float32Array, clusterCount: number): ColorCluster[] =>
    fitColorMixture(colors, drawSamples(weights, COLOR_SAMPLE_COUNT), clusterCount);
  const partClusters = fitMixture(partCellCounts, PART_CLUSTER_COUNT);
  const backgroundClusters = fitMixture(
    cellCounts.map((cellCount, index) => cellCount - partCellCounts[index]),
    BACKGROUND_CLUSTER_COUNT,
  );
  return cellCounts.map((_, index) => {
    const [partDensity, backgroundDensity] = [partClusters, backgroundClusters].map((clusters) =>
      Math.max(MIN_LOG_DENSITY, computeLogDensity(clusters, colors, index)),
    );
    return clampValue((partDensity - backgroundDensity) / CERTAIN_LOG_RATIO, -1, 1);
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
  let partCellCounts = guideCellCounts;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const scores = scoreColors(superpixels, partCellCounts);
    const gains = positionGains.map((gain, index) => gain + scores[index] * cellCounts[index]);
    const selection = solveMinimumCut(graph, gains, cutCosts);
    partCellCounts = cellCounts.map((cellCount, index) => cellCount * selection[index]);
  }
  const mask = createPhotoRaster(zones.guide);
  labels.forEach((label, cell) => {
    mask.values[cell] = Number(label >= 0 && partCellCounts[label] > 0);
  });
  return mask;
}
