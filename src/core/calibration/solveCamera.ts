import { mapImageToDrawing } from '../geometry/matrix3';
import { computeDistance, interpolatePoints, type ImagePoint, type Point } from '../geometry/point';
import {
  CARD_SIZE,
  type PhotoInfo,
  type Quadrilateral,
  type Reference,
  type RulerReference,
} from './calibration';
import {
  computeImageToPlane,
  getLensPrior,
  mapImageToPlane,
  removeDistortion,
  type Camera,
  type CameraModel,
  type LensPrior,
} from './camera';
import { solveLeastSquares, type LeastSquaresSolution } from './leastSquares';
import {
  computeSideLengthsPx,
  computeSideVectors,
  rectifyQuadrilateral,
  validateQuadrilateral,
} from './quadrilateral';
import { getReferenceSides, type RectangularReference } from './referenceSize';

/** The radial distortion that remains after a phone's own lens correction. */
const RADIAL_DISTORTION_SIGMA = 0.005;
/** Error of an edge that was fitted to the photo. */
const EDGE_SIGMA_PX = 0.15;
/** Error of one edge of the object itself: cards are punched, and sheets curl. */
const EDGE_SIGMA_MM = { card: 0.01, paper: 0.1, rectangle: 0.2 } as const;
/** Error that moves all four edges outward together: size tolerance, blur and sharpening. */
const OUTSET_SIGMA_MM = { card: 0.025, paper: 0.15, rectangle: 0.2 } as const;
/** Four edges give eight measurements for six pose parameters. */
const REDUNDANT_MEASUREMENT_COUNT = 2;
/** A fit whose cost exceeds its expected value by more than this has worse edges than assumed. */
const MAX_VARIANCE_RATIO = 2;
const MAX_REWEIGHTING_COUNT = 6;
/** A straight-line fit to a bowed edge is exact at these fractions of it (Gauss–Legendre nodes). */
const SIDE_FRACTIONS = [0.5 - 0.5 / Math.sqrt(3), 0.5 + 0.5 / Math.sqrt(3)];
/** A ruler line shows no tilt. This is how level a hand holds a phone (about 5°). */
const RULER_NADIR_SIGMA = 0.09;
/** Error of the length of a hand-placed line. */
const RULER_LENGTH_SIGMA_PX = 2.5;
/** Edges that miss the stated rectangle by a larger fraction of its short side do not show it. */
const MAX_PLAUSIBLE_RELATIVE_MISFIT = 0.015;

/**
 * The parameter vector starts with the camera: nadir x and y, log height, then focal length,
 * principal point x and y and distortion, those four in standard deviations from the prior.
 */
const LENS_PARAMETER_INDEX = 3;
const CAMERA_PARAMETER_COUNT = 7;

function createCameraParameters(nadir: Point, heightMm: number): number[] {
  return [nadir.x, nadir.y, Math.log(heightMm), 0, 0, 0, 0];
}

