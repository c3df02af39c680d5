import type { RegionGraph } from './RegionGraph';

/** Residual capacities below this are rounding error. */
const MIN_CAPACITY = 1e-4;

/** Arcs 2·edge and 2·edge + 1 are the two directions of one edge. */
interface FlowNetwork {
  readonly firstArcs: Int32Array;
  readonly nextArcs: Int32Array;
  readonly arcTargets: Int32Array;
  readonly capacities: Float64Array;
  /** Remaining capacity from the source (positive) or to the sink (negative) at each node. */
  readonly excesses: Float64Array;
}

function createNetwork(graph: RegionGraph, gains: Float64Array, costs: Float64Array): FlowNetwork {
  const firstArcs = new Int32Array(graph.nodeCount).fill(-1);
  const nextArcs = new Int32Array(graph.edgeCount * 2);
  const arcTargets = new Int32Array(graph.edgeCount * 2);
  const capacities = new Float64Array(graph.edgeCount * 2);
  for (let arc = 0; arc < graph.edgeCount * 2; arc++) {
    const edge = arc >> 1;
    const origin = arc & 1 ? graph.secondNodes[edge] : graph.firstNodes[edge];
    arcTargets[arc] = arc & 1 ? graph.firstNodes[edge] : graph.secondNodes[edge];
    capacities[arc] = costs[edge];
    nextArcs[arc] = firstArcs[origin];
    firstArcs[origin] = arc;
  }
  return { firstArcs, nextArcs, arcTargets, capacities, excesses: gains.slice() };
}

/**
 * Searches breadth first from the nodes with excess, and stops at each node with a deficit.
 * Returns the visited nodes in order, and the arc into each (−1 at a start, −2 when unvisited).
 */
function searchFromExcess(network: FlowNetwork): { order: number[]; parentArcs: Int32Array } {
  const { firstArcs, nextArcs, arcTargets, capacities, excesses } = network;
  const parentArcs = new Int32Array(excesses.length).fill(-2);
  const order: number[] = [];
  for (let node = 0; node < excesses.length; node++) {
    if (excesses[node] > MIN_CAPACITY) {
      parentArcs[node] = -1;
      order.push(node);
    }
  }
  for (let index = 0; index < order.length; index++) {
    const node = order[index];
    if (excesses[node] < -MIN_CAPACITY) {
      continue;
    }
    for (let arc = firstArcs[node]; arc >= 0; arc = nextArcs[arc]) {
      if (capacities[arc] > MIN_CAPACITY && parentArcs[arcTargets[arc]] === -2) {
        parentArcs[arcTargets[arc]] = arc;
        order.push(arcTargets[arc]);
      }
    }
  }
  return { order, parentArcs };
}

/** Sends as much flow as fits along the search tree's path into `sinkNode`. */
function augmentPath(network: FlowNetwork, parentArcs: Int32Array, sinkNode: number): void {
  const { arcTargets, capacities, excesses } = network;
  let flow = -excesses[sinkNode];
  let sourceNode = sinkNode;
  while (parentArcs[sourceNode] >= 0) {
    flow = Math.min(flow, capacities[parentArcs[sourceNode]]);
    sourceNode = arcTargets[parentArcs[sourceNode] ^ 1];
  }
  flow = Math.min(flow, excesses[sourceNode]);
  for (let node = sinkNode; node !== sourceNode; node = arcTargets[parentArcs[node] ^ 1]) {
    capacities[parentArcs[node]] -= flow;
    capacities[parentArcs[node] ^ 1] += flow;
  }
  excesses[sourceNode] -= flow;
  excesses[sinkNode] += flow;
}

/** Bounds the time on a noisy photo. The labelling is then approximate in a few regions. */
const MAX_SEARCH_COUNT = 200;

/**
 * Returns the mask of nodes that maximises the sum of their `gains`, less the `costs` of the edges
 * that leave them (minimum cut by shortest augmenting paths, many for each search).
 */
export function solveMinimumCut(
  graph: RegionGraph,
  gains: Float64Array,
  costs: Float64Array,
): Uint8Array {
  const network = createNetwork(graph, gains, costs);
  for (let searchCount = 1; ; searchCount++) {
    const { order, parentArcs } = searchFromExcess(network);
    const sinkNodes = order.filter((node) => network.excesses[node] < -MIN_CAPACITY);
    if (sinkNodes.length === 0 || searchCount === MAX_SEARCH_COUNT) {
      const selection = new Uint8Array(graph.nodeCount);
      for (const node of order) {
        selection[node] = network.excesses[node] < -MIN_CAPACITY ? 0 : 1;
      }
      return selection;
    }
    for (const node of sinkNodes) {
      augmentPath(network, parentArcs, node);
    }
  }
}
