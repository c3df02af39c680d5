import { computeDistance } from '../../../core/geometry/point';
import { getPoint } from '../Polyline';
import type { Boundary } from './Boundary';
import { computeTurnAngle, intersectCurves, moveAnchorNear } from './curve';
import { computeDeviations, getMiddleIndex, type SampleRange } from './fitCurve';
import { getMaxOutlierDepth, isOscillating, mergePieces, MIN_CORNER_TURN_RAD } from './mergePieces';
import { computeSegmentPenalty, refineBreakpoint } from './partitionBoundary';
import {
  createRange,
  findNearestIndex,
  fitPiece,
  getRangeLength,
  joinRanges,
  type Piece,
} from './Piece';

/** A burr or a speck of dust splits an edge into at most this many pieces. */
const MAX_RUN_LENGTH = 8;
/** One rewrite can enable another. Further passes than these rarely find one. */
const MAX_PASS_COUNT = 3;
/** Limits of a blurred corner's length and depth, in multiples of the corner blur. */
const MAX_BLURRED_CORNER_LENGTH = 8;
const MAX_BLURRED_CORNER_DEPTH = 2.5;
/** Longest outline of a speck, in multiples of its greatest depth. */
const MAX_SPECK_LENGTH_DEPTHS = 8;

/** Returns replacements for consecutive `pieces` that cover the same samples, or null. */
type Rewrite = (boundary: Boundary, pieces: readonly Piece[]) => Piece[] | null;

/** Returns the samples between the first and the last of `pieces`. */
function getInnerRange(pieces: readonly Piece[]): SampleRange {
  return { start: pieces[0].end, end: joinRanges(pieces.slice(0, -1)).end };
}

/** Returns the first and the last of `pieces`, extended to meet at `breakpoint`. */
function extendOuterPieces(
  boundary: Boundary,
  pieces: readonly Piece[],
  breakpoint: number,
): Piece[] {
  const { start, end } = joinRanges(pieces);
  const lastRange = createRange(boundary.samples, breakpoint, end - breakpoint);
  return [
    fitPiece(boundary, { start, end: breakpoint }, pieces[0].rangeCount),
    fitPiece(boundary, lastRange, pieces[pieces.length - 1].rangeCount),
  ];
}

/** Returns whether the inner `pieces` together are shorter than `maxLengthPx` and than each outer one. */
function hasShortInnerRange(pieces: readonly Piece[], maxLengthPx: number): boolean {
  const outerLengthsPx = [pieces[0], pieces[pieces.length - 1]].map(getRangeLength);
  return getRangeLength(getInnerRange(pieces)) <= Math.min(maxLengthPx, ...outerLengthsPx);
}

/** Returns the largest distance of the inner samples from the outer piece on their side of `breakpoint`. */
function computeInnerDepth(
  { samples }: Boundary,
  pieces: readonly Piece[],
  breakpoint: number,
): number {
  const { start, end } = getInnerRange(pieces);
  return Math.max(
    ...computeDeviations(samples, { start, end: breakpoint }, pieces[0].curve),
    ...computeDeviations(samples, { start: breakpoint, end }, pieces[pieces.length - 1].curve),
  );
}

/** Removes the inner `pieces` when they are only the blurred tip of the outer two's corner. */
const sharpenCorner: Rewrite = (boundary, pieces) => {
  const { samples, cornerBlurPx } = boundary;
  if (!hasShortInnerRange(pieces, MAX_BLURRED_CORNER_LENGTH * cornerBlurPx)) {
    return null;
  }
  const before = pieces[0].curve;
  const after = pieces[pieces.length - 1].curve;
  const tip = getInnerRange(pieces);
  const corner = intersectCurves(before, after, getPoint(samples, getMiddleIndex(tip)));
  if (!corner) {
    return null;
  }
  const turnRad = Math.abs(computeTurnAngle(before, after, corner));
  const maxDepthPx = cornerBlurPx * Math.min(MAX_BLURRED_CORNER_DEPTH, Math.tan(turnRad / 2));
  const cornerIndex = findNearestIndex(samples, tip, corner);
  const isBlurredTip =
    computeDistance(getPoint(samples, cornerIndex), corner) <= maxDepthPx &&
    computeInnerDepth(boundary, pieces, cornerIndex) <= cornerBlurPx;
  return isBlurredTip ? extendOuterPieces(boundary, pieces, cornerIndex) : null;
};

