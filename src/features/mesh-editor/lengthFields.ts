import { msg } from '@lingui/core/macro';

import { convertToUnit, type DrawingUnit } from '../../core/units';
import { getLengthFractionDigits, getTypedLengthFractionDigits } from '../../i18n/measurementUnits';

/** In the order of the x, y and z axes. */
export const SIZE_FIELDS = [
  { name: 'widthMm', label: msg`Width` },
  { name: 'depthMm', label: msg`Depth` },
  { name: 'heightMm', label: msg`Height` },
] as const;

export interface DisplayLength {
  readonly value: number | null;
  readonly unit: DrawingUnit;
  readonly fractionDigits: number;
}

/** Returns the props with which a field shows the stored `length`. */
export function describeLength(length: number | null, unit: DrawingUnit): DisplayLength {
  return {
    value: length === null ? null : convertToUnit(length, unit),
    unit,
    fractionDigits: getLengthFractionDigits(unit),
  };
}

/** Like `describeLength`, for a length that the user typed. */
export function describeTypedLength(length: number, unit: DrawingUnit): DisplayLength {
  const value = convertToUnit(length, unit);
  return { value, unit, fractionDigits: getTypedLengthFractionDigits(value, unit) };
}
