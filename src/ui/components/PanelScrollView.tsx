import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { spacing, useLayout, useTheme } from '../theme';
import { ScrollCue } from './ScrollCue';
import { useMeasuredHeight } from './useMeasuredHeight';

/** A sticky row's fill reaches this far into the gaps above and below it. */
const STICKY_ROW_OVERLAP = spacing.xs;

interface PanelScroll {
  readonly contentRef: RefObject<View | null>;
  readonly contentHeight: number | null;
  /** The y of the viewport's bottom edge in the content. */
  readonly viewportBottom: DerivedValue<number>;
  /** True while a sticky row is on the bottom edge, where the scroll cue would cover it. */
  readonly isRowStuck: SharedValue<boolean>;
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
  const isRowStuck = useSharedValue(false);
  const hiddenHeight = useDerivedValue(() =>
    contentHeight === null || isRowStuck.get() ? 0 : contentHeight - viewportBottom.get(),
  );
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const panelScroll = useMemo(
    () => ({ contentRef, contentHeight, viewportBottom, isRowStuck }),
    [contentHeight, viewportBottom, isRowStuck],
  );

  return (
    <View style={styles.scroller}>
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
      <ScrollCue hiddenHeight={hiddenHeight} />
    </View>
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
  isRowStuck,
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

  useAnimatedReaction(
    () => offset.get() < 0,
    (isStuck) => isRowStuck.set(isStuck),
  );
  useEffect(() => () => isRowStuck.set(false), [isRowStuck]);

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
