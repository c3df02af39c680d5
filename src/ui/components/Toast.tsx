import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import {
  duration,
  MAX_CONTENT_WIDTH,
  radius,
  spacing,
  TOUCH_TARGET_SIZE,
  useLayout,
  useTheme,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { usePresence } from './usePresence';

const TONE_ICONS = { success: CircleCheck, info: Info, error: CircleAlert };

export interface ToastContent {
  readonly message: string;
  readonly tone?: keyof typeof TONE_ICONS;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

interface ToastProps {
  readonly content: ToastContent;
  readonly isOpen: boolean;
  readonly panelHeight: number;
  readonly onClose: () => void;
}

export function Toast({ content, isOpen, panelHeight, onClose }: ToastProps): ReactNode {
  const { message, tone = 'info', action } = content;
  const { colors } = useTheme();
  const { width, panelPadding, bottomPadding } = useLayout();
  const { isMounted, progress } = usePresence(isOpen, duration.panel);
  const travel = useReducedMotion() ? 0 : spacing.md;
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * travel }],
  }));
  useAnnouncement(isOpen ? message : null);

  if (!isMounted) {
    return null;
  }
  return (
    <Animated.View
      testID="toast"
      style={[
        styles.toast,
        {
          width: Math.min(width, MAX_CONTENT_WIDTH) - 2 * panelPadding,
          bottom: Math.max(panelHeight + spacing.md, bottomPadding),
          backgroundColor: colors.text,
        },
        entranceStyle,
      ]}
    >
      <Icon icon={TONE_ICONS[tone]} color="surface" />
      <Text variant="bodyStrong" color="surface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          feedback="fade"
          onPress={() => {
            onClose();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="buttonCompact" color="surface" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
