import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../i18n/useFormat';
import type { Plan } from '../../../platform/subscription/SubscriptionService';
import { fieldStyles, getFieldColors } from '../../../ui/components/fieldStyles';
import { SelectionMark } from '../../../ui/components/SelectionMark';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { DISABLED_OPACITY, spacing, useTheme } from '../../../ui/theme';
import { getPlanTexts } from './planTexts';

const MONTHS_PER_YEAR = 12;

interface PlanOptionProps {
  readonly plan: Plan;
  readonly isSelected: boolean;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

export function PlanOption({ plan, isSelected, isDisabled, onPress }: PlanOptionProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatCurrency } = useFormat();
  const texts = getPlanTexts(plan);
  const monthlyPrice = formatCurrency(plan.priceAmount / MONTHS_PER_YEAR, plan.currencyCode);
  const detail = plan.id === 'yearly' ? t`${monthlyPrice} a month` : undefined;

  return (
    <Touchable
      role="radio"
      accessibilityLabel={`${t(texts.title)}, ${plan.priceText}`}
      accessibilityHint={detail}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        fieldStyles.box,
        styles.option,
        getFieldColors(isSelected ? 'selected' : 'default', colors),
        isDisabled && !isSelected && styles.dimmed,
      ]}
    >
      <SelectionMark kind="radio" isChecked={isSelected} />
      <View style={styles.content}>
        <View>
          <Text variant="headline">{t(texts.title)}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
        <View style={fieldStyles.valueRow}>
          <Text variant="numeric">{plan.priceText}</Text>
          <Text variant="caption" color="textSecondary">
            {t(texts.period)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

/** Holds a plan's room while the store answers. */
export function PlanPlaceholder(): ReactNode {
  const { colors } = useTheme();
  return <View style={[fieldStyles.box, styles.option, getFieldColors('default', colors)]} />;
}

const styles = StyleSheet.create({
  option: { minHeight: 62, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dimmed: { opacity: DISABLED_OPACITY },
  // A long price moves to its own line, and is never cut.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
