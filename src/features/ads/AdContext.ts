import { createContext } from 'react';

import type { ConsentStatus } from '../../platform/ads/AdService';

export const CONSENT_QUERY_KEY = ['adConsent'];

interface AdState {
  /** True for a free user who is online, once consent is settled and the SDK has started. */
  readonly canShowAds: boolean;
  /** Undefined until the consent service has answered in this launch. */
  readonly consentStatus?: ConsentStatus;
}

export const AdContext = createContext<AdState>({ canShowAds: false });
