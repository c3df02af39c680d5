import { memo, type ReactNode } from 'react';

import type { NumericParameterName } from '../../core/presets/parameter';
import type { LengthUnit } from '../../core/units';
import { NumericField } from '../../ui/components/NumericField';
import { useStableCallback } from '../../ui/components/useStableCallback';
import { useDesignEditor } from './EditorContext';
import { useParameterValue } from './useParameterValue';

/** A drag then renders only the field that it changes. */
const MemoizedField = memo(NumericField);

interface ParameterFieldProps {
  readonly name: NumericParameterName;
  readonly unit: LengthUnit;
  readonly onPress: (name: NumericParameterName) => void;
}

export function ParameterField({ name, unit, onPress }: ParameterFieldProps): ReactNode {
  const { selectedName, rejectedEdit } = useDesignEditor();

  return (
    <MemoizedField
      {...useParameterValue(name, unit)}
      isSelected={name === selectedName}
      isInvalid={name === rejectedEdit?.problem.parameter}
      onPress={useStableCallback(() => onPress(name))}
    />
  );
}
