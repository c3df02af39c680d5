import type { Point } from '../../../core/geometry/point';
import {
  computeCenter,
  computeDisplacementGradient,
  computeOffset,
  perturbCurve,
  wrapAngle,
  type Curve,
  type CurveVector,
} from './curve';
import { applyCovariance, computeVectorProduct } from './fitCurve';
import type { Primitive } from './Primitive';

/** Keeps the system regular when constraints are redundant, relative to its diagonal. */
const COMPLIANCE = 1e-7;
const MAX_CONJUGATE_GRADIENT_STEPS = 150;
/** The solver stops when it has reduced the squared violation by this factor. */
const CONVERGENCE_RATIO = 1e-8;

/** A quantity of one curve, and its derivative by the curve's parameters. */
interface Measurement {
  readonly value: number;
  readonly gradient: CurveVector;
}

/** Requires that `measureCurve` gives the same value for two primitives, modulo `period` if given. */
export interface Constraint {
  readonly first: Primitive;
  readonly second: Primitive;
  readonly measureCurve: (curve: Curve) => Measurement;
  readonly period?: number;
}

/** A linearised constraint. A response is the cheapest parameter change along its gradient. */
interface Equation {
  readonly violation: number;
  readonly variance: number;
  readonly gradients: readonly [CurveVector, CurveVector];
  readonly responses: readonly [CurveVector, CurveVector];
}

export function createMeetingConstraint(
  first: Primitive,
  second: Primitive,
  point: Point,
): Constraint {
  const measureCurve = (curve: Curve): Measurement => ({
    value: -computeOffset(curve, point),
    gradient: computeDisplacementGradient(curve, point),
  });
  return { first, second, measureCurve };
}

/** Makes two lines parallel or perpendicular, whichever is nearer. */
export function createAlignmentConstraint(first: Primitive, second: Primitive): Constraint {
  const measureCurve = (curve: Curve): Measurement => ({
    value: curve.headingRad,
    gradient: [0, 1, 0],
  });
  return { first, second, measureCurve, period: Math.PI / 2 };
}

export function createEqualRadiusConstraint(first: Primitive, second: Primitive): Constraint {
  const measureCurve = ({ curvature }: Curve): Measurement => ({
    value: Math.abs(curvature),
    gradient: [0, 0, Math.sign(curvature)],
  });
  return { first, second, measureCurve };
}

export function createConcentricConstraints(first: Primitive, second: Primitive): Constraint[] {
  return (['x', 'y'] as const).map((axis) => {
    const measureCurve = (curve: Curve): Measurement => {
      const tangent = { x: Math.cos(curve.headingRad), y: Math.sin(curve.headingRad) };
      const normal = { x: -tangent.y, y: tangent.x };
      const radius = 1 / curve.curvature;
      return {
        value: computeCenter(curve)[axis],
        gradient: [normal[axis], -tangent[axis] * radius, -normal[axis] * radius * radius],
      };
    };
    return { first, second, measureCurve };
  });
}

function linearizeConstraint({ first, second, measureCurve, period }: Constraint): Equation {
  const firstMeasurement = measureCurve(first.curve);
  const { value, gradient } = measureCurve(second.curve);
  const difference = firstMeasurement.value - value;
  const gradients: Equation['gradients'] = [
    firstMeasurement.gradient,
    [-gradient[0], -gradient[1], -gradient[2]],
  ];
  const responses: Equation['responses'] = [
    applyCovariance(first.covariance, gradients[0]),
    applyCovariance(second.covariance, gradients[1]),
  ];
  return {
    violation: period === undefined ? difference : wrapAngle(difference, period),
    variance:
      computeVectorProduct(gradients[0], responses[0]) +
      computeVectorProduct(gradients[1], responses[1]),
    gradients,
    responses,
  };
}

/** Returns the squared error in px² that enforcing `constraint` alone would add to the fit. */
export function computeConstraintCost(constraint: Constraint): number {
  const { violation, variance } = linearizeConstraint(constraint);
  return (violation * violation) / variance;
}

