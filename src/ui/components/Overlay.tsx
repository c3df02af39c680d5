import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '../theme';
import { useOverlayRegistration } from './Screen';
import { useToastDismissal } from './ToastProvider';
import { useAndroidBack } from './useAndroidBack';

interface OverlayProps {
  /** False during the exit animation, when the overlay takes no input. */
  readonly isOpen: boolean;
  readonly progress: SharedValue<number>;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A modal layer over its screen. The scrim, Android back and the iOS escape gesture close it. */
export function Overlay({ isOpen, progress, onClose, children }: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useOverlayRegistration(isOpen);
  useToastDismissal(isOpen);
  useAndroidBack(isOpen, onClose);

  return (
    <View
      // React Native's View ignores `aria-modal`.
      accessibilityViewIsModal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
