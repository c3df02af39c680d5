import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { convertFromUnit, convertToUnit, type LengthUnit } from '../../core/units';
import { getLengthFractionDigits } from '../../i18n/measurementUnits';
import { useFormat } from '../../i18n/useFormat';
import { usePreferences } from '../../storage/StorageContext';
import { Button } from '../../ui/components/Button';
import { NumericEntry } from '../../ui/components/NumericEntry';
import { spacing, useLayout } from '../../ui/theme';
import type { LengthField } from './calibrationDraft';
import { countNeededDecimals, getFieldLabel, LENGTH_FIELDS } from './lengthFields';

/** Office paper. */
const PAPER_THICKNESS_MM = 0.1;
/** Common sheet stock, in each unit. */
const THICKNESS_CHOICES: Readonly<Record<LengthUnit, readonly number[]>> = {
  mm: [1, 2, 3, 4, 6, 10],
  in: [1 / 32, 1 / 16, 1 / 8, 3 / 16, 1 / 4, 1 / 2],
};

interface LengthEntryProps {
  readonly field: LengthField;
  readonly lengthMm: number | null;
  readonly onApply: (lengthMm: number | null) => void;
  readonly onCancel: () => void;
}

/** The panel's typing state. The thickness also has quick choices, and may be left empty. */
export function LengthEntry({ field, lengthMm, onApply, onCancel }: LengthEntryProps): ReactNode {
  const { t } = useLingui();
  const { units } = usePreferences();
  const { isSmallPhone, isLargeText } = useLayout();
  const { minMm, maxMm } = LENGTH_FIELDS[field];
  const isThickness = field === 'thickness';

  return (
    <>
      {isThickness && <ThicknessChoices unit={units} onChoose={onApply} />}
      <NumericEntry
        label={t(getFieldLabel(field, isSmallPhone || isLargeText))}
        value={lengthMm === null ? null : convertToUnit(lengthMm, units)}
        unit={units}
        fractionDigits={getLengthFractionDigits(units, 'fine')}
        min={convertToUnit(minMm, units)}
        max={convertToUnit(maxMm, units)}
        hint={
          isThickness
            ? t`A thick part looks larger, because its top is nearer the camera. This corrects for it.`
            : undefined
        }
        onApply={(length) => onApply(convertFromUnit(length, units))}
        onClear={isThickness ? () => onApply(null) : undefined}
        onCancel={onCancel}
      />
    </>
  );
}

interface ThicknessChoicesProps {
  readonly unit: LengthUnit;
  readonly onChoose: (thicknessMm: number | null) => void;
}

function ThicknessChoices({ unit, onChoose }: ThicknessChoicesProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { panelPadding, isTablet, isShort } = useLayout();
  const choices = [
    { label: t`Paper-thin`, thicknessMm: PAPER_THICKNESS_MM },
    ...THICKNESS_CHOICES[unit].map((thickness) => ({
      label: format.formatMeasurement(thickness, unit, countNeededDecimals(thickness, unit)),
      thicknessMm: convertFromUnit(thickness, unit),
    })),
    { label: t`Not sure`, thicknessMm: null },
  ];
  const buttons = choices.map(({ label, thicknessMm }) => (
    <Button
      key={label}
      variant="secondary"
      isCompact
      label={label}
      onPress={() => onChoose(thicknessMm)}
    />
  ));

  if (isTablet && !isShort) {
    return <View style={[styles.choices, styles.wrappedChoices]}>{buttons}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -panelPadding }}
      contentContainerStyle={[styles.choices, { paddingHorizontal: panelPadding }]}
    >
      {buttons}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.xs },
  wrappedChoices: { flexDirection: 'row', flexWrap: 'wrap' },
});
