import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomPanel } from '../../ui/components/BottomPanel';
import { useTopBarHeight } from '../../ui/components/TopBar';
import { radius, useLayout, useTheme } from '../../ui/theme';

/** Fits five view slots. A wider panel leaves a phone in landscape less than a 4:3 viewfinder. */
const SIDE_PANEL_WIDTH = 340;
/** Share of the screen's height above which the content scrolls, so that the top bar stays clear. */
const MAX_HEIGHT_FRACTION = 0.7;

interface CaptureSurfaceProps {
  readonly onHeightChange: (height: number) => void;
  readonly children: ReactNode;
}

/** Returns the width that the panel covers on the trailing edge. It is 0 in portrait. */
export function useSidePanelWidth(): number {
  const { width, height, sideInset } = useLayout();
  return width > height ? SIDE_PANEL_WIDTH + sideInset : 0;
}

/** Holds Capture's controls: on the bottom edge, or on the trailing edge in landscape. */
export function CaptureSurface({ onHeightChange, children }: CaptureSurfaceProps): ReactNode {
  const { colors } = useTheme();
  const { height, panelPadding, bottomPadding, sideInset } = useLayout();
  const top = useTopBarHeight();
  const width = useSidePanelWidth();

  if (width === 0) {
    return (
      <BottomPanel onCoveredHeightChange={onHeightChange}>
        <ScrollView
          alwaysBounceVertical={false}
          style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
          contentContainerStyle={{ paddingTop: panelPadding }}
        >
          {children}
        </ScrollView>
      </BottomPanel>
    );
  }
  return (
    <View
      style={[
        styles.sidePanel,
        { top, width, paddingEnd: sideInset, backgroundColor: colors.surface },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.sideContent,
          { paddingTop: panelPadding, paddingBottom: bottomPadding },
        ]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidePanel: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    borderTopStartRadius: radius.panel,
    borderBottomStartRadius: radius.panel,
  },
  sideContent: { flexGrow: 1, justifyContent: 'center' },
});