/** Solves A x = `target` for a positive definite A with unit diagonal, by conjugate gradients. */
function solveLinearSystem(
  multiplyVector: (vector: Float64Array, product: Float64Array) => void,
  target: Float64Array,
): Float64Array {
  const solution = new Float64Array(target.length);
  const product = new Float64Array(target.length);
  const residual = target.slice();
  const direction = target.slice();
  let squaredNorm = residual.reduce((sum, value) => sum + value * value, 0);
  const finalSquaredNorm = squaredNorm * CONVERGENCE_RATIO;
  for (
    let step = 0;
    step < MAX_CONJUGATE_GRADIENT_STEPS && squaredNorm > finalSquaredNorm;
    step++
  ) {
    multiplyVector(direction, product);
    let directionNorm = 0;
    for (let row = 0; row < target.length; row++) {
      directionNorm += direction[row] * product[row];
    }
    const stepSize = squaredNorm / directionNorm;
    let nextSquaredNorm = 0;
    for (let row = 0; row < target.length; row++) {
      solution[row] += stepSize * direction[row];
      residual[row] -= stepSize * product[row];
      nextSquaredNorm += residual[row] * residual[row];
    }
    for (let row = 0; row < target.length; row++) {
      direction[row] = residual[row] + (nextSquaredNorm / squaredNorm) * direction[row];
    }
    squaredNorm = nextSquaredNorm;
  }
  return solution;
}

/**
 * Changes the curves so that the linearised `constraints` hold and the fit's error grows least:
 * one step of sequential quadratic programming, solved for the Lagrange multipliers.
 */
export function enforceConstraints(constraints: readonly Constraint[]): void {
  const primitives = [...new Set(constraints.flatMap(({ first, second }) => [first, second]))];
  const parameterOffsets = new Map(primitives.map((primitive, index) => [primitive, 3 * index]));

  // Each row has six entries: three parameters of each of its two primitives.
  const columns = new Int32Array(6 * constraints.length);
  const gradients = new Float64Array(columns.length);
  const responses = new Float64Array(columns.length);
  const target = new Float64Array(constraints.length);
  constraints.forEach((constraint, row) => {
    const equation = linearizeConstraint(constraint);
    const scale = 1 / Math.sqrt(equation.variance);
    if (!Number.isFinite(scale * equation.violation)) {
      return;
    }
    target[row] = -equation.violation * scale;
    [constraint.first, constraint.second].forEach((primitive, side) => {
      const parameterOffset = parameterOffsets.get(primitive) ?? 0;
      for (let parameter = 0; parameter < 3; parameter++) {
        const entry = 6 * row + 3 * side + parameter;
        columns[entry] = parameterOffset + parameter;
        gradients[entry] = equation.gradients[side][parameter] * scale;
        responses[entry] = equation.responses[side][parameter] * scale;
      }
    });
  });

  const changes = new Float64Array(3 * primitives.length);
  const computeChanges = (multipliers: Float64Array): void => {
    changes.fill(0);
    for (let entry = 0; entry < columns.length; entry++) {
      changes[columns[entry]] += responses[entry] * multipliers[(entry / 6) | 0];
    }
  };
  const multiplyVector = (multipliers: Float64Array, product: Float64Array): void => {
    computeChanges(multipliers);
    for (let row = 0; row < product.length; row++) {
      let sum = COMPLIANCE * multipliers[row];
      for (let entry = 6 * row; entry < 6 * row + 6; entry++) {
        sum += gradients[entry] * changes[columns[entry]];
      }
      product[row] = sum;
    }
  };
  computeChanges(solveLinearSystem(multiplyVector, target));
  primitives.forEach((primitive, index) => {
    const change = [changes[3 * index], changes[3 * index + 1], changes[3 * index + 2]] as const;
    primitive.curve = perturbCurve(primitive.curve, change);
  });
}
