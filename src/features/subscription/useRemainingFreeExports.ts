import { useEffect, useState } from 'react';

import { useStorage } from '../../storage/StorageContext';
import { countRemainingFreeExports } from './allowance';
import { subscribeToForeground } from './subscribeToForeground';

/** How soon an open screen shows a new day or time zone. An export reads the count itself. */
const REFRESH_INTERVAL_MS = 60_000;

/** Returns today's remaining free exports for display, or null until they are read. */
export function useRemainingFreeExports(): number | null {
  const { exportLog } = useStorage();
  const [remainingCount, setRemainingCount] = useState<number | null>(null);

  useEffect(() => {
    function refreshCount(): void {
      exportLog.countExportsToday().then(
        (exportCount) => setRemainingCount(countRemainingFreeExports(exportCount)),
        (error: unknown) => console.warn('Could not count the exports', error),
      );
    }

    refreshCount();
    const timer = setInterval(refreshCount, REFRESH_INTERVAL_MS);
    const unsubscribers = [
      exportLog.addListener(refreshCount),
      subscribeToForeground(refreshCount),
    ];
    return () => {
      clearInterval(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [exportLog]);

  return remainingCount;
}
