import { clampValue } from '../../../core/clampValue';
import { ColorClass, type BackgroundModel } from './backgroundModel';
import type { Scene } from './describeScene';
import { solveMinimumCut } from './minimumCut';
import type { RegionGraph } from './RegionGraph';

/** Regions of one colour class merge across mean steps below each of these in turn. */
const MERGE_STEPS = [0.008, 0.016, 0.028];
/** A penumbra's mean step grows with the shadow's depth, within these limits. An edge's equals its depth. */
const PENUMBRA_STEP_PER_DEPTH = 0.25;
const MIN_PENUMBRA_STEP = 0.035;
const MAX_PENUMBRA_STEP = 0.13;
/** The boundary of a smaller region is too short for its mean step to be trusted that far. */
const MIN_SHADOW_CELL_COUNT = 150;
const ABSORPTION_COUNT = 3;
/** A region is open background when this many of its cells, and this share, certainly are. */
const MIN_OPEN_CELL_COUNT = 200;
const MIN_OPEN_SHARE = 0.05;
/** The faintest step that counts as an object's edge on a smooth background. */
export const MIN_EDGE_STEP = 0.04;
/** Cost of one cell of outline, in cells of certain evidence: through flat colour, and along an edge. */
const FLAT_CUT_COST = 20;
const EDGE_CUT_COST = 0.2;
/** The same for an outline along the border of the examined area, where no edge confirms it. */
const BORDER_CUT_COST = 15;
/** Keeps the open background out of every selection, for each of its cells. */
const OPEN_CELL_COST = 5;
/** A fragment is smaller than a flat superpixel, and much of its perimeter is sharp. */
const MAX_FRAGMENT_CELL_COUNT = 60;
const MIN_FRAGMENT_SHARP_SHARE = 0.4;

interface Partition {
  readonly graph: RegionGraph;
  /** The region of each superpixel. */
  readonly labels: Int32Array;
}

function sumByRegion(
  { graph, labels }: Partition,
  getValue: (superpixel: number) => number,
): Float64Array {
  const sums = new Float64Array(graph.nodeCount);
  for (let superpixel = 0; superpixel < labels.length; superpixel++) {
    sums[labels[superpixel]] += getValue(superpixel);
  }
  return sums;
}

function contractPartition(
  partition: Partition,
  shouldMerge: (edge: number) => boolean,
): Partition {
  const { graph, labels } = partition.graph.contractEdges(shouldMerge);
  return { graph, labels: partition.labels.map((label) => labels[label]) };
}

function findOpenRegions(
  { superpixels, backgroundWeights }: Scene,
  partition: Partition,
): Uint8Array {
  const cellCounts = sumByRegion(partition, (superpixel) => superpixels.cellCounts[superpixel]);
  const backgroundCounts = sumByRegion(partition, (superpixel) => backgroundWeights[superpixel]);
  return new Uint8Array(cellCounts.length).map((_, region) =>
    Number(
      backgroundCounts[region] > Math.max(MIN_OPEN_CELL_COUNT, MIN_OPEN_SHARE * cellCounts[region]),
    ),
  );
}

/** Merges the open background with each neighbour whose boundary is soft for that neighbour's contrast. */
function absorbShadows(scene: Scene, partition: Partition): Partition {
  const { graph } = partition;
  const { relativeColors, superpixels } = scene;
  const isOpen = findOpenRegions(scene, partition);
  const cellCounts = sumByRegion(partition, (index) => superpixels.cellCounts[index]);
  const lightnessSums = sumByRegion(
    partition,
    (index) => superpixels.cellCounts[index] * relativeColors[index * 3],
  );
  return contractPartition(partition, (edge) => {
    const first = graph.firstNodes[edge];
    const second = graph.secondNodes[edge];
    const neighbor = isOpen[first] ? second : first;
    const depth =
      cellCounts[neighbor] > MIN_SHADOW_CELL_COUNT
        ? -lightnessSums[neighbor] / cellCounts[neighbor]
        : 0;
    const maxStep = clampValue(
      PENUMBRA_STEP_PER_DEPTH * depth,
      MIN_PENUMBRA_STEP,
      MAX_PENUMBRA_STEP,
    );
    return isOpen[first] + isOpen[second] > 0 && graph.getMeanStep(edge) < maxStep;
  });
}

/**
 * Average-linkage agglomeration. Each colour class consolidates first, so that a short gap in an
 * object's edge is averaged with the rest of that edge. Then soft shadows join the background.
 */