/** Removes the inner `pieces` when they are a shallow speck on the joint of the outer two. */
const removeSpeck: Rewrite = (boundary, pieces) => {
  const { samples } = boundary;
  const maxDepthPx = getMaxOutlierDepth(boundary);
  if (
    !hasShortInnerRange(pieces, MAX_SPECK_LENGTH_DEPTHS * maxDepthPx) ||
    !isOscillating(boundary, pieces)
  ) {
    return null;
  }
  const speck = getInnerRange(pieces);
  const middle = getPoint(samples, getMiddleIndex(speck));
  const before = pieces[0].curve;
  const after = pieces[pieces.length - 1].curve;
  const isSmooth = Math.abs(computeTurnAngle(before, after, middle)) < MIN_CORNER_TURN_RAD;
  const joint = isSmooth ? middle : intersectCurves(before, after, middle);
  if (!joint) {
    return null;
  }
  const breakpoint = findNearestIndex(samples, speck, joint);
  // Curves that pass each other at a distance form a real step.
  const gapPx = computeDistance(moveAnchorNear(before, joint), moveAnchorNear(after, joint));
  const isSpeck =
    gapPx <= 2 * boundary.tolerancePx &&
    computeDistance(getPoint(samples, breakpoint), joint) <= maxDepthPx &&
    computeInnerDepth(boundary, pieces, breakpoint) <= maxDepthPx;
  return isSpeck ? extendOuterPieces(boundary, pieces, breakpoint) : null;
};

/** Replaces three `pieces` with two when the middle one is only the transition between them. */
const dissolveMiddlePiece: Rewrite = (boundary, pieces) => {
  const { moments } = boundary;
  const { start, end } = joinRanges(pieces);
  const middleIndex = pieces[0].end + (getRangeLength(pieces[1]) >> 1);
  const breakpoint = refineBreakpoint(boundary, { start, end }, middleIndex);
  const addedError =
    moments.computeErrors(start, breakpoint).arcError +
    moments.computeErrors(breakpoint, end).arcError -
    pieces.reduce((sum, piece) => sum + moments.computeErrors(piece.start, piece.end).arcError, 0);
  return addedError <= computeSegmentPenalty(boundary)
    ? extendOuterPieces(boundary, pieces, breakpoint)
    : null;
};

/** Applies `rewrite` to every run of `runLength` pieces, also across the start of a closed boundary. */
function rewriteRuns(
  boundary: Boundary,
  pieces: Piece[],
  runLength: number,
  rewrite: Rewrite,
): void {
  const { closed } = boundary.samples;
  let index = 0;
  while (
    closed ? index < pieces.length && runLength < pieces.length : index + runLength <= pieces.length
  ) {
    const wrappedCount = Math.max(0, index + runLength - pieces.length);
    const run = pieces.slice(index, index + runLength).concat(pieces.slice(0, wrappedCount));
    const replacements = rewrite(boundary, run);
    if (replacements) {
      pieces.splice(index, runLength, ...replacements);
      pieces.splice(0, wrappedCount);
      index -= wrappedCount;
    } else {
      index++;
    }
  }
}

function applyRewrites(boundary: Boundary, pieces: Piece[]): void {
  let previousCount = Infinity;
  for (let pass = 0; pass < MAX_PASS_COUNT && pieces.length < previousCount; pass++) {
    previousCount = pieces.length;
    for (let runLength = 2; runLength <= MAX_RUN_LENGTH; runLength++) {
      rewriteRuns(boundary, pieces, runLength, mergePieces);
    }
    rewriteRuns(boundary, pieces, 3, sharpenCorner);
    rewriteRuns(boundary, pieces, 4, sharpenCorner);
    for (let runLength = 3; runLength <= MAX_RUN_LENGTH; runLength++) {
      rewriteRuns(boundary, pieces, runLength, removeSpeck);
    }
    rewriteRuns(boundary, pieces, 3, dissolveMiddlePiece);
  }
}

/** Fits `ranges`, then removes the pieces that blur, outliers and noise account for. */
export function simplifyPieces(boundary: Boundary, ranges: readonly SampleRange[]): Piece[] {
  const pieces = ranges.map((range) => fitPiece(boundary, range));
  if (boundary.tolerancePx > boundary.uncertaintyPx) {
    // Corners are recovered at the measurement's own tolerance, before smoothing can absorb them.
    applyRewrites({ ...boundary, tolerancePx: boundary.uncertaintyPx }, pieces);
  }
  applyRewrites(boundary, pieces);
  return pieces;
}
