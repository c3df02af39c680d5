import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  duration,
  MAX_CONTENT_WIDTH,
  radius,
  spacing,
  useLayout,
  useTheme,
  useTiming,
} from '../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useTopPadding } from './TopBar';
import { useAnnouncement } from './useAnnouncement';
import { useKeyboardHeight } from './useKeyboardHeight';
import { usePresence } from './usePresence';

/** A downward drag beyond this distance, or faster than this velocity, closes the sheet. */
const CLOSE_DISTANCE = 72;
const CLOSE_VELOCITY_PER_SECOND = 600;

interface BottomSheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  /** Replaces the default header, which holds `title` and a close button. */
  readonly header?: ReactNode;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A modal sheet. Pass it in the `overlays` of a `Screen`. Its children mount each time it opens. */
export function BottomSheet(props: BottomSheetProps): ReactNode {
  const { isMounted, progress } = usePresence(props.isOpen, duration.panel);

  if (!isMounted) {
    return null;
  }
  return (
    <Overlay isOpen={props.isOpen} progress={progress} onClose={props.onClose}>
      <SheetSurface {...props} progress={progress} />
    </Overlay>
  );
}

interface SheetSurfaceProps extends BottomSheetProps {
  readonly progress: SharedValue<number>;
}

function SheetSurface({
  isOpen,
  title,
  header,
  onClose,
  progress,
  children,
}: SheetSurfaceProps): ReactNode {
  const { t } = useLingui();
  const { colors, elevation } = useTheme();
  const { height, isLargeText, panelPadding, bottomPadding } = useLayout();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = height - useTopPadding() - keyboardHeight;
  const isMotionReduced = useReducedMotion();
  const timing = useTiming(duration.panel);
  const sheetHeight = useSharedValue(height);
  const dragOffset = useSharedValue(0);
  useAnnouncement(title);

  useEffect(() => {
    if (isOpen) {
      dragOffset.set(0);
    }
  }, [dragOffset, isOpen]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY_PER_SECOND) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0, timing));
      }
    });

  const entranceStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - progress.get()) * sheetHeight.get();
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  return (
    <KeyboardStickyView offset={{ opened: bottomPadding - panelPadding }} style={styles.anchor}>
      <Animated.View
        role="dialog"
        accessibilityLabel={title}
        onLayout={(event) => sheetHeight.set(event.nativeEvent.layout.height)}
        style={[
          styles.sheet,
          elevation.panel,
          { maxHeight, backgroundColor: colors.surface },
          entranceStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={{ paddingHorizontal: panelPadding }}>
            <View style={[styles.grabber, { backgroundColor: colors.border }]} />
            {header ?? (
              <View style={styles.header}>
                <Text
                  role="heading"
                  variant={isLargeText ? 'headline' : 'title'}
                  style={styles.title}
                >
                  {title}
                </Text>
                <IconButton
                  variant="muted"
                  icon={X}
                  accessibilityLabel={t`Close`}
                  onPress={onClose}
                />
              </View>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          style={styles.scroller}
          contentContainerStyle={[
            styles.content,
            { paddingHorizontal: panelPadding, paddingBottom: bottomPadding },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopStartRadius: radius.panel,
    borderTopEndRadius: radius.panel,
  },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radius.full,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xxs,
  },
  title: { flex: 1, minWidth: 0, paddingStart: spacing.xxs },
  scroller: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
