import type { PhotoInfo, Quadrilateral } from '../../../core/calibration/calibration';
import {
  computeSideLengthsPx,
  createQuadrilateral,
  isClockwise,
  validateQuadrilateral,
} from '../../../core/calibration/quadrilateral';
import type { RgbaImage } from '../../photos/RgbaImage';
import { classifyQuadrilateral } from './classifyQuadrilateral';
import { snapQuadrilateral, type SnappedQuadrilateral } from './edges/snapQuadrilateral';

/** How far a finger misplaces a corner, as a fraction of the photo's long side. */
const SNAP_RADIUS_PER_PHOTO_SIDE = 0.008;
/** Keeps the search short of a card's magnetic stripe, which starts at a tenth of the short side. */
const MAX_SNAP_RADIUS_PER_SHORT_SIDE = 0.05;

function reverseCorners(corners: Quadrilateral): Quadrilateral {
  return createQuadrilateral((index) => corners[3 - index]);
}

/** Snaps `corners`, in either direction, to the edges within a finger's error. The result is clockwise. */
export function snapPlacedCorners(
  image: RgbaImage,
  corners: Quadrilateral,
): SnappedQuadrilateral | null {
  if (validateQuadrilateral(corners) !== 'valid') {
    return null;
  }
  const radiusPx = Math.min(
    SNAP_RADIUS_PER_PHOTO_SIDE * Math.max(image.width, image.height),
    MAX_SNAP_RADIUS_PER_SHORT_SIDE * Math.min(...computeSideLengthsPx(corners)),
  );
  return snapQuadrilateral(
    image,
    isClockwise(corners) ? corners : reverseCorners(corners),
    radiusPx,
  );
}

/** Snaps hand-placed `corners` to the edges near them and keeps their order. Returns null without such edges. */
export function refineCorners(
  image: RgbaImage,
  corners: Quadrilateral,
  photoInfo: PhotoInfo,
): Quadrilateral | null {
  const snapped = snapPlacedCorners(image, corners);
  if (!snapped) {
    return null;
  }
  // Once a card is recognised, its corners also exclude its walls and shadow.
  const refined =
    classifyQuadrilateral(image, snapped, photoInfo)?.reference.corners ?? snapped.corners;
  return isClockwise(corners) ? refined : reverseCorners(refined);
}
