import { memo, type ReactNode } from 'react';

import type { NumericParameterName } from '../../core/presets/parameter';
import type { DerivedValueName } from '../../core/presets/Preset';
import type { LengthUnit } from '../../core/units';
import { NumericFieldRow } from '../../ui/components/NumericFieldRow';
import { DerivedField } from './DerivedField';
import { LidField } from './LidField';
import { ParameterField } from './ParameterField';

interface ParameterGridProps {
  readonly names: readonly NumericParameterName[];
  readonly derivedNames: readonly DerivedValueName[];
  /** Null for a preset without a lid. */
  readonly hasLid: boolean | null;
  readonly unit: LengthUnit;
  readonly onFieldPress: (name: NumericParameterName) => void;
  readonly onHasLidChange: (hasLid: boolean) => void;
}

/** Lays out the fields. Each reads its own value, so a drag does not render the grid. */
export const ParameterGrid = memo(function ParameterGrid({
  names,
  derivedNames,
  hasLid,
  unit,
  onFieldPress,
  onHasLidChange,
}: ParameterGridProps): ReactNode {
  const renderField = (name: NumericParameterName): ReactNode => (
    <ParameterField key={name} name={name} unit={unit} onPress={onFieldPress} />
  );

  return (
    <NumericFieldRow>
      {names.filter((name) => name !== 'clearanceMm').map(renderField)}
      {hasLid !== null && <LidField hasLid={hasLid} onChange={onHasLidChange} />}
      {names.includes('clearanceMm') && renderField('clearanceMm')}
      {derivedNames.map((name) => (
        <DerivedField key={name} name={name} unit={unit} />
      ))}
    </NumericFieldRow>
  );
});
