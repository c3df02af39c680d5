import { type } from 'arktype';

import { bisectBoundary } from './bisect';
import { ENCLOSURE_SCHEMA } from './enclosure';
import { FLANGE_SCHEMA } from './flange';
import { L_BRACKET_SCHEMA } from './lBracket';
import {
  PARAMETER_SCHEMAS,
  PARAMETER_SPECS,
  type NumberRange,
  type NumericParameterName,
} from './parameter';
import {
  getParameter,
  PRESETS,
  setParameter,
  type ParametricModel,
  type PresetId,
} from './parametricModel';
import type { ProblemReason } from './Preset';
import { SPUR_GEAR_SCHEMA } from './spurGear';

export interface ParameterProblem {
  readonly parameter: NumericParameterName;
  readonly reason: ProblemReason;
  /** See `findAllowedRange`. */
  readonly allowedRange: NumberRange | null;
}

interface ConstraintResult {
  readonly parameter: NumericParameterName;
  readonly reason: ProblemReason;
  readonly isSatisfied: boolean;
}

function checkConstraints<Id extends PresetId>(model: ParametricModel<Id>): ConstraintResult[] {
  return PRESETS[model.preset].constraints.map(({ parameter, reason, isSatisfied }) => ({
    parameter,
    reason,
    isSatisfied: isSatisfied(model.params),
  }));
}

/**
 * Returns the multiples of its step that `parameter` can take while the others keep their values,
 * or null when there is none. The 0 of an optional parameter is not part of the range.
 */
export function findAllowedRange(
  model: ParametricModel,
  parameter: NumericParameterName,
): NumberRange | null {
  const { min, max, step } = PARAMETER_SPECS[parameter];
  // Dividing by the reciprocal gives the nearest double to a decimal such as 19.9.
  const stepsPerUnit = Math.round(1 / step);
  const snapValue = (value: number): number => Math.round(value * stepsPerUnit) / stepsPerUnit;
  const range = { min, max };
  for (let index = 0; index < PRESETS[model.preset].constraints.length; index++) {
    const isSatisfiedAt = (value: number): boolean =>
      checkConstraints(setParameter(model, parameter, snapValue(value)))[index].isSatisfied;
    const isMinAllowed = isSatisfiedAt(range.min);
    const isMaxAllowed = isSatisfiedAt(range.max);
    if (!isMinAllowed && !isMaxAllowed) {
      return null;
    }
    if (!isMinAllowed) {
      range.min = snapValue(
        bisectBoundary(isSatisfiedAt, { passing: range.max, failing: range.min }),
      );
    } else if (!isMaxAllowed) {
      range.max = snapValue(
        bisectBoundary(isSatisfiedAt, { passing: range.min, failing: range.max }),
      );
    }
  }
  return range;
}

/**
 * Returns the first problem of `model`, or null when it is valid. A broken constraint between
 * parameters is attributed to `editedParameter` when that is given.
 */
export function findProblem(
  model: ParametricModel,
  editedParameter?: NumericParameterName,
): ParameterProblem | null {
  const createProblem = (
    parameter: NumericParameterName,
    reason: ProblemReason,
  ): ParameterProblem => ({ parameter, reason, allowedRange: findAllowedRange(model, parameter) });

  const outOfRangeName = PRESETS[model.preset].parameterNames.find(
    (name) => !PARAMETER_SCHEMAS[name].allows(getParameter(model, name)),
  );
  if (outOfRangeName) {
    return createProblem(outOfRangeName, 'outOfRange');
  }
  const violation = checkConstraints(model).find(({ isSatisfied }) => !isSatisfied);
  return violation ? createProblem(editedParameter ?? violation.parameter, violation.reason) : null;
}

/** Accepts exactly the models that can be built. Use it for stored and received data. */
export const PARAMETRIC_MODEL_SCHEMA = type
  .or(
    { preset: "'l_bracket'", params: L_BRACKET_SCHEMA },
    { preset: "'spur_gear'", params: SPUR_GEAR_SCHEMA },
    { preset: "'flange'", params: FLANGE_SCHEMA },
    { preset: "'enclosure'", params: ENCLOSURE_SCHEMA },
  )
  .narrow((model, context) => {
    const problem = findProblem(model);
    return (
      problem === null ||
      context.reject({
        path: ['params', problem.parameter],
        expected: `consistent with the other parameters (${problem.reason})`,
        actual: String(getParameter(model, problem.parameter)),
      })
    );
  });
