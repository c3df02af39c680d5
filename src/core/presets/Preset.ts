import type { CsgBody } from '../geometry/csg';
import type { Vector3 } from '../geometry/vector3';
import type { NumericParameterName } from './parameter';

/** Why a value is rejected. The UI has one sentence for each. */
export type ProblemReason =
  /** The value is outside its `ParameterSpec`, or a count is not an integer. */
  | 'outOfRange'
  /** The wall must be under half of the narrower side (of the diameter, on a flange). */
  | 'wallTooThick'
  /** The bore must be under the width minus two walls. */
  | 'boreTooWide'
  | 'chamferExceedsWall'
  /** The height must exceed the wall (and the chamfer, on a bracket or flange). */
  | 'heightTooLow'
  /** The mounting holes would touch each other, an edge or the other leg. */
  | 'holesDoNotFit'
  | 'chamferReachesHub'
  | 'boltHolesReachHub'
  | 'boltHolesReachRim'
  | 'boltHolesOverlap'
  /** The cable hole must fit between the floor and the rim. */
  | 'cableHoleTooTall'
  /** The lid's lip has no room inside the walls or above the cable hole. */
  | 'lidDoesNotFit'
  | 'boreReachesRoots'
  /** The two bore chamfers would meet. */
  | 'chamferExceedsFace'
  /** The backlash leaves no tip on the teeth. */
  | 'teethTooThin';

/** A condition between parameters. It must be monotonic in each of them: ranges are bisected. */
export interface Constraint<Params> {
  readonly reason: ProblemReason;
  /** The parameter that is reported when no edit identifies the cause. */
  readonly parameter: NumericParameterName & keyof Params;
  readonly isSatisfied: (params: Params) => boolean;
}

export type DerivedValueName = 'pitchDiameterMm' | 'outerDiameterMm';

export interface DerivedValue {
  readonly name: DerivedValueName;
  readonly valueMm: number;
}

/** A dimension on the model. The distance from `start` to `end` is `valueMm`. */
export interface DimensionAnchor {
  readonly name: NumericParameterName | DerivedValueName;
  readonly kind: 'linear' | 'diameter';
  readonly valueMm: number;
  readonly start: Vector3;
  readonly end: Vector3;
  /** Where the extension line of `end` meets the part, when `end` itself is beside the part. */
  readonly endFeature?: Vector3;
  /** Unit direction of the extension lines, away from the part. */
  readonly outward: Vector3;
  /** Distance along `outward` from the end points to the part's outline; add the line's gap to it. */
  readonly outlineDistanceMm: number;
  /** Overall dimensions are always shown; the others only while their parameter is selected. */
  readonly isOverall: boolean;
}

export interface Preset<Params> {
  /** The numeric fields in display order. */
  readonly parameterNames: readonly (NumericParameterName & keyof Params)[];
  readonly defaults: Params;
  /** In the order in which they are reported. */
  readonly constraints: readonly Constraint<Params>[];
  /** Requires valid `params`. The bodies lie on z = 0 in their print orientation. */
  readonly buildBodies: (params: Params) => CsgBody[];
  readonly getDimensions: (params: Params) => DimensionAnchor[];
}
