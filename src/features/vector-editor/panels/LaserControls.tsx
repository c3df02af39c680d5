import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { convertFromUnit, convertToUnit, type DrawingUnit } from '../../../core/units';
import { MAX_FIT_CLEARANCE_MM, MAX_KERF_MM } from '../../../core/vector/vectorDocument';
import { getLengthFractionDigits } from '../../../i18n/measurementUnits';
import { useFormat } from '../../../i18n/useFormat';
import { NumericField } from '../../../ui/components/NumericField';
import { NumericFieldRow } from '../../../ui/components/NumericFieldRow';
import { Text } from '../../../ui/components/Text';
import { RulerSlider } from '../../../ui/slider/RulerSlider';
import type { SliderRange } from '../../../ui/slider/sliderScale';
import { spacing, useLayout } from '../../../ui/theme';
import { LengthField } from './LengthField';
import type { PanelProps } from './panelProps';

const MAX_LENGTHS_MM = { kerfMm: MAX_KERF_MM, fitClearanceMm: MAX_FIT_CLEARANCE_MM };

type ParameterName = keyof typeof MAX_LENGTHS_MM;

function createRange(maxMm: number, unit: DrawingUnit): SliderRange {
  const stepsPerUnit = 10 ** getLengthFractionDigits(unit, 'fine');
  const max = Math.floor(convertToUnit(maxMm, unit) * stepsPerUnit) / stepsPerUnit;
  return { min: 0, max, step: 1 / stepsPerUnit, tickStep: 1 / stepsPerUnit, majorTickInterval: 10 };
}

/** The kerf and the fit clearance, which share one slider. */
export function LaserControls({ editor, vectorDocument, openEntry }: PanelProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { isShort, isTablet, isLargeText } = useLayout();
  const { unit, history, editDocument } = editor;
  const [selectedName, setSelectedName] = useState<ParameterName>('kerfMm');
  const labels = { kerfMm: t`Kerf width`, fitClearanceMm: t`Fit clearance` };
  const hints = {
    kerfMm: t`Kerf is the width that the cut removes. Leave it at 0 if your cutting software allows for it.`,
    fitClearanceMm: t`Shrinks the outline by this much on each side, so that the part drops into its opening.`,
  };
  const range = createRange(MAX_LENGTHS_MM[selectedName], unit);
  const value = convertToUnit(vectorDocument[selectedName], unit);
  const kerf = convertToUnit(vectorDocument.kerfMm, unit);
  const fractionDigits = getLengthFractionDigits(unit, 'fine');
  const isOddKerfStep = Math.round(kerf / range.step) % 2 === 1;
  // A tablet's card hangs from the top, so removing the hint there would move the slider in a drag.
  const showsHint = (value === 0 || isTablet) && !isShort && !isLargeText;

  const setValue = (nextValue: number, groupId?: symbol): void =>
    editDocument(
      (current) => ({ ...current, [selectedName]: convertFromUnit(nextValue, unit) }),
      groupId,
    );

  const typeSelectedValue = (): void =>
    openEntry({
      label: labels[selectedName],
      value,
      unit,
      fractionDigits,
      min: range.min,
      max: range.max,
      hint: hints[selectedName],
      onApply: setValue,
    });

  const renderField = (name: ParameterName): ReactNode => (
    <LengthField
      label={labels[name]}
      lengthMm={vectorDocument[name]}
      unit={unit}
      isSelected={name === selectedName}
      onPress={name === selectedName ? typeSelectedValue : () => setSelectedName(name)}
    />
  );

  return (
    <>
      {showsHint && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {hints[selectedName]}
        </Text>
      )}
      <NumericFieldRow>
        {renderField('kerfMm')}
        <NumericField
          label={t`Offset per side`}
          value={kerf / 2}
          unit={unit}
          fractionDigits={fractionDigits + (isOddKerfStep ? 1 : 0)}
        />
        {renderField('fitClearanceMm')}
      </NumericFieldRow>
      <RulerSlider
        key={selectedName}
        label={labels[selectedName]}
        value={value}
        valueText={format.formatMeasurement(value, unit, fractionDigits)}
        range={range}
        formatTick={(tickValue) => format.formatNumber(tickValue, 2)}
        onChange={(nextValue) => setValue(nextValue, history.getGroupId())}
        onChangeEnd={history.endGroup}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xxs },
});
