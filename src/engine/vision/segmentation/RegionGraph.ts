import { UnionFind } from '../../UnionFind';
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

  /** Merges the nodes across each edge for which `shouldMerge` holds, and gives each its new number. */
  contractEdges(shouldMerge: (edge: number) => boolean): {
    graph: RegionGraph;
    labels: Int32Array;
  } {
    const { labels, labelCount } = this.labelComponents(shouldMerge);
    const graph = new RegionGraph(labelCount);
    for (let edge = 0; edge < this.edgeCount; edge++) {
      const first = labels[this.firstNodes[edge]];
      const second = labels[this.secondNodes[edge]];
      if (first !== second) {
        graph.addBoundary(first, second, this.lengths[edge], this.stepSums[edge]);
      }
    }
    return { graph, labels };
  }

  /** Numbers the components that the edges for which `isConnected` holds form. */
  labelComponents(isConnected: (edge: number) => boolean): {
    labels: Int32Array;
    labelCount: number;
  } {
    const sets = new UnionFind(this.nodeCount);
    for (let edge = 0; edge < this.edgeCount; edge++) {
      if (isConnected(edge)) {
        sets.mergeSets(this.firstNodes[edge], this.secondNodes[edge]);
      }
    }
    return sets.computeLabels();
  }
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
