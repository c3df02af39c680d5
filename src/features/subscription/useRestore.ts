import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';

import { usePlatform } from '../../platform/PlatformContext';
import { useStorage } from '../../storage/StorageContext';
import { useToast } from '../../ui/components/ToastProvider';

interface Restore {
  readonly isRestoring: boolean;
  restorePurchases(): void;
}

/** Restores the store account's subscription, and reports the store's answer in a toast. */
export function useRestore(): Restore {
  const { t } = useLingui();
  const { subscriptions } = usePlatform();
  const { entitlement } = useStorage();
  const showToast = useToast();

  async function runRestore(): Promise<void> {
    const restored = await subscriptions.restore();
    if (restored === null) {
      return;
    }
    await entitlement.checkEntitlement(async () => restored);
    showToast(
      restored.isPro
        ? { tone: 'success', message: t`Your Pro subscription is restored` }
        : { message: t`This store account has no subscription` },
    );
  }

  const { isPending, mutate } = useMutation({
    mutationFn: runRestore,
    onError: (error) => {
      console.warn('Could not restore the purchases', error);
      showToast({ tone: 'error', message: t`Couldn’t reach the store. Try again.` });
    },
  });

  return { isRestoring: isPending, restorePurchases: () => mutate() };
}
