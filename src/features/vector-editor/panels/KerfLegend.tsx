import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../../ui/components/Text';
import { LARGE_TEXT_FONT_SCALE, spacing, useTheme } from '../../../ui/theme';

export function KerfLegend(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const entries = [
    { label: t`Part`, line: { stroke: colors.textSecondary, strokeDasharray: '4 2' } },
    { label: t`Cut path`, line: { stroke: colors.accent, strokeWidth: 2 } },
  ];

  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, line }) => (
        <View key={label} style={styles.entry}>
          <Svg width={16} height={2}>
            <Path d="M0 1H16" {...line} />
          </Svg>
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    pointerEvents: 'none',
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
