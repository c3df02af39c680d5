/** This many significant digits identify a float32, so no two vertices of a written mesh merge. */
export const FLOAT32_DIGIT_COUNT = 9;

/**
 * Formats `value` for a file: ASCII digits, a point, no exponent, no trailing zeros and no `-0`.
 * Throws a RangeError unless `value` is finite and below 1e21 in magnitude.
 */
export function formatDecimal(value: number, maxDecimalCount = 6): string {
  if (!(Math.abs(value) < 1e21)) {
    throw new RangeError(`value must be finite and below 1e21, received ${value}`);
  }
  const fixed = value.toFixed(maxDecimalCount);
  const trimmed = maxDecimalCount > 0 ? fixed.replace(/\.?0+$/, '') : fixed;
  return trimmed === '-0' ? '0' : trimmed;
}
