import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ownerConfig from '../../../../owner.config.json';
import { usePlatform } from '../../../platform/PlatformContext';
import { Button } from '../../../ui/components/Button';
import { useToastClearance } from '../../../ui/components/ToastProvider';
import { useUrlOpener } from '../../../ui/components/useUrlOpener';
import { MAX_CONTENT_WIDTH, radius, spacing, useLayout, useTheme } from '../../../ui/theme';
import { TextLink } from '../TextLink';
import { useIsPro } from '../useIsPro';
import { useRestore } from '../useRestore';
import { PaywallMessage } from './PaywallMessage';
import { PlanChooser } from './PlanChooser';
import { usePlans } from './usePlans';
import { usePurchase } from './usePurchase';

/** Above a panel taller than this fraction of the screen, a toast would cover the Close button. */
const MAX_TOAST_CLEARANCE = 0.65;

interface PaywallPanelProps {
  readonly onClose: () => void;
}

export function PaywallPanel({ onClose }: PaywallPanelProps): ReactNode {
  const { t } = useLingui();
  const { colors, elevation } = useTheme();
  const { height: screenHeight, panelPadding, bottomPadding } = useLayout();
  const openUrl = useUrlOpener();
  const { isRestoring, restorePurchases } = useRestore();
  const [height, setHeight] = useState(0);
  useToastClearance(height > MAX_TOAST_CLEARANCE * screenHeight ? 0 : height);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.panel,
        elevation.panel,
        { backgroundColor: colors.surface, padding: panelPadding },
        // The links' touch targets already keep their text clear of the edge.
        { paddingBottom: bottomPadding - spacing.sm },
      ]}
    >
      <PanelContent onClose={onClose} />
      <View style={styles.links}>
        <TextLink label={t`Restore purchases`} isLoading={isRestoring} onPress={restorePurchases} />
        <View style={[styles.links, styles.legalLinks]}>
          <TextLink role="link" label={t`Terms`} onPress={() => openUrl(ownerConfig.termsUrl)} />
          <TextLink
            role="link"
            label={t`Privacy`}
            onPress={() => openUrl(ownerConfig.privacyUrl)}
          />
        </View>
      </View>
    </View>
  );
}

function PanelContent({ onClose }: PaywallPanelProps): ReactNode {
  const { t } = useLingui();
  const plans = usePlans();
  const purchase = usePurchase();

  // Pro is offered no plan: on Play a second purchase would add a second subscription.
  if (useIsPro()) {
    return <ProMessage onClose={onClose} />;
  }
  if (purchase.state === 'pending') {
    return (
      <PaywallMessage
        icon={Clock}
        title={t`Purchase pending`}
        message={t`The store is waiting for payment or approval. Pro starts as soon as it confirms.`}
      >
        <Button variant="secondary" label={t`Done`} onPress={onClose} />
      </PaywallMessage>
    );
  }
  if (plans.isError) {
    return (
      <PaywallMessage
        icon={WifiOff}
        title={t`Plans unavailable, try again`}
        message={t`Couldn’t reach the store. Your projects work without a connection.`}
      >
        <Button icon={RotateCw} label={t`Try again`} onPress={() => void plans.refetch()} />
      </PaywallMessage>
    );
  }
  return <PlanChooser plans={plans.data} purchase={purchase} />;
}

function ProMessage({ onClose }: PaywallPanelProps): ReactNode {
  const { t } = useLingui();
  const { haptics } = usePlatform();
  useEffect(() => haptics.playFeedback('success'), [haptics]);

  return (
    <PaywallMessage
      icon={CircleCheck}
      iconColor="success"
      title={t`Pro is active`}
      message={t`Export as often as you like. You can manage your plan in Settings.`}
    >
      <Button label={t`Continue`} onPress={onClose} />
    </PaywallMessage>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.xxs,
    borderTopStartRadius: radius.panel,
    borderTopEndRadius: radius.panel,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  legalLinks: { flexShrink: 1, columnGap: spacing.sm },
});
