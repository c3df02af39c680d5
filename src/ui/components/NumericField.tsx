import { useLingui } from '@lingui/react/macro';
import { use, useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MeasurementUnit } from '../../i18n/measurementUnits';
import { useFormat } from '../../i18n/useFormat';
import { useLayout, useTheme } from '../theme';
import { FIELD_LABEL_COLORS, fieldStyles, getFieldColors } from './fieldStyles';
import { FieldRevealContext } from './ScrollingFieldRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

const EMPTY_VALUE_TEXT = '–';

interface NumericFieldProps {
  readonly label: string;
  /** In `unit`. Null shows the empty state. */
  readonly value: number | null;
  readonly fractionDigits: number;
  readonly unit?: MeasurementUnit;
  readonly isSelected?: boolean;
  readonly isInvalid?: boolean;
  /** Without it, the field is read-only and has no fill. */
  readonly onPress?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function NumericField({
  label,
  value,
  fractionDigits,
  unit,
  isSelected = false,
  isInvalid = false,
  onPress,
  style,
}: NumericFieldProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const format = useFormat();
  const revealField = use(FieldRevealContext);
  useEffect(() => {
    if (isSelected) {
      revealField?.();
    }
  }, [isSelected, revealField]);

  const validState = isSelected ? 'selected' : 'default';
  const state = isInvalid ? 'invalid' : validState;
  const valueText = value === null ? EMPTY_VALUE_TEXT : format.formatNumber(value, fractionDigits);
  const unitText = unit === undefined ? '' : format.formatUnit(unit);
  const spokenValue = value === null ? t`Not set` : `${valueText} ${unitText}`.trim();

  const content = (
    <>
      <Text variant="label" color={FIELD_LABEL_COLORS[state]}>
        {label}
      </Text>
      <View style={[fieldStyles.valueRow, isLargeText && styles.wrappingRow]}>
        <Text variant="numeric" style={styles.value}>
          {valueText}
        </Text>
        {unit !== undefined && (
          <Text variant="caption" color="textSecondary">
            {unitText}
          </Text>
        )}
      </View>
    </>
  );

  if (onPress === undefined) {
    return (
      <View
        accessible
        accessibilityLabel={label}
        aria-valuetext={spokenValue}
        style={[fieldStyles.box, styles.field, styles.readOnly, style]}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={isSelected ? t`Opens the keyboard` : undefined}
      aria-valuetext={spokenValue}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[fieldStyles.box, styles.field, getFieldColors(state, colors), style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  readOnly: { borderColor: 'transparent' },
  wrappingRow: { flexWrap: 'wrap', rowGap: 0 },
  value: { writingDirection: 'ltr' },
});
