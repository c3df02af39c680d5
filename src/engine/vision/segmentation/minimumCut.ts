import type { RegionGraph } from './RegionGraph';

/** Residual capacities below this are rounding error. */
const MIN_CAPACITY = 1e-4;
/** Bounds the time on a noisy photo. The labelling is then approximate in a few regions. */
const MAX_SWEEP_COUNT = 60;

/** Arcs 2·edge and 2·edge + 1 are the two directions of one edge. */
interface FlowNetwork {
  readonly firstArcs: Int32Array;
  readonly nextArcs: Int32Array;
  readonly arcTargets: Int32Array;
  readonly capacities: Float64Array;
  /** Flow that waits at each node (positive), or that the node can still absorb (negative). */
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

function hasArcToSink(
  { firstArcs, nextArcs, arcTargets, capacities, excesses }: FlowNetwork,
  node: number,
): boolean {
  for (let arc = firstArcs[node]; arc >= 0; arc = nextArcs[arc]) {
    if (capacities[arc] > MIN_CAPACITY && excesses[arcTargets[arc]] < -MIN_CAPACITY) {
      return true;
    }
  }
  return false;
}

/**
 * Sets `distances` to each node's residual distance to a sink (a node that can absorb flow), or −1,
 * by breadth-first search. Writes the other reached nodes to `order`, nearest first, and counts them.
 */
function measureDistances(network: FlowNetwork, distances: Int32Array, order: Int32Array): number {
  const { firstArcs, nextArcs, arcTargets, capacities, excesses } = network;
  let count = 0;
  for (let node = 0; node < excesses.length; node++) {
    distances[node] = excesses[node] < -MIN_CAPACITY ? 0 : -1;
    if (distances[node] < 0 && hasArcToSink(network, node)) {
      distances[node] = 1;
      order[count++] = node;
    }
  }
  for (let index = 0; index < count; index++) {
    const node = order[index];
    for (let arc = firstArcs[node]; arc >= 0; arc = nextArcs[arc]) {
      const neighbor = arcTargets[arc];
      if (distances[neighbor] < 0 && capacities[arc ^ 1] > MIN_CAPACITY) {
        distances[neighbor] = distances[node] + 1;
        order[count++] = neighbor;
      }
    }
  }
  return count;
}

/** Pushes the excess of `node` to its nearer neighbours. Returns whether any flow moved. */
function pushExcess(network: FlowNetwork, distances: Int32Array, node: number): boolean {
  const { firstArcs, nextArcs, arcTargets, capacities, excesses } = network;
  let hasMoved = false;
  for (let arc = firstArcs[node]; arc >= 0 && excesses[node] > MIN_CAPACITY; arc = nextArcs[arc]) {
    const neighbor = arcTargets[arc];
    if (capacities[arc] > MIN_CAPACITY && distances[neighbor] === distances[node] - 1) {
      const flow = Math.min(excesses[node], capacities[arc]);
      capacities[arc] -= flow;
      capacities[arc ^ 1] += flow;
      excesses[node] -= flow;
      excesses[neighbor] += flow;
      hasMoved = true;
    }
  }
  return hasMoved;
}

/**
 * Returns the mask of nodes that maximises the sum of their `gains`, less the `costs` of the edges
 * that leave them (minimum cut by push–relabel, with a global relabelling before each sweep).
 */
export function solveMinimumCut(
  graph: RegionGraph,
  gains: Float64Array,
  costs: Float64Array,
): Uint8Array {
  const network = createNetwork(graph, gains, costs);
  const distances = new Int32Array(graph.nodeCount);
  const order = new Int32Array(graph.nodeCount);
  let hasMoved = true;
  for (let sweep = 0; sweep < MAX_SWEEP_COUNT && hasMoved; sweep++) {
    hasMoved = false;
    for (let index = measureDistances(network, distances, order) - 1; index >= 0; index--) {
      if (pushExcess(network, distances, order[index])) {
        hasMoved = true;
      }
    }
  }
  return new Uint8Array(distances.map((distance) => (distance < 0 ? 1 : 0)));
}
