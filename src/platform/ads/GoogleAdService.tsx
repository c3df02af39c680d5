import type { ReactElement } from 'react';
import {
  AdEventType,
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  InterstitialAd,
  MobileAds,
  type AdsConsentInfo,
} from 'react-native-google-mobile-ads';

import type { AdService, BannerProps, ConsentStatus } from './AdService';

interface AdUnitIds {
  readonly bannerUnitId: string;
  readonly interstitialUnitId: string;
}

/** AdMob lets a loaded interstitial expire after an hour, and `loaded` stays true. */
const INTERSTITIAL_LIFETIME_MS = 60 * 60 * 1000;

/** AdMob, with Google's User Messaging Platform for consent. */
export class GoogleAdService implements AdService {
  private interstitial: InterstitialAd | null = null;
  private requestedAtMs = 0;

  constructor(private readonly unitIds: AdUnitIds) {}

  readonly Banner = ({ onLoad }: BannerProps): ReactElement => (
    <BannerAd unitId={this.unitIds.bannerUnitId} size={BannerAdSize.BANNER} onAdLoaded={onLoad} />
  );

  async gatherConsent(): Promise<ConsentStatus> {
    try {
      return await readConsentStatus(await AdsConsent.gatherConsent());
    } catch (error) {
      // The answer of an earlier launch stays valid when the consent server is unreachable.
      const previousInfo = await AdsConsent.getConsentInfo();
      if (!previousInfo.canRequestAds) {
        throw error;
      }
      return readConsentStatus(previousInfo);
    }
  }

  async changeConsent(): Promise<ConsentStatus> {
    const info = await AdsConsent.showPrivacyOptionsForm();
    // The loaded interstitial was requested under the previous answer.
    this.discardInterstitial();
    return readConsentStatus(info);
  }

  async init(): Promise<void> {
    await MobileAds().initialize();
  }

  loadInterstitial(): void {
    this.discardExpiredInterstitial();
    if (this.interstitial === null) {
      this.interstitial = InterstitialAd.createForAdRequest(this.unitIds.interstitialUnitId);
      this.requestedAtMs = Date.now();
    }
    this.interstitial.load();
  }

  async showInterstitial(): Promise<void> {
    this.discardExpiredInterstitial();
    const { interstitial } = this;
    if (!interstitial?.loaded) {
      return;
    }
    // After a rejected `show`, an instance refuses every later `show` and `load`, so none is reused.
    this.interstitial = null;
    try {
      await new Promise<void>((resolve, reject) => {
        interstitial.addAdEventListener(AdEventType.CLOSED, () => resolve());
        interstitial.addAdEventListener(AdEventType.ERROR, reject);
        interstitial.show().catch(reject);
      });
    } finally {
      interstitial.destroy();
    }
  }

  private discardExpiredInterstitial(): void {
    if (Date.now() - this.requestedAtMs >= INTERSTITIAL_LIFETIME_MS) {
      this.discardInterstitial();
    }
  }

  private discardInterstitial(): void {
    this.interstitial?.destroy();
    this.interstitial = null;
  }
}

async function readConsentStatus(info: AdsConsentInfo): Promise<ConsentStatus> {
  return {
    canRequestAds: info.canRequestAds,
    answer: await readConsentAnswer(),
    canChange:
      info.privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
  };
}

/** Reads purpose 1 of the IAB consent framework, storage on the device, which the others need. */
async function readConsentAnswer(): Promise<ConsentStatus['answer']> {
  if (!(await AdsConsent.getGdprApplies())) {
    return 'unknown';
  }
  const { storeAndAccessInformationOnDevice } = await AdsConsent.getUserChoices();
  return storeAndAccessInformationOnDevice ? 'granted' : 'denied';
}
