import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';

import { usePlatform } from '../../platform/PlatformContext';
import { useStorage } from '../../storage/StorageContext';
import { useToast } from '../../ui/components/ToastProvider';

interface Restore {
  readonly isRestoring: boolean;
  restorePurchases(): void;
}

/** Restores the store account's subscription, and reports each outcome in a toast. */
export function useRestore(): Restore {
  const { t } = useLingui();
  const { subscriptions } = usePlatform();
  const { entitlement } = useStorage();
  const showToast = useToast();

  const { isPending, mutate } = useMutation({
    mutationFn: () => entitlement.checkEntitlement(() => subscriptions.restore()),
    onSuccess: ({ isPro }) =>
      showToast(
        isPro
          ? { tone: 'success', message: t`Your Pro subscription is restored` }
          : { message: t`This store account has no subscription` },
      ),
    onError: (error) => {
      console.warn('Could not restore the purchases', error);
      showToast({ tone: 'error', message: t`Couldn’t reach the store. Try again.` });
    },
  });

  return { isRestoring: isPending, restorePurchases: () => mutate() };
}
