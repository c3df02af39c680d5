import { use, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { useStorage } from '../../storage/StorageContext';
import { AdContext } from './AdContext';

const EXPORTS_PER_INTERSTITIAL = 3;

/**
 * Preloads an interstitial for the calling screen, and returns the function to call after each
 * logged export. That function shows the ad after every third export and resolves when it has
 * closed. An ad that has not loaded is skipped, and a failure is only logged.
 */
export function useExportInterstitial(): () => Promise<void> {
  const { ads } = usePlatform();
  const { exportLog } = useStorage();
  const { canShowAds } = use(AdContext);
  // Read when an export ends: by then the user may be offline, Pro, or back in the editor.
  const isAllowed = useRef(false);

  useEffect(() => {
    isAllowed.current = canShowAds;
    if (canShowAds) {
      ads.loadInterstitial();
    }
    return () => {
      isAllowed.current = false;
    };
  }, [ads, canShowAds]);

  async function showDueInterstitial(): Promise<void> {
    const isDue = (await exportLog.countAllExports()) % EXPORTS_PER_INTERSTITIAL === 0;
    if (isDue && isAllowed.current && AppState.currentState !== 'background') {
      await ads.showInterstitial();
    }
    if (isAllowed.current) {
      ads.loadInterstitial();
    }
  }

  return () =>
    showDueInterstitial().catch((error: unknown) =>
      console.warn('Could not show the interstitial', error),
    );
}
