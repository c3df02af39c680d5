import { isWithinBounds } from '../../../core/geometry/bounds';
import type { Contour } from '../../../core/geometry/contour';
import type { ContourCache } from '../../../core/geometry/ContourCache';
import { snapPoint, type Snap } from '../../../core/geometry/editing/snap';
import {
  getSimilarityScale,
  invertMatrix,
  transformPoint,
  type Matrix3,
} from '../../../core/geometry/matrix3';
import type { CanvasTap } from './cadTool';

function transformTap({ point, snapDistance }: CanvasTap, matrix: Matrix3): CanvasTap {
  return {
    point: transformPoint(matrix, point),
    snapDistance: snapDistance * getSimilarityScale(matrix),
  };
}

/** Adds `tap`, in drawing space, to a pair of taps in the trace's coordinates. A third starts anew. */
export function appendTap(
  taps: readonly CanvasTap[],
  tap: CanvasTap,
  traceToDrawing: Matrix3,
): CanvasTap[] {
  return [...(taps.length < 2 ? taps : []), transformTap(tap, invertMatrix(traceToDrawing))];
}

export function snapTaps(
  taps: readonly CanvasTap[],
  contours: readonly Contour[],
  { getBounds }: ContourCache,
  traceToDrawing: Matrix3,
  options?: Parameters<typeof snapPoint>[3],
): Snap[] {
  return taps
    .map((tap) => transformTap(tap, traceToDrawing))
    .map(({ point, snapDistance }) => {
      const nearbyContours = contours.filter((contour) =>
        isWithinBounds(point, getBounds(contour), snapDistance),
      );
      return snapPoint(nearbyContours, point, snapDistance, options);
    });
}
