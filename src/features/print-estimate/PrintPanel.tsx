import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MATERIALS } from '../../core/print/printSettings';
import { useFormat } from '../../i18n/useFormat';
import { FieldMessage } from '../../ui/components/FieldMessage';
import { NumericField } from '../../ui/components/NumericField';
import { NumericFieldRow } from '../../ui/components/NumericFieldRow';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { RulerSlider } from '../../ui/slider/RulerSlider';
import { spacing, useLayout } from '../../ui/theme';
import type { EntryRequest } from '../editing';
import { PRINT_FIELD_NAMES, PRINT_FIELDS, type PrintFieldName } from './printFields';
import { SpeedProfileRow } from './SpeedProfileRow';
import type { PrintHelper } from './usePrintHelper';

const MATERIAL_SEGMENTS = MATERIALS.map((material) => ({ value: material, label: material }));

interface PrintPanelProps {
  readonly helper: PrintHelper;
  readonly openEntry: (request: EntryRequest) => void;
}

/** The rows of the Print tab. */
export function PrintPanel({ helper, openEntry }: PrintPanelProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { isSmallPhone, isLargeText } = useLayout();
  const { settings, selectedName, changeSettings, selectField } = helper;
  const isLayerTooThick = settings.layerMm > settings.nozzleMm;

  function renderField(name: PrintFieldName): ReactNode {
    const { label, unit, fractionDigits, range } = PRINT_FIELDS[name];
    const field = { label: t(label), value: settings[name], unit, fractionDigits };
    const onApply = (value: number): void => changeSettings({ [name]: value });
    return (
      <NumericField
        key={name}
        {...field}
        isSelected={name === selectedName}
        isInvalid={name === 'layerMm' && isLayerTooThick}
        onPress={() =>
          name === selectedName
            ? openEntry({ ...field, min: range.min, max: range.max, onApply })
            : selectField(name)
        }
      />
    );
  }

  const { label, unit, fractionDigits, range } = PRINT_FIELDS[selectedName];
  const value = settings[selectedName];
  const fields = PRINT_FIELD_NAMES.map(renderField);

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t`Material`}
        segments={MATERIAL_SEGMENTS}
        value={settings.material}
        onChange={(material) => changeSettings({ material })}
      />
      {isSmallPhone || isLargeText ? (
        <NumericFieldRow>{fields}</NumericFieldRow>
      ) : (
        <View style={styles.fields}>{fields}</View>
      )}
      {isLayerTooThick && (
        <FieldMessage isError message={t`Use a layer no thicker than the nozzle.`} />
      )}
      <RulerSlider
        key={selectedName}
        label={t(label)}
        value={value}
        valueText={
          unit
            ? format.formatMeasurement(value, unit, fractionDigits)
            : format.formatNumber(value, fractionDigits)
        }
        range={range}
        formatTick={(tick) => format.formatNumber(tick, Math.min(fractionDigits, 1))}
        onChange={(nextValue) => changeSettings({ [selectedName]: nextValue })}
      />
      <SpeedProfileRow
        value={settings.speedProfile}
        onChange={(speedProfile) => changeSettings({ speedProfile })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
