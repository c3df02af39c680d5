import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { LengthUnit } from '../../core/units';
import { getLengthFractionDigits } from '../../i18n/measurementUnits';
import type { LengthField } from './calibrationDraft';

interface LengthFieldRules {
  readonly label: MessageDescriptor;
  /** Replaces a label that would wrap on a small phone or with large text. */
  readonly shortLabel?: MessageDescriptor;
  readonly minMm: number;
  readonly maxMm: number;
}

const REFERENCE_LIMITS = { minMm: 1, maxMm: 2000 };

export const LENGTH_FIELDS: Readonly<Record<LengthField, LengthFieldRules>> = {
  lineLength: { label: msg`Line length`, ...REFERENCE_LIMITS },
  width: { label: msg`Width`, ...REFERENCE_LIMITS },
  height: { label: msg`Height`, ...REFERENCE_LIMITS },
  thickness: {
    label: msg`Part thickness (optional)`,
    shortLabel: msg`Part thickness`,
    minMm: 0,
    maxMm: 200,
  },
};

export function getFieldLabel(field: LengthField, isShort: boolean): MessageDescriptor {
  const { label, shortLabel = label } = LENGTH_FIELDS[field];
  return isShort ? shortLabel : label;
}

/** Returns the fewest decimals that show `length` at the unit's fine precision: 120, 1.5, 0.76. */
export function countNeededDecimals(length: number, unit: LengthUnit): number {
  const text = String(Number(length.toFixed(getLengthFractionDigits(unit, 'fine'))));
  return text.split('.')[1]?.length ?? 0;
}
