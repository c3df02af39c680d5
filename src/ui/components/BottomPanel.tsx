import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import { radius, useLayout, useTheme } from '../theme';
import { useToastClearance } from './ToastProvider';

interface BottomPanelProps {
  /** Floats above the surface and moves with it. */
  readonly accessory?: ReactNode;
  /** Receives the height that the panel, its accessory and the keyboard cover together. */
  readonly onCoveredHeightChange?: (height: number) => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A surface on the bottom edge that rises with the keyboard and keeps toasts above itself. */
export function BottomPanel({
  accessory,
  onCoveredHeightChange,
  style,
  children,
}: BottomPanelProps): ReactNode {
  const { colors, elevation } = useTheme();
  const { panelPadding, bottomPadding } = useLayout();
  const [height, setHeight] = useState(0);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  // The keyboard covers the home indicator, so the padding reserved for it slides behind the keys.
  const keyboardOverlap = bottomPadding - panelPadding;
  const coveredHeight = height + Math.max(keyboardHeight - keyboardOverlap, 0);
  const reportCoveredHeight = useEffectEvent((value: number) => onCoveredHeightChange?.(value));
  useEffect(() => {
    if (coveredHeight > 0) {
      reportCoveredHeight(coveredHeight);
    }
  }, [coveredHeight]);
  useToastClearance(coveredHeight);

  return (
    <KeyboardStickyView
      offset={{ opened: keyboardOverlap }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.anchor}
    >
      {accessory}
      <View
        style={[
          styles.surface,
          elevation.panel,
          { backgroundColor: colors.surface, paddingBottom: bottomPadding },
          style,
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'box-none' },
  surface: { borderTopStartRadius: radius.panel, borderTopEndRadius: radius.panel },
});
