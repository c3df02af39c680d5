import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { DrawingUnit } from '../core/units';

export type MeasurementUnit =
  DrawingUnit | 'px2' | 'cm3' | 'in3' | 'mmPerPx' | 'inPerPx' | 'degree' | 'percent' | 'megabyte';

/** `fine` is for kerf, nodes and other values that are set in hundredths of a millimetre. */
export type LengthPrecision = 'standard' | 'fine';

export const UNIT_SYMBOLS: Readonly<Record<MeasurementUnit, MessageDescriptor>> = {
  mm: msg({ message: 'mm', context: 'unit symbol' }),
  in: msg({ message: 'in', context: 'unit symbol' }),
  px: msg({ message: 'px', context: 'unit symbol' }),
  px2: msg({ message: 'px²', context: 'unit symbol' }),
  cm3: msg({ message: 'cm³', context: 'unit symbol' }),
  in3: msg({ message: 'in³', context: 'unit symbol' }),
  mmPerPx: msg({ message: 'mm/px', context: 'unit symbol' }),
  inPerPx: msg({ message: 'in/px', context: 'unit symbol' }),
  percent: msg({ message: '%', context: 'unit symbol' }),
  megabyte: msg({ message: 'MB', context: 'unit symbol' }),
  degree: msg({ message: '°', context: 'unit symbol' }),
};

const LENGTH_FRACTION_DIGITS: Readonly<Record<DrawingUnit, Record<LengthPrecision, number>>> = {
  mm: { standard: 1, fine: 2 },
  in: { standard: 3, fine: 3 },
  px: { standard: 0, fine: 1 },
};

export function getLengthFractionDigits(
  unit: DrawingUnit,
  precision: LengthPrecision = 'standard',
): number {
  return LENGTH_FRACTION_DIGITS[unit][precision];
}

/** Like `getLengthFractionDigits`, with the fine precision for a typed length such as 6.35 mm. */
export function getTypedLengthFractionDigits(length: number, unit: DrawingUnit): number {
  const isRounded = Number(length.toFixed(getLengthFractionDigits(unit))) !== length;
  return getLengthFractionDigits(unit, isRounded ? 'fine' : 'standard');
}
