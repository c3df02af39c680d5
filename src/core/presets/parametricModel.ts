import type { CsgBody } from '../geometry/csg';
import { ENCLOSURE, type EnclosureParams } from './enclosure';
import { FLANGE, type FlangeParams } from './flange';
import { L_BRACKET, type LBracketParams } from './lBracket';
import type { NumericParameterName } from './parameter';
import type { DerivedValue, DimensionAnchor, Preset } from './Preset';
import { computeGearDiameters, SPUR_GEAR, type SpurGearParams } from './spurGear';

interface ParamsByPreset {
  l_bracket: LBracketParams;
  spur_gear: SpurGearParams;
  flange: FlangeParams;
  enclosure: EnclosureParams;
}

export type PresetId = keyof ParamsByPreset;

export type ParametricModel<Id extends PresetId = PresetId> = {
  [Key in Id]: { readonly preset: Key; readonly params: ParamsByPreset[Key] };
}[Id];

/** In the order of the preset picker. */
export const PRESET_IDS: readonly PresetId[] = ['l_bracket', 'spur_gear', 'flange', 'enclosure'];

export const PRESETS: { readonly [Id in PresetId]: Preset<ParamsByPreset[Id]> } = {
  l_bracket: L_BRACKET,
  spur_gear: SPUR_GEAR,
  flange: FLANGE,
  enclosure: ENCLOSURE,
};

/** Returns the defaults of `preset` with `overrides` applied. The result is not validated. */
export function createModel<Id extends PresetId>(
  preset: Id,
  overrides: Partial<ParamsByPreset[Id]> = {},
): ParametricModel<Id> {
  return { preset, params: { ...PRESETS[preset].defaults, ...overrides } };
}

/** Returns the parameters whose value has no effect because their feature is absent. */
function listInactiveParameters({ preset, params }: ParametricModel): NumericParameterName[] {
  switch (preset) {
    case 'l_bracket':
      return params.boreMm === 0 ? ['holeCountPerLeg'] : [];
    case 'spur_gear':
      return params.boreMm === 0 ? ['chamferMm'] : [];
    case 'flange':
      return params.boltCount === 0 ? ['boltCircleDiameterMm', 'boltHoleDiameterMm'] : [];
    case 'enclosure':
      return params.hasLid ? [] : ['clearanceMm'];
  }
}

/** Returns the numeric parameters that affect `model`, in display order. */
export function listActiveParameters(model: ParametricModel): NumericParameterName[] {
  const inactiveNames = listInactiveParameters(model);
  return PRESETS[model.preset].parameterNames.filter((name) => !inactiveNames.includes(name));
}

export function getParameter(model: ParametricModel, name: NumericParameterName): number {
  const values: Partial<Record<NumericParameterName, number>> = model.params;
  const value = values[name];
  if (value === undefined) {
    throw new RangeError(`Preset ${model.preset} has no parameter ${name}`);
  }
  return value;
}

/** Returns `model` with one parameter replaced. The result is not validated. */
export function setParameter<Model extends ParametricModel>(
  model: Model,
  name: NumericParameterName,
  value: number,
): Model {
  return { ...model, params: { ...model.params, [name]: value } };
}

export function computeDerivedValues(model: ParametricModel): DerivedValue[] {
  return model.preset === 'spur_gear' ? computeGearDiameters(model.params) : [];
}

/** Returns the dimensions of the features that a valid `model` has. */
export function getModelDimensions(model: ParametricModel): DimensionAnchor[] {
  const inactiveNames: string[] = listInactiveParameters(model);
  return getPresetDimensions(model).filter(
    ({ name, valueMm }) => valueMm > 0 && !inactiveNames.includes(name),
  );
}

function getPresetDimensions<Id extends PresetId>(model: ParametricModel<Id>): DimensionAnchor[] {
  return PRESETS[model.preset].getDimensions(model.params);
}

/** Requires a valid `model`. */
export function buildModelBodies<Id extends PresetId>(model: ParametricModel<Id>): CsgBody[] {
  return PRESETS[model.preset].buildBodies(model.params);
}
