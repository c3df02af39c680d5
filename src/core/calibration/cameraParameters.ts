import type { Point } from '../geometry/point';
import type { Camera, CameraModel, LensPrior } from './camera';
import type { LeastSquaresSolution } from './leastSquares';

/** The radial distortion that remains after a phone's own lens correction. */
const RADIAL_DISTORTION_SIGMA = 0.004;
/** Beyond this deviation the prior weakens, because the photo may be zoomed or cropped. */
const FOCAL_LENGTH_TAIL_DEVIATION = 1.5;

/**
 * Every fitted parameter vector starts with the camera: nadir x and y, log height, then focal
 * length, principal point x and y and distortion, those four in standard deviations from the prior.
 */
export const CAMERA_PARAMETER_COUNT = 7;
const LENS_PARAMETER_INDEX = 3;

export function createCameraParameters(nadir: Point, heightMm: number): number[] {
  return [nadir.x, nadir.y, Math.log(heightMm), 0, 0, 0, 0];
}

/** Returns the residual of a focal length `deviation` standard deviations from the prior (Cauchy loss). */
export function computeFocalLengthResidual(deviation: number): number {
  const scale = FOCAL_LENGTH_TAIL_DEVIATION;
  return Math.sign(deviation) * scale * Math.sqrt(Math.log1p((deviation / scale) ** 2));
}

/** Returns the residuals that hold the lens near its prior. */
export function getLensResiduals(parameters: readonly number[]): number[] {
  const [focalLength, ...others] = parameters.slice(LENS_PARAMETER_INDEX, CAMERA_PARAMETER_COUNT);
  return [computeFocalLengthResidual(focalLength), ...others];
}

export function createCamera(parameters: readonly number[], prior: LensPrior): Camera {
  const [x, y, logHeight, focalLength, principalX, principalY, distortion] = parameters;
  const { lens, focalLengthRelativeSigma, principalPointSigmaPx } = prior;
  // The height follows the focal length, so that changing it keeps the image's scale.
  const zoom = Math.exp(focalLength * focalLengthRelativeSigma);
  return {
    focalLengthPx: lens.focalLengthPx * zoom,
    principalPoint: {
      xPx: lens.principalPoint.xPx + principalX * principalPointSigmaPx,
      yPx: lens.principalPoint.yPx + principalY * principalPointSigmaPx,
    },
    radialDistortion: distortion * RADIAL_DISTORTION_SIGMA,
    heightMm: Math.exp(logHeight) * zoom,
    nadir: { x, y },
  };
}

export function createModel(solution: LeastSquaresSolution, prior: LensPrior): CameraModel {
  const { parameters, errorVectors } = solution;
  const camera = createCamera(parameters, prior);
  return {
    ...camera,
    tiltRad: Math.atan(Math.hypot(camera.nadir.x, camera.nadir.y)),
    deviations: errorVectors.map((errors) =>
      createCamera(
        parameters.map((value, index) => value + errors[index]),
        prior,
      ),
    ),
  };
}
