import fc from 'fast-check';

import { PARAMETER_SPECS } from '../../src/core/presets/parameter';
import {
  createModel,
  PRESETS,
  setParameter,
  type ParametricModel,
  type PresetId,
} from '../../src/core/presets/parametricModel';
import { findAllowedRange, findProblem } from '../../src/core/presets/validation';

/** Edits for each model: enough to move every parameter away from its default several times. */
const EDIT_COUNT = 24;

/** A position in the allowed range. The limits are frequent, because that is where parts break. */
const positionArbitrary = fc.oneof(
  fc.constantFrom('absent' as const, 0, 1),
  fc.integer({ min: 0, max: 10_000 }).map((value) => (value / 10_000) ** 3),
);

function applyEdit(
  model: ParametricModel,
  parameterIndex: number,
  position: number | 'absent',
): ParametricModel {
  const { parameterNames } = PRESETS[model.preset];
  const name = parameterNames[parameterIndex % parameterNames.length];
  const range = findAllowedRange(model, name);
  const value = range && position !== 'absent' ? range.min + (range.max - range.min) * position : 0;
  const isCount = PARAMETER_SPECS[name].kind === 'count';
  const edited = setParameter(model, name, isCount ? Math.round(value) : value);
  return findProblem(edited) ? model : edited;
}

/** Generates accepted models of `preset` by a random walk of valid edits from its defaults. */
export function createModelArbitrary(preset: PresetId): fc.Arbitrary<ParametricModel> {
  const edits = fc.array(fc.tuple(fc.nat(), positionArbitrary), {
    maxLength: EDIT_COUNT,
    size: 'max',
  });
  return fc
    .tuple(fc.boolean(), edits)
    .map(([hasLid, steps]) =>
      steps.reduce<ParametricModel>(
        (model, [parameterIndex, position]) => applyEdit(model, parameterIndex, position),
        preset === 'enclosure' ? createModel(preset, { hasLid }) : createModel(preset),
      ),
    );
}
