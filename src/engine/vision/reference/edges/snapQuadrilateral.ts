import type { Quadrilateral } from '../../../../core/calibration/calibration';
import { validateQuadrilateral } from '../../../../core/calibration/quadrilateral';
import type { RgbaImage } from '../../../photos/RgbaImage';
import { createEdgeCurves, intersectCurves, joinCurves, type EdgeCurve } from './edgeCurve';
import { SEARCH_STEP_COUNT, searchEdge } from './searchEdge';
import { trackEdge } from './trackEdge';

/** Random texture supports about a third of any line. */
const MIN_SIDE_SUPPORT = 0.45;
const MIN_MEAN_SUPPORT = 0.7;
/** A finer step resolves nothing more in a photo. */
const MIN_STEP_PX = 1;
const MAX_LINE_COUNT = 96;

export interface SnappedQuadrilateral {
  readonly corners: Quadrilateral;
  readonly curves: readonly EdgeCurve[];
  /** 0–1: the fraction of the perimeter along which there is an edge. */
  readonly support: number;
}

/** Moves the sides of clockwise `corners` to the edges within `radiusPx`, or returns null without such edges. */
export function snapQuadrilateral(
  image: RgbaImage,
  corners: Quadrilateral,
  radiusPx: number,
): SnappedQuadrilateral | null {
  const stepPx = Math.max(MIN_STEP_PX, radiusPx / SEARCH_STEP_COUNT);
  const options = { stepPx, maxLineCount: MAX_LINE_COUNT };
  const curves: EdgeCurve[] = [];
  let meanSupport = 0;
  for (const side of createEdgeCurves(corners)) {
    // The first pass finds most of a curled sheet's bow, and the second reaches its ends.
    const firstPass = trackEdge(image, searchEdge(image, side, radiusPx), options);
    const { curve, support } = trackEdge(image, firstPass.curve, options);
    if (support < MIN_SIDE_SUPPORT) {
      return null;
    }
    curves.push(curve);
    meanSupport += support / 4;
  }
  const snappedCorners = intersectCurves(curves);
  return meanSupport >= MIN_MEAN_SUPPORT && validateQuadrilateral(snappedCorners) === 'valid'
    ? { corners: snappedCorners, curves: joinCurves(curves), support: meanSupport }
    : null;
}
