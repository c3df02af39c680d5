import type { PhotoInfo, Quadrilateral } from '../../../../core/calibration/calibration';
import { getLensPrior } from '../../../../core/calibration/camera';
import { computeFocalLengthResidual } from '../../../../core/calibration/cameraParameters';
import {
  computeSideLengthsPx,
  rectifyQuadrilateral,
} from '../../../../core/calibration/quadrilateral';
import type { ReferenceSize } from '../../../../core/calibration/referenceSize';

/** The largest misfit of a true reference: four standard deviations. */
export const MAX_SHAPE_MISFIT = 16;
/** Trial focal lengths lie this many standard deviations from the prior at most. */
const MAX_FOCAL_LENGTH_DEVIATION = 4;
/** Trial focal lengths lie this many shape errors apart, which resolves a tilt of 35°. */
const FOCAL_LENGTH_STEP_RATIO = 4;
/** Spread of the tangent of the camera's tilt. A steep view makes a rectangle of any shape. */
const TILT_TANGENT_SIGMA = 0.45;

interface ShapeTolerance {
  /** Error of the object's own aspect ratio, and of its corner angle's cosine. */
  readonly relativeSigma: number;
  readonly cornerSigmaPx: number;
}

/**
 * Returns how far `corners` are from any view of a rectangle of `size`, as a chi-square value.
 */
export function computeShapeMisfit(
  corners: Quadrilateral,
  size: ReferenceSize,
  photoInfo: PhotoInfo,
  tolerance: ShapeTolerance,
): number {
  const { lens, focalLengthRelativeSigma } = getLensPrior(photoInfo);
  const expectedLogRatio = Math.log(size.longSideMm / size.shortSideMm);
  // A small quadrilateral barely shows its tilt, so its rectified shape amplifies corner errors.
  const shortSidePx = Math.min(...computeSideLengthsPx(corners));
  const amplification = 1 + (TILT_TANGENT_SIGMA * lens.focalLengthPx) / shortSidePx;
  const relativeSigma = Math.hypot(
    tolerance.relativeSigma,
    (amplification * tolerance.cornerSigmaPx) / shortSidePx,
  );
  const step = (FOCAL_LENGTH_STEP_RATIO * relativeSigma) / focalLengthRelativeSigma;
  const stepCount = Math.floor(MAX_FOCAL_LENGTH_DEVIATION / step);
  const misfits = Array.from({ length: 2 * stepCount + 1 }, (_, index) => {
    const deviation = (index - stepCount) * step;
    const focalLengthPx = lens.focalLengthPx * Math.exp(deviation * focalLengthRelativeSigma);
    const shape = rectifyQuadrilateral(corners, { ...lens, focalLengthPx });
    const aspectError = Math.abs(Math.log(shape.aspectRatio)) - expectedLogRatio;
    return (
      (aspectError ** 2 + shape.cornerCosine ** 2) / relativeSigma ** 2 +
      (shape.nadir.x ** 2 + shape.nadir.y ** 2) / TILT_TANGENT_SIGMA ** 2 +
      computeFocalLengthResidual(deviation) ** 2
    );
  });
  return Math.min(...misfits);
}

/** Returns the confidence factor of `misfit`: 1 for an exact shape, and a third at the limit. */
export function computeShapeConfidence(misfit: number): number {
  return 1 - ((2 / 3) * misfit) / MAX_SHAPE_MISFIT;
}
