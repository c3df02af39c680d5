import { findSalientIndices } from '../Polyline';
import type { Boundary } from './Boundary';
import type { SampleRange } from './fitCurve';

/** A new segment must save the error of this many samples at the tolerance. */
const SEGMENT_PENALTY_SAMPLES = 10;
/** The extra penalty of an arc, as a fraction of a segment's. */
const ARC_PENALTY_FRACTION = 0.15;
/** Fraction of the tolerance at which candidate breakpoints are taken. Smaller is slower. */
const CANDIDATE_TOLERANCE_FRACTION = 0.7;
/** Bounds the quadratic search inside one long segment; merging rejoins what this splits. */
const MAX_CANDIDATE_SPAN = 48;
const MIN_RANGE_LENGTH_PX = 2;

/** Returns the squared error in px² that one more segment has to save. */
export function computeSegmentPenalty({ tolerancePx, uncertaintyPx }: Boundary): number {
  // Smoothing above the uncertainty acts later, when corners are known and can be protected.
  return SEGMENT_PENALTY_SAMPLES * Math.min(tolerancePx, uncertaintyPx) ** 2;
}

function computeRangeCost(boundary: Boundary, start: number, end: number, penalty: number): number {
  const { lineError, arcError } = boundary.moments.computeErrors(start, end);
  return Math.min(lineError, arcError + ARC_PENALTY_FRACTION * penalty);
}

/** Chooses among `candidates` by dynamic programming with PELT pruning (Killick et al.). */
function selectBreakpoints(boundary: Boundary, candidates: readonly number[]): number[] {
  const penalty = computeSegmentPenalty(boundary);
  const bestCosts = new Float64Array(candidates.length).fill(Infinity);
  const predecessors = new Int32Array(candidates.length);
  const costs = new Float64Array(candidates.length);
  bestCosts[0] = 0;
  let activeStarts = [0];
  for (let end = 1; end < candidates.length; end++) {
    for (const start of activeStarts) {
      costs[start] =
        bestCosts[start] + computeRangeCost(boundary, candidates[start], candidates[end], penalty);
      if (costs[start] + penalty < bestCosts[end]) {
        bestCosts[end] = costs[start] + penalty;
        predecessors[end] = start;
      }
    }
    activeStarts = activeStarts.filter(
      (start) =>
        costs[start] <= bestCosts[end] &&
        (end - start < MAX_CANDIDATE_SPAN || start === predecessors[end]),
    );
    activeStarts.push(end);
  }
  const breakpoints = [];
  for (let index = candidates.length - 1; index > 0; index = predecessors[index]) {
    breakpoints.push(candidates[index]);
  }
  return [0, ...breakpoints.reverse()];
}

/** Moves `breakpoint` between `start` and `end` to a local minimum of the cost, by pattern search. */
export function refineBreakpoint(
  boundary: Boundary,
  { start, end }: SampleRange,
  breakpoint: number,
): number {
  const penalty = computeSegmentPenalty(boundary);
  const computeCost = (index: number): number =>
    index - start < MIN_RANGE_LENGTH_PX || end - index < MIN_RANGE_LENGTH_PX
      ? Infinity
      : computeRangeCost(boundary, start, index, penalty) +
        computeRangeCost(boundary, index, end, penalty);
  let bestIndex = breakpoint;
  let bestCost = computeCost(breakpoint);
  for (let step = 16; step >= 1;) {
    const backwardCost = computeCost(bestIndex - step);
    const forwardCost = computeCost(bestIndex + step);
    if (Math.min(backwardCost, forwardCost) < bestCost) {
      bestIndex += backwardCost < forwardCost ? -step : step;
      bestCost = Math.min(backwardCost, forwardCost);
    } else {
      step >>= 1;
    }
  }
  return bestIndex;
}

/**
 * Splits `boundary` into ranges that are each one line or arc, by minimising the squared error
 * plus a penalty for each range. Consecutive ranges share their end sample.
 */
export function partitionBoundary(boundary: Boundary): SampleRange[] {
  const { samples, tolerancePx, uncertaintyPx } = boundary;
  const candidateTolerancePx = CANDIDATE_TOLERANCE_FRACTION * Math.min(tolerancePx, uncertaintyPx);
  const breakpoints = selectBreakpoints(
    boundary,
    findSalientIndices(samples, candidateTolerancePx),
  );
  if (samples.closed && breakpoints.length === 2) {
    // Only a circle can be a closed contour of one segment.
    breakpoints.splice(1, 0, breakpoints[1] >> 1);
  }
  for (let index = 1; index < breakpoints.length - 1; index++) {
    const range = { start: breakpoints[index - 1], end: breakpoints[index + 1] };
    breakpoints[index] = refineBreakpoint(boundary, range, breakpoints[index]);
  }
  return breakpoints.slice(1).map((end, index) => ({ start: breakpoints[index], end }));
}
