import { invertMatrix, type Matrix3 } from '../../../../core/geometry/matrix3';
import { computeMedian, SIGMA_PER_MEDIAN_DEVIATION } from '../../../../core/statistics';
import { computeCurveBasis, type CurveShift } from './edgeCurve';

const ITERATION_COUNT = 5;
/** Tukey's biweight ignores residuals above this many standard deviations. */
const TUKEY_CUTOFF = 4;
const MIN_SIGMA_PX = 0.02;
/** Keeps the normal matrix invertible when few points have weight. */
const DIAGONAL_DAMPING = 1e-3;

export interface EdgePoint {
  readonly position: number;
  readonly offsetPx: number;
}

interface CurveShiftFit {
  readonly shift: CurveShift;
  /** The standard deviation of each coefficient, if the points' errors are independent. */
  readonly sigmas: CurveShift;
  readonly residualsPx: readonly number[];
}

function multiplyRow(matrix: Matrix3, row: number, vector: readonly number[]): number {
  return (
    matrix[row * 3] * vector[0] + matrix[row * 3 + 1] * vector[1] + matrix[row * 3 + 2] * vector[2]
  );
}

/** Fits a parabola to at least one point by iteratively reweighted least squares. */
export function fitCurveShift(points: readonly EdgePoint[]): CurveShiftFit {
  const bases = points.map(({ position }) => computeCurveBasis(position));
  const medianOffsetPx = computeMedian(points.map(({ offsetPx }) => offsetPx));
  let fit: CurveShiftFit = {
    shift: [medianOffsetPx, 0, 0],
    sigmas: [0, 0, 0],
    residualsPx: points.map(({ offsetPx }) => offsetPx - medianOffsetPx),
  };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const { residualsPx } = fit;
    const sigmaPx = Math.max(
      MIN_SIGMA_PX,
      SIGMA_PER_MEDIAN_DEVIATION * computeMedian(residualsPx.map(Math.abs)),
    );
    const normal: [...Matrix3] = [
      DIAGONAL_DAMPING,
      0,
      0,
      0,
      DIAGONAL_DAMPING,
      0,
      0,
      0,
      DIAGONAL_DAMPING,
    ];
    const moments = [0, 0, 0];
    bases.forEach((basis, index) => {
      const weight = Math.max(0, 1 - (residualsPx[index] / (TUKEY_CUTOFF * sigmaPx)) ** 2) ** 2;
      for (let row = 0; row < 3; row++) {
        moments[row] += weight * basis[row] * points[index].offsetPx;
        for (let column = 0; column < 3; column++) {
          normal[row * 3 + column] += weight * basis[row] * basis[column];
        }
      }
    });
    const inverse = invertMatrix(normal);
    const [offsetPx, slopePx, bowPx] = [0, 1, 2].map((row) => multiplyRow(inverse, row, moments));
    const getSigma = (row: number): number => sigmaPx * Math.sqrt(inverse[row * 4]);
    fit = {
      shift: [offsetPx, slopePx, bowPx],
      sigmas: [getSigma(0), getSigma(1), getSigma(2)],
      residualsPx: bases.map(
        (basis, index) => points[index].offsetPx - offsetPx - slopePx * basis[1] - bowPx * basis[2],
      ),
    };
  }
  return fit;
}
