import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '../../core/rendering/colors';
import { LARGE_TEXT_FONT_SCALE, radius, spacing, useLayout, useTheme } from '../theme';
import { Text } from './Text';

export interface Metric {
  readonly label: string;
  /** Formatted numbers, each with its unit symbol: one for "36 g", two for "1 h 19 min". */
  readonly parts: readonly { readonly value: string; readonly unit?: string }[];
  readonly color?: ColorToken;
}

interface MetricTableProps {
  readonly metrics: readonly Metric[];
  readonly isLarge?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A row of figures, ruled like the title block of a drawing. */
export function MetricTable({ metrics, isLarge = false, style }: MetricTableProps): ReactNode {
  const { colors } = useTheme();
  const { isSmallPhone, isLargeText } = useLayout();
  const borderStyle = { borderColor: colors.borderStrong };
  const variant = isLarge && !isSmallPhone && !isLargeText ? 'numericLarge' : 'numeric';

  return (
    <View testID="metric-table" style={[styles.table, borderStyle, style]}>
      {metrics.map(({ label, parts, color }, index) => (
        <View
          key={label}
          accessible
          accessibilityLabel={label}
          aria-valuetext={parts.map(({ value, unit = '' }) => `${value} ${unit}`.trim()).join(' ')}
          style={[
            styles.cell,
            isSmallPhone && styles.smallCell,
            index > 0 && [styles.divider, borderStyle],
          ]}
        >
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}>
            {label}
          </Text>
          <View style={styles.valueRow}>
            {parts.map(({ value, unit }, partIndex) => (
              <Fragment key={partIndex}>
                <Text variant={variant} color={color} maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}>
                  {value}
                </Text>
                {unit !== undefined && (
                  <Text
                    variant="caption"
                    color="textSecondary"
                    maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
                  >
                    {unit}
                  </Text>
                )}
              </Fragment>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.table },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  smallCell: { gap: 0, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  divider: { borderStartWidth: 1 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: spacing.xxs },
});
