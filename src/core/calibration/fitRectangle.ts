import { mapImageToDrawing } from '../geometry/matrix3';
import { computeDistance, interpolatePoints, type ImagePoint } from '../geometry/point';
import type { PhotoInfo, Quadrilateral } from './calibration';
import {
  computeImageToPlane,
  getLensPrior,
  isPossibleView,
  mapImageToPlane,
  removeDistortion,
  type LensPrior,
} from './camera';
import {
  CAMERA_PARAMETER_COUNT,
  createCamera,
  createCameraParameters,
  getLensResiduals,
} from './cameraParameters';
import { solveLeastSquares, type LeastSquaresSolution } from './leastSquares';
import {
  computeSideLengthsPx,
  computeSideVectors,
  isClockwise,
  rectifyQuadrilateral,
} from './quadrilateral';
import {
  getReferenceHeightMm,
  getReferenceSides,
  type RectangularReference,
} from './referenceSize';

/** One side as it was measured in the photo. Offsets are positive outward. */
export interface EdgeMeasurement {
  /** Error of the side's position. */
  readonly offsetSigmaPx: number;
  /** Error of each end, relative to the middle, from the side's direction. */
  readonly slopeSigmaPx: number;
  /** Offset of the middle relative to the ends. */
  readonly bowPx: number;
  readonly bowSigmaPx: number;
}

interface RectangleFit {
  readonly solution: LeastSquaresSolution;
  /** The edge error that was added to the stated one to explain the misfit. */
  readonly excessSigmaMm: number;
}

/** Standard deviations of the object itself. */
interface Tolerances {
  /** Position of one edge, and of all four together. */
  readonly edgeMm: number;
  readonly outsetMm: number;
  /** Direction and straightness of one edge. */
  readonly formMm: number;
  /** Height of the ends above the middle, when the object is not flat. */
  readonly sagMm: number;
}

const TOLERANCES: Readonly<Record<RectangularReference['method'], Tolerances>> = {
  card: { edgeMm: 0.01, outsetMm: 0.02, formMm: 0.001, sagMm: 0.15 },
  paper: { edgeMm: 0.1, outsetMm: 0.1, formMm: 0.015, sagMm: 1 },
  rectangle: { edgeMm: 0.2, outsetMm: 0.2, formMm: 0.05, sagMm: 0.5 },
};

/** A side between corners that were placed by hand, whose bow is unknown. */
const PLACED_EDGE: EdgeMeasurement = {
  offsetSigmaPx: 0.7,
  slopeSigmaPx: 0.7,
  bowPx: 0,
  bowSigmaPx: Infinity,
};
/** A flat object keeps this fraction of the sag tolerance. */
const FLAT_SAG_RATIO = 0.05;
/** An object that is not flat bends unevenly: a parabola misses this fraction of each bow. */
const UNEVEN_SAG_RATIO = 0.3;
/** Sag mimics lens distortion, so it is assumed only when it lowers the cost by more than this. */
const SAG_COST = 6;
/** A larger cost, about the 95th percentile, means that the edges are worse than stated. */
const MAX_PLAUSIBLE_COST = 12;
const MAX_REWEIGHTING_COUNT = 8;
/** A weak prior on the tilt's tangent, which matters only for misplaced corners. */
const NADIR_SIGMA = 1;
/** The rectangle's centre and angle, which have no prior. */
const PLACEMENT_PARAMETER_COUNT = 3;
/** A side's least squares line meets its parabola this far from the middle (Gauss–Legendre nodes). */
const NODE_POSITION = 1 / Math.sqrt(3);

/** Returns the camera, then the rectangle's centre, angle, outset and two sags, from the vanishing points. */
function estimateInitialParameters(
  corners: Quadrilateral,
  firstSideMm: number,
  { lens }: LensPrior,
): number[] {
  const estimate = rectifyQuadrilateral(corners, lens).nadir;
  const nadir = isPossibleView({ ...lens, nadir: estimate, heightMm: 1 }, corners)
    ? estimate
    : { x: 0, y: 0 };
  const [first, second, third] = corners.map((corner) =>
    mapImageToPlane({ ...lens, nadir, heightMm: 1 }, corner, 0),
  );
  const heightMm = firstSideMm / computeDistance(first, second);
  const center = interpolatePoints(first, third, 0.5);
  const angleRad = Math.atan2(second.y - first.y, second.x - first.x);
  const placement = [center.x * heightMm, center.y * heightMm, angleRad];
  return [...createCameraParameters(nadir, heightMm), ...placement, 0, 0, 0];
}

/** Returns three points on each side: the two nodes, and the middle of its bow between them. */
function createEdgePoints(
  corners: Quadrilateral,
  edges: readonly EdgeMeasurement[],
): ImagePoint[][] {
  return computeSideVectors(corners).map(({ x, y }, index) => {
    const middleOffset =
      (isClockwise(corners) ? 1 : -1) * (edges[index].bowPx / 3 / Math.hypot(x, y));
    return [-NODE_POSITION, 0, NODE_POSITION].map((position) => {
      const offset = position === 0 ? middleOffset : 0;
      return {
        xPx: corners[index].xPx + (x * (1 + position)) / 2 + y * offset,
        yPx: corners[index].yPx + (y * (1 + position)) / 2 - x * offset,
      };
    });
  });
}

