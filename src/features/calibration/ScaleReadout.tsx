import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { usePreferences } from '../../storage/StorageContext';
import { Text } from '../../ui/components/Text';
import { spacing, useLayout } from '../../ui/theme';

interface ScaleReadoutProps {
  readonly mmPerPx: number | null;
  /** `cell` stands beside a field. `row` takes a line of its own. */
  readonly layout: 'cell' | 'row';
}

export function ScaleReadout({ mmPerPx, layout }: ScaleReadoutProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { isSmallPhone, isLargeText } = useLayout();
  const isCell = layout === 'cell';
  const isCompact = isSmallPhone || isLargeText;
  const hasLargeValue = isCell && !isCompact;
  const { units } = usePreferences();
  const scale = format.formatScale(mmPerPx ?? 0, units);
  const valueText = mmPerPx === null ? '–' : scale.valueText;
  const { unitText } = scale;

  return (
    <View
      accessible
      accessibilityLabel={t`Scale`}
      aria-valuetext={mmPerPx === null ? t`Not set` : `${valueText} ${unitText}`}
      style={isCell ? styles.cell : styles.row}
    >
      <Text variant={isCell ? 'label' : 'body'} color="textSecondary">
        {isCompact ? t`Scale` : t`Size of one pixel`}
      </Text>
      <View style={styles.value}>
        <Text variant={hasLargeValue ? 'numericLarge' : 'numeric'}>{valueText}</Text>
        <Text variant="caption" color="textSecondary">
          {unitText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xxs },
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxs,
  },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xxs },
});
