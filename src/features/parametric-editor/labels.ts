import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { NumericParameterName } from '../../core/presets/parameter';
import type { PresetId } from '../../core/presets/parametricModel';
import type { DerivedValueName, ProblemReason } from '../../core/presets/Preset';

export const PRESET_LABELS: Readonly<Record<PresetId, MessageDescriptor>> = {
  l_bracket: msg`L-bracket`,
  spur_gear: msg`Spur gear`,
  flange: msg`Flange`,
  enclosure: msg`Enclosure`,
};

type ValueName = NumericParameterName | DerivedValueName;

const VALUE_LABELS: Readonly<Record<ValueName, MessageDescriptor>> = {
  widthMm: msg`Width`,
  depthMm: msg`Depth`,
  heightMm: msg`Height`,
  wallMm: msg({ message: 'Wall', context: 'wall thickness of a part' }),
  boreMm: msg`Bore`,
  chamferMm: msg`Chamfer`,
  holeCountPerLeg: msg`Holes per leg`,
  boltCount: msg`Bolts`,
  boltCircleDiameterMm: msg`Bolt circle`,
  boltHoleDiameterMm: msg`Bolt hole`,
  clearanceMm: msg`Clearance`,
  teeth: msg`Teeth`,
  moduleMm: msg({ message: 'Module', context: 'tooth size of a gear' }),
  backlashMm: msg`Backlash`,
  pitchDiameterMm: msg`Pitch Ø`,
  outerDiameterMm: msg`Outer Ø`,
};

export function getValueLabel(preset: PresetId, name: ValueName): MessageDescriptor {
  return preset === 'flange' && name === 'widthMm' ? msg`Diameter` : VALUE_LABELS[name];
}

/** Explains the parameters whose labels are trade terms. */
export const PARAMETER_HINTS: Readonly<Partial<Record<NumericParameterName, MessageDescriptor>>> = {
  boreMm: msg`Bore is the diameter of the hole. Use 0 for none.`,
  chamferMm: msg`A chamfer bevels the edges. Use 0 for sharp ones.`,
  boltCircleDiameterMm: msg`The diameter of the circle that the bolt holes lie on.`,
  clearanceMm: msg`Clearance is the gap that lets the lid fit.`,
  moduleMm: msg`Module is the tooth size. Gears that mesh share it.`,
  backlashMm: msg`Backlash is the play that keeps the teeth from jamming.`,
};

/** A value that is only out of range needs no reason beside the range. */
export const PROBLEM_REASONS: Readonly<
  Record<Exclude<ProblemReason, 'outOfRange'>, MessageDescriptor>
> = {
  wallTooThick: msg`The wall must be under half of the narrower side.`,
  boreTooWide: msg`The bore must fit between the walls.`,
  chamferExceedsWall: msg`The chamfer can’t be larger than the wall.`,
  heightTooLow: msg`The part is too low for its wall.`,
  holesDoNotFit: msg`The holes would touch each other or an edge.`,
  chamferReachesHub: msg`The rim’s chamfer would reach the hub.`,
  boltHolesReachHub: msg`The bolt holes would cut into the hub.`,
  boltHolesReachRim: msg`The bolt holes would cut through the rim.`,
  boltHolesOverlap: msg`The bolt holes would overlap.`,
  cableHoleTooTall: msg`The bore must fit between the floor and the rim.`,
  lidDoesNotFit: msg`There is no room for the lid’s lip.`,
  boreReachesRoots: msg`The bore would reach the roots of the teeth.`,
  chamferExceedsFace: msg`The two chamfers of the bore would meet.`,
  teethTooThin: msg`The backlash would leave no tip on the teeth.`,
};
