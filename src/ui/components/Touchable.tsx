import { useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { duration, SELECTION_TRANSITION, useTheme, useTiming } from '../theme';

const PRESSED_SCALE_REDUCTION = 0.02;
const PRESSED_SHADE_OPACITY = 0.12;
const PRESSED_FADE_REDUCTION = 0.4;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onFocus' | 'onBlur'
> {
  readonly accessibilityLabel: string;
  /** `shade` suits filled controls, `fade` those without a fill, and `row` full-width list rows. */
  readonly feedback?: 'shade' | 'fade' | 'row';
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
  readonly ref?: Ref<View>;
}

/** The base of every pressable control: it shows a press, the keyboard focus and a change of selection. */
export function Touchable({
  feedback = 'shade',
  role = 'button',
  style,
  children,
  onPressOut,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { colors, scheme } = useTheme();
  const timing = useTiming(duration.press);
  const scaleReduction = useReducedMotion() || feedback === 'row' ? 0 : PRESSED_SCALE_REDUCTION;
  const pressProgress = useSharedValue(0);
  const isPointerDown = useRef(false);
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);

  const pressedStyle = useAnimatedStyle(() => {
    const progress = pressProgress.get();
    if (feedback === 'fade') {
      return { opacity: 1 - progress * PRESSED_FADE_REDUCTION };
    }
    return {
      transform: [{ scale: 1 - progress * scaleReduction }],
    };
  });
  const shadeStyle = useAnimatedStyle(() => ({
    opacity: pressProgress.get() * PRESSED_SHADE_OPACITY,
  }));

  const isSelectable =
    (pressableProps['aria-selected'] ?? pressableProps['aria-checked']) !== undefined;
  const { borderRadius } = StyleSheet.flatten([style, {}]);
  // A black shade is invisible on a dark row, so rows take the text colour there.
  const shadeColor = feedback === 'row' && scheme === 'dark' ? colors.text : 'black';

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressProgress.set(withTiming(1, timing))}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, timing));
        onPressOut?.(event);
      }}
      onPointerDown={() => {
        isPointerDown.current = true;
      }}
      onFocus={() => setHasKeyboardFocus(!isPointerDown.current)}
      onBlur={() => {
        isPointerDown.current = false;
        setHasKeyboardFocus(false);
      }}
      style={[
        style,
        isSelectable && SELECTION_TRANSITION,
        hasKeyboardFocus && [
          styles.focusRing,
          { outlineColor: colors.accent, outlineOffset: feedback === 'row' ? -2 : 2 },
        ],
        pressedStyle,
      ]}
      {...pressableProps}
    >
      {children}
      {feedback !== 'fade' && (
        <Animated.View
          style={[styles.shade, { borderRadius, backgroundColor: shadeColor }, shadeStyle]}
        />
      )}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  focusRing: { outlineWidth: 2, outlineStyle: 'solid' },
  shade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
