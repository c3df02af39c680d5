import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { radius, useHeightTransition, useLayout, useTheme } from '../theme';
import { useToastClearance } from './ToastProvider';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useMeasuredHeight } from './useMeasuredHeight';

interface BottomPanelProps {
  /** Floats above the surface and moves with it. */
  readonly accessory?: ReactNode;
  /** Stays on the bottom edge while the height changes. It keeps clear of the home indicator itself. */
  readonly bottomBar?: ReactNode;
  /** Receives the height that the panel, its accessory and the keyboard cover together. */
  readonly onCoveredHeightChange?: (height: number) => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/**
 * A surface on the bottom edge that rises with the keyboard and keeps toasts above itself. Its
 * height follows its content with a transition. Only the final height is reported, so a canvas
 * fits its part once and not on every frame.
 */
export function BottomPanel({
  accessory,
  bottomBar,
  onCoveredHeightChange,
  style,
  children,
}: BottomPanelProps): ReactNode {
  const { colors, elevation } = useTheme();
  const { panelPadding, bottomPadding, sideInset } = useLayout();
  const heightTransition = useHeightTransition();
  const keyboardHeight = useKeyboardHeight();
  const [accessoryHeight, measureAccessory] = useMeasuredHeight();
  const [contentHeight, measureContent] = useMeasuredHeight();
  const [barHeight, measureBar] = useMeasuredHeight();
  const isMeasured = accessoryHeight !== null && contentHeight !== null && barHeight !== null;

  // The keyboard covers the home indicator, so the padding reserved for it slides behind the keys.
  const keyboardOverlap = bottomPadding - panelPadding;
  const coveredHeight = isMeasured
    ? accessoryHeight + contentHeight + barHeight + Math.max(keyboardHeight - keyboardOverlap, 0)
    : 0;
  const reportCoveredHeight = useEffectEvent((value: number) => onCoveredHeightChange?.(value));
  useEffect(() => {
    if (coveredHeight > 0) {
      reportCoveredHeight(coveredHeight);
    }
  }, [coveredHeight]);
  useToastClearance(coveredHeight);

  const fillStyle = { backgroundColor: colors.surface };

  return (
    <KeyboardStickyView offset={{ opened: keyboardOverlap }} style={styles.anchor}>
      <View testID="panel-accessory" onLayout={measureAccessory} style={styles.accessory}>
        {accessory}
      </View>
      <View style={[styles.surface, elevation.panel, fillStyle, { paddingHorizontal: sideInset }]}>
        <Animated.View
          testID="panel-frame"
          style={[
            styles.surface,
            styles.frame,
            isMeasured && [{ height: contentHeight + barHeight }, heightTransition],
          ]}
        >
          <View
            testID="panel-content"
            onLayout={measureContent}
            style={[
              isMeasured && styles.topAligned,
              !bottomBar && { paddingBottom: bottomPadding },
              style,
            ]}
          >
            {children}
          </View>
          <View
            testID="panel-bottom-bar"
            onLayout={measureBar}
            style={[isMeasured && styles.bottomAligned, fillStyle]}
          >
            {bottomBar}
          </View>
        </Animated.View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'box-none' },
  accessory: { pointerEvents: 'box-none' },
  surface: { borderTopStartRadius: radius.panel, borderTopEndRadius: radius.panel },
  frame: { overflow: 'hidden' },
  // Outside the flow, a view's height does not depend on the frame's animated height.
  topAligned: { position: 'absolute', start: 0, end: 0, top: 0 },
  bottomAligned: { position: 'absolute', start: 0, end: 0, bottom: 0 },
});
