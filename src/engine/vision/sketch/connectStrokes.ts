import {
  computeDistance,
  computeDotProduct,
  scaleVector,
  subtractVectors,
  type Point,
} from '../../../core/geometry/point';
import { createPolyline, type Polyline } from '../../contours/Polyline';
import { isFreeEnd } from './cleanStrokeGraph';
import type { BranchEnd, StrokeGraph, StrokeNode } from './StrokeGraph';

/** A branch's direction is taken over this many stroke widths, past the skeleton's distortion. */
const DIRECTION_WIDTHS = 4;
/** Sum of the cosines at which two ends must face each other: 2 in line, 1.4 at a corner, 0 abreast. */
const MIN_FACING_SUM = 0.7;
/** Cosine of the half angle of the cone in which an end looks for the side of a stroke. */
const MIN_APPROACH_COSINE = 0.85;
/** A stroke closes on itself only when it is this many times as long as the gap. */
const MIN_LOOP_GAP_RATIO = 6;
/** Cosine of the largest turn that a stroke takes through a junction. */
const MIN_CONTINUATION_COSINE = 0.6;

function computeUnitVector(start: Point, end: Point): Point {
  return scaleVector(subtractVectors(end, start), 1 / (computeDistance(start, end) || 1));
}

/** Returns the direction in which the branch arrives at `end`. */
function computeArrivalDirection({ points }: BranchEnd, strokeWidthPx: number): Point {
  const innerPoint = points.find(
    (point) => computeDistance(point, points[0]) >= DIRECTION_WIDTHS * strokeWidthPx,
  );
  return computeUnitVector(innerPoint ?? points[points.length - 1], points[0]);
}

/** Bridges pairs of free ends that face each other within `maxGapPx`, nearest first, if `canBridge`. */
export function bridgeFreeEnds(
  graph: StrokeGraph,
  strokeWidthPx: number,
  maxGapPx: number,
  canBridge: (start: Point, end: Point) => boolean = () => true,
): void {
  const freeEnds = graph
    .getEnds()
    .filter(isFreeEnd)
    .sort((first, second) => first.node.point.x - second.node.point.x);
  const gaps: { first: BranchEnd; second: BranchEnd; lengthPx: number }[] = [];
  freeEnds.forEach((first, index) => {
    const start = first.node.point;
    for (let other = index + 1; freeEnds[other]?.node.point.x - start.x <= maxGapPx; other++) {
      const second = freeEnds[other];
      const lengthPx = computeDistance(start, second.node.point);
      const isShortLoop =
        first.getOpposite() === second && first.lengthPx < MIN_LOOP_GAP_RATIO * lengthPx;
      if (lengthPx > maxGapPx || isShortLoop) {
        continue;
      }
      const direction = computeUnitVector(start, second.node.point);
      const facingSum =
        computeDotProduct(computeArrivalDirection(first, strokeWidthPx), direction) -
        computeDotProduct(computeArrivalDirection(second, strokeWidthPx), direction);
      if (facingSum >= MIN_FACING_SUM && canBridge(start, second.node.point)) {
        gaps.push({ first, second, lengthPx });
      }
    }
  });
  for (const { first, second } of gaps.sort((left, right) => left.lengthPx - right.lengthPx)) {
    if (isFreeEnd(first) && isFreeEnd(second)) {
      graph.addBranch(first.node, second.node, [first.node.point, second.node.point]);
    }
  }
  graph.dissolvePassThroughNodes();
}

/** Extends the free end at `node` to the side of a stroke that lies just ahead of it. */
function extendToStroke(
  graph: StrokeGraph,
  node: StrokeNode,
  strokeWidthPx: number,
  maxGapPx: number,
): void {
  const direction = computeArrivalDirection(node.ends[0], strokeWidthPx);
  let target: { end: BranchEnd; index: number } | null = null;
  let minDistancePx = maxGapPx;
  for (const end of graph.getEnds()) {
    if (computeDistance(end.node.point, node.point) > end.lengthPx + maxGapPx) {
      continue;
    }
    for (let index = 1; index < end.points.length - 1; index++) {
      const step = subtractVectors(end.points[index], node.point);
      const distancePx = Math.sqrt(computeDotProduct(step, step));
      if (
        distancePx < minDistancePx &&
        computeDotProduct(step, direction) > MIN_APPROACH_COSINE * distancePx
      ) {
        minDistancePx = distancePx;
        target = { end, index };
      }
    }
  }
  if (target) {
    const { end, index } = target;
    const junction = graph.addNode(end.points[index]);
    graph.removeBranch(end);
    graph.addBranch(end.node, junction, end.points.slice(0, index + 1));
    graph.addBranch(junction, end.getOpposite().node, end.points.slice(index));
    graph.addBranch(node, junction, [node.point, junction.point]);
  }
}

/** Closes gaps of up to `maxGapPx` between a free end and the side of a stroke. */
export function extendFreeEnds(graph: StrokeGraph, strokeWidthPx: number, maxGapPx: number): void {
  for (const node of graph.getNodes()) {
    // The direction of a shorter branch is noise.
    if (node.ends.length === 1 && node.ends[0].lengthPx > 2 * maxGapPx) {
      extendToStroke(graph, node, strokeWidthPx, maxGapPx);
    }
  }
  graph.dissolvePassThroughNodes();
}

function findStraightestPair(
  { ends }: StrokeNode,
  strokeWidthPx: number,
): readonly [BranchEnd, BranchEnd] | null {
  const openEnds = ends.filter((end) => end.getOpposite().node !== end.node);
  const directions = openEnds.map((end) => computeArrivalDirection(end, strokeWidthPx));
  let pair: readonly [BranchEnd, BranchEnd] | null = null;
  let maxCosine = MIN_CONTINUATION_COSINE;
  for (let first = 0; first < openEnds.length; first++) {
    for (let second = first + 1; second < openEnds.length; second++) {
      const cosine = -computeDotProduct(directions[first], directions[second]);
      if (cosine > maxCosine) {
        maxCosine = cosine;
        pair = [openEnds[first], openEnds[second]];
      }
    }
  }
  return pair;
}

/**
 * Joins the branches of `graph` into strokes by good continuation, and empties it. A branch that
 * returns to its own junction stays a closed stroke, because that is what a cutter needs.
 */
export function extractStrokes(graph: StrokeGraph, strokeWidthPx: number): Polyline[] {
  for (const node of graph.getNodes()) {
    let pair = findStraightestPair(node, strokeWidthPx);
    while (pair) {
      graph.joinBranches(...pair);
      pair = findStraightestPair(node, strokeWidthPx);
    }
  }
  const strokes: Polyline[] = [];
  for (const end of graph.getEnds()) {
    if (graph.hasBranch(end)) {
      const closed = end.getOpposite().node === end.node;
      strokes.push(createPolyline(closed ? end.points.slice(1) : end.points, closed));
      graph.removeBranch(end);
    }
  }
  return strokes;
}