/** Returns a function that gives the outward error in mm of each edge point, back-projected by `parameters`. */
function createEdgeErrorFunction(
  reference: RectangularReference,
  photoInfo: PhotoInfo,
  edges: readonly EdgeMeasurement[],
): (parameters: readonly number[], sagSigmaMm: number) => number[][] {
  const prior = getLensPrior(photoInfo);
  const [halfLengthMm, halfWidthMm] = getReferenceSides(reference, photoInfo).map(
    (sideMm) => sideMm / 2,
  );
  const edgePoints = createEdgePoints(reference.corners, edges);
  return (parameters, sagSigmaMm) => {
    const camera = createCamera(parameters, prior);
    const imageToPlane = computeImageToPlane(camera, getReferenceHeightMm(reference));
    const [centerX, centerY, angleRad, outset, lengthSag, widthSag] =
      parameters.slice(CAMERA_PARAMETER_COUNT);
    const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
    const outsetMm = outset * TOLERANCES[reference.method].outsetMm;
    return edgePoints.map((points, sideIndex) =>
      points.map((point, pointIndex) => {
        const runsAlongLength = sideIndex % 2 === 0;
        const [alongSag, acrossSag] = runsAlongLength
          ? [lengthSag, widthSag]
          : [widthSag, lengthSag];
        // Each sag is a parabola that is zero at the centre, where a sheet touches the table.
        const riseMm =
          sagSigmaMm * ((pointIndex === 1 ? 0 : alongSag * NODE_POSITION ** 2) + acrossSag);
        const scale = 1 - riseMm / camera.heightMm;
        const { x, y } = mapImageToDrawing(imageToPlane, removeDistortion(camera, point));
        const [offsetX, offsetY] = [x * scale - centerX, y * scale - centerY];
        return runsAlongLength
          ? Math.abs(offsetY * cosine - offsetX * sine) - halfWidthMm - outsetMm
          : Math.abs(offsetX * cosine + offsetY * sine) - halfLengthMm - outsetMm;
      }),
    );
  };
}

/**
 * Fits the camera to the offset, direction and bow of the four back-projected sides, under priors
 * on the lens and on the object. `reference.corners` must be valid.
 */
export function fitRectangle(
  reference: RectangularReference,
  photoInfo: PhotoInfo,
  edges: readonly EdgeMeasurement[] = reference.corners.map(() => PLACED_EDGE),
): RectangleFit {
  const { edgeMm, formMm, sagMm } = TOLERANCES[reference.method];
  const [firstSideMm] = getReferenceSides(reference, photoInfo);
  const mmPerPx = firstSideMm / computeSideLengthsPx(reference.corners)[0];
  const prior = getLensPrior(photoInfo);
  const computeEdgeErrors = createEdgeErrorFunction(reference, photoInfo, edges);

  const solveFrom = (
    start: readonly number[],
    isFlat: boolean,
    excessSigmaMm: number,
  ): LeastSquaresSolution => {
    const sagSigmaMm = isFlat ? sagMm * FLAT_SAG_RATIO : sagMm;
    const sigmasMm = edges.map(({ offsetSigmaPx, slopeSigmaPx, bowPx, bowSigmaPx }) => [
      Math.hypot(offsetSigmaPx * mmPerPx, edgeMm, excessSigmaMm),
      Math.hypot(slopeSigmaPx * mmPerPx, formMm, excessSigmaMm),
      Math.hypot(
        bowSigmaPx * mmPerPx,
        formMm,
        excessSigmaMm,
        isFlat ? 0 : UNEVEN_SAG_RATIO * bowPx * mmPerPx,
      ),
    ]);
    return solveLeastSquares(
      (parameters) => {
        const residuals = [
          ...parameters.slice(0, 2).map((nadir) => nadir / NADIR_SIGMA),
          ...getLensResiduals(parameters),
          ...parameters.slice(CAMERA_PARAMETER_COUNT + PLACEMENT_PARAMETER_COUNT),
        ];
        computeEdgeErrors(parameters, sagSigmaMm).forEach(([first, middle, last], index) => {
          const offsetMm = (first + last) / 2;
          residuals.push(
            offsetMm / sigmasMm[index][0],
            (last - first) / (2 * NODE_POSITION) / sigmasMm[index][1],
            (3 * (middle - offsetMm)) / sigmasMm[index][2],
          );
        });
        return residuals;
      },
      start,
      (parameters) => isPossibleView(createCamera(parameters, prior), reference.corners),
    );
  };

  const start = estimateInitialParameters(reference.corners, firstSideMm, prior);
  const flat = solveFrom(start, true, 0);
  if (flat.cost < SAG_COST) {
    return { solution: flat, excessSigmaMm: 0 };
  }
  let solution = solveFrom(start, false, 0);
  if (flat.cost < Math.min(MAX_PLAUSIBLE_COST, solution.cost + SAG_COST)) {
    return { solution: flat, excessSigmaMm: 0 };
  }
  let excessSigmaMm = 0;
  for (
    let round = 0;
    round < MAX_REWEIGHTING_COUNT && solution.cost > MAX_PLAUSIBLE_COST;
    round++
  ) {
    // Aiming at half the limit ends the loop in a few rounds.
    excessSigmaMm =
      Math.max(excessSigmaMm, formMm * 2) * Math.sqrt((2 * solution.cost) / MAX_PLAUSIBLE_COST);
    solution = solveFrom(solution.parameters, false, excessSigmaMm);
  }
  return { solution, excessSigmaMm };
}
