const MAX_ITERATION_COUNT = 20;
const MAX_STEP_HALVING_COUNT = 8;
const DIFFERENCE_STEP = 1e-6;
/** A smaller decrease of the cost, in squared standard deviations, ends the iteration. */
const COST_TOLERANCE = 1e-6;
/** Keeps the normal matrix positive definite when a parameter is unobservable. */
const DIAGONAL_DAMPING = 1e-9;

export interface LeastSquaresSolution {
  readonly parameters: readonly number[];
  /** Sum of the squared residuals. */
  readonly cost: number;
  /** Independent parameter errors of one standard deviation; their outer products sum to the covariance. */
  readonly errorVectors: readonly (readonly number[])[];
}

type ResidualFunction = (parameters: readonly number[]) => number[];

function sumProducts(first: readonly number[], second: readonly number[]): number {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

/** Returns the lower-triangular Cholesky factor of the normal matrix of the Jacobian's `columns`. */
function factorNormalMatrix(columns: readonly number[][]): number[][] {
  const factor: number[][] = [];
  columns.forEach((column, rowIndex) => {
    const row: number[] = [];
    for (let index = 0; index < rowIndex; index++) {
      const entry = sumProducts(column, columns[index]) - sumProducts(row, factor[index]);
      row.push(entry / factor[index][index]);
    }
    const pivot = sumProducts(column, column) - sumProducts(row, row);
    factor.push([...row, Math.sqrt(Math.max(pivot, DIAGONAL_DAMPING))]);
  });
  return factor;
}

function substituteForward(factor: readonly number[][], values: readonly number[]): number[] {
  const result: number[] = [];
  factor.forEach((row, index) => {
    result.push((values[index] - sumProducts(result, row)) / row[index]);
  });
  return result;
}

function substituteBackward(factor: readonly number[][], values: readonly number[]): number[] {
  const result = [...values];
  for (let row = factor.length - 1; row >= 0; row--) {
    result[row] /= factor[row][row];
    for (let column = 0; column < row; column++) {
      result[column] -= factor[row][column] * result[row];
    }
  }
  return result;
}

function computeJacobianColumns(
  computeResiduals: ResidualFunction,
  parameters: readonly number[],
  residuals: readonly number[],
): number[][] {
  return parameters.map((_, column) =>
    computeResiduals(
      parameters.map((value, index) => (index === column ? value + DIFFERENCE_STEP : value)),
    ).map((residual, row) => (residual - residuals[row]) / DIFFERENCE_STEP),
  );
}

/**
 * Minimises the sum of squares of `computeResiduals` by Gauss–Newton with step halving.
 * It takes no step to parameters that `isFeasible` rejects.
 * Each residual must be divided by its standard deviation. Suits about a dozen parameters.
 */
export function solveLeastSquares(
  computeResiduals: ResidualFunction,
  initialParameters: readonly number[],
  isFeasible: (parameters: readonly number[]) => boolean = () => true,
): LeastSquaresSolution {
  let parameters = initialParameters;
  let residuals = computeResiduals(parameters);
  let cost = sumProducts(residuals, residuals);
  let factor: number[][] = [];
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const columns = computeJacobianColumns(computeResiduals, parameters, residuals);
    const gradient = columns.map((column) => sumProducts(column, residuals));
    factor = factorNormalMatrix(columns);
    const step = substituteBackward(factor, substituteForward(factor, gradient));
    const previousCost = cost;
    for (let halving = 0; halving < MAX_STEP_HALVING_COUNT && cost === previousCost; halving++) {
      const trial = parameters.map((value, index) => value - step[index] / 2 ** halving);
      const trialResiduals = computeResiduals(trial);
      const trialCost = sumProducts(trialResiduals, trialResiduals);
      if (trialCost < cost && isFeasible(trial)) {
        [parameters, residuals, cost] = [trial, trialResiduals, trialCost];
      }
    }
    if (!(previousCost - cost > COST_TOLERANCE)) {
      break;
    }
  }
  const errorVectors = parameters.map((_, column) =>
    substituteBackward(
      factor,
      parameters.map((__, row) => (row === column ? 1 : 0)),
    ),
  );
  return { parameters, cost, errorVectors };
}
