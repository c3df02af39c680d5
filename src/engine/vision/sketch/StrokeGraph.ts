import { computeDistance, type Point } from '../../../core/geometry/point';
import type { Skeleton } from './skeleton';

/** A free end, a junction, or the arbitrary start of a loop. Positions are in photo pixels. */
export interface StrokeNode {
  readonly point: Point;
  /** A branch that starts and ends here appears twice. */
  readonly ends: BranchEnd[];
}

/** One end of a branch. The two ends hold the same points in opposite order. */
export interface BranchEnd {
  readonly node: StrokeNode;
  /** From this end to the opposite one. */
  readonly points: readonly Point[];
  readonly lengthPx: number;
  readonly getOpposite: () => BranchEnd;
}

/** The skeleton as a multigraph whose edges are runs of points. */
export class StrokeGraph {
  private readonly nodes: StrokeNode[] = [];

  /** Returns the nodes that have a branch. */
  getNodes(): StrokeNode[] {
    return this.nodes.filter(({ ends }) => ends.length > 0);
  }

  /** Returns both ends of every branch. */
  getEnds(): BranchEnd[] {
    return this.nodes.flatMap(({ ends }) => ends);
  }

  hasBranch(end: BranchEnd): boolean {
    return end.node.ends.includes(end);
  }

  addNode(point: Point): StrokeNode {
    const node = { point, ends: [] };
    this.nodes.push(node);
    return node;
  }

  addBranch(startNode: StrokeNode, endNode: StrokeNode, points: readonly Point[]): void {
    const lengthPx = points
      .slice(1)
      .reduce((sum, point, index) => sum + computeDistance(points[index], point), 0);
    const forward: BranchEnd = { node: startNode, points, lengthPx, getOpposite: () => backward };
    const backward: BranchEnd = {
      node: endNode,
      points: [...points].reverse(),
      lengthPx,
      getOpposite: () => forward,
    };
    startNode.ends.push(forward);
    endNode.ends.push(backward);
  }

  removeBranch(branchEnd: BranchEnd): void {
    for (const end of [branchEnd, branchEnd.getOpposite()]) {
      end.node.ends.splice(end.node.ends.indexOf(end), 1);
    }
  }

  /** Replaces the two branches of `first` and `second`, which share a node, with one. */
  joinBranches(first: BranchEnd, second: BranchEnd): void {
    const start = first.getOpposite();
    this.removeBranch(first);
    this.removeBranch(second);
    this.addBranch(start.node, second.getOpposite().node, [
      ...start.points,
      ...second.points.slice(1),
    ]);
  }

  /** Joins the branches at every node that has exactly two. */
  dissolvePassThroughNodes(): void {
    for (const { ends } of this.nodes) {
      if (ends.length === 2 && ends[0].getOpposite() !== ends[1]) {
        this.joinBranches(ends[0], ends[1]);
      }
    }
  }
}

/** Returns the set neighbours of `cell` by m-adjacency, which omits a diagonal that a side duplicates. */
function findNeighbors({ width, values }: Skeleton, cell: number): number[] {
  const neighbors = [cell - 1, cell + 1, cell - width, cell + width].filter((side) => values[side]);
  for (const stepX of [-1, 1]) {
    for (const stepY of [-width, width]) {
      if (values[cell + stepX + stepY] && !values[cell + stepX] && !values[cell + stepY]) {
        neighbors.push(cell + stepX + stepY);
      }
    }
  }
  return neighbors;
}

export function buildStrokeGraph(skeleton: Skeleton): StrokeGraph {
  const { width, cellSizePx, cells } = skeleton;
  const getCellCenter = (cell: number): Point => ({
    x: ((cell % width) + 0.5) * cellSizePx,
    y: (Math.floor(cell / width) + 0.5) * cellSizePx,
  });
  const graph = new StrokeGraph();
  const unvisitedLinks = new Map(cells.map((cell) => [cell, findNeighbors(skeleton, cell)]));
  const nodes = new Map<number, StrokeNode>();
  for (const [cell, links] of unvisitedLinks) {
    if (links.length !== 2) {
      nodes.set(cell, graph.addNode(getCellCenter(cell)));
    }
  }

  const followLink = (cell: number): number | undefined => {
    const nextCell = unvisitedLinks.get(cell)?.pop();
    const returnLinks = nextCell === undefined ? undefined : unvisitedLinks.get(nextCell);
    returnLinks?.splice(returnLinks.indexOf(cell), 1);
    return nextCell;
  };
  const traceBranches = (startNode: StrokeNode, startCell: number): void => {
    let points = [startNode.point];
    for (let cell = followLink(startCell); cell !== undefined;) {
      points.push(getCellCenter(cell));
      const endNode = nodes.get(cell);
      if (endNode) {
        graph.addBranch(startNode, endNode, points);
        points = [startNode.point];
      }
      cell = followLink(endNode ? startCell : cell);
    }
  };
  nodes.forEach(traceBranches);
  // The remaining links form loops without a junction.
  for (const [cell, links] of unvisitedLinks) {
    if (links.length > 0) {
      const node = graph.addNode(getCellCenter(cell));
      nodes.set(cell, node);
      traceBranches(node, cell);
    }
  }
  return graph;
}
