import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import type { ConsentStatus } from '../../platform/ads/AdService';
import { usePlatform } from '../../platform/PlatformContext';
import { useStorage } from '../../storage/StorageContext';
import { AdContext, CONSENT_QUERY_KEY } from './AdContext';

interface AdProviderProps {
  /** False for Pro, and while the store has not said whether the user is. */
  readonly isEnabled: boolean;
  readonly children: ReactNode;
}

/** Gathers consent, then starts the ad SDK. A failed step repeats when the connection returns. */
export function AdProvider({ isEnabled, children }: AdProviderProps): ReactNode {
  const { ads, network } = usePlatform();
  const [isOnline, setIsOnline] = useState(false);
  useEffect(() => network.subscribeToConnectivity(setIsOnline), [network]);

  const { data: consentStatus, error: consentError } = useQuery({
    queryKey: CONSENT_QUERY_KEY,
    queryFn: () => ads.gatherConsent(),
    enabled: isEnabled && isOnline,
    staleTime: Infinity,
  });
  const canRequestAds = isEnabled && isOnline && consentStatus?.canRequestAds === true;
  const { isSuccess: isSdkStarted, error: sdkError } = useQuery({
    queryKey: ['adSdk'],
    queryFn: () => ads.init().then(() => null),
    enabled: canRequestAds,
    staleTime: Infinity,
  });
  useConsentMirror(consentStatus?.answer);

  const startError = consentError ?? sdkError;
  useEffect(() => {
    if (startError !== null) {
      console.warn('Could not start the ads', startError);
    }
  }, [startError]);

  const canShowAds = canRequestAds && isSdkStarted;
  const adState = useMemo(() => ({ canShowAds, consentStatus }), [canShowAds, consentStatus]);
  return <AdContext value={adState}>{children}</AdContext>;
}

/** Copies `answer` to the preferences, for display while offline. The copy decides nothing. */
function useConsentMirror(answer: ConsentStatus['answer'] | undefined): void {
  const { preferences } = useStorage();

  useEffect(() => {
    if (answer !== undefined && answer !== preferences.getPreferences().adConsent) {
      preferences
        .updatePreferences({ adConsent: answer })
        .catch((error: unknown) => console.warn(`Could not store adConsent "${answer}"`, error));
    }
  }, [answer, preferences]);
}
