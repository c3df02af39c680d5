import { clampValue } from '../../core/clampValue';
import { MM3_PER_CM3, MM_PER_INCH, type LengthUnit } from '../../core/units';

/** A volume is shown with this many significant digits, as far as the decimals allow. */
const SIGNIFICANT_DIGITS = 3;
const MAX_FRACTION_DIGITS = 3;

interface DisplayVolume {
  readonly value: number;
  readonly unit: 'cm3' | 'in3';
  readonly fractionDigits: number;
}

export function convertVolume(volumeMm3: number, lengthUnit: LengthUnit): DisplayVolume {
  const value = volumeMm3 / (lengthUnit === 'in' ? MM_PER_INCH ** 3 : MM3_PER_CM3);
  const integerDigits = Math.floor(Math.log10(Number(value.toPrecision(SIGNIFICANT_DIGITS)))) + 1;
  return {
    value,
    unit: lengthUnit === 'in' ? 'in3' : 'cm3',
    fractionDigits: clampValue(SIGNIFICANT_DIGITS - integerDigits, 0, MAX_FRACTION_DIGITS),
  };
}
