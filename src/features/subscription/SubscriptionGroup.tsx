import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { usePlatform } from '../../platform/PlatformContext';
import type { PlanId } from '../../platform/subscription/SubscriptionService';
import { useStorage } from '../../storage/StorageContext';
import { Button } from '../../ui/components/Button';
import { ListGroup } from '../../ui/components/ListGroup';
import { SettingsRow } from '../../ui/components/SettingsRow';
import { Text } from '../../ui/components/Text';
import { useUrlOpener } from '../../ui/components/useUrlOpener';
import { spacing, useLayout } from '../../ui/theme';
import { usePaywallOpener } from './PaywallOpenerContext';
import { useAllowanceText } from './useAllowanceText';
import { useIsPro } from './useIsPro';
import { useRemainingFreeExports } from './useRemainingFreeExports';
import { useRestore } from './useRestore';

const PRO_TITLES: Readonly<Record<PlanId, MessageDescriptor>> = {
  yearly: msg`Pro, yearly`,
  monthly: msg`Pro, monthly`,
  weekly: msg`Pro, weekly`,
};

/** The subscription's status for Settings, with Get Pro or Manage, and Restore. */
export function SubscriptionGroup(): ReactNode {
  const { t } = useLingui();
  const isPro = useIsPro();
  const { isRestoring, restorePurchases } = useRestore();

  return (
    <ListGroup>
      {isPro ? <ProStatus /> : <FreeStatus />}
      <SettingsRow
        icon={RefreshCw}
        title={t`Restore purchases`}
        isAction
        isLoading={isRestoring}
        onPress={restorePurchases}
      />
    </ListGroup>
  );
}

function FreeStatus(): ReactNode {
  const { t } = useLingui();
  const openPaywall = usePaywallOpener();
  const detail = useAllowanceText(useRemainingFreeExports());

  return (
    <StatusRow title={t`Free plan`} detail={detail}>
      <Button isCompact label={t`Get Pro`} onPress={openPaywall} />
    </StatusRow>
  );
}

function ProStatus(): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormat();
  const { subscriptions } = usePlatform();
  const { entitlement } = useStorage();
  const openUrl = useUrlOpener();
  const { plan, expiresAt } =
    useSyncExternalStore(entitlement.addListener, entitlement.getEntitlement) ?? {};
  // The store does not say whether the user has cancelled, so the text covers both cases.
  const date = expiresAt ? formatDate(new Date(expiresAt)) : null;

  return (
    <StatusRow
      title={plan ? t(PRO_TITLES[plan]) : t`Photo CAD Pro`}
      detail={date === null ? t`Unlimited exports, no ads` : t`Renews or ends: ${date}`}
    >
      <Button
        isCompact
        variant="secondary"
        label={t`Manage`}
        onPress={() => openUrl(subscriptions.managementUrl)}
      />
    </StatusRow>
  );
}

interface StatusRowProps {
  readonly title: string;
  readonly detail: string;
  readonly children: ReactNode;
}

function StatusRow({ title, detail, children }: StatusRowProps): ReactNode {
  const { isLargeText } = useLayout();

  return (
    <View style={[styles.status, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.texts}>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
  texts: { flex: 1 },
});
