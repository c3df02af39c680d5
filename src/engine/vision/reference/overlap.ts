import type { Quadrilateral } from '../../../core/calibration/calibration';
import { computeAreaPx2, computeSideLengthsPx } from '../../../core/calibration/quadrilateral';
import { createEdgeCurves, measureOffsetPx } from './edges/edgeCurve';

/** A corner this close to a side, as a fraction of the short side, lies on the same edge. */
const SHARED_EDGE_DISTANCE_FRACTION = 0.03;
/** A card has a thirteenth of a sheet's area. Rivals for one object differ far less. */
const MAX_DUPLICATE_AREA_RATIO = 4;

/** Tells whether each corner of `first` has a corner of `second` within `tolerancePx`. */
export function areCornersClose(
  first: Quadrilateral,
  second: Quadrilateral,
  tolerancePx: number,
): boolean {
  return first.every(({ xPx, yPx }) =>
    second.some((other) => (other.xPx - xPx) ** 2 + (other.yPx - yPx) ** 2 < tolerancePx ** 2),
  );
}

/** Tells whether two clockwise quadrilaterals overlap and share an edge, as two readings of one object do. */
export function isSameObject(first: Quadrilateral, second: Quadrilateral): boolean {
  const [smaller, larger] =
    computeAreaPx2(first) < computeAreaPx2(second) ? [first, second] : [second, first];
  if (computeAreaPx2(larger) > MAX_DUPLICATE_AREA_RATIO * computeAreaPx2(smaller)) {
    return false;
  }
  const tolerancePx = Math.min(...computeSideLengthsPx(smaller)) * SHARED_EDGE_DISTANCE_FRACTION;
  const innerCornerCounts = createEdgeCurves(larger).map(
    (side) => smaller.filter((corner) => measureOffsetPx(side, corner) < -tolerancePx).length,
  );
  const fewestInnerCorners = Math.min(...innerCornerCounts);
  return fewestInnerCorners === 1 || fewestInnerCorners === 2;
}
