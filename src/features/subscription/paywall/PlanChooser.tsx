import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../../platform/PlatformContext';
import { PLAN_IDS, type Plan } from '../../../platform/subscription/SubscriptionService';
import { Button } from '../../../ui/components/Button';
import { Text } from '../../../ui/components/Text';
import { spacing, typography } from '../../../ui/theme';
import { PlanOption, PlanPlaceholder } from './PlanOption';
import { getPlanTexts } from './planTexts';
import type { Purchase } from './usePurchase';

interface PlanChooserProps {
  /** Undefined while they load. */
  readonly plans: readonly Plan[] | undefined;
  readonly purchase: Purchase;
}

/** The plans, and the button and renewal terms of the selected one. */
export function PlanChooser({ plans, purchase }: PlanChooserProps): ReactNode {
  const { t } = useLingui();
  const { haptics } = usePlatform();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedPlan = plans?.[selectedIndex];
  const isPurchasing = purchase.state === 'purchasing';

  function selectPlan(index: number): void {
    haptics.playFeedback('selection');
    setSelectedIndex(index);
  }

  return (
    <View style={styles.chooser}>
      <View role="radiogroup" style={styles.plans}>
        {plans === undefined
          ? PLAN_IDS.map((planId) => <PlanPlaceholder key={planId} />)
          : plans.map((plan, index) => (
              <PlanOption
                key={plan.id}
                plan={plan}
                isSelected={index === selectedIndex}
                isDisabled={isPurchasing}
                onPress={() => selectPlan(index)}
              />
            ))}
      </View>
      {selectedPlan === undefined ? (
        <Button isLoading isDisabled label={t`Loading plans…`} onPress={() => undefined} />
      ) : (
        <Button
          label={isPurchasing ? t`Waiting for the store…` : t(getPlanTexts(selectedPlan).action)}
          isLoading={isPurchasing}
          onPress={() => purchase.purchasePlan(selectedPlan.id)}
        />
      )}
      <Text variant="caption" color="textSecondary" style={styles.terms}>
        {selectedPlan && t(getPlanTexts(selectedPlan).terms)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: spacing.md },
  plans: { gap: spacing.xs },
  terms: { minHeight: 2 * typography.caption.lineHeight, paddingHorizontal: spacing.xxs },
});
