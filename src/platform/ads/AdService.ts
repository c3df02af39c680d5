import type { ComponentType } from 'react';

export const BANNER_SIZE = { width: 320, height: 50 } as const;

export interface ConsentStatus {
  /** After a refusal this can stay true: the network then serves ads without personal data. */
  readonly canRequestAds: boolean;
  /** `unknown` where the user's region asks no such question. */
  readonly answer: 'unknown' | 'granted' | 'denied';
  /** True where the user must be able to reopen the form. */
  readonly canChange: boolean;
}

export interface BannerProps {
  readonly onLoad: () => void;
}

export interface AdService {
  /** Shows the consent form when the user's region needs an answer. It starts no ad code. */
  gatherConsent(): Promise<ConsentStatus>;
  /** Reopens the consent form. It needs `canChange`. */
  changeConsent(): Promise<ConsentStatus>;
  /** Starts the ad SDK. It needs `canRequestAds`, and the members below need it. */
  init(): Promise<void>;
  /** Takes no room until an ad has loaded, and `BANNER_SIZE` from then on. */
  readonly Banner: ComponentType<BannerProps>;
  /** Loads an interstitial in the background, unless one is loaded or loading. */
  loadInterstitial(): void;
  /** Resolves when the user closes the loaded interstitial, or at once when none is loaded. */
  showInterstitial(): Promise<void>;
}
