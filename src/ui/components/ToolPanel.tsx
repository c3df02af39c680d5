import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutDirection } from '../../i18n/useLayoutDirection';
import { radius, spacing, useLayout, useTheme } from '../theme';
import { BottomPanel } from './BottomPanel';
import { useTopBarHeight } from './TopBar';

const SIDE_PANEL_WIDTH = 360;

/** Share of the screen's height above which the rows scroll, so that the canvas stays usable. */
const MAX_HEIGHT_FRACTION = { smallPhone: 0.5, phone: 0.6 };

/** The physical edges of the screen that the panel, its toolbar and the keyboard cover. */
export interface PanelInsets {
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
  return useLayout().isTablet ? <SideToolPanel {...props} /> : <BottomToolPanel {...props} />;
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
  const maxHeight = height * MAX_HEIGHT_FRACTION[isSmallPhone ? 'smallPhone' : 'phone'];

  return (
    <BottomPanel
      accessory={
        toolbar ? (
          <View style={[styles.toolbar, { paddingHorizontal: panelPadding }]}>{toolbar}</View>
        ) : null
      }
      onCoveredHeightChange={(bottom) => onInsetsChange?.({ bottom, left: 0, right: 0 })}
      style={[
        { maxHeight },
        tabBar ? { paddingBottom: Math.max(insets.bottom - spacing.xs, 0) } : null,
      ]}
    >
      <PanelRows footer={footer} paddingBottom={tabBar ? spacing.md : 0}>
        {children}
      </PanelRows>
      {tabBar}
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
  const { bottomPadding } = useLayout();
  const insets = useSafeAreaInsets();
  const top = useTopBarHeight();
  const isRightToLeft = useLayoutDirection() === 'rtl';
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [toolbarHeight, setToolbarHeight] = useState(0);

  const margin = spacing.lg + Math.max(insets.left, insets.right);
  const bottom = Math.max(bottomPadding, keyboardHeight + spacing.sm);
  const coveredWidth = SIDE_PANEL_WIDTH + margin;
  const reportInsets = useEffectEvent((value: PanelInsets) => onInsetsChange?.(value));
  useEffect(() => {
    reportInsets({
      bottom: bottom + toolbarHeight,
      left: isRightToLeft ? coveredWidth : 0,
      right: isRightToLeft ? 0 : coveredWidth,
    });
  }, [bottom, coveredWidth, isRightToLeft, toolbarHeight]);

  return (
    <View style={[styles.sideLayout, { top, bottom, start: margin, end: margin }]}>
      <View
        onLayout={(event) => setToolbarHeight(event.nativeEvent.layout.height)}
        style={styles.sideToolbar}
      >
        {toolbar}
      </View>
      <View style={[styles.sideCard, elevation.panel, { backgroundColor: colors.surface }]}>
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
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        style={styles.scroller}
        contentContainerStyle={[
          styles.rows,
          { padding: panelPadding, paddingBottom: footer ? 0 : paddingBottom },
        ]}
      >
        {children}
      </ScrollView>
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
  scroller: { flexGrow: 0, flexShrink: 1 },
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
  sideCard: { width: SIDE_PANEL_WIDTH, maxHeight: '100%', borderRadius: radius.panel },
});
