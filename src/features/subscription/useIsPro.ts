import { useCallback, useSyncExternalStore } from 'react';

import { useStorage } from '../../storage/StorageContext';
import { isProAt } from './isProAt';
import { subscribeToForeground } from './subscribeToForeground';

export function useIsPro(): boolean {
  const { entitlement } = useStorage();
  // The cached answer can age out while the app is in the background.
  const subscribeToStatus = useCallback(
    (listener: () => void) => {
      const unsubscribers = [entitlement.addListener(listener), subscribeToForeground(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [entitlement],
  );
  return useSyncExternalStore(subscribeToStatus, () =>
    isProAt(entitlement.getEntitlement(), new Date()),
  );
}
