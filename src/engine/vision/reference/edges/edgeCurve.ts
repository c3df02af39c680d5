import type { Quadrilateral } from '../../../../core/calibration/calibration';
import { createQuadrilateral } from '../../../../core/calibration/quadrilateral';
import type { ImagePoint } from '../../../../core/geometry/point';

/**
 * One side of a clockwise quadrilateral, as a parabola about its least squares line.
 * A position runs from -1 at `start` to 1 at `end`, and an offset is in px, positive outward.
 */
export interface EdgeCurve {
  readonly start: ImagePoint;
  readonly end: ImagePoint;
  /** Offset of the middle relative to the ends. */
  readonly bowPx: number;
}

/** A change of an edge curve: the coefficients of `computeCurveBasis`, in px. */
export type CurveShift = readonly [offsetPx: number, slopePx: number, bowPx: number];

/** Returns the offset at `position` that one unit of each `CurveShift` coefficient causes. */
export function computeCurveBasis(position: number): CurveShift {
  return [1, position, 1 / 3 - position * position];
}

export function createEdgeCurves(corners: Quadrilateral): EdgeCurve[] {
  return corners.map((start, index) => ({ start, end: corners[(index + 1) % 4], bowPx: 0 }));
}

export function computeCurveLengthPx({ start, end }: EdgeCurve): number {
  return Math.hypot(end.xPx - start.xPx, end.yPx - start.yPx);
}

export function computeOutwardNormal(curve: EdgeCurve): ImagePoint {
  const { start, end } = curve;
  const lengthPx = computeCurveLengthPx(curve);
  return { xPx: (end.yPx - start.yPx) / lengthPx, yPx: (start.xPx - end.xPx) / lengthPx };
}

/** Returns the offset of `point` from the least squares line of `curve`. */
export function measureOffsetPx(curve: EdgeCurve, { xPx, yPx }: ImagePoint): number {
  const normal = computeOutwardNormal(curve);
  return (xPx - curve.start.xPx) * normal.xPx + (yPx - curve.start.yPx) * normal.yPx;
}

export function shiftCurve(curve: EdgeCurve, [offsetPx, slopePx, bowPx]: CurveShift): EdgeCurve {
  const normal = computeOutwardNormal(curve);
  const movePoint = ({ xPx, yPx }: ImagePoint, distancePx: number): ImagePoint => ({
    xPx: xPx + normal.xPx * distancePx,
    yPx: yPx + normal.yPx * distancePx,
  });
  return {
    start: movePoint(curve.start, offsetPx - slopePx),
    end: movePoint(curve.end, offsetPx + slopePx),
    bowPx: curve.bowPx + bowPx,
  };
}

/** Returns the intersections of the least squares lines of four consecutive `curves`. */
export function intersectCurves(curves: readonly EdgeCurve[]): Quadrilateral {
  return createQuadrilateral((index) => {
    const { start, end } = curves[index];
    const previous = curves[(index + 3) % 4];
    const startOffsetPx = measureOffsetPx(previous, start);
    const fraction = startOffsetPx / (startOffsetPx - measureOffsetPx(previous, end));
    return {
      xPx: start.xPx + (end.xPx - start.xPx) * fraction,
      yPx: start.yPx + (end.yPx - start.yPx) * fraction,
    };
  });
}

/** Extends or trims four consecutive `curves` to their intersections. */
export function joinCurves(curves: readonly EdgeCurve[]): EdgeCurve[] {
  return createEdgeCurves(intersectCurves(curves)).map((curve, index) => ({
    ...curve,
    bowPx: curves[index].bowPx,
  }));
}
