import { computeSignedArea } from '../../../core/geometry/area';
import { createPolygon } from '../../../core/geometry/contour';
import { interpolatePoints } from '../../../core/geometry/point';
import type { BranchEnd, StrokeGraph } from './StrokeGraph';

/** Thinning splits a crossing into two junctions up to this many stroke widths apart. */
const MAX_CROSSING_WIDTHS = 2.5;
/** A loop with longer branches is drawn, like the eye of an "e". */
const MAX_PINHOLE_WIDTHS = 1;
/** A retraced line encloses a sliver of at most this mean width, and at least this elongation. */
const MAX_RETRACE_WIDTHS = 2.5;
const MIN_RETRACE_ELONGATION = 6;

function isJunction({ node }: BranchEnd): boolean {
  return node.ends.length > 2;
}

/** Returns whether the branch returns to its node, alone or with one other branch. */
function isPartOfLoop(end: BranchEnd): boolean {
  const farNode = end.getOpposite().node;
  return end.node.ends.some((other) => other !== end && other.getOpposite().node === farNode);
}

export function isFreeEnd({ node }: BranchEnd): boolean {
  return node.ends.length === 1;
}

/** Removes the branches shorter than `maxLengthPx` that lead from a junction to a free end. */
export function pruneSpurs(graph: StrokeGraph, maxLengthPx: number): void {
  for (const node of graph.getNodes().filter(({ ends }) => ends.length > 2)) {
    const spurs = node.ends
      .filter((end) => end.lengthPx < maxLengthPx && isFreeEnd(end.getOpposite()))
      .sort((first, second) => first.lengthPx - second.lengthPx);
    // Two branches always remain, so a stroke that ends in a fork keeps its length.
    spurs.slice(0, node.ends.length - 2).forEach((spur) => graph.removeBranch(spur));
  }
  graph.dissolvePassThroughNodes();
}

/** Contracts each short branch between two junctions to one node. */
export function mergeCrossings(graph: StrokeGraph, strokeWidthPx: number): void {
  const findLink = (ends: readonly BranchEnd[]): BranchEnd | undefined =>
    ends.find(
      (end) =>
        end.lengthPx <
          (isPartOfLoop(end) ? MAX_PINHOLE_WIDTHS : MAX_CROSSING_WIDTHS) * strokeWidthPx &&
        isJunction(end) &&
        isJunction(end.getOpposite()),
    );
  const pendingNodes = graph.getNodes();
  for (const { ends } of pendingNodes) {
    const link = findLink(ends);
    if (!link) {
      continue;
    }
    const oldNodes = [link.node, link.getOpposite().node];
    const merged = graph.addNode(interpolatePoints(oldNodes[0].point, oldNodes[1].point, 0.5));
    graph.removeBranch(link);
    for (const oldNode of oldNodes) {
      while (oldNode.ends.length > 0) {
        const [end] = oldNode.ends;
        const farNode = end.getOpposite().node;
        graph.removeBranch(end);
        graph.addBranch(merged, farNode, [merged.point, ...end.points.slice(1)]);
      }
    }
    pendingNodes.push(merged);
  }
  graph.dissolvePassThroughNodes();
}

/** Removes the longer of two branches that run side by side between the same junctions. */
export function removeRetracedBranches(graph: StrokeGraph, strokeWidthPx: number): void {
  const isRetrace = (longer: BranchEnd, shorter: BranchEnd): boolean => {
    const sliver = createPolygon([...longer.points, ...shorter.getOpposite().points]);
    const meanWidthPx = Math.abs(computeSignedArea(sliver)) / longer.lengthPx;
    return (
      meanWidthPx < MAX_RETRACE_WIDTHS * strokeWidthPx &&
      meanWidthPx * MIN_RETRACE_ELONGATION < shorter.lengthPx
    );
  };
  for (const end of graph.getEnds()) {
    const farNode = end.getOpposite().node;
    const hasShorterTwin =
      farNode !== end.node &&
      graph.hasBranch(end) &&
      end.node.ends.some(
        (other) =>
          other !== end &&
          other.getOpposite().node === farNode &&
          other.lengthPx <= end.lengthPx &&
          isRetrace(end, other),
      );
    if (hasShorterTwin) {
      graph.removeBranch(end);
    }
  }
  graph.dissolvePassThroughNodes();
}
