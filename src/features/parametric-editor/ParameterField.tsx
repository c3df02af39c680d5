import { memo, type ComponentProps, type ReactNode } from 'react';

import type { NumericParameterName } from '../../core/presets/parameter';
import { NumericField } from '../../ui/components/NumericField';

interface ParameterFieldProps extends Omit<ComponentProps<typeof NumericField>, 'onPress'> {
  readonly name: NumericParameterName;
  readonly onPress: (name: NumericParameterName) => void;
}

/** Memoised, so that a drag renders only the field that it changes. */
export const ParameterField = memo(function ParameterField({
  name,
  onPress,
  ...field
}: ParameterFieldProps): ReactNode {
  return <NumericField {...field} onPress={() => onPress(name)} />;
});
