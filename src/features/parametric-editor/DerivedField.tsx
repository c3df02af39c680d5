import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { computeDerivedValues } from '../../core/presets/parametricModel';
import type { DerivedValueName } from '../../core/presets/Preset';
import { convertToUnit, type LengthUnit } from '../../core/units';
import { getLengthFractionDigits } from '../../i18n/measurementUnits';
import { NumericField } from '../../ui/components/NumericField';
import { useDesignEditor } from './EditorContext';
import { getValueLabel } from './labels';

interface DerivedFieldProps {
  readonly name: DerivedValueName;
  readonly unit: LengthUnit;
}

/** A read-only length that follows from the last valid model. */
export function DerivedField({ name, unit }: DerivedFieldProps): ReactNode {
  const { t } = useLingui();
  const { model } = useDesignEditor().design;
  const derivedValue = computeDerivedValues(model).find((value) => value.name === name);

  return (
    <NumericField
      label={t(getValueLabel(model.preset, name))}
      value={derivedValue ? convertToUnit(derivedValue.valueMm, unit) : null}
      unit={unit}
      fractionDigits={getLengthFractionDigits(unit)}
    />
  );
}
