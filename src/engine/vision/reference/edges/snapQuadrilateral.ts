import type { Quadrilateral } from '../../../../core/calibration/calibration';
import {
  computeSideLengthsPx,
  isClockwise,
  reverseCorners,
  validateQuadrilateral,
} from '../../../../core/calibration/quadrilateral';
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
/** The error of a side that was found at low resolution. */
const RADIUS_PER_PHOTO_SIDE = 0.005;
/** Spans a card's shadow (1.3 mm), and stops short of a printed border. */
const RADIUS_PER_SHORT_SIDE = 0.025;

export interface SnappedQuadrilateral {
  readonly corners: Quadrilateral;
  readonly curves: readonly EdgeCurve[];
  /** 0–1: the fraction of the perimeter along which there is an edge. */
  readonly support: number;
}

/** Returns the search radius for `corners` that were detected in the photo, and not placed by the user. */
export function computeSnapRadiusPx({ width, height }: RgbaImage, corners: Quadrilateral): number {
  const shortSidePx = Math.min(...computeSideLengthsPx(corners));
  return Math.min(
    RADIUS_PER_PHOTO_SIDE * Math.max(width, height),
    RADIUS_PER_SHORT_SIDE * shortSidePx,
  );
}

/**
 * Moves the sides of `corners`, in either direction, to the edges within `radiusPx`.
 * The result is clockwise. Returns null without such edges, and for invalid corners.
 */
export function snapQuadrilateral(
  image: RgbaImage,
  corners: Quadrilateral,
  radiusPx: number,
): SnappedQuadrilateral | null {
  if (validateQuadrilateral(corners) !== 'valid') {
    return null;
  }
  const stepPx = Math.max(MIN_STEP_PX, radiusPx / SEARCH_STEP_COUNT);
  const options = { stepPx, maxLineCount: MAX_LINE_COUNT };
  const curves: EdgeCurve[] = [];
  let meanSupport = 0;
  for (const side of createEdgeCurves(isClockwise(corners) ? corners : reverseCorners(corners))) {
    const firstPass = trackEdge(image, searchEdge(image, side, radiusPx), options);
    // The ends of a curled sheet's edge come within reach only after the first pass.
    const isBowed =
      Math.abs(firstPass.curve.bowPx) > stepPx && firstPass.support > MIN_SIDE_SUPPORT;
    const { curve, support } = isBowed ? trackEdge(image, firstPass.curve, options) : firstPass;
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
