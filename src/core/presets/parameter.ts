import { type, type Type } from 'arktype';

export type NumericParameterName =
  | 'widthMm'
  | 'depthMm'
  | 'heightMm'
  | 'wallMm'
  | 'boreMm'
  | 'chamferMm'
  | 'holeCountPerLeg'
  | 'boltCount'
  | 'boltCircleDiameterMm'
  | 'boltHoleDiameterMm'
  | 'clearanceMm'
  | 'teeth'
  | 'moduleMm'
  | 'backlashMm';

/** Inclusive at both ends. */
export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

/** The limits that hold whatever the other parameters are. */
interface ParameterSpec extends NumberRange {
  /** A `length` is in millimetres; a `count` is an integer. */
  readonly kind: 'length' | 'count';
  /** The finest increment, which the step buttons apply. Typed values need not be multiples. */
  readonly step: number;
  /** The increment between two ruler ticks. */
  readonly tickStep: number;
  /** Whether 0, meaning that the feature is absent, is accepted below `min`. */
  readonly isOptional: boolean;
}

const SIZE: ParameterSpec = {
  kind: 'length',
  min: 0.5,
  max: 1000,
  step: 0.1,
  tickStep: 0.5,
  isOptional: false,
};
const DETAIL: ParameterSpec = { ...SIZE, tickStep: 0.1 };
const GAP: ParameterSpec = { ...SIZE, min: 0, max: 2, step: 0.01, tickStep: 0.05 };
const COUNT = { kind: 'count', step: 1, tickStep: 1, isOptional: false } as const;

export const PARAMETER_SPECS: Readonly<Record<NumericParameterName, ParameterSpec>> = {
  widthMm: SIZE,
  depthMm: SIZE,
  heightMm: SIZE,
  wallMm: DETAIL,
  boreMm: { ...SIZE, isOptional: true },
  chamferMm: { ...DETAIL, isOptional: true },
  holeCountPerLeg: { ...COUNT, min: 1, max: 8 },
  boltCount: { ...COUNT, min: 2, max: 36, isOptional: true },
  boltCircleDiameterMm: SIZE,
  boltHoleDiameterMm: DETAIL,
  clearanceMm: GAP,
  teeth: { ...COUNT, min: 8, max: 200 },
  moduleMm: { ...SIZE, min: 0.3, max: 10, step: 0.05, tickStep: 0.05 },
  backlashMm: GAP,
};

function createParameterSchema({ kind, min, max, isOptional }: ParameterSpec): Type<number> {
  const schema = (kind === 'count' ? type('number.integer') : type.number).atLeast(min).atMost(max);
  return isOptional ? schema.or('0') : schema;
}

export const PARAMETER_SCHEMAS = Object.fromEntries(
  Object.entries(PARAMETER_SPECS).map(([name, spec]) => [name, createParameterSchema(spec)]),
) as Readonly<Record<NumericParameterName, Type<number>>>;

/** Returns the object schema of the parameters `names`. */
export function createParamsSchema<Name extends NumericParameterName>(
  names: readonly Name[],
): Type<Record<Name, number>> {
  const definition = Object.fromEntries(names.map((name) => [name, PARAMETER_SCHEMAS[name]]));
  return type.raw(definition) as Type<Record<Name, number>>;
}
