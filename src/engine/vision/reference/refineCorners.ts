import type { PhotoInfo, Quadrilateral } from '../../../core/calibration/calibration';
import {
  computeSideLengthsPx,
  isClockwise,
  reverseCorners,
} from '../../../core/calibration/quadrilateral';
import type { RgbaImage } from '../../photos/RgbaImage';
import { classifyQuadrilateral } from './classification/classifyQuadrilateral';
import { snapQuadrilateral } from './edges/snapQuadrilateral';
import { areCornersClose } from './overlap';

/** How far a finger misplaces a corner, as a fraction of the photo's long side. */
const SNAP_RADIUS_PER_PHOTO_SIDE = 0.008;
/** Keeps the search short of a card's magnetic stripe, which starts at a tenth of the short side. */
const MAX_SNAP_RADIUS_PER_SHORT_SIDE = 0.05;

/** Snaps user-placed `corners` to the edges near them and keeps their order. Returns null without such edges. */
export function refineCorners(
  image: RgbaImage,
  corners: Quadrilateral,
  photoInfo: PhotoInfo,
): Quadrilateral | null {
  const radiusPx = Math.min(
    SNAP_RADIUS_PER_PHOTO_SIDE * Math.max(image.width, image.height),
    MAX_SNAP_RADIUS_PER_SHORT_SIDE * Math.min(...computeSideLengthsPx(corners)),
  );
  const snapped = snapQuadrilateral(image, corners, radiusPx);
  // Two sides that each move by the radius move their corner by √2 times as much.
  if (!snapped || !areCornersClose(snapped.corners, corners, Math.SQRT2 * radiusPx)) {
    return null;
  }
  // Once a card is recognised, its corners also exclude its walls and shadow.
  const refined =
    classifyQuadrilateral(image, snapped, photoInfo)?.reference.corners ?? snapped.corners;
  return isClockwise(corners) ? refined : reverseCorners(refined);
}
