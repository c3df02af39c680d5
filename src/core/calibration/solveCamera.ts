import { computeDistance } from '../geometry/point';
import type { PhotoInfo, Reference, RulerReference } from './calibration';
import { getLensPrior, mapImageToPlane, type CameraModel, type LensPrior } from './camera';
import {
  createCamera,
  createCameraParameters,
  createModel,
  getLensResiduals,
} from './cameraParameters';
import { fitRectangle, type EdgeMeasurement } from './fitRectangle';
import { solveLeastSquares, type LeastSquaresSolution } from './leastSquares';
import { validateQuadrilateral } from './quadrilateral';
import { getReferenceSize, type RectangularReference } from './referenceSize';

/** A ruler line shows no tilt. This is how level a hand holds a phone (about 5°). */
const RULER_NADIR_SIGMA = 0.09;
/** Error of the length of a hand-placed line. */
const RULER_LENGTH_SIGMA_PX = 2.5;
/** Edges that miss the stated rectangle by a larger fraction of its short side do not show it. */
const MAX_PLAUSIBLE_RELATIVE_MISFIT = 0.007;

function fitRuler({ endpoints, lengthMm }: RulerReference, prior: LensPrior): LeastSquaresSolution {
  const [start, end] = endpoints;
  const lengthPx = Math.hypot(end.xPx - start.xPx, end.yPx - start.yPx);
  if (!(lengthPx > 0 && lengthMm > 0)) {
    throw new RangeError(`ruler length must be positive, received ${lengthPx} px, ${lengthMm} mm`);
  }
  const mmPerPx = lengthMm / lengthPx;
  const computeResiduals = (parameters: readonly number[]): number[] => {
    const camera = createCamera(parameters, prior);
    const measuredMm = computeDistance(
      mapImageToPlane(camera, start, 0),
      mapImageToPlane(camera, end, 0),
    );
    return [
      (measuredMm - lengthMm) / (RULER_LENGTH_SIGMA_PX * mmPerPx),
      camera.nadir.x / RULER_NADIR_SIGMA,
      camera.nadir.y / RULER_NADIR_SIGMA,
      ...getLensResiduals(parameters),
    ];
  };
  const heightMm = prior.lens.focalLengthPx * mmPerPx;
  return solveLeastSquares(computeResiduals, createCameraParameters({ x: 0, y: 0 }, heightMm));
}

/**
 * Returns the maximum a posteriori camera for `reference`, or null for the method `none`.
 * `edges` holds the four sides as measured in the photo; without it, the corners count as hand-placed.
 * Throws a RangeError for corners that are not `valid`, and for a ruler line without length.
 */
export function solveCamera(
  reference: Reference,
  photoInfo: PhotoInfo,
  edges?: readonly EdgeMeasurement[],
): CameraModel | null {
  if (reference.method === 'none') {
    return null;
  }
  const prior = getLensPrior(photoInfo);
  if (reference.method === 'ruler') {
    return createModel(fitRuler(reference, prior), prior);
  }
  const validity = validateQuadrilateral(reference.corners);
  if (validity !== 'valid') {
    throw new RangeError(`reference.corners must be valid, received ${validity} corners`);
  }
  return createModel(fitRectangle(reference, photoInfo, edges).solution, prior);
}

/** Tells whether some view of the stated rectangle looks like the corners of `reference`. */
export function isShapePlausible(reference: RectangularReference, photoInfo: PhotoInfo): boolean {
  if (validateQuadrilateral(reference.corners) !== 'valid') {
    return false;
  }
  const { shortSideMm } = getReferenceSize(reference);
  const { excessSigmaMm } = fitRectangle(reference, photoInfo);
  return excessSigmaMm < shortSideMm * MAX_PLAUSIBLE_RELATIVE_MISFIT;
}
