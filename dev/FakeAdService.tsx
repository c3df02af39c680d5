import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BANNER_SIZE,
  type AdService,
  type BannerProps,
  type ConsentStatus,
} from '../src/platform/ads/AdService';
import { Text } from '../src/ui/components/Text';
import { useTheme } from '../src/ui/theme';

/** Stands in for the ad network's own full-screen views. */
export interface AdDialogs {
  /** Resolves to true when the user consents. */
  askForConsent(): Promise<boolean>;
  /** Resolves when the user closes the ad. */
  showInterstitial(): Promise<void>;
}

/** An ad network that serves placeholders, to a user who has already given consent. */
export class FakeAdService implements AdService {
  consentStatus: ConsentStatus = { canRequestAds: true, answer: 'granted', canChange: true };
  isInitialized = false;
  readonly Banner = PlaceholderBanner;
  private isInterstitialLoaded = false;

  constructor(private readonly dialogs: AdDialogs) {}

  async gatherConsent(): Promise<ConsentStatus> {
    return this.consentStatus;
  }

  async changeConsent(): Promise<ConsentStatus> {
    const answer = (await this.dialogs.askForConsent()) ? 'granted' : 'denied';
    this.consentStatus = { ...this.consentStatus, answer };
    return this.consentStatus;
  }

  async init(): Promise<void> {
    this.isInitialized = true;
  }

  loadInterstitial(): void {
    this.isInterstitialLoaded = true;
  }

  async showInterstitial(): Promise<void> {
    if (this.isInterstitialLoaded) {
      this.isInterstitialLoaded = false;
      await this.dialogs.showInterstitial();
    }
  }
}

function PlaceholderBanner({ onLoad }: BannerProps): ReactElement {
  const { colors } = useTheme();
  useEffect(() => onLoad(), [onLoad]);

  return (
    <View style={[styles.banner, { borderColor: colors.borderStrong }]}>
      <Text variant="caption" color="textSecondary">
        Ad
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...BANNER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 4,
  },
});
