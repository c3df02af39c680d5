import { computeDistance, type Point } from '../../../core/geometry/point';
import { countPoints, getPoint, type Polyline } from '../Polyline';
import type { Boundary } from './Boundary';
import type { Curve } from './curve';
import { fitCurve, type SampleRange } from './fitCurve';

/** An arc that turns more than this is never taken for a line, however short it is. */
const MAX_LINE_SWEEP_RAD = 0.45;
/** Residual lens distortion bows a straight edge by up to this fraction of its length. */
const DISTORTION_SAGITTA_FRACTION = 0.0008;
/** The samples that blur displaces beside a corner, in multiples of the corner blur. */
const CORNER_MARGIN_FACTOR = 1.5;
/** Limits of the tolerance on a rough edge. Larger values would flatten fine serrations. */
const MAX_ROUGHNESS_FACTOR = 3.5;
const MAX_ROUGH_TOLERANCE_PX = 3;

/** A range of samples with the line or arc that fits it. */
export interface Piece extends SampleRange {
  readonly curve: Curve;
  /** How many ranges of the partition this piece replaces. Many mean that the edge is rough here. */
  readonly rangeCount: number;
}

/** Returns the tolerance for a piece that replaces `rangeCount` ranges: the more it saves, the wider. */
export function getPieceTolerance(
  { tolerancePx, uncertaintyPx }: Boundary,
  rangeCount: number,
): number {
  const roughness = Math.min(MAX_ROUGHNESS_FACTOR, Math.sqrt(Math.max(1, rangeCount - 1)));
  const roughUncertaintyPx = Math.min(MAX_ROUGH_TOLERANCE_PX, roughness * uncertaintyPx);
  return Math.max(tolerancePx, roughUncertaintyPx * Math.min(1, tolerancePx / uncertaintyPx));
}

/** Returns the range that consecutive `pieces` cover. */
export function joinRanges(pieces: readonly Piece[]): SampleRange {
  const { start } = pieces[0];
  return { start, end: pieces.reduce((end, piece) => end + getRangeLength(piece), start) };
}

export function getRangeLength({ start, end }: SampleRange): number {
  return end - start;
}

/** Returns the range of `length` from `start`, shifted by whole laps to start within the first. */
export function createRange(samples: Polyline, start: number, length: number): SampleRange {
  const sampleCount = countPoints(samples);
  const wrappedStart = ((start % sampleCount) + sampleCount) % sampleCount;
  return { start: wrappedStart, end: wrappedStart + length };
}

/** Returns `range` without the samples at its ends, which a blurred corner may have displaced. */
export function trimRange({ cornerBlurPx }: Boundary, range: SampleRange): SampleRange {
  const margin = Math.floor(
    Math.min(CORNER_MARGIN_FACTOR * cornerBlurPx, getRangeLength(range) / 4),
  );
  return { start: range.start + margin, end: range.end - margin };
}

/** Fits an arc to `range`, or a line when the arc's sagitta is within the tolerance. */
export function fitPiece(boundary: Boundary, range: SampleRange, rangeCount: number = 1): Piece {
  const { samples, uncertaintyPx } = boundary;
  const tolerancePx = getPieceTolerance(boundary, rangeCount);
  const fitRange = trimRange(boundary, range);
  const arc = fitCurve(samples, fitRange, 'arc', tolerancePx);
  const lengthPx = getRangeLength(range);
  const sweepRad = Math.abs(arc.curvature) * lengthPx;
  const maxSagittaPx =
    Math.min(tolerancePx, MAX_ROUGHNESS_FACTOR * uncertaintyPx) +
    DISTORTION_SAGITTA_FRACTION * lengthPx;
  const sagittaPx = (Math.abs(arc.curvature) * getRangeLength(fitRange) ** 2) / 8;
  const isStraight = sweepRad < MAX_LINE_SWEEP_RAD && sagittaPx < maxSagittaPx;
  const curve = isStraight ? fitCurve(samples, fitRange, 'line', tolerancePx) : arc;
  return { start: range.start, end: range.end, curve, rangeCount };
}

/** Returns the index in `range` of the sample nearest to `point`. */
export function findNearestIndex(samples: Polyline, range: SampleRange, point: Point): number {
  let nearestIndex = range.start;
  let minDistance = Infinity;
  for (let index = range.start; index <= range.end;) {
    const distance = computeDistance(getPoint(samples, index), point);
    if (distance < minDistance) {
      minDistance = distance;
      nearestIndex = index;
    }
    // Samples are one pixel apart, so a distant one rules out its neighbours too.
    index += Math.max(1, Math.floor(distance - minDistance));
  }
  return nearestIndex;
}