function mergeSuperpixels(scene: Scene, { colorClasses }: BackgroundModel): Partition {
  let partition: Partition = {
    graph: scene.graph,
    labels: new Int32Array(colorClasses.length).map((_, index) => index),
  };
  for (const maxStep of MERGE_STEPS) {
    const { graph, labels } = partition;
    const classes = new Uint8Array(graph.nodeCount);
    labels.forEach((region, superpixel) => (classes[region] = colorClasses[superpixel]));
    partition = contractPartition(
      partition,
      (edge) =>
        graph.getMeanStep(edge) < maxStep &&
        classes[graph.firstNodes[edge]] === classes[graph.secondNodes[edge]],
    );
  }
  const absorptionCount = scene.typicalStep < MIN_PENUMBRA_STEP ? ABSORPTION_COUNT : 0;
  for (let absorption = 0; absorption < absorptionCount; absorption++) {
    partition = absorbShadows(scene, partition);
  }
  return partition;
}

/** The superpixels of a scene, merged across soft boundaries. Every array has one entry for each region. */
export class Regions implements Partition {
  readonly graph: RegionGraph;
  readonly labels: Int32Array;
  readonly cellCounts: Float64Array;
  readonly litCellCounts: Float64Array;
  readonly shadowCellCounts: Float64Array;
  /** Cells that are certainly background, or that border on the unexamined area. */
  readonly exteriorCellCounts: Float64Array;
  readonly perimeters: Float64Array;
  /** The part of the perimeter that is sharper than nearly all of the background's grain. */
  readonly sharpPerimeters: Float64Array;
  readonly sharpStep: number;
  private readonly fixedCosts: Float64Array;
  private readonly edgeCosts: Float64Array;

  constructor(
    readonly scene: Scene,
    readonly background: BackgroundModel,
  ) {
    ({ graph: this.graph, labels: this.labels } = mergeSuperpixels(scene, background));
    const { graph } = this;
    const { borderLengths } = scene.superpixels;
    const { colorClasses } = background;
    this.cellCounts = this.integrate(() => 1);
    this.litCellCounts = this.integrate((index) => Number(colorClasses[index] === ColorClass.lit));
    this.shadowCellCounts = this.integrate((index) =>
      Number(colorClasses[index] === ColorClass.shadow),
    );
    this.exteriorCellCounts = sumByRegion(
      this,
      (index) => scene.backgroundWeights[index] + borderLengths[index],
    );
    const isOpen = findOpenRegions(scene, this);
    this.fixedCosts = sumByRegion(this, (index) => borderLengths[index]).map(
      (length, region) =>
        BORDER_CUT_COST * length + OPEN_CELL_COST * isOpen[region] * this.cellCounts[region],
    );
    this.sharpStep = MIN_EDGE_STEP + scene.highStep;
    this.perimeters = new Float64Array(graph.nodeCount);
    this.sharpPerimeters = new Float64Array(graph.nodeCount);
    this.edgeCosts = new Float64Array(graph.edgeCount);
    for (let edge = 0; edge < graph.edgeCount; edge++) {
      const length = graph.lengths[edge];
      const sharpLength = graph.getMeanStep(edge) > this.sharpStep ? length : 0;
      this.perimeters[graph.firstNodes[edge]] += length;
      this.perimeters[graph.secondNodes[edge]] += length;
      this.sharpPerimeters[graph.firstNodes[edge]] += sharpLength;
      this.sharpPerimeters[graph.secondNodes[edge]] += sharpLength;
      const relativeStep = graph.getMeanStep(edge) / (MIN_EDGE_STEP + scene.typicalStep);
      const attenuation = 1 + relativeStep * relativeStep;
      this.edgeCosts[edge] = length * (EDGE_CUT_COST + FLAT_CUT_COST / (attenuation * attenuation));
    }
  }

  /** Sums a value of each superpixel over the cells of each region. */
  integrate(getValue: (superpixel: number) => number): Float64Array {
    const { cellCounts } = this.scene.superpixels;
    return sumByRegion(this, (superpixel) => getValue(superpixel) * cellCounts[superpixel]);
  }

  countCells(selection: Uint8Array): number {
    return this.cellCounts.reduce((sum, count, region) => sum + count * selection[region], 0);
  }

  /** Returns the mask of regions with the best total of `scores` (one for each superpixel) and outline cost. */
  selectRegions(scores: Float32Array): Uint8Array {
    const gains = this.integrate((superpixel) => scores[superpixel]);
    return solveMinimumCut(
      this.graph,
      gains.map((gain, region) => gain - this.fixedCosts[region]),
      this.edgeCosts,
    );
  }

  /** Returns whether `region` is a fragment between edges, as in print or brushed metal. */
  isFragment(region: number): boolean {
    return (
      this.cellCounts[region] < MAX_FRAGMENT_CELL_COUNT &&
      this.sharpPerimeters[region] > MIN_FRAGMENT_SHARP_SHARE * this.perimeters[region]
    );
  }
}
