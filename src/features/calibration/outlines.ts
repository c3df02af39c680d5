import type { CardReference, PaperReference } from '../../core/calibration/calibration';
import { computeSideLengthsPx, createQuadrilateral } from '../../core/calibration/quadrilateral';
import { containsPoint } from '../../core/geometry/nesting';
import type { ImagePoint, Point } from '../../core/geometry/point';

/** A reference that the engine detected. */
export type Candidate = CardReference | PaperReference;

/**
 * Corners within this fraction of the shortest side belong to the same object. Larger would merge
 * a card with the sheet that it lies on; smaller would let a snap undo a small correction.
 */
const SAME_OUTLINE_TOLERANCE = 0.1;

export function convertToPoint({ xPx, yPx }: ImagePoint): Point {
  return { x: xPx, y: yPx };
}

export function computeImageDistancePx(first: ImagePoint, second: ImagePoint): number {
  return Math.hypot(first.xPx - second.xPx, first.yPx - second.yPx);
}

export function computeCentroid(points: readonly ImagePoint[]): ImagePoint {
  return {
    xPx: points.reduce((sum, { xPx }) => sum + xPx, 0) / points.length,
    yPx: points.reduce((sum, { yPx }) => sum + yPx, 0) / points.length,
  };
}

/** Tells whether two sets of four corners outline the same object, in any corner order. */
export function isSameOutline(
  first: readonly ImagePoint[],
  second: readonly ImagePoint[],
): boolean {
  const sidesPx = computeSideLengthsPx(createQuadrilateral((index) => first[index]));
  const tolerancePx = SAME_OUTLINE_TOLERANCE * Math.min(...sidesPx);
  return first.every((corner) =>
    second.some((other) => computeImageDistancePx(corner, other) <= tolerancePx),
  );
}

/** Returns the smallest of the `candidates` that contain `point`. */
export function findCandidateAt(
  candidates: readonly Candidate[],
  point: ImagePoint,
): Candidate | undefined {
  const computeDiagonalPx = ({ corners }: Candidate): number =>
    computeImageDistancePx(corners[0], corners[2]);
  return candidates
    .filter(({ corners }) => {
      const vertices = corners.map((corner) => ({ ...convertToPoint(corner), bulge: 0 }));
      return containsPoint({ vertices, closed: true }, convertToPoint(point));
    })
    .sort((first, second) => computeDiagonalPx(first) - computeDiagonalPx(second))[0];
}
