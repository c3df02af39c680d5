import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { estimatePrint } from '../../core/print/printEstimate';
import type { PrintGeometry } from '../../core/print/printGeometry';
import { DENSITIES_GCM3, type PrintSettings } from '../../core/print/printSettings';
import { useFormat } from '../../i18n/useFormat';
import { Icon } from '../../ui/components/Icon';
import { MetricTable, type Metric } from '../../ui/components/MetricTable';
import { Text } from '../../ui/components/Text';
import { LARGE_TEXT_FONT_SCALE, radius, spacing, useLayout, useTheme } from '../../ui/theme';

const MINUTES_PER_HOUR = 60;
/** From these values on, a decimal or the minutes would claim more than an estimate knows. */
const COARSE_LIMITS = { grams: 10, metres: 100, hours: 10 };
const PENDING_PARTS: Metric['parts'] = [{ value: '–' }];

interface PrintEstimateTableProps {
  /** Null until the solid is built. */
  readonly geometry: PrintGeometry | null;
  readonly settings: PrintSettings;
}

/** The live estimates. `useEstimateSlots` gives their position. */
export function PrintEstimateTable({ geometry, settings }: PrintEstimateTableProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isSmallPhone, isLargeText } = useLayout();
  const { formatNumber } = useFormat();
  const estimate = geometry && estimatePrint(geometry, settings);
  const { material } = settings;
  const density = formatNumber(DENSITIES_GCM3[material], 2);
  const backing = { backgroundColor: isLargeText ? colors.surface : colors.canvas };

  function formatAmount(value: number, coarseLimit: number, unit: string): Metric['parts'] {
    return [{ value: formatNumber(value, value < coarseLimit ? 1 : 0), unit }];
  }

  function formatDuration(minutes: number): Metric['parts'] {
    const hours = minutes / MINUTES_PER_HOUR;
    const hourUnit = t({ message: 'h', context: 'unit symbol: hours' });
    const minutePart = {
      value: formatNumber(minutes % MINUTES_PER_HOUR, 0),
      unit: t({ message: 'min', context: 'unit symbol: minutes' }),
    };
    if (hours >= COARSE_LIMITS.hours) {
      return [{ value: formatNumber(hours, 0), unit: hourUnit }];
    }
    const hourPart = { value: formatNumber(Math.floor(hours), 0), unit: hourUnit };
    return hours < 1 ? [minutePart] : [hourPart, minutePart];
  }

  const gramUnit = t({ message: 'g', context: 'unit symbol: grams' });
  const metreUnit = t({ message: 'm', context: 'unit symbol: metres' });
  const metrics: Metric[] = [
    {
      label: t`Weight`,
      parts: estimate ? formatAmount(estimate.grams, COARSE_LIMITS.grams, gramUnit) : PENDING_PARTS,
    },
    {
      label: t`Filament`,
      parts: estimate
        ? formatAmount(estimate.metres, COARSE_LIMITS.metres, metreUnit)
        : PENDING_PARTS,
    },
    { label: t`Time`, parts: estimate ? formatDuration(estimate.minutes) : PENDING_PARTS },
  ];

  return (
    <View testID="print-estimates" style={styles.block}>
      <MetricTable isLarge metrics={metrics} style={backing} />
      <View style={[styles.note, backing]}>
        <Icon icon={Info} color="textSecondary" size={16} />
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
          style={styles.noteText}
        >
          {isSmallPhone || isLargeText
            ? t`Estimates. Your slicer may differ.`
            : t`Estimates for ${material}, ${density}\u00a0g/cm³. Your slicer may differ.`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, pointerEvents: 'none' },
  note: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.table,
  },
  noteText: { flexShrink: 1 },
});
