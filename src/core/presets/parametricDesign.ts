import { createModel, type ParametricModel, type PresetId } from './parametricModel';

/** A parametric project's model, and what the user had set in each preset that they left. */
export interface ParametricDesign {
  readonly model: ParametricModel;
  /** At most one for each preset, and none for the preset of `model`. */
  readonly inactiveModels: readonly ParametricModel[];
}

/** Returns `design` with `preset` active, as the user last left it or else with its defaults. */
export function switchPreset(design: ParametricDesign, preset: PresetId): ParametricDesign {
  if (preset === design.model.preset) {
    return design;
  }
  const models = [...design.inactiveModels, design.model];
  return {
    model: models.find((model) => model.preset === preset) ?? createModel(preset),
    inactiveModels: models.filter((model) => model.preset !== preset),
  };
}
