import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/components/IconButton';
import { Screen } from '../../../ui/components/Screen';
import { useTopBarHeight, useTopPadding } from '../../../ui/components/TopBar';
import { useLayout } from '../../../ui/theme';
import { GearArtwork } from './GearArtwork';
import { PaywallHeader } from './PaywallHeader';
import { PaywallPanel } from './PaywallPanel';

export function PaywallScreen({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { isSmallPhone, isShort, isLargeText, panelPadding, sideInset } = useLayout();
  const topPadding = useTopPadding();
  const topBarHeight = useTopBarHeight();
  const hasArtwork = !isSmallPhone && !isShort && !isLargeText;

  return (
    <Screen background="canvas">
      <View style={[styles.close, { top: topPadding, start: panelPadding + sideInset }]}>
        <IconButton icon={X} accessibilityLabel={t`Close`} onPress={onClose} />
      </View>
      {/* Without artwork the content may scroll, so it starts below the close button. */}
      <ScrollView
        bounces={false}
        style={!hasArtwork && { marginTop: topBarHeight }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.spacer}>{hasArtwork && <GearArtwork />}</View>
        <PaywallHeader />
        <PaywallPanel onClose={onClose} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', zIndex: 1 },
  content: { flexGrow: 1 },
  spacer: { flexGrow: 1 },
});
