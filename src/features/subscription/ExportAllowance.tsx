import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/components/Text';
import { spacing, useLayout, useTheme } from '../../ui/theme';
import { FREE_EXPORTS_PER_DAY } from './allowance';
import { usePaywallOpener } from './PaywallOpenerContext';
import { TextLink } from './TextLink';
import { useAllowanceText } from './useAllowanceText';
import { useRemainingFreeExports } from './useRemainingFreeExports';

/** How far the link's touch target reaches into the gaps above and below the row. */
const TOUCH_OVERLAP = 6;

/** A free user's remaining exports, as bars and text, with a link to the Paywall. */
export function ExportAllowance(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const openPaywall = usePaywallOpener();
  const remainingCount = useRemainingFreeExports();
  const text = useAllowanceText(remainingCount);

  return (
    <View style={styles.row}>
      {!isLargeText && (
        <View aria-hidden style={styles.bars}>
          {Array.from({ length: FREE_EXPORTS_PER_DAY }, (_, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                index < (remainingCount ?? 0)
                  ? { backgroundColor: colors.accent, borderColor: colors.accent }
                  : { borderColor: colors.borderStrong },
              ]}
            />
          ))}
        </View>
      )}
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
      <TextLink label={t`Get Pro`} weight={600} onPress={openPaywall} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -TOUCH_OVERLAP,
    paddingStart: spacing.xxs,
  },
  bars: { flexDirection: 'row', gap: 3 },
  bar: { width: 5, height: 16, borderWidth: 1, borderRadius: 2 },
  text: { flex: 1, paddingVertical: TOUCH_OVERLAP / 2 },
});
