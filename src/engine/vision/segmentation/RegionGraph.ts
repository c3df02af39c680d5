import { UnionFind } from '../image/UnionFind';
import type { EdgeMaps } from './edgeMaps';
import type { Superpixels } from './superpixels';

/** Share of two superpixels' lightness difference that counts as a step, however gradual. */
const COLOR_STEP_SHARE = 0.1;

/** The region adjacency graph: one edge for each pair of regions that share a boundary. */
export class RegionGraph {
  edgeCount = 0;
  readonly firstNodes: Int32Array;
  readonly secondNodes: Int32Array;
  /** Length of each shared boundary, in cells. */
  readonly lengths: Float32Array;
  /** Sum of the colour steps along each shared boundary. */
  readonly stepSums: Float32Array;
  /** Linked lists of the edges whose second node is a given node. */
  private readonly listHeads: Int32Array;
  private readonly nextEdges: Int32Array;

  constructor(readonly nodeCount: number) {
    // A planar graph has fewer than three edges for each node.
    const capacity = nodeCount * 3;
    this.firstNodes = new Int32Array(capacity);
    this.secondNodes = new Int32Array(capacity);
    this.lengths = new Float32Array(capacity);
    this.stepSums = new Float32Array(capacity);
    this.listHeads = new Int32Array(nodeCount).fill(-1);
    this.nextEdges = new Int32Array(capacity);
  }

  addBoundary(node: number, otherNode: number, length: number, stepSum: number): void {
    // Large regions have small numbers, so the lists of the larger number stay short.
    const first = Math.min(node, otherNode);
    const second = Math.max(node, otherNode);
    let edge = this.listHeads[second];
    while (edge >= 0 && this.firstNodes[edge] !== first) {
      edge = this.nextEdges[edge];
    }
    if (edge < 0) {
      edge = this.edgeCount++;
      this.firstNodes[edge] = first;
      this.secondNodes[edge] = second;
      this.nextEdges[edge] = this.listHeads[second];
      this.listHeads[second] = edge;
    }
    this.lengths[edge] += length;
    this.stepSums[edge] += stepSum;
  }

  getMeanStep(edge: number): number {
    return this.stepSums[edge] / this.lengths[edge];
  }
}

/** Superpixels grouped into regions. */
export interface Regions {
  readonly graph: RegionGraph;
  /** The region of each superpixel. */
  readonly labels: Int32Array;
}

export function buildRegionGraph(
  { count, labels, colors }: Superpixels,
  { horizontalSteps, verticalSteps }: EdgeMaps,
  width: number,
): RegionGraph {
  const graph = new RegionGraph(count);
  const minSteps = new Float32Array(count).fill(Infinity);
  for (let cell = width; cell < labels.length; cell++) {
    const label = labels[cell];
    if (label < 0) {
      continue;
    }
    minSteps[label] = Math.min(minSteps[label], horizontalSteps[cell] + verticalSteps[cell]);
    const left = labels[cell - 1];
    if (left !== label && left >= 0) {
      graph.addBoundary(label, left, 1, Math.max(horizontalSteps[cell], horizontalSteps[cell - 1]));
    }
    const above = labels[cell - width];
    if (above !== label && above >= 0) {
      graph.addBoundary(
        label,
        above,
        1,
        Math.max(verticalSteps[cell], verticalSteps[cell - width]),
      );
    }
  }
  // A superpixel that lies wholly on an edge would otherwise join its two sides along that edge.
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    const first = graph.firstNodes[edge];
    const second = graph.secondNodes[edge];
    const colorStep = COLOR_STEP_SHARE * Math.abs(colors[first * 3] - colors[second * 3]);
    const minStep = Math.max(minSteps[first], minSteps[second], colorStep);
    graph.stepSums[edge] = Math.max(graph.stepSums[edge], minStep * graph.lengths[edge]);
  }
  return graph;
}

function mergeOnce({ graph, labels }: Regions, maxStep: number): Regions {
  const sets = new UnionFind(graph.nodeCount);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (graph.getMeanStep(edge) < maxStep) {
      sets.mergeSets(graph.firstNodes[edge], graph.secondNodes[edge]);
    }
  }
  const { labels: mergedLabels, labelCount } = sets.computeLabels();
  const mergedGraph = new RegionGraph(labelCount);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    const first = mergedLabels[graph.firstNodes[edge]];
    const second = mergedLabels[graph.secondNodes[edge]];
    if (first !== second) {
      mergedGraph.addBoundary(first, second, graph.lengths[edge], graph.stepSums[edge]);
    }
  }
  return { graph: mergedGraph, labels: labels.map((label) => mergedLabels[label]) };
}

/**
 * Merges neighbours whose mean boundary step is below each of the ascending `maxSteps` in turn
 * (average-linkage agglomeration). A soft shadow joins the surface that it falls on. A short gap
 * in an object's edge does not leak, because it is averaged with the rest of that edge first.
 */
export function mergeRegions(graph: RegionGraph, maxSteps: readonly number[]): Regions {
  const labels = new Int32Array(graph.nodeCount).map((_, index) => index);
  return maxSteps.reduce(mergeOnce, { graph, labels });
}
