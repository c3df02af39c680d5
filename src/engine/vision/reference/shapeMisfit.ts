import type { PhotoInfo, Quadrilateral } from '../../../core/calibration/calibration';
import { getLensPrior } from '../../../core/calibration/camera';
import { rectifyQuadrilateral } from '../../../core/calibration/quadrilateral';
import type { ReferenceSize } from '../../../core/calibration/referenceSize';

/** Trial focal lengths, in standard deviations from the prior. */
const FOCAL_LENGTH_DEVIATIONS = Array.from({ length: 25 }, (_, index) => (index - 12) / 4);
/** A plane seen at a steeper angle than about 55° gives no usable measurement. */
const MAX_TILT_TANGENT = 1.43;

/**
 * Returns how far `corners` are from any view of a rectangle of `size`, as a chi-square value.
 * `relativeSigma` is the expected error of the aspect ratio and of the corner angle's cosine.
 */
export function computeShapeMisfit(
  corners: Quadrilateral,
  size: ReferenceSize,
  photoInfo: PhotoInfo,
  relativeSigma: number,
): number {
  const { lens, focalLengthRelativeSigma } = getLensPrior(photoInfo);
  const expectedLogRatio = Math.log(size.longSideMm / size.shortSideMm);
  const misfits = FOCAL_LENGTH_DEVIATIONS.map((deviation) => {
    const focalLengthPx = lens.focalLengthPx * Math.exp(deviation * focalLengthRelativeSigma);
    const shape = rectifyQuadrilateral(corners, { ...lens, focalLengthPx });
    const aspectError = Math.abs(Math.log(shape.aspectRatio)) - expectedLogRatio;
    return Math.hypot(shape.nadir.x, shape.nadir.y) < MAX_TILT_TANGENT
      ? (aspectError ** 2 + shape.cornerCosine ** 2) / relativeSigma ** 2 + deviation ** 2
      : Infinity;
  });
  return Math.min(...misfits);
}
