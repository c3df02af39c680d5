import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { useLayoutDirection } from '../../i18n/useLayoutDirection';
import { duration, radius, spacing, useLayout, useTheme } from '../theme';
import { computeMenuPlacement } from './computeMenuPlacement';
import { Icon, type IconComponent } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useTopPadding } from './TopBar';
import { Touchable } from './Touchable';
import { usePresence } from './usePresence';

const MENU_WIDTH = 250;
const ROW_HEIGHT = 52;
const PREVIEW_PADDING = spacing.xs;
const ENTRANCE_SCALE_REDUCTION = 0.04;

interface ContextMenuItem {
  readonly label: string;
  readonly icon: IconComponent;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

interface ContextMenuProps {
  readonly isOpen: boolean;
  readonly accessibilityLabel: string;
  /** The frame of the pressed element, relative to the screen's top left corner. */
  readonly anchor: LayoutRectangle;
  /** A copy of the pressed element, shown above the scrim. */
  readonly preview: ReactNode;
  readonly items: readonly ContextMenuItem[];
  readonly onClose: () => void;
}

/** The menu of a long press. Pass it in the `overlays` of a `Screen`. */
export function ContextMenu({
  isOpen,
  accessibilityLabel,
  anchor,
  preview,
  items,
  onClose,
}: ContextMenuProps): ReactNode {
  const { colors, elevation } = useTheme();
  const { width, height, bottomPadding, sideInset } = useLayout();
  const topPadding = useTopPadding();
  const direction = useLayoutDirection();
  const [menuHeight, setMenuHeight] = useState(items.length * ROW_HEIGHT);
  const { isMounted, progress } = usePresence(isOpen, duration.selection);
  const scaleReduction = useReducedMotion() ? 0 : ENTRANCE_SCALE_REDUCTION;
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 1 - (1 - progress.get()) * scaleReduction }],
  }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  if (!isMounted) {
    return null;
  }

  const previewFrame = {
    x: anchor.x - PREVIEW_PADDING,
    y: anchor.y - PREVIEW_PADDING,
    width: anchor.width + 2 * PREVIEW_PADDING,
    height: anchor.height + 2 * PREVIEW_PADDING,
  };
  const placement = computeMenuPlacement({
    previewFrame,
    menuSize: { width: MENU_WIDTH, height: menuHeight },
    safeFrame: {
      x: sideInset + spacing.sm,
      y: topPadding,
      width: width - 2 * (sideInset + spacing.sm),
      height: height - topPadding - bottomPadding,
    },
  });
  const convertToStart = (x: number, elementWidth: number): number =>
    direction === 'rtl' ? width - x - elementWidth : x;
  const surfaceStyle = [styles.surface, elevation.menu, { backgroundColor: colors.surface }];

  return (
    <Overlay isOpen={isOpen} progress={progress} onClose={onClose}>
      <Animated.View
        aria-hidden
        style={[
          surfaceStyle,
          styles.preview,
          {
            top: placement.previewY,
            width: previewFrame.width,
            start: convertToStart(previewFrame.x, previewFrame.width),
          },
          fadeStyle,
        ]}
      >
        {preview}
      </Animated.View>
      <Animated.View
        role="menu"
        accessibilityLabel={accessibilityLabel}
        onLayout={(event) => setMenuHeight(event.nativeEvent.layout.height)}
        style={[
          surfaceStyle,
          {
            top: placement.menuY,
            width: MENU_WIDTH,
            start: convertToStart(placement.menuX, MENU_WIDTH),
          },
          entranceStyle,
        ]}
      >
        <View style={styles.rows}>
          {items.map(({ label, icon, isDestructive, onPress }, index) => (
            <Touchable
              key={label}
              role="menuitem"
              accessibilityLabel={label}
              feedback="row"
              onPress={() => {
                onClose();
                onPress();
              }}
              style={[styles.row, index > 0 && { borderTopWidth: 1, borderColor: colors.border }]}
            >
              <Icon icon={icon} color={isDestructive ? 'danger' : 'text'} />
              <Text
                variant="bodyStrong"
                color={isDestructive ? 'danger' : 'text'}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', borderRadius: radius.card },
  preview: {
    padding: PREVIEW_PADDING,
    borderRadius: radius.card + PREVIEW_PADDING,
    pointerEvents: 'none',
  },
  rows: { overflow: 'hidden', borderRadius: radius.card },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