function createCamera(parameters: readonly number[], prior: LensPrior): Camera {
  const [x, y, logHeight, focalLength, principalX, principalY, distortion] = parameters;
  const { lens, focalLengthRelativeSigma, principalPointSigmaPx } = prior;
  // Height and nadir follow the focal length, so that changing it leaves the image nearly fixed.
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

function createModel(solution: LeastSquaresSolution, prior: LensPrior): CameraModel {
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

/** Returns the height of the reference's measured face above the table. */
export function getReferenceHeightMm(reference: Reference): number {
  return reference.method === 'card' ? CARD_SIZE.thicknessMm : 0;
}

/** Returns the camera, then the rectangle's centre, angle and outset, from the vanishing points. */
function estimateInitialParameters(
  corners: Quadrilateral,
  firstSideMm: number,
  { lens }: LensPrior,
): number[] {
  const { nadir } = rectifyQuadrilateral(corners, lens);
  const [first, second, third] = corners.map((corner) =>
    mapImageToPlane({ ...lens, nadir, heightMm: 1 }, corner, 0),
  );
  const heightMm = firstSideMm / computeDistance(first, second);
  const center = interpolatePoints(first, third, 0.5);
  const angleRad = Math.atan2(second.y - first.y, second.x - first.x);
  const placement = [center.x * heightMm, center.y * heightMm, angleRad, 0];
  return [...createCameraParameters(nadir, heightMm), ...placement];
}

interface RectangleFit {
  readonly solution: LeastSquaresSolution;
  readonly edgeSigmaMm: number;
}

/** Fits the camera to the distances between the back-projected edges and the true rectangle. */
function fitRectangle(reference: RectangularReference, photoInfo: PhotoInfo): RectangleFit {
  const { corners, method } = reference;
  const prior = getLensPrior(photoInfo);
  const [firstSideMm, secondSideMm] = getReferenceSides(reference, photoInfo);
  const edgePoints = computeSideVectors(corners).map(({ x, y }, index) =>
    SIDE_FRACTIONS.map((fraction): ImagePoint => ({
      xPx: corners[index].xPx + x * fraction,
      yPx: corners[index].yPx + y * fraction,
    })),
  );
  const computeResiduals = (parameters: readonly number[], edgeSigmaMm: number): number[] => {
    const camera = createCamera(parameters, prior);
    const imageToPlane = computeImageToPlane(camera, getReferenceHeightMm(reference));
    const [centerX, centerY, angleRad, outset] = parameters.slice(CAMERA_PARAMETER_COUNT);
    const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
    const edgeResiduals = edgePoints.flatMap((points, sideIndex) =>
      points.map((point) => {
        const { x, y } = mapImageToDrawing(imageToPlane, removeDistortion(camera, point));
        const errorMm =
          sideIndex % 2 === 0
            ? Math.abs((y - centerY) * cosine - (x - centerX) * sine) - secondSideMm / 2
            : Math.abs((x - centerX) * cosine + (y - centerY) * sine) - firstSideMm / 2;
        return (errorMm - outset * OUTSET_SIGMA_MM[method]) / edgeSigmaMm;
      }),
    );
    const lensResiduals = parameters.slice(LENS_PARAMETER_INDEX, CAMERA_PARAMETER_COUNT);
    return [...edgeResiduals, ...lensResiduals, outset];
  };
  const fitWithSigma = (edgeSigmaMm: number, start: readonly number[]): RectangleFit => ({
    solution: solveLeastSquares((parameters) => computeResiduals(parameters, edgeSigmaMm), start),
    edgeSigmaMm,
  });

  const mmPerPx = firstSideMm / computeSideLengthsPx(corners)[0];
  let fit = fitWithSigma(
    Math.hypot(EDGE_SIGMA_PX * mmPerPx, EDGE_SIGMA_MM[method]),
    estimateInitialParameters(corners, firstSideMm, prior),
  );
  // Hand-placed corners and bent references misfit: raise the edge error until it explains that.
  for (let round = 0; round < MAX_REWEIGHTING_COUNT; round++) {
    const varianceRatio = fit.solution.cost / REDUNDANT_MEASUREMENT_COUNT;
    if (!(varianceRatio > MAX_VARIANCE_RATIO)) {
      break;
    }
    fit = fitWithSigma(fit.edgeSigmaMm * Math.sqrt(varianceRatio), fit.solution.parameters);
  }
  return fit;
}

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
      ...parameters.slice(LENS_PARAMETER_INDEX),
    ];
  };
  const heightMm = prior.lens.focalLengthPx * mmPerPx;
  return solveLeastSquares(computeResiduals, createCameraParameters({ x: 0, y: 0 }, heightMm));
}

/**
 * Returns the maximum a posteriori camera for `reference`, or null for the method `none`.
 * Throws a RangeError for corners that are not `valid`, and for a ruler line without length.
 */
export function solveCamera(reference: Reference, photoInfo: PhotoInfo): CameraModel | null {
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
  return createModel(fitRectangle(reference, photoInfo).solution, prior);
}

/** Tells whether some view of the stated rectangle looks like the corners of `reference`. */
export function isShapePlausible(reference: RectangularReference, photoInfo: PhotoInfo): boolean {
  if (validateQuadrilateral(reference.corners) !== 'valid') {
    return false;
  }
  const shortSideMm = Math.min(...getReferenceSides(reference, photoInfo));
  const { edgeSigmaMm } = fitRectangle(reference, photoInfo);
  return edgeSigmaMm < shortSideMm * MAX_PLAUSIBLE_RELATIVE_MISFIT;
}
