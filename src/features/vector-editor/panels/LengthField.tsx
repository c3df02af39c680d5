import type { ComponentProps, ReactNode } from 'react';

import { convertToUnit, type DrawingUnit } from '../../../core/units';
import { getLengthFractionDigits } from '../../../i18n/measurementUnits';
import { NumericField } from '../../../ui/components/NumericField';

interface LengthFieldProps extends Pick<
  ComponentProps<typeof NumericField>,
  'label' | 'isSelected' | 'onPress'
> {
  readonly lengthMm: number | null;
  readonly unit: DrawingUnit;
}

/** A field that shows a stored length in `unit`. */
export function LengthField({ lengthMm, unit, ...fieldProps }: LengthFieldProps): ReactNode {
  return (
    <NumericField
      {...fieldProps}
      value={lengthMm === null ? null : convertToUnit(lengthMm, unit)}
      unit={unit}
      fractionDigits={getLengthFractionDigits(unit, 'fine')}
    />
  );
}
