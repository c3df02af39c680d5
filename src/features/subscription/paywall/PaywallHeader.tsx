import { useLingui } from '@lingui/react/macro';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { MAX_CONTENT_WIDTH, spacing, useLayout } from '../../../ui/theme';
import { FREE_EXPORTS_PER_DAY } from '../allowance';
import { useIsPro } from '../useIsPro';
import { useRemainingFreeExports } from '../useRemainingFreeExports';

export function PaywallHeader(): ReactNode {
  const { t } = useLingui();
  const { isSmallPhone, isLargeText, panelPadding } = useLayout();
  const isCompact = isSmallPhone || isLargeText;
  const isPro = useIsPro();
  const isAllowanceUsed = useRemainingFreeExports() === 0 && !isPro;
  const dailyCount = FREE_EXPORTS_PER_DAY;

  return (
    <View
      style={[
        styles.header,
        {
          paddingHorizontal: panelPadding + spacing.xxs,
          paddingBottom: isCompact ? spacing.md : 32,
        },
      ]}
    >
      <Text role="heading" variant={isCompact ? 'title' : 'display'}>{t`Photo CAD Pro`}</Text>
      <Text color="textSecondary">
        {isAllowanceUsed
          ? t`Today’s ${dailyCount} free exports are used. More tomorrow.`
          : t`For days that need more than ${dailyCount} free exports.`}
      </Text>
      <View style={styles.benefits}>
        <Benefit icon={InfinityIcon} label={t`Unlimited exports`} />
        <Benefit icon={MegaphoneOff} label={t`No ads`} />
      </View>
    </View>
  );
}

function Benefit({
  icon,
  label,
}: {
  readonly icon: IconComponent;
  readonly label: string;
}): ReactNode {
  return (
    <View style={styles.benefit}>
      <Icon icon={icon} color="accent" />
      <Text variant="bodyStrong" style={styles.benefitLabel}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  benefits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    rowGap: spacing.xxs,
    paddingTop: spacing.md,
  },
  benefit: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  benefitLabel: { flexShrink: 1 },
});
