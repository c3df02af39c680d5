import { computeDistance } from '../../../core/geometry/point';
import { countPoints, getPoint } from '../Polyline';
import type { Boundary } from './Boundary';
import { computeOffset, computeTurnAngle, intersectCurves } from './curve';
import { computeDeviations, fitCurve, getMiddleIndex, type SampleRange } from './fitCurve';
import { computeSegmentPenalty, refineBreakpoint } from './partitionBoundary';
import {
  createRange,
  findNearestIndex,
  fitPiece,
  getRangeLength,
  trimRange,
  type Piece,
} from './Piece';

/** A burr or a speck of dust splits an edge into at most this many pieces. */
const MAX_MERGE_COUNT = 6;
/** Limits of a run of outliers, in multiples of the tolerance. A larger run is a real feature. */
const MAX_OUTLIER_DEPTH = 6;
const MAX_OUTLIER_RUN_LENGTH = 30;
const MAX_OUTLIER_FRACTION = 0.12;
/** A joint that turns this much between sides this long is a corner that smoothing must keep. */
const MIN_CORNER_TURN_RAD = 0.4;
const MIN_CORNER_SIDE_UNCERTAINTIES = 20;
/** Limits of a blurred corner's length and depth, in multiples of the corner blur. */
const MAX_BLURRED_CORNER_LENGTH = 8;
const MAX_BLURRED_CORNER_DEPTH = 2.5;
/** Side walls and shadows distort holes, so a whole circle gets more tolerance than an arc. */
const CIRCLE_TOLERANCE_FACTOR = 2;
/** Less than the 7% by which a hexagon deviates from its circle. */
const MAX_CIRCLE_DEVIATION_FRACTION = 0.045;

/** Returns replacements for consecutive `pieces` that cover the same samples, or null. */
type Rewrite = (boundary: Boundary, pieces: readonly Piece[]) => Piece[] | null;

/** Returns whether `deviations` are within `tolerancePx`, apart from short and shallow runs. */
function isWithinTolerance(deviations: Float64Array, tolerancePx: number): boolean {
  let outlierCount = 0;
  let runLength = 0;
  for (let index = 0; index < deviations.length; index++) {
    const isInlier = deviations[index] <= tolerancePx;
    runLength = isInlier ? 0 : runLength + 1;
    outlierCount += isInlier ? 0 : 1;
    if (
      deviations[index] > MAX_OUTLIER_DEPTH * tolerancePx ||
      runLength > MAX_OUTLIER_RUN_LENGTH * tolerancePx
    ) {
      return false;
    }
  }
  return outlierCount <= MAX_OUTLIER_FRACTION * deviations.length;
}

function joinRanges(pieces: readonly Piece[]): SampleRange {
  const { start } = pieces[0];
  return { start, end: pieces.reduce((end, piece) => end + getRangeLength(piece), start) };
}

function isRealCorner({ samples, uncertaintyPx }: Boundary, before: Piece, after: Piece): boolean {
  const sideLengthPx = Math.min(getRangeLength(before), getRangeLength(after));
  return (
    sideLengthPx >= MIN_CORNER_SIDE_UNCERTAINTIES * uncertaintyPx &&
    Math.abs(computeTurnAngle(before.curve, after.curve, getPoint(samples, after.start))) >=
      MIN_CORNER_TURN_RAD
  );
}

/** Replaces `pieces` with one line or arc when that stays within the tolerance. */
const mergePieces: Rewrite = (boundary, pieces) => {
  const { samples, moments, tolerancePx } = boundary;
  const range = joinRanges(pieces);
  const { arcError } = moments.computeErrors(range.start, range.end);
  if (
    arcError > getRangeLength(range) * tolerancePx ** 2 ||
    pieces.slice(1).some((piece, index) => isRealCorner(boundary, pieces[index], piece))
  ) {
    return null;
  }
  const merged = fitPiece(boundary, range);
  const deviations = computeDeviations(samples, trimRange(boundary, range), merged.curve);
  // A deviation at either end is the start of the next feature, not an outlier.
  const endDeviationPx = Math.max(deviations[0], deviations[deviations.length - 1]);
  return endDeviationPx <= 2 * tolerancePx && isWithinTolerance(deviations, tolerancePx)
    ? [merged]
    : null;
};

