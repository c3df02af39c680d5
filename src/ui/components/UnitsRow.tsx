import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LengthUnit } from '../../core/units';
import { useFormat } from '../../i18n/useFormat';
import type { IconComponent } from './Icon';
import { SegmentedControl } from './SegmentedControl';
import { SettingsRow } from './SettingsRow';

const UNITS: readonly LengthUnit[] = ['mm', 'in'];

interface UnitsRowProps {
  readonly icon?: IconComponent;
  readonly detail?: string;
  readonly value: LengthUnit;
  readonly onChange: (unit: LengthUnit) => void;
}

/** A list row that chooses between millimetres and inches. */
export function UnitsRow({ icon, detail, value, onChange }: UnitsRowProps): ReactNode {
  const { t } = useLingui();
  const { formatUnit } = useFormat();

  return (
    <SettingsRow
      icon={icon}
      title={t`Units`}
      detail={detail}
      control={
        <SegmentedControl
          accessibilityLabel={t`Units`}
          segments={UNITS.map((unit) => ({ value: unit, label: formatUnit(unit) }))}
          value={value}
          onChange={onChange}
          style={styles.control}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin gives the control the same inset on its three outer sides.
  control: { minWidth: 136, marginEnd: -7 },
});
