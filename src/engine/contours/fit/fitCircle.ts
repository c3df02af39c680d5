import { countPoints } from '../Polyline';
import type { Boundary } from './Boundary';
import { computeDeviations, fitCurve } from './fitCurve';
import { getMaxOutlierDepth, isWithinTolerance } from './mergePieces';
import { getPieceTolerance, getRangeLength, type Piece } from './Piece';

/** Side walls and shadows distort holes, so a whole circle gets more tolerance than an arc. */
const CIRCLE_TOLERANCE_FACTOR = 2;
/** Less than the 7% by which a hexagon deviates from its circle. */
const MAX_CIRCLE_DEVIATION_FRACTION = 0.045;
/** A sliver fits a large circle too, but covers less than this fraction of it. */
const MIN_CIRCLE_COVERAGE = 0.7;
/** A shorter interruption of a full arc is a speck, in multiples of an outlier's depth. */
const MAX_INTERRUPTION_DEPTHS = 3;
const MIN_INTERRUPTED_ARC_FRACTION = 0.9;

function fitFullTurn({ samples, tolerancePx }: Boundary): Piece {
  const range = { start: 0, end: countPoints(samples) };
  return { ...range, curve: fitCurve(samples, range, 'arc', tolerancePx), rangeCount: 1 };
}

function computeSweep(piece: Piece): number {
  return Math.abs(piece.curve.curvature) * getRangeLength(piece);
}

function fitCircleWithin(boundary: Boundary, tolerancePx: number): Piece | null {
  const { samples, moments } = boundary;
  const sampleCount = countPoints(samples);
  if (moments.computeErrors(0, sampleCount).arcError > sampleCount * tolerancePx ** 2) {
    return null;
  }
  const circle = fitFullTurn(boundary);
  const isCircle =
    computeSweep(circle) > MIN_CIRCLE_COVERAGE * 2 * Math.PI &&
    isWithinTolerance(boundary, computeDeviations(samples, circle, circle.curve), tolerancePx);
  return isCircle ? circle : null;
}

/** Returns the circle of a closed `boundary` that is too round to be a polygon, or null. */
export function fitCleanCircle(boundary: Boundary): Piece | null {
  const { samples, tolerancePx, uncertaintyPx } = boundary;
  const radiusPx = countPoints(samples) / (2 * Math.PI);
  const polygonLimitPx = Math.max(
    Math.min(tolerancePx, uncertaintyPx),
    MAX_CIRCLE_DEVIATION_FRACTION * radiusPx,
  );
  return samples.closed
    ? fitCircleWithin(boundary, Math.min(CIRCLE_TOLERANCE_FACTOR * tolerancePx, polygonLimitPx))
    : null;
}

/**
 * Returns the circle of a closed `boundary` whose `pieces` are one long arc and a rough stretch or
 * a speck, or null. An arc of more than half a turn rules out a polygon.
 */
export function fitRoughCircle(boundary: Boundary, pieces: readonly Piece[]): Piece | null {
  const { samples, tolerancePx } = boundary;
  const arc = pieces.reduce((longest, piece) =>
    getRangeLength(piece) > getRangeLength(longest) ? piece : longest,
  );
  if (!samples.closed || computeSweep(arc) <= Math.PI) {
    return null;
  }
  const sampleCount = countPoints(samples);
  const isInterrupted =
    getRangeLength(arc) >= MIN_INTERRUPTED_ARC_FRACTION * sampleCount &&
    sampleCount - getRangeLength(arc) <= MAX_INTERRUPTION_DEPTHS * getMaxOutlierDepth(boundary);
  if (isInterrupted) {
    return fitFullTurn(boundary);
  }
  const rangeCount = pieces.reduce((sum, piece) => sum + piece.rangeCount, 0);
  return fitCircleWithin(
    boundary,
    Math.max(CIRCLE_TOLERANCE_FACTOR * tolerancePx, getPieceTolerance(boundary, rangeCount)),
  );
}
