import type { Quadrilateral } from '../../../core/calibration/calibration';
import {
  computeSideLengthsPx,
  computeSideVectors,
  createQuadrilateral,
  validateQuadrilateral,
} from '../../../core/calibration/quadrilateral';
import { computeCrossProduct } from '../../../core/geometry/point';
import type { RgbaImage } from '../../photos/RgbaImage';
import { snapQuadrilateral } from './edges/snapQuadrilateral';

/** How far a finger misplaces a corner, as a fraction of the photo's long side. */
const SNAP_RADIUS_PER_PHOTO_SIDE = 0.008;
/** Keeps the search short of a card's magnetic stripe, which starts at a tenth of the short side. */
const MAX_SNAP_RADIUS_PER_SHORT_SIDE = 0.05;

/** Returns `corners` in reverse order if `model` runs counter-clockwise on screen. */
export function reverseIfCounterClockwise(
  corners: Quadrilateral,
  model: Quadrilateral,
): Quadrilateral {
  const [first, second] = computeSideVectors(model);
  return computeCrossProduct(first, second) > 0
    ? corners
    : createQuadrilateral((index) => corners[3 - index]);
}

/** Snaps hand-placed `corners` to the edges near them and keeps their order. Returns null without such edges. */
export function refineCorners(image: RgbaImage, corners: Quadrilateral): Quadrilateral | null {
  if (validateQuadrilateral(corners) !== 'valid') {
    return null;
  }
  const radiusPx = Math.min(
    SNAP_RADIUS_PER_PHOTO_SIDE * Math.max(image.width, image.height),
    MAX_SNAP_RADIUS_PER_SHORT_SIDE * Math.min(...computeSideLengthsPx(corners)),
  );
  const snapped = snapQuadrilateral(image, reverseIfCounterClockwise(corners, corners), radiusPx);
  return snapped && reverseIfCounterClockwise(snapped.corners, corners);
}
