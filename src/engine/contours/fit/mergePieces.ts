import { getPoint } from '../Polyline';
import type { Boundary } from './Boundary';
import { computeTurnAngle } from './curve';
import { computeDeviations } from './fitCurve';
import {
  fitPiece,
  getPieceTolerance,
  getRangeLength,
  joinRanges,
  trimRange,
  type Piece,
} from './Piece';

/** A deeper run of outliers is a real feature. In multiples of the tolerance, and at most in pixels. */
const MAX_OUTLIER_DEPTH_TOLERANCES = 8;
const MAX_OUTLIER_DEPTH_PX = 6;
/** Keeps room for outliers when smoothing or roughness has widened the tolerance. */
const MIN_OUTLIER_DEPTH_TOLERANCES = 3;
/** So is a longer run, in multiples of the tolerance. */
const MAX_OUTLIER_RUN_TOLERANCES = 30;
const MAX_OUTLIER_FRACTION = 0.12;
/** A joint that turns this much between sides this long is a corner that smoothing must keep. */
export const MIN_CORNER_TURN_RAD = 0.4;
const MIN_CORNER_SIDE_PX = 9;
/** A speck turns this much back and forth, which a fillet, a chamfer or a tooth's tip does not. */
const MIN_SPECK_OSCILLATION_RAD = 0.8;

/** Returns how far a speck, a burr or a segmentation error may stand out from an edge. */
export function getMaxOutlierDepth({ tolerancePx }: Boundary): number {
  return Math.min(MAX_OUTLIER_DEPTH_PX, MAX_OUTLIER_DEPTH_TOLERANCES * tolerancePx);
}

/** Returns whether `deviations` are within `tolerancePx`, apart from short and shallow runs. */
export function isWithinTolerance(
  boundary: Boundary,
  deviations: Float64Array,
  tolerancePx: number,
): boolean {
  const maxDepthPx = Math.max(
    getMaxOutlierDepth(boundary),
    MIN_OUTLIER_DEPTH_TOLERANCES * tolerancePx,
  );
  let outlierCount = 0;
  let runLength = 0;
  for (let index = 0; index < deviations.length; index++) {
    const isInlier = deviations[index] <= tolerancePx;
    runLength = isInlier ? 0 : runLength + 1;
    outlierCount += isInlier ? 0 : 1;
    if (deviations[index] > maxDepthPx || runLength > MAX_OUTLIER_RUN_TOLERANCES * tolerancePx) {
      return false;
    }
  }
  return outlierCount <= MAX_OUTLIER_FRACTION * deviations.length;
}

/** Returns whether the boundary turns back and forth between the first and the last of `pieces`. */
export function isOscillating({ samples }: Boundary, pieces: readonly Piece[]): boolean {
  const turnsRad = [
    ...pieces.slice(1, -1).map((piece) => piece.curve.curvature * getRangeLength(piece)),
    ...pieces
      .slice(1)
      .map((piece, index) =>
        computeTurnAngle(pieces[index].curve, piece.curve, getPoint(samples, piece.start)),
      ),
  ];
  const netTurnRad = turnsRad.reduce((sum, turnRad) => sum + turnRad);
  const totalTurnRad = turnsRad.reduce((sum, turnRad) => sum + Math.abs(turnRad), 0);
  return totalTurnRad - Math.abs(netTurnRad) >= MIN_SPECK_OSCILLATION_RAD;
}

function isRealCorner({ samples }: Boundary, before: Piece, after: Piece): boolean {
  const sideLengthPx = Math.min(getRangeLength(before), getRangeLength(after));
  return (
    sideLengthPx >= MIN_CORNER_SIDE_PX &&
    Math.abs(computeTurnAngle(before.curve, after.curve, getPoint(samples, after.start))) >=
      MIN_CORNER_TURN_RAD
  );
}

/** Returns the one line or arc that can replace `pieces` within the tolerance, or null. */
export function mergePieces(boundary: Boundary, pieces: readonly Piece[]): Piece[] | null {
  const { samples, moments, uncertaintyPx } = boundary;
  const range = joinRanges(pieces);
  const rangeCount = pieces.reduce((sum, piece) => sum + piece.rangeCount, 0);
  const tolerancePx = getPieceTolerance(boundary, rangeCount);
  if (
    moments.computeErrors(range.start, range.end).arcError >
    getRangeLength(range) * tolerancePx ** 2
  ) {
    return null;
  }
  // The flanks of a speck are corners too, and only they may be merged away.
  const canBeSpeck = boundary.tolerancePx <= uncertaintyPx && isOscillating(boundary, pieces);
  if (
    !canBeSpeck &&
    pieces.slice(1).some((piece, index) => isRealCorner(boundary, pieces[index], piece))
  ) {
    return null;
  }
  const merged = fitPiece(boundary, range, rangeCount);
  const deviations = computeDeviations(samples, trimRange(boundary, range), merged.curve);
  // A deviation at either end is the start of the next feature, not an outlier.
  const endDeviationPx = Math.max(deviations[0], deviations[deviations.length - 1]);
  return endDeviationPx <=
    Math.max(tolerancePx, 2 * Math.min(boundary.tolerancePx, uncertaintyPx)) &&
    isWithinTolerance(boundary, deviations, tolerancePx)
    ? [merged]
    : null;
}