/** Removes the inner `pieces` when they are only the blurred tip of the outer two's corner. */
const sharpenCorner: Rewrite = (boundary, pieces) => {
  const { samples, cornerBlurPx } = boundary;
  const before = pieces[0];
  const after = pieces[pieces.length - 1];
  const { start, end } = joinRanges(pieces);
  const tip = { start: before.end, end: end - getRangeLength(after) };
  const maxTipLengthPx = Math.min(
    MAX_BLURRED_CORNER_LENGTH * cornerBlurPx,
    getRangeLength(before),
    getRangeLength(after),
  );
  if (getRangeLength(tip) > maxTipLengthPx) {
    return null;
  }
  const corner = intersectCurves(before.curve, after.curve, getPoint(samples, getMiddleIndex(tip)));
  if (!corner) {
    return null;
  }
  const turnRad = Math.abs(computeTurnAngle(before.curve, after.curve, corner));
  const maxDepthPx = cornerBlurPx * Math.min(MAX_BLURRED_CORNER_DEPTH, Math.tan(turnRad / 2));
  const cornerIndex = findNearestIndex(samples, tip, corner);
  if (computeDistance(getPoint(samples, cornerIndex), corner) > maxDepthPx) {
    return null;
  }
  for (let index = tip.start; index <= tip.end; index++) {
    const { curve } = index < cornerIndex ? before : after;
    if (Math.abs(computeOffset(curve, getPoint(samples, index))) > cornerBlurPx) {
      return null;
    }
  }
  return [
    fitPiece(boundary, { start, end: cornerIndex }),
    fitPiece(boundary, createRange(samples, cornerIndex, end - cornerIndex)),
  ];
};

/** Replaces three `pieces` with two when the middle one is only the transition between them. */
const dissolveMiddlePiece: Rewrite = (boundary, pieces) => {
  const { samples, moments } = boundary;
  const { start, end } = joinRanges(pieces);
  const middleIndex = pieces[0].end + (getRangeLength(pieces[1]) >> 1);
  const breakpoint = refineBreakpoint(boundary, { start, end }, middleIndex);
  const addedError =
    moments.computeErrors(start, breakpoint).arcError +
    moments.computeErrors(breakpoint, end).arcError -
    pieces.reduce((sum, piece) => sum + moments.computeErrors(piece.start, piece.end).arcError, 0);
  if (addedError > computeSegmentPenalty(boundary)) {
    return null;
  }
  return [
    fitPiece(boundary, { start, end: breakpoint }),
    fitPiece(boundary, createRange(samples, breakpoint, end - breakpoint)),
  ];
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

/** Returns the one piece that covers a closed `boundary` when it is a circle, and otherwise null. */
export function fitWholeCircle(boundary: Boundary): Piece | null {
  const { samples, moments, tolerancePx, uncertaintyPx } = boundary;
  const range = { start: 0, end: countPoints(samples) };
  const radiusPx = range.end / (2 * Math.PI);
  const circleTolerancePx = Math.min(
    CIRCLE_TOLERANCE_FACTOR * tolerancePx,
    Math.max(Math.min(tolerancePx, uncertaintyPx), MAX_CIRCLE_DEVIATION_FRACTION * radiusPx),
  );
  if (
    !samples.closed ||
    moments.computeErrors(0, range.end).arcError > range.end * circleTolerancePx ** 2
  ) {
    return null;
  }
  const curve = fitCurve(samples, range, 'arc', tolerancePx);
  // A sliver fits a circle of large radius, but does not go around it.
  const isFullTurn = Math.abs(curve.curvature) * radiusPx > 0.7;
  return isFullTurn &&
    isWithinTolerance(computeDeviations(samples, range, curve), circleTolerancePx)
    ? { ...range, curve }
    : null;
}

/** Fits `ranges`, then removes the pieces that blur, outliers and noise account for. */
export function simplifyPieces(boundary: Boundary, ranges: readonly SampleRange[]): Piece[] {
  const pieces = ranges.map((range) => fitPiece(boundary, range));
  // Corners are recovered at the measurement's own tolerance, before smoothing can absorb them.
  const unsmoothed = {
    ...boundary,
    tolerancePx: Math.min(boundary.tolerancePx, boundary.uncertaintyPx),
  };
  for (const stage of [unsmoothed, boundary]) {
    for (let runLength = 2; runLength <= MAX_MERGE_COUNT; runLength++) {
      rewriteRuns(stage, pieces, runLength, mergePieces);
    }
    rewriteRuns(stage, pieces, 3, sharpenCorner);
    rewriteRuns(stage, pieces, 4, sharpenCorner);
    rewriteRuns(stage, pieces, 3, dissolveMiddlePiece);
  }
  return pieces;
}
