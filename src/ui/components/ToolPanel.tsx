import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutDirection } from '../../i18n/useLayoutDirection';
import { radius, spacing, useLayout, useTheme } from '../theme';
import { BottomPanel } from './BottomPanel';
import { PanelScrollView } from './PanelScrollView';
import { TOOL_TAB_BAR_HEIGHT } from './ToolTabBar';
import { useTopBarHeight } from './TopBar';
import { EntryDraftProvider } from './useEntryDraft';
import { useKeyboardHeight } from './useKeyboardHeight';

const SIDE_PANEL_WIDTH = 360;

/** Share of the screen's height above which the rows scroll, so that the canvas stays usable. */
const MAX_HEIGHT_FRACTION = { smallPhone: 0.5, phone: 0.6 };

/** The physical edges of the screen that the panel, its toolbar and the keyboard cover. */
export interface PanelInsets {
  /** Measured from the bottom of the top bar. */
  readonly top?: number;
  readonly bottom: number;
  readonly left: number;
  readonly right: number;
}

interface ToolPanelProps {
  readonly toolbar?: ReactNode;
  readonly tabBar?: ReactNode;
  /** Stays visible below the scrolling rows. */
  readonly footer?: ReactNode;
  readonly onInsetsChange?: (insets: PanelInsets) => void;
  readonly children: ReactNode;
}

/** The controls of a canvas screen: on the bottom edge, or on the trailing edge of a tablet. */
export function ToolPanel(props: ToolPanelProps): ReactNode {
  const { isTablet } = useLayout();
  return (
    <EntryDraftProvider>
      {isTablet ? <SideToolPanel {...props} /> : <BottomToolPanel {...props} />}
    </EntryDraftProvider>
  );
}

function BottomToolPanel({
  toolbar,
  tabBar,
  footer,
  onInsetsChange,
  children,
}: ToolPanelProps): ReactNode {
  const { height, isSmallPhone, panelPadding } = useLayout();
  const insets = useSafeAreaInsets();
  const tabBarPadding = Math.max(insets.bottom - spacing.xs, 0);
  const maxPanelHeight = height * MAX_HEIGHT_FRACTION[isSmallPhone ? 'smallPhone' : 'phone'];
  const maxHeight = maxPanelHeight - (tabBar ? TOOL_TAB_BAR_HEIGHT + tabBarPadding : 0);

  return (
    <BottomPanel
      accessory={
        toolbar ? (
          <View style={[styles.toolbar, { paddingHorizontal: panelPadding }]}>{toolbar}</View>
        ) : null
      }
      onCoveredHeightChange={(bottom) => onInsetsChange?.({ bottom, left: 0, right: 0 })}
      bottomBar={tabBar ? <View style={{ paddingBottom: tabBarPadding }}>{tabBar}</View> : null}
      style={{ maxHeight }}
    >
      <PanelRows footer={footer} paddingBottom={tabBar ? spacing.md : 0}>
        {children}
      </PanelRows>
    </BottomPanel>
  );
}

function SideToolPanel({
  toolbar,
  tabBar,
  footer,
  onInsetsChange,
  children,
}: ToolPanelProps): ReactNode {
  const { colors, elevation } = useTheme();
  const { width, height, bottomPadding, sideInset } = useLayout();
  const top = useTopBarHeight();
  const isRightToLeft = useLayoutDirection() === 'rtl';
  const keyboardHeight = useKeyboardHeight();
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);

  const margin = spacing.lg + sideInset;
  const bottom = Math.max(bottomPadding, keyboardHeight + spacing.sm);
  const coveredWidth = SIDE_PANEL_WIDTH + margin;
  const coveredHeight = bottom + toolbarHeight;
  const canvasHeight = height - top - coveredHeight;
  const isPortrait = height > width;
  // In portrait, the part goes below a short card when that leaves it a larger area.
  const isPartBelowCard = isPortrait && cardHeight * width < coveredWidth * canvasHeight;
  const topInset = isPartBelowCard ? cardHeight + spacing.lg : 0;
  const trailingInset = isPartBelowCard ? 0 : coveredWidth;
  const reportInsets = useEffectEvent((value: PanelInsets) => onInsetsChange?.(value));
  const isMeasured = cardHeight > 0;
  useEffect(() => {
    if (!isMeasured) {
      return;
    }
    reportInsets({
      top: topInset,
      bottom: coveredHeight,
      left: isRightToLeft ? trailingInset : 0,
      right: isRightToLeft ? 0 : trailingInset,
    });
  }, [coveredHeight, isMeasured, isRightToLeft, topInset, trailingInset]);

  return (
    <View
      style={[
        styles.sideLayout,
        isPortrait && styles.portraitLayout,
        { top, bottom, start: margin, end: margin },
      ]}
    >
      <View
        onLayout={(event) => setToolbarHeight(event.nativeEvent.layout.height)}
        style={isPortrait ? styles.portraitToolbar : styles.sideToolbar}
      >
        {toolbar}
      </View>
      <View
        onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
        style={[styles.sideCard, elevation.panel, { backgroundColor: colors.surface }]}
      >
        {tabBar}
        <PanelRows footer={footer} paddingBottom={spacing.lg}>
          {children}
        </PanelRows>
      </View>
    </View>
  );
}

interface PanelRowsProps extends Pick<ToolPanelProps, 'footer' | 'children'> {
  readonly paddingBottom: number;
}

function PanelRows({ footer, paddingBottom, children }: PanelRowsProps): ReactNode {
  const { panelPadding } = useLayout();

  return (
    <>
      <PanelScrollView
        contentStyle={[
          styles.rows,
          { padding: panelPadding, paddingBottom: footer ? 0 : paddingBottom },
        ]}
      >
        {children}
      </PanelScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingHorizontal: panelPadding, paddingBottom }]}>
          {footer}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.md, pointerEvents: 'box-none' },
  rows: { gap: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  sideLayout: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    pointerEvents: 'box-none',
  },
  sideToolbar: { flex: 1, alignSelf: 'flex-end', pointerEvents: 'box-none' },
  portraitLayout: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  portraitToolbar: { alignSelf: 'stretch', pointerEvents: 'box-none' },
  sideCard: {
    flexShrink: 1,
    width: SIDE_PANEL_WIDTH,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: radius.panel,
  },
});
