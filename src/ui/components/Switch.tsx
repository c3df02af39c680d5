import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLayoutDirection } from '../../i18n/useLayoutDirection';
import {
  DISABLED_OPACITY,
  duration,
  radius,
  TOUCH_TARGET_SIZE,
  useTheme,
  useTiming,
} from '../theme';
import { SELECTION_OUTLINE_WIDTH } from './fieldStyles';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 30;
const THUMB_SIZE = 24;
const OFF_THUMB_SCALE = 0.75;

interface SwitchProps {
  readonly accessibilityLabel: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
  readonly isDisabled?: boolean;
}

export function Switch({
  accessibilityLabel,
  isOn,
  onChange,
  isDisabled = false,
}: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const timing = useTiming(duration.selection);
  const travel = (TRACK_WIDTH - TRACK_HEIGHT) * (useLayoutDirection() === 'rtl' ? -1 : 1);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? travel : 0, timing) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, timing) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      feedback="fade"
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          isOn
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { backgroundColor: colors.surfaceMuted, borderColor: colors.borderStrong },
          isDisabled && styles.disabled,
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: isOn ? colors.onAccent : colors.borderStrong },
            thumbStyle,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET_SIZE, justifyContent: 'center', borderRadius: radius.full },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: (TRACK_HEIGHT - THUMB_SIZE) / 2 - SELECTION_OUTLINE_WIDTH,
    borderWidth: SELECTION_OUTLINE_WIDTH,
    borderRadius: radius.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full },
  disabled: { opacity: DISABLED_OPACITY },
});
