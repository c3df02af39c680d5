import { useEffect, useState } from 'react';

import { usePlatform } from '../../platform/PlatformContext';
import { useStorage } from '../../storage/StorageContext';
import { subscribeToForeground } from './subscribeToForeground';

/**
 * Asks the store at launch, on each return to the foreground, and when it reports a change.
 * `hasSettled` becomes true once a check has succeeded or failed.
 */
export function useEntitlementRefresh(): { readonly hasSettled: boolean } {
  const { subscriptions } = usePlatform();
  const { entitlement } = useStorage();
  const [hasSettled, setHasSettled] = useState(false);

  useEffect(() => {
    function refreshEntitlement(): void {
      subscriptions
        .init()
        .then(() => entitlement.checkEntitlement(() => subscriptions.getEntitlement()))
        .catch((error: unknown) => console.warn('Could not check the entitlement', error))
        .finally(() => setHasSettled(true));
    }

    refreshEntitlement();
    const unsubscribers = [
      subscribeToForeground(refreshEntitlement),
      subscriptions.subscribeToChanges(refreshEntitlement),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [entitlement, subscriptions]);

  return { hasSettled };
}
