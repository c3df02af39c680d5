import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { spacing, useLayout, useTheme } from '../theme';
import { useMeasuredHeight } from './useMeasuredHeight';

/** A sticky row's fill reaches this far into the gaps above and below it. */
const STICKY_ROW_OVERLAP = spacing.xs;

interface PanelScroll {
  readonly contentRef: RefObject<View | null>;
  readonly contentHeight: number | null;
  /** The y of the viewport's bottom edge in the content. */
  readonly viewportBottom: DerivedValue<number>;
}

const PanelScrollContext = createContext<PanelScroll | null>(null);

interface PanelScrollViewProps {
  readonly contentStyle: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The rows of a tool panel, which scroll when they do not fit. */
export function PanelScrollView({ contentStyle, children }: PanelScrollViewProps): ReactNode {
  const contentRef = useRef<View>(null);
  const [contentHeight, measureContent] = useMeasuredHeight();
  const scrollOffset = useSharedValue(0);
  const viewportHeight = useSharedValue(Infinity);
  const viewportBottom = useDerivedValue(() => scrollOffset.get() + viewportHeight.get());
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const panelScroll = useMemo(
    () => ({ contentRef, contentHeight, viewportBottom }),
    [contentHeight, viewportBottom],
  );

  return (
    <Animated.ScrollView
      testID="panel-scroll-view"
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      onLayout={(event) => viewportHeight.set(event.nativeEvent.layout.height)}
      onScroll={trackScroll}
      style={styles.scroller}
    >
      <View ref={contentRef} onLayout={measureContent} style={contentStyle}>
        <PanelScrollContext value={panelScroll}>{children}</PanelScrollContext>
      </View>
    </Animated.ScrollView>
  );
}

/**
 * A row that stays on the bottom edge of the enclosing `PanelScrollView` while its own position is
 * further down, like `position: sticky` in CSS. Outside such a view it is an ordinary row.
 */
export function StickyPanelRow({ children }: { readonly children: ReactNode }): ReactNode {
  const panelScroll = use(PanelScrollContext);
  return panelScroll ? <StickyRow {...panelScroll}>{children}</StickyRow> : children;
}

function StickyRow({
  contentRef,
  contentHeight,
  viewportBottom,
  children,
}: PanelScroll & { readonly children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { panelPadding } = useLayout();
  const rowRef = useRef<View>(null);
  const rowBottom = useSharedValue(0);
  const offset = useDerivedValue(() => Math.min(viewportBottom.get() - rowBottom.get(), 0));
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dividerStyle = useAnimatedStyle(() => ({
    opacity: offset.get() < -STICKY_ROW_OVERLAP ? 1 : 0,
  }));

  // The row moves when a row above it changes, which also changes `contentHeight`.
  useLayoutEffect(() => {
    if (contentRef.current && contentHeight !== null) {
      rowRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) =>
        rowBottom.set(y + height),
      );
    }
  }, [contentHeight, contentRef, rowBottom]);

  return (
    <Animated.View
      ref={rowRef}
      testID="sticky-panel-row"
      style={[
        styles.stickyRow,
        {
          marginHorizontal: -panelPadding,
          paddingHorizontal: panelPadding,
          backgroundColor: colors.surface,
        },
        offsetStyle,
      ]}
    >
      <Animated.View style={[styles.divider, { backgroundColor: colors.border }, dividerStyle]} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 1 },
  stickyRow: { marginVertical: -STICKY_ROW_OVERLAP, paddingVertical: STICKY_ROW_OVERLAP },
  divider: { position: 'absolute', top: 0, start: 0, end: 0, height: 1 },
});
