import { useLingui } from '@lingui/react/macro';

import type { NumericParameterName } from '../../core/presets/parameter';
import { getParameter } from '../../core/presets/parametricModel';
import type { LengthUnit } from '../../core/units';
import type { EntryRequest } from '../editing';
import { useDesignEditor } from './EditorContext';
import { getValueLabel } from './labels';
import { countFractionDigits, createParameterScale } from './parameterScale';

interface ParameterValue extends Pick<EntryRequest, 'label' | 'unit' | 'fractionDigits'> {
  readonly value: number;
}

/** Returns the parameter `name` as a field shows it in `displayUnit`. */
export function useParameterValue(
  name: NumericParameterName,
  displayUnit: LengthUnit,
): ParameterValue {
  const { t } = useLingui();
  const { shownModel } = useDesignEditor();
  const scale = createParameterScale(name, displayUnit);
  const value = scale.convertToDisplay(getParameter(shownModel, name));
  const label = t(getValueLabel(shownModel.preset, name));
  return { label, value, unit: scale.unit, fractionDigits: countFractionDigits(scale, value) };
}
