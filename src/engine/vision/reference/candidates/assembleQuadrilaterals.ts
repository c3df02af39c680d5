import type { Quadrilateral } from '../../../../core/calibration/calibration';
import { createQuadrilateral } from '../../../../core/calibration/quadrilateral';
import type { ImagePoint } from '../../../../core/geometry/point';
import type { LineSegment } from './detectSegments';

/** Sine of the sharpest corner that perspective makes of a right angle (about 45°). */
const MIN_CORNER_SINE = 0.7;
/** How far a segment may stop short of its corner, in its own lengths. */
const MAX_GAP_RATIO = 1.2;
/** How far a segment may run past its corner, in its own lengths. Grid lines run much further. */
const MAX_OVERSHOOT_RATIO = 0.35;
/** More successors survive more clutter, at a cubic cost in time. */
const MAX_SUCCESSOR_COUNT = 4;
const MIN_SIDE_COVERAGE = 0.35;
const MIN_MEAN_COVERAGE = 0.55;
const MIN_SIDE_LENGTH_PX = 18;
/** A straight edge of a card ends this fraction of its length before the corner. */
const CORNER_GAP_RATIO = 0.04;

export interface QuadrilateralProposal {
  /** Clockwise on screen. */
  readonly corners: Quadrilateral;
  /** 0–1: how completely and distinctly segments cover the sides. */
  readonly support: number;
}

function reverseSegment(segment: LineSegment): LineSegment {
  const { startX, startY, directionX, directionY, length, salience } = segment;
  return {
    startX: startX + directionX * length,
    startY: startY + directionY * length,
    directionX: -directionX,
    directionY: -directionY,
    length,
    salience,
  };
}

function computeTurnSine(first: LineSegment, second: LineSegment): number {
  return first.directionX * second.directionY - first.directionY * second.directionX;
}

/** Returns the distance along `segment`, from its start, at which the line of `other` crosses it. */
function findCrossing(segment: LineSegment, other: LineSegment): number {
  const offsetX = other.startX - segment.startX;
  const offsetY = other.startY - segment.startY;
  return (
    (offsetX * other.directionY - offsetY * other.directionX) / computeTurnSine(segment, other)
  );
}

function getSegmentPoint(segment: LineSegment, distance: number): ImagePoint {
  return {
    xPx: segment.startX + segment.directionX * distance,
    yPx: segment.startY + segment.directionY * distance,
  };
}

/** Returns the misfit of a segment that ends `gap` before a corner: 0 is exact and 1 is the limit. */
function computeEndMisfit(gap: number, length: number): number {
  return gap > 0 ? gap / (length * MAX_GAP_RATIO) : -gap / (length * MAX_OVERSHOOT_RATIO);
}

/** Returns the indices of the segments that best continue `segment` round a clockwise corner. */
function findSuccessors(segment: LineSegment, segments: readonly LineSegment[]): number[] {
  const successors: { index: number; score: number }[] = [];
  for (let index = 0; index < segments.length; index++) {
    const next = segments[index];
    if (computeTurnSine(segment, next) < MIN_CORNER_SINE) {
      continue;
    }
    const endMisfit = computeEndMisfit(
      findCrossing(segment, next) - segment.length,
      segment.length,
    );
    const startMisfit =
      endMisfit < 1 ? computeEndMisfit(-findCrossing(next, segment), next.length) : 1;
    if (startMisfit < 1) {
      const lengthRatio = Math.min(next.length / segment.length, segment.length / next.length);
      const score = (1 - endMisfit) * (1 - startMisfit) * Math.sqrt(lengthRatio) * next.salience;
      successors.push({ index, score });
    }
  }
  return successors
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SUCCESSOR_COUNT)
    .map(({ index }) => index);
}

/** Returns the fraction of the side between two crossing lines that `segment` covers, less its overshoot. */
function measureCoverage(previous: LineSegment, segment: LineSegment, next: LineSegment): number {
  const start = findCrossing(segment, previous);
  const end = findCrossing(segment, next);
  const overlap = Math.min(end, segment.length) - Math.max(start, 0);
  const overshoot = segment.length - overlap;
  return end - start > MIN_SIDE_LENGTH_PX ? (overlap - overshoot / 2) / (end - start) : 0;
}

/** Returns the unseen fourth side that joins the free ends of `first` and `third`. */
function inferClosingSide(first: LineSegment, third: LineSegment): LineSegment {
  const start = getSegmentPoint(third, third.length * (1 + CORNER_GAP_RATIO));
  const end = getSegmentPoint(first, -first.length * CORNER_GAP_RATIO);
  const length = Math.hypot(end.xPx - start.xPx, end.yPx - start.yPx);
  return {
    startX: start.xPx,
    startY: start.yPx,
    directionX: (end.xPx - start.xPx) / length,
    directionY: (end.yPx - start.yPx) / length,
    length,
    salience: 0,
  };
}

function createProposal(sides: readonly LineSegment[]): QuadrilateralProposal | null {
  let coverageSum = 0;
  let support = 0;
  for (let index = 0; index < 4; index++) {
    const side = sides[index];
    const next = sides[(index + 1) % 4];
    const coverage = measureCoverage(sides[(index + 3) % 4], side, next);
    if (!(computeTurnSine(side, next) >= MIN_CORNER_SINE && coverage >= MIN_SIDE_COVERAGE)) {
      return null;
    }
    coverageSum += side.salience > 0 ? coverage : 0;
    support += (coverage * side.salience) / 4;
  }
  if (coverageSum / 4 < MIN_MEAN_COVERAGE) {
    return null;
  }
  const corners = createQuadrilateral((index) =>
    getSegmentPoint(sides[index], findCrossing(sides[index], sides[(index + 3) % 4])),
  );
  return { corners, support };
}

/** Returns the convex quadrilaterals that chains of three or four `segments` bound, best first. */
export function assembleQuadrilaterals(segments: readonly LineSegment[]): QuadrilateralProposal[] {
  const directed = segments.flatMap((segment) => [segment, reverseSegment(segment)]);
  const successors = directed.map((segment) => findSuccessors(segment, directed));
  const proposals: QuadrilateralProposal[] = [];
  directed.forEach((first, firstIndex) => {
    for (const secondIndex of successors[firstIndex]) {
      for (const thirdIndex of successors[secondIndex]) {
        const [second, third] = [directed[secondIndex], directed[thirdIndex]];
        if (measureCoverage(first, second, third) < MIN_SIDE_COVERAGE) {
          continue;
        }
        const closingSides = successors[thirdIndex].map((index) => directed[index]);
        for (const fourth of [...closingSides, inferClosingSide(first, third)]) {
          const proposal = createProposal([first, second, third, fourth]);
          if (proposal) {
            proposals.push(proposal);
          }
        }
      }
    }
  });
  return proposals.sort((first, second) => second.support - first.support);
}
