import { use, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { usePlatform } from '../../platform/PlatformContext';
import { radius, spacing, useLayout } from '../../ui/theme';
import { AdContext } from './AdContext';

/** Home's banner. It takes no room until an ad has loaded, and none while the keyboard is open. */
export function AdBannerSlot(): ReactNode {
  const { canShowAds, consentStatus } = use(AdContext);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // The key replaces an ad that was requested under the previous answer.
  return canShowAds && !isKeyboardVisible ? <PaddedBanner key={consentStatus?.answer} /> : null;
}

function PaddedBanner(): ReactNode {
  const { Banner } = usePlatform().ads;
  const { isSmallPhone, panelPadding } = useLayout();
  // A banner as wide as the screen must start below the panel's rounded corners.
  const paddingTop = isSmallPhone ? radius.panel - spacing.xxs : panelPadding;
  const [isLoaded, setIsLoaded] = useState(false);
  const markLoaded = useCallback(() => setIsLoaded(true), []);

  return (
    <View style={[styles.slot, isLoaded && { paddingTop, paddingBottom: spacing.xxs }]}>
      <Banner onLoad={markLoaded} />
    </View>
  );
}

const styles = StyleSheet.create({ slot: { alignItems: 'center' } });
