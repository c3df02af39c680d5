import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing, useTheme } from '../theme';
import { Icon } from './Icon';

const HEIGHT = 28;
/** Up to this height, only the rows' bottom padding is out of view. */
const MIN_HIDDEN_HEIGHT = spacing.lg;
/** From here down the fade is opaque, so that the chevron has a plain ground. */
const OPAQUE_FRACTION = 0.7;

interface ScrollCueProps {
  /** The height of the content that is below the viewport. */
  readonly hiddenHeight: DerivedValue<number>;
}

/** A fade and a chevron on the bottom edge of a panel's rows, while more rows are below. */
export function ScrollCue({ hiddenHeight }: ScrollCueProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: hiddenHeight.get() > MIN_HIDDEN_HEIGHT ? 1 : 0,
  }));

  return (
    <Animated.View testID="scroll-cue" aria-hidden style={[styles.cue, opacityStyle]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={OPAQUE_FRACTION} stopColor={colors.surface} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View>
        <Icon icon={ChevronDown} color="textSecondary" size={16} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cue: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
