import type { PhotoInfo, Reference } from '../../../core/calibration/calibration';
import type { CameraModel } from '../../../core/calibration/camera';
import { computeSideLengthsPx } from '../../../core/calibration/quadrilateral';
import { solveCamera } from '../../../core/calibration/solveCamera';
import type { RgbaImage } from '../../photos/RgbaImage';
import { measureCardEdges, measureSheetEdges } from './edges/measureEdges';
import { computeSnapRadiusPx, snapQuadrilateral } from './edges/snapQuadrilateral';
import { areCornersClose } from './overlap';

/** Corners further than this from the measured ones were placed there on purpose. */
const AGREEMENT_PX = 2;
const AGREEMENT_PER_SIDE = 0.002;

/**
 * Solves the camera like `solveCamera`. Where the corners of `reference` lie on edges of `image`,
 * it also uses each edge's precision and its bow, which reveals the lens distortion.
 */
export function measureCamera(
  image: RgbaImage,
  reference: Reference,
  photoInfo: PhotoInfo,
): CameraModel | null {
  if (reference.method === 'none' || reference.method === 'ruler') {
    return solveCamera(reference, photoInfo);
  }
  const snapped = snapQuadrilateral(
    image,
    reference.corners,
    computeSnapRadiusPx(image, reference.corners),
  );
  if (!snapped) {
    return solveCamera(reference, photoInfo);
  }
  const { corners, edges } =
    reference.method === 'card'
      ? measureCardEdges(image, snapped, photoInfo)
      : measureSheetEdges(image, snapped);
  const longSidePx = Math.max(...computeSideLengthsPx(corners));
  return areCornersClose(
    corners,
    reference.corners,
    Math.max(AGREEMENT_PX, AGREEMENT_PER_SIDE * longSidePx),
  )
    ? solveCamera({ ...reference, corners }, photoInfo, edges)
    : solveCamera(reference, photoInfo);
}
