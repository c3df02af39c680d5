import {
  PARAMETER_SPECS,
  type NumberRange,
  type NumericParameterName,
} from '../../core/presets/parameter';
import { convertFromUnit, convertToUnit, type LengthUnit } from '../../core/units';
import { getLengthFractionDigits, getTypedLengthFractionDigits } from '../../i18n/measurementUnits';
import type { SliderRange } from '../../ui/slider/sliderScale';

const STEPS_PER_INCH = 1000;
/** A tick of 0.5 mm becomes 0.025 in, which keeps the ruler's speed and has round numbers. */
const TICK_IN_PER_MM = 0.05;
const MAJOR_TICK_INTERVALS = { length: 10, longCount: 5, shortCount: 1 };
/** A count with a lower maximum has room for a number at every tick. */
const LONG_COUNT = 10;
/** Keeps 1/64 in exact, and drops the binary residue of a conversion. */
const STORED_FRACTION_DIGITS = 6;

/** How one parameter is shown and edited in a display unit. */
interface ParameterScale {
  /** Undefined for a count. */
  readonly unit: LengthUnit | undefined;
  readonly fractionDigits: number;
  /** In `unit`. It starts at 0 for an optional parameter. */
  readonly range: SliderRange;
  convertToDisplay(storedValue: number): number;
  convertToStored(displayValue: number): number;
  /** Converts stored limits, and rounds them inwards to values that can be shown. */
  convertLimits(limits: NumberRange): NumberRange;
}

function roundValue(value: number): number {
  return Number(value.toFixed(STORED_FRACTION_DIGITS));
}

function convertLimitsToInches({ min, max }: NumberRange): NumberRange {
  const countSteps = (lengthMm: number): number =>
    roundValue(convertToUnit(lengthMm, 'in') * STEPS_PER_INCH);
  return {
    min: Math.ceil(countSteps(min)) / STEPS_PER_INCH,
    max: Math.floor(countSteps(max)) / STEPS_PER_INCH,
  };
}

/** A gear's module stays in millimetres, the only unit that it is defined in. */
export function createParameterScale(
  name: NumericParameterName,
  displayUnit: LengthUnit,
): ParameterScale {
  const { kind, min, max, step, tickStep, isOptional } = PARAMETER_SPECS[name];
  const limits = { min: isOptional ? 0 : min, max };
  if (kind === 'length' && displayUnit === 'in' && name !== 'moduleMm') {
    return {
      unit: 'in',
      fractionDigits: getLengthFractionDigits('in'),
      range: {
        ...convertLimitsToInches(limits),
        step: 1 / STEPS_PER_INCH,
        tickStep:
          Math.floor(roundValue(tickStep * TICK_IN_PER_MM * STEPS_PER_INCH)) / STEPS_PER_INCH,
        majorTickInterval: MAJOR_TICK_INTERVALS.length,
      },
      convertToDisplay: (storedValue) => roundValue(convertToUnit(storedValue, 'in')),
      convertToStored: (displayValue) => roundValue(convertFromUnit(displayValue, 'in')),
      convertLimits: convertLimitsToInches,
    };
  }
  const isCount = kind === 'count';
  const countSize = max < LONG_COUNT ? 'shortCount' : 'longCount';
  const majorTickInterval = MAJOR_TICK_INTERVALS[isCount ? countSize : 'length'];
  return {
    unit: isCount ? undefined : 'mm',
    fractionDigits: Math.ceil(Math.log10(1 / step)),
    range: { ...limits, step, tickStep, majorTickInterval },
    convertToDisplay: (storedValue) => storedValue,
    convertToStored: roundValue,
    convertLimits: (storedLimits) => storedLimits,
  };
}

/** Returns the decimals to show: one more than usual for a typed value such as 6.35 mm. */
export function countFractionDigits(scale: ParameterScale, displayValue: number): number {
  const typedDigits = scale.unit ? getTypedLengthFractionDigits(displayValue, scale.unit) : 0;
  return Math.max(scale.fractionDigits, typedDigits);
}

/** Moves a slider's `value` across the gap between 0 and an optional parameter's minimum. */
export function skipOptionalGap(
  name: NumericParameterName,
  value: number,
  previousValue: number,
): number {
  const { min, isOptional } = PARAMETER_SPECS[name];
  if (!isOptional || value <= 0 || value >= min) {
    return value;
  }
  return value > previousValue ? min : 0;
}
